import type { ImageSource } from "expo-image";
import { StyleSheet, View } from "react-native";

import { getInitials } from "../lib/text";
import { getAvatarColor } from "../theme/palettes";
import { RetryingImage } from "./RetryingImage";
import { Text } from "./Text";

interface AvatarProps {
  /** Determines the background color. */
  id: string;
  name: string;
  /** Side in points: 22 on cards, 36 in chat and rows, 44 in the Session List. */
  size?: number;
  /** Covers the initials once it has loaded. */
  source?: ImageSource | null;
  /** 1 for sessions and accounts, 2 for people. */
  initialCount?: 1 | 2;
  /** Set where no adjacent text gives the name; otherwise screen readers skip the avatar. */
  accessibilityLabel?: string;
}

export function Avatar({
  id,
  name,
  size = 36,
  source,
  initialCount = 2,
  accessibilityLabel,
}: AvatarProps) {
  const fontSize = Math.max(10, Math.round(size * 0.38));
  const isLabeled = accessibilityLabel !== undefined;

  return (
    <View
      role="img"
      accessible={isLabeled}
      aria-hidden={!isLabeled}
      aria-label={accessibilityLabel}
      style={[
        styles.avatar,
        {
          width: size,
          height: size,
          borderRadius: size * 0.23,
          backgroundColor: getAvatarColor(id),
        },
      ]}
    >
      <Text
        color="onPrimary"
        weight="bold"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.25) }}
      >
        {getInitials(name, initialCount)}
      </Text>
      {source && <RetryingImage source={source} />}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
