import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../theme/tokens";
import { Card } from "../../../ui/Card";
import { UploadRow } from "./UploadRow";

export function UploadCard(props: ComponentProps<typeof UploadRow>) {
  return (
    <Card style={styles.card}>
      <View style={styles.inset}>
        <UploadRow {...props} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  // Reduces the row's screen gutters to a card's padding.
  inset: { marginLeft: -spacing.xs, marginRight: -spacing.md },
});
