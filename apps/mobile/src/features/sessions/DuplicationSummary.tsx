import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/tokens";
import { SectionHeader } from "../../ui/SectionHeader";
import { SummaryLine } from "../../ui/SummaryLine";

interface DuplicationSummaryProps {
  isFull: boolean;
  canBringPeople: boolean;
}

/** Says what a session's copy has and lacks. */
export function DuplicationSummary({ isFull, canBringPeople }: DuplicationSummaryProps) {
  return (
    <View style={styles.summary}>
      <SectionHeader title="In the copy" />
      {isFull && (
        <>
          <SummaryLine text="Tasks and events. The earliest moves to the start date, and the others move just as far." />
          <SummaryLine text="Sections and folders" />
        </>
      )}
      <SummaryLine text={isFull ? "Subtasks and checklists, unticked" : "Checklists, unticked"} />
      <SummaryLine
        isExcluded
        text={
          canBringPeople
            ? "No messages or files"
            : "No messages, files or people. You own the copy."
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ summary: { paddingTop: spacing.sm } });
