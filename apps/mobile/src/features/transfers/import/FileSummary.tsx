import type { ReactNode } from "react";

import type { TaskImport } from "../../../client/mutations/imports";
import { IconTile } from "../../../ui/IconTile";
import { ListRow } from "../../../ui/ListRow";
import { describeCounts } from "./importText";
import { SOURCES } from "./sources";

export function FileSummary({
  taskImport,
  action,
}: {
  taskImport: TaskImport;
  action?: ReactNode;
}) {
  const { icon, tone } = SOURCES[taskImport.format];
  return (
    <ListRow
      title={taskImport.fileName}
      subtitle={describeCounts(taskImport.counts)}
      lineCount={0}
      leading={<IconTile icon={icon} tone={tone} />}
      trailingControl={action}
    />
  );
}
