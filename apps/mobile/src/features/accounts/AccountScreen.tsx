import type { StaticScreenProps } from "@react-navigation/native";

/** An account's members and teams. */
export function AccountScreen(_props: StaticScreenProps<{ accountId: string }>) {
  return null;
}
