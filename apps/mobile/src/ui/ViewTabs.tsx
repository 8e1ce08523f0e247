import { useEffect, useRef, useState } from "react";
import { ScrollView, View, useWindowDimensions } from "react-native";

import { createStyles } from "../theme/createStyles";
import { COMPACT_FONT_SCALE } from "../theme/tokens";
import { CountBadge } from "./CountBadge";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ViewTabsProps<Value extends string> {
  tabs: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Underlined tabs that scroll to keep the selected one in view. */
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
              <Text
                weight={isSelected ? "semibold" : "medium"}
                color={isSelected ? "accent" : "muted"}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {tab.label}
              </Text>
              <CountBadge count={tab.count ?? 0} />
              {isSelected && <View style={styles.underline} />}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

/** At 390 pt this leaves the last session tab partly visible, which shows that the bar scrolls. */
const TAB_PADDING = 8;

const useStyles = createStyles(({ colors, spacing }) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.border },
  content: { paddingHorizontal: spacing.gutter - TAB_PADDING },
  tab: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: TAB_PADDING,
  },
  underline: {
    position: "absolute",
    left: TAB_PADDING,
    right: TAB_PADDING,
    bottom: 0,
    height: 2,
    backgroundColor: colors.accent,
  },
}));
