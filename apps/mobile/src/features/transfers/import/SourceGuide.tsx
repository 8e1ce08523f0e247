import { StyleSheet, View } from "react-native";

import { LIMITS } from "../../../api/generated/limits";
import { formatFileSize } from "../../../lib/fileSize";
import { pluralize } from "../../../lib/text";
import { spacing } from "../../../theme/tokens";
import { IconTile } from "../../../ui/IconTile";
import { ListRow } from "../../../ui/ListRow";
import { SectionHeader } from "../../../ui/SectionHeader";
import { Text } from "../../../ui/Text";
import { SOURCES } from "./sources";

export function SourceGuide() {
  const limits = `${pluralize(LIMITS.importTasks, "task")} and ${formatFileSize(LIMITS.importBytes)}`;
  return (
    <>
      <View style={styles.introduction}>
        <Text role="heading" variant="title">
          Bring your tasks along
        </Text>
        <Text color="muted">You'll see a preview before anything is added.</Text>
      </View>
      <SectionHeader title="How to get the file" />
      {Object.values(SOURCES).map(({ name, instructions, icon, tone }) => (
        <ListRow
          key={name}
          title={name}
          subtitle={instructions}
          lineCount={0}
          leading={<IconTile icon={icon} tone={tone} />}
        />
      ))}
      <Text variant="secondary" color="muted" style={styles.note}>
        {`Export from the tool's website, then save the file to this phone or a cloud drive. Up to ${limits}.`}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingTop: spacing.xl, paddingHorizontal: spacing.gutter },
  note: { paddingTop: spacing.sm, paddingHorizontal: spacing.gutter },
});
