import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";

/** Sets the status bar's content color only while its screen has focus: other screens stay mounted. */
export function FocusedStatusBar({ contentColor }: { contentColor: "light" | "dark" }) {
  return useIsFocused() ? <StatusBar style={contentColor} /> : null;
}
