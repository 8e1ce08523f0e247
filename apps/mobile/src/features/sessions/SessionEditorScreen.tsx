import type { StaticScreenProps } from "@react-navigation/native";

/** Edits a session. Without `sessionId` it creates one. */
export function SessionEditorScreen(_props: StaticScreenProps<{ sessionId?: string } | undefined>) {
  return null;
}
