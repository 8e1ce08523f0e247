import type { StaticScreenProps } from "@react-navigation/native";

/** Searches every reachable session, or only `sessionId`. */
export function SearchScreen(_props: StaticScreenProps<{ sessionId?: string } | undefined>) {
  return null;
}
