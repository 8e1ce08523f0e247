import type { StaticScreenProps } from "@react-navigation/native";

/** One file, as a link or a search result opens it. */
export function FileScreen(_props: StaticScreenProps<{ sessionId: string; fileId: string }>) {
  return null;
}
