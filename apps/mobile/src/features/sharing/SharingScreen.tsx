import type { StaticScreenProps } from "@react-navigation/native";

/** Who has access to a session. */
export function SharingScreen(_props: StaticScreenProps<{ sessionId: string }>) {
  return null;
}
