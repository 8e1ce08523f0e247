import { StyleSheet } from "react-native";

import { useServices } from "../../platform/services";
import { showToast } from "../../ui/overlays/showToast";
import { Text, type TextProps } from "../../ui/Text";
import { openAppLink } from "./openAppLink";

/** One link inside a Text. A Threadwork link opens in the app. */
export function LinkText({ url, style, ...textProps }: TextProps & { url: string }) {
  const { links } = useServices();

  async function openLink() {
    try {
      if (!openAppLink(url)) await links.openUrl(url);
    } catch {
      showToast({ tone: "danger", message: "No app on this phone can open that link." });
    }
  }

  return (
    <Text
      {...textProps}
      role="link"
      color="accent"
      onPress={() => void openLink()}
      style={[style, styles.link]}
    />
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: "underline" } });
