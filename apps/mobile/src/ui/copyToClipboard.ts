import { setStringAsync } from "expo-clipboard";

import { showToast } from "./overlays/showToast";

/** Copies `text`, and confirms it with a toast that says `message`. */
export async function copyToClipboard(text: string, message = "Text copied"): Promise<void> {
  await setStringAsync(text);
  showToast({ message });
}
