import { UnreadDivider } from "../history/Dividers";
import type { Row } from "../history/rows";
import { MessageRow } from "./MessageRow";
import { UnsentRow } from "./UnsentRow";

/** Rows are rebuilt with every change, so only their stable parts go to the memoized components. */
export function ConversationRow({
  row,
  isHighlighted = false,
}: {
  row: Row;
  isHighlighted?: boolean;
}) {
  if (row.entry) return <UnsentRow entry={row.entry} hasHeader={row.hasHeader} />;
  return (
    <>
      {row.isFirstUnread && <UnreadDivider />}
      <MessageRow message={row.message} hasHeader={row.hasHeader} isHighlighted={isHighlighted} />
    </>
  );
}
