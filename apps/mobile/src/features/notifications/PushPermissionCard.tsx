import AsyncStorage from "@react-native-async-storage/async-storage";
import BellRing from "lucide-react-native/icons/bell-ring";
import { StyleSheet, View } from "react-native";
import { create } from "zustand";
import { persist } from "zustand/middleware";

import { createPersistOptions, type StoredFormat } from "../../lib/storage";
import { spacing } from "../../theme/tokens";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { IconTile } from "../../ui/IconTile";
import { Text } from "../../ui/Text";
import { usePushPermission } from "./usePushPermission";

const PROMPT_FORMAT: StoredFormat<{ isAnswered: boolean }> = {
  key: "threadwork:pushPrompt",
  version: 0,
  defaultValue: { isAnswered: false },
};

const usePromptStore = create(
  persist(() => PROMPT_FORMAT.defaultValue, createPersistOptions(AsyncStorage, PROMPT_FORMAT)),
);

function recordAnswer() {
  usePromptStore.setState({ isAnswered: true });
}

/** Explains pushes before the OS asks for permission, once per phone. */
export function PushPermissionCard() {
  const { permission, requestPermission } = usePushPermission();
  const isAnswered = usePromptStore((state) => state.isAnswered);
  if (isAnswered || permission !== "undetermined") return null;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile icon={BellRing} tone="accent" />
        <View style={styles.texts}>
          <Text weight="semibold">Know when someone needs you</Text>
          <Text variant="secondary" color="muted">
            Get a push for messages and tasks.
          </Text>
        </View>
      </View>
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          size="small"
          label="Not now"
          onPress={recordAnswer}
          style={styles.button}
        />
        <Button
          size="small"
          label="Turn on"
          accessibilityLabel="Turn on push notifications"
          onPress={() => requestPermission(undefined, { onSuccess: recordAnswer })}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.gutter, marginTop: spacing.sm, gap: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
  buttons: { flexDirection: "row", gap: spacing.sm },
  button: { flex: 1 },
});
