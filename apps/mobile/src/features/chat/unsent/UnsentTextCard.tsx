import { StyleSheet, View } from "react-native";

import { useClient } from "../../../client/hooks/useClient";
import { useUnsentText } from "../../../client/hooks/useUnsentWork";
import type { DraftText } from "../../../client/drafts";
import { spacing } from "../../../theme/tokens";
import { Button } from "../../../ui/Button";
import { Card } from "../../../ui/Card";
import { copyToClipboard } from "../../../ui/copyToClipboard";
import { Text } from "../../../ui/Text";
import { confirmDiscard } from "./confirmDiscard";
import { UnsentTapGuard } from "./UnsentTapGuard";

interface UnsentTextCardProps {
  /** Names the text in the confirmation, as in "message" or "draft". */
  noun: string;
  status: string;
  hasFailed?: boolean;
  body: string;
  lineCount?: number;
  onRetry?: () => void;
  onEdit?: () => void;
  onDiscard: () => unknown;
}

/** Unsent text outside its composer or chat. Copy takes all of it, however many lines show. */
export function UnsentTextCard(props: UnsentTextCardProps) {
  const { noun, status, hasFailed, body, lineCount = 6, onRetry, onEdit, onDiscard } = props;
  const text = useUnsentText()(body);
  return (
    <Card style={styles.card}>
      <Text variant="secondary" weight="semibold" color={hasFailed ? "danger" : "muted"}>
        {status}
      </Text>
      <Text numberOfLines={lineCount}>{text}</Text>
      <View style={styles.actions}>
        {onRetry && (
          <UnsentTapGuard>
            <Button variant="plain" size="small" label="Retry" onPress={onRetry} />
          </UnsentTapGuard>
        )}
        {onEdit && <Button variant="plain" size="small" label="Edit" onPress={onEdit} />}
        <Button
          variant="plain"
          size="small"
          label="Copy"
          onPress={() => void copyToClipboard(text)}
        />
        <Button
          variant="plainDanger"
          size="small"
          label="Discard"
          onPress={() => void confirmDiscard(noun, onDiscard)}
        />
      </View>
    </Card>
  );
}

export function DraftCard({ draft, lineCount }: { draft: DraftText; lineCount?: number }) {
  const { drafts } = useClient();
  const label = draft.isEdit ? `Unsaved ${draft.itemNoun ?? "edit"}` : "Draft";
  return (
    <UnsentTextCard
      noun={draft.isEdit ? "edit" : "draft"}
      status={draft.cardMessageId ? `${label} in a task's discussion` : label}
      body={draft.body}
      lineCount={lineCount}
      onDiscard={() => drafts.discardText(draft)}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingBottom: 0 },
  actions: { flexDirection: "row", flexWrap: "wrap", marginLeft: -spacing.md },
});
