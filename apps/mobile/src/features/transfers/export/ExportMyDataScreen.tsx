import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "../../../theme/tokens";
import { OfflineBanner } from "../../../ui/OfflineBanner";
import { Screen } from "../../../ui/Screen";
import { ScreenHeader } from "../../../ui/ScreenHeader";
import { SectionHeader } from "../../../ui/SectionHeader";
import { SummaryLine } from "../../../ui/SummaryLine";
import { Text } from "../../../ui/Text";
import { ExportFooter } from "./ExportFooter";
import { useExport } from "./useExport";

/** Exports what the user wrote, created and uploaded. */
export function ExportMyDataScreen() {
  const controls = useExport({ title: "My Threadwork data", format: "zip" });
  return (
    <Screen>
      <ScreenHeader title="Export my data" />
      <OfflineBanner detail="Reconnect to export." />
      <ScrollView contentContainerStyle={styles.content}>
        <Text color="secondary" style={styles.introduction}>
          Get a copy of your own work as one ZIP file, with pages to read in a browser and the same
          data as JSON.
        </Text>
        <SectionHeader title="In the archive" />
        <SummaryLine text="Your profile, accounts and settings" />
        <SummaryLine text="The messages you wrote and the files you uploaded" />
        <SummaryLine text="The tasks, events and checklists you created, and the tasks assigned to you" />
        <SummaryLine isExcluded text="The trash and your former sessions are left out" />
        <Text variant="secondary" color="muted" style={styles.introduction}>
          For everyone&apos;s messages and files in a session, choose Export in its menu.
        </Text>
      </ScrollView>
      <ExportFooter {...controls} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  introduction: { paddingHorizontal: spacing.gutter, paddingTop: spacing.gutter },
});
