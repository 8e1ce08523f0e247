import MessageSquareQuote from "lucide-react-native/icons/message-square-quote";

import { useItem } from "../../../client/hooks/useContent";
import { toPlainText } from "../../../lib/plainText";
import { FieldRow } from "../../../ui/FieldRow";
import { useOpenMessage } from "../../chat/useOpenMessage";
import { useMentionNames } from "../../people/useMentionNames";
import { useFieldProps, type TaskFieldProps } from "./fieldProps";

type SourceMessageFieldProps = Omit<TaskFieldProps, "isDisabled"> & { isNew: boolean };

/** The message of `sourceMessageId`: removable while creating, and a link afterwards. */
export function SourceMessageField({ sessionId, control, isNew }: SourceMessageFieldProps) {
  const openMessage = useOpenMessage(sessionId);
  const { value: messageId, onChange } = useFieldProps(control, "sourceMessageId");
  const { item: message } = useItem(sessionId, "message", messageId);
  const body = message?.body ?? "";
  const getName = useMentionNames(body);
  if (messageId === null) return null;

  return (
    <FieldRow
      icon={MessageSquareQuote}
      label="From message"
      value={message?.deleted ? "Deleted message" : toPlainText(body, getName) || "Show in chat"}
      onPress={isNew ? undefined : () => openMessage(messageId)}
      onClear={isNew ? () => onChange(null) : undefined}
    />
  );
}
