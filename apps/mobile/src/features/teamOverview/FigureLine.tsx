import { formatNumber } from "../../lib/text";
import { Text } from "../../ui/Text";

/** "3 overdue · 9 this week", with the first part in red. Either part can be absent. */
export function FigureLine({ overdueCount, detail }: { overdueCount: number; detail: string }) {
  return (
    <Text variant="secondary" color="muted">
      {overdueCount > 0 && (
        <Text color="danger" weight="semibold">{`${formatNumber(overdueCount)} overdue`}</Text>
      )}
      {overdueCount > 0 && detail !== "" && " · "}
      {detail}
    </Text>
  );
}
