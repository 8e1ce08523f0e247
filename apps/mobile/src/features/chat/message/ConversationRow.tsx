import type { Row } from "../history/rows";
import { GroupedCardRow } from "./GroupedCardRow";
import { MessageRow } from "./MessageRow";
import { UnsentRow } from "./UnsentRow";

interface ConversationRowProps {
  row: Row;
  isHighlighted?: boolean;
  /** Called with the id of a folded group's last row. */
  onExpandGroup?: (messageId: string) => void;
}

/** A discussion rebuilds `row` in every render, so only its stable parts go to the memoized components. */
export function ConversationRow(props: ConversationRowProps) {
  const { row, isHighlighted = false, onExpandGroup } = props;
  if (row.entry) return <UnsentRow entry={row.entry} hasHeader={row.hasHeader} />;
  const { message, hasHeader, groupLine } = row;
  const rowProps = { message, hasHeader, isHighlighted };
  if (!groupLine) return <MessageRow {...rowProps} />;
  return (
    <GroupedCardRow
      {...rowProps}
      title={groupLine.title}
      hiddenCount={groupLine.hiddenIds?.length}
      onExpand={onExpandGroup}
    />
  );
}
