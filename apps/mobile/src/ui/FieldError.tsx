import { useEffect } from "react";
import { AccessibilityInfo, type StyleProp, type TextStyle } from "react-native";

import { Text } from "./Text";

interface FieldErrorProps {
  message: string | undefined;
  style?: StyleProp<TextStyle>;
}

export function FieldError({ message, style }: FieldErrorProps) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Text role="alert" variant="secondary" color="danger" style={style}>
      {message}
    </Text>
  );
}
