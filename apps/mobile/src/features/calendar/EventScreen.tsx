import type { StaticScreenProps } from "@react-navigation/native";

/** Shows and edits an event. Without `eventId` it creates one. */
export function EventScreen(_props: StaticScreenProps<{ sessionId: string; eventId?: string }>) {
  return null;
}
