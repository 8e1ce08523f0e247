import { StackActions, useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import FileUp from "lucide-react-native/icons/file-up";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/tokens";
import { Card } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";

/** Replaces the form of a new session with an import, which creates the session itself. */
export function ImportCard() {
  const navigation = useNavigation();
  return (
    <Card
      onPress={() => navigation.dispatch(StackActions.replace("Import", {}))}
      style={styles.card}
    >
      <Icon icon={FileUp} size={22} color="muted" />
      <View style={styles.texts}>
        <Text variant="row" weight="semibold">
          Or import tasks
        </Text>
        <Text variant="secondary" color="muted">
          From Trello, Asana, Todoist or a spreadsheet
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="muted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
});
