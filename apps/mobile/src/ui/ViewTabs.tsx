import type { LucideIcon } from "lucide-react-native";
import { useEffect, useRef, useState } from "react";
import { ScrollView, View, useWindowDimensions } from "react-native";

import { createStyles } from "../theme/createStyles";
import { COMPACT_FONT_SCALE } from "../theme/tokens";
import { CountBadge } from "./CountBadge";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ViewTabsProps<Value extends string> {
  /** `badge` is a count of unread entries. */
  tabs: readonly { value: Value; label: string; icon: LucideIcon; badge?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Tabs that share the width. When they do not fit, the bar scrolls to the selected one. */
export function ViewTabs<Value extends string>({ tabs, value, onChange }: ViewTabsProps<Value>) {
  const styles = useStyles();
  const { width: windowWidth } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const [tabCenters, setTabCenters] = useState<Partial<Record<Value, number>>>({});
  const selectedCenter = tabCenters[value];

  useEffect(() => {
    if (selectedCenter === undefined) return;
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedCenter - windowWidth / 2) });
  }, [selectedCenter, windowWidth]);

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollRef}
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {tabs.map((tab) => {
          const isSelected = tab.value === value;
          const color = isSelected ? "accent" : "muted";
          return (
            <Touchable
              key={tab.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(tab.value)}
              onLayout={({ nativeEvent: { layout } }) =>
                setTabCenters((centers) => ({
                  ...centers,
                  [tab.value]: layout.x + layout.width / 2,
                }))
              }
              style={styles.tab}
            >
              <Icon icon={tab.icon} color={color} />
              <Text
                variant="caption"
                weight="medium"
                color={color}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                style={styles.label}
              >
                {tab.label}
              </Text>
              <View style={styles.badge}>
                <CountBadge count={tab.badge ?? 0} />
              </View>
              {isSelected && <View style={styles.underline} />}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.border },
  content: { flexGrow: 1 },
  // `paddingHorizontal` is small, so that the seventh tab's badge is on screen at 320 pt.
  tab: {
    flexGrow: 1,
    alignItems: "center",
    gap: 2,
    paddingHorizontal: 2,
    paddingTop: spacing.xs,
    paddingBottom: 6,
  },
  label: { fontSize: 11 },
  badge: { position: "absolute", top: 0, left: "50%", marginLeft: spacing.xs },
  underline: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    height: 2,
    backgroundColor: colors.accent,
  },
}));
