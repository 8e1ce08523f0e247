import MessageSquareQuote from "lucide-react-native/icons/message-square-quote";

import { useItem } from "../../../client/hooks/useContent";
import { toPlainText } from "../../../lib/plainText";
import { FieldRow } from "../../../ui/FieldRow";
import { PropertyChip } from "../../../ui/PropertyChip";
import { useOpenMessage } from "../../chat/useOpenMessage";
import { useMentionNames } from "../../people/useMentionNames";

interface SourceMessageProps {
  sessionId: string;
  messageId: string;
}

/** The message that a new task will quote. */
export function SourceMessageField(props: SourceMessageProps & { onClear: () => void }) {
  const { item: message } = useItem(props.sessionId, "message", props.messageId);
  const body = message?.body ?? "";
  const getName = useMentionNames(body);
  return (
    <FieldRow
      icon={MessageSquareQuote}
      label="From message"
      value={message?.deleted ? "Deleted message" : toPlainText(body, getName) || "Message"}
      onClear={props.onClear}
    />
  );
}

/** Opens the message that a saved task was made from. */
export function SourceMessageChip({ sessionId, messageId }: SourceMessageProps) {
  const openMessage = useOpenMessage(sessionId);
  const onPress = () => openMessage(messageId);
  return <PropertyChip label="From message" icon={MessageSquareQuote} onPress={onPress} />;
}
