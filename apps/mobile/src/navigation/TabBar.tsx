import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";

import { useUnreadNotificationCount } from "../features/notifications/useUnreadNotificationCount";
import { createStyles } from "../theme/createStyles";
import { CountBadge } from "../ui/CountBadge";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

export interface TabItem {
  label: string;
  icon: LucideIcon;
  showsUnreadCount?: boolean;
}

type TabBarProps = BottomTabBarProps & { items: Record<string, TabItem> };

export function TabBar({ state, navigation, insets, items }: TabBarProps) {
  const styles = useStyles();
  const unreadCount = useUnreadNotificationCount();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const item = items[route.name];
        if (!item) return null;
        const isSelected = index === state.index;
        const color = isSelected ? "accent" : "muted";
        const badgeCount = item.showsUnreadCount ? unreadCount : 0;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            aria-label={badgeCount > 0 ? `${item.label}, ${badgeCount} unread` : item.label}
            onPress={() => {
              // Lists listen for this event to scroll to their top.
              navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
              if (!isSelected) navigation.navigate(route.name);
            }}
            style={styles.tab}
          >
            <View>
              <Icon icon={item.icon} size={24} color={color} />
              <View style={styles.badge}>
                <CountBadge count={badgeCount} />
              </View>
            </View>
            <Text
              variant="caption"
              weight={isSelected ? "semibold" : "medium"}
              color={color}
              numberOfLines={1}
              allowFontScaling={false}
            >
              {item.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  badge: { position: "absolute", top: -6, left: 14 },
}));
