import type { StaticScreenProps } from "@react-navigation/native";

/** The Notifications tab. */
export function NotificationsScreen(
  _props: StaticScreenProps<{ filter?: "all" | "unread" | "mentions" } | undefined>,
) {
  return null;
}
