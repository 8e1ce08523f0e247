import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/tokens";
import { Icon } from "../../ui/Icon";
import { SectionHeader } from "../../ui/SectionHeader";
import { Text } from "../../ui/Text";

function SummaryLine({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <View style={styles.line}>
      <Icon icon={icon} size={20} color={icon === Check ? "success" : "muted"} />
      <Text color="secondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

/** Says what a session's copy has and lacks. */
export function DuplicationSummary({ isFull, isOwner }: { isFull: boolean; isOwner: boolean }) {
  return (
    <View style={styles.summary}>
      <SectionHeader title="In the copy" />
      {isFull && (
        <>
          <SummaryLine
            icon={Check}
            text="Tasks and events. The earliest moves to the start date, and the others move just as far."
          />
          <SummaryLine icon={Check} text="Sections and folders" />
        </>
      )}
      <SummaryLine
        icon={Check}
        text={isFull ? "Subtasks and checklists, unticked" : "Checklists, unticked"}
      />
      <SummaryLine
        icon={X}
        text={isOwner ? "No messages or files" : "No messages, files or people. You own the copy."}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: spacing.sm },
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 6,
  },
  text: { flex: 1 },
});
