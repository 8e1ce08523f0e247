import Paperclip from "lucide-react-native/icons/paperclip";
import { memo } from "react";
import { StyleSheet } from "react-native";

import type { Task } from "../../../api/types";
import { useItems } from "../../../client/hooks/useContent";
import { useIsEditable } from "../../../client/hooks/useSession";
import { spacing } from "../../../theme/tokens";
import { AddRow } from "../../../ui/AddRow";
import { Text } from "../../../ui/Text";
import { useDiscussion } from "../../chat/useDiscussion";
import { AttachmentStrip } from "../../files/AttachmentStrip";
import { useAttachSheet } from "../../files/uploads/useAttachSheet";
import { PartHeading } from "../editor/PartHeading";

/** The files in the task's discussion, oldest first. */
export const Attachments = memo(function Attachments({ task }: { task: Task }) {
  const { sessionId } = task;
  const canEdit = useIsEditable(sessionId);
  const showAttachSheet = useAttachSheet({ sessionId, replyToId: task.messageId });
  const { messages } = useDiscussion(task);
  const filesById = useItems(sessionId, "file");
  const files = messages.flatMap(({ refId }) => filesById[refId ?? ""] ?? []);
  const addAttachment = canEdit ? () => showAttachSheet("Attach") : undefined;

  if (files.length === 0) {
    return (
      addAttachment && (
        <AddRow
          icon={Paperclip}
          label="Add attachment"
          onPress={addAttachment}
          style={styles.add}
        />
      )
    );
  }
  return (
    <>
      <PartHeading title="Attachments">
        <Text variant="secondary" weight="semibold" color="muted">
          {files.length}
        </Text>
      </PartHeading>
      <AttachmentStrip files={files} onAdd={addAttachment} />
    </>
  );
});

const styles = StyleSheet.create({ add: { marginHorizontal: spacing.xs } });
