import type { TrashEntry } from "../../api/types";
import { useClient } from "../../client/hooks/useClient";
import { useSessionValue } from "../../client/hooks/useSession";
import { useUser } from "../../client/hooks/useUser";
import { formatListTimestamp } from "../../lib/dateFormat";
import { getFirstName, isolateName, preventLineBreaks } from "../../lib/text";
import { Button } from "../../ui/Button";
import { IconTile } from "../../ui/IconTile";
import { ListRow } from "../../ui/ListRow";
import { Text } from "../../ui/Text";
import { useIsLargeText } from "../../ui/useIsLargeText";
import { useIsNarrow } from "../../ui/useIsNarrow";
import { countDaysLeft, describeKind, formatDaysLeft, getKindPresentation } from "./trashText";

const EXPIRY_WARNING_DAYS = 3;

interface TrashRowProps {
  entry: TrashEntry;
  now: Date;
  hasSessionName: boolean;
  isRestoring: boolean;
  /** Both are omitted when the entry cannot be changed now. */
  onRestore?: (entry: TrashEntry) => void;
  onShowActions?: (entry: TrashEntry) => void;
}

export function TrashRow(props: TrashRowProps) {
  const { entry, now, hasSessionName, isRestoring, onRestore, onShowActions } = props;
  const { userId } = useClient();
  const sessionName = useSessionValue(entry.sessionId, (session) => session?.name);
  const deleter = useUser(entry.deletedById);
  const deleterName =
    entry.deletedById === userId ? "you" : getFirstName(deleter?.displayName ?? "someone");
  const deletionTime = preventLineBreaks(formatListTimestamp(entry.deletedAt, now));
  const daysLeft = countDaysLeft(entry, now);
  // With large text the button would leave no width for the title. The row's sheet has Restore too.
  const hasButton = !useIsLargeText();
  const hasIcon = !useIsNarrow();

  return (
    <ListRow
      title={entry.title}
      subtitle={
        <Text variant="secondary" color="muted">
          {describeKind(entry, hasSessionName ? sessionName : undefined)}
          {" · "}
          <Text variant="secondary" color={daysLeft <= EXPIRY_WARNING_DAYS ? "danger" : "muted"}>
            {formatDaysLeft(daysLeft)}
          </Text>
        </Text>
      }
      lineCount={3}
      leading={hasIcon && <IconTile icon={getKindPresentation(entry).icon} />}
      hasDivider
      onPress={onShowActions && (() => onShowActions(entry))}
      trailingControl={
        onRestore &&
        hasButton && (
          <Button
            label="Restore"
            accessibilityLabel={`Restore ${entry.title}`}
            variant="plain"
            size="small"
            isLoading={isRestoring}
            onPress={() => onRestore(entry)}
          />
        )
      }
    >
      <Text variant="secondary" color="muted">
        {`Deleted by ${isolateName(deleterName)} · ${deletionTime}`}
      </Text>
    </ListRow>
  );
}
