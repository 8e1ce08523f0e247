import type { StaticScreenProps } from "@react-navigation/native";
import FileArchive from "lucide-react-native/icons/file-archive";
import Table from "lucide-react-native/icons/table";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import type { Session } from "../../../api/types";
import { useSession } from "../../../client/hooks/useSession";
import { spacing } from "../../../theme/tokens";
import { OfflineBanner } from "../../../ui/OfflineBanner";
import { RadioCards } from "../../../ui/RadioCards";
import { Screen } from "../../../ui/Screen";
import { ScreenHeader } from "../../../ui/ScreenHeader";
import { SectionHeader } from "../../../ui/SectionHeader";
import { SummaryLine } from "../../../ui/SummaryLine";
import { ExportFooter } from "./ExportFooter";
import { useExport, type ExportFormat } from "./useExport";

const FORMAT_OPTIONS = [
  {
    value: "zip",
    label: "Complete archive",
    description: "A ZIP file with the whole session",
    icon: FileArchive,
  },
  {
    value: "csv",
    label: "Tasks as a spreadsheet",
    description: "A CSV file that you can import again",
    icon: Table,
  },
] as const;

function ArchiveSummary({ isFull }: { isFull: boolean }) {
  return (
    <>
      <SectionHeader title="In the archive" />
      <SummaryLine
        text={isFull ? "Messages, tasks, events and checklists" : "All messages and checklists"}
      />
      <SummaryLine text="Every file and photo" />
      <SummaryLine text="Pages to read in a browser, and the same data as JSON" />
      <SummaryLine isExcluded text="Deleted items and the trash are left out" />
    </>
  );
}

function SpreadsheetSummary() {
  return (
    <>
      <SectionHeader title="In the spreadsheet" />
      <SummaryLine text="A row for each task, with its status, people, dates and subtasks" />
      <SummaryLine isExcluded text="Comments, files and deleted tasks are left out" />
    </>
  );
}

function SessionExport({ session }: { session: Session }) {
  const [format, setFormat] = useState<ExportFormat>("zip");
  const controls = useExport({ sessionId: session.id, title: session.name, format });
  const isFull = session.type === "full";

  function changeFormat(nextFormat: ExportFormat) {
    if (nextFormat === format) return;
    controls.cancelExport();
    setFormat(nextFormat);
  }

  return (
    <Screen>
      <ScreenHeader title="Export" subtitle={session.name} />
      <OfflineBanner detail="Reconnect to export." />
      <ScrollView contentContainerStyle={styles.content}>
        {isFull && (
          <View style={styles.formats}>
            <RadioCards
              label="Format"
              options={FORMAT_OPTIONS}
              value={format}
              onChange={changeFormat}
            />
          </View>
        )}
        {format === "zip" ? <ArchiveSummary isFull={isFull} /> : <SpreadsheetSummary />}
      </ScrollView>
      <ExportFooter {...controls} />
    </Screen>
  );
}

/** Exports a session as an archive, or the tasks of a Full session as CSV. */
export function ExportSessionScreen({ route }: StaticScreenProps<{ sessionId: string }>) {
  const session = useSession(route.params.sessionId);
  return session ? <SessionExport session={session} /> : null;
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  formats: { paddingHorizontal: spacing.gutter, paddingTop: spacing.gutter },
});
