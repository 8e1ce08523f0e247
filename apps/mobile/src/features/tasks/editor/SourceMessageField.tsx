import { useNavigation } from "@react-navigation/native";
import MessageSquareQuote from "lucide-react-native/icons/message-square-quote";

import { useItem } from "../../../client/hooks/useContent";
import { FieldRow } from "../../../ui/FieldRow";
import { toPlainText } from "../../chat/text/plainText";
import { useMentionNames } from "../../chat/text/useMentionNames";
import { useFieldProps, type TaskFieldProps } from "./fieldProps";

type SourceMessageFieldProps = Omit<TaskFieldProps, "isDisabled"> & { isNew: boolean };

/** The message that the task was made from: removable while creating, and a link afterwards. */
export function SourceMessageField({ sessionId, control, isNew }: SourceMessageFieldProps) {
  const navigation = useNavigation();
  const { value: messageId, onChange } = useFieldProps(control, "sourceMessageId");
  const { item: message } = useItem(sessionId, "message", messageId);
  const body = message?.body ?? "";
  const getName = useMentionNames(body);
  if (messageId === null) return null;

  const showMessage = () =>
    navigation.navigate("Session", { sessionId, view: "chat", messageId }, { pop: true });
  return (
    <FieldRow
      icon={MessageSquareQuote}
      label="From message"
      value={message?.deleted ? "Deleted message" : toPlainText(body, getName) || "Show in chat"}
      onPress={isNew ? undefined : showMessage}
      onClear={isNew ? () => onChange(null) : undefined}
    />
  );
}
