import { StyleSheet } from "react-native";

import { Text, type TextProps } from "../../ui/Text";
import { useOpenLink } from "./useOpenLink";

/** One link inside a Text. A Threadwork link opens in the app. */
export function LinkText({ url, style, ...textProps }: TextProps & { url: string }) {
  const openLink = useOpenLink();
  return (
    <Text
      {...textProps}
      role="link"
      color="accent"
      onPress={() => openLink(url)}
      style={[style, styles.link]}
    />
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: "underline" } });
