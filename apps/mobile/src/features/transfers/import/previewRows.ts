import type { Schemas } from "../../../api/types";
import type { TaskImport } from "../../../client/mutations/imports";
import { matchesQuery } from "../../../lib/text";

export type GroupName = "columns" | "statuses" | "people";

type MappingRowData = { key: string; name: string } & (
  | { type: "column"; column: Schemas["ImportColumn"] }
  | { type: "status"; status: Schemas["ImportStatus"] }
  | { type: "person"; person: Schemas["ImportPerson"] }
);

export type PreviewRow =
  | MappingRowData
  | { type: "heading"; key: string; group: GroupName }
  | { type: "expander"; key: string; group: GroupName; count: number };

const GROUP_NAMES: GroupName[] = ["columns", "statuses", "people"];
const COLLAPSED_ROW_COUNTS: Record<GroupName, number> = { columns: 20, statuses: 8, people: 8 };

function listGroupRows(preview: TaskImport, group: GroupName): MappingRowData[] {
  switch (group) {
    case "columns":
      return preview.columns.map((column) => {
        return { type: "column", key: `column:${column.index}`, name: column.name, column };
      });
    case "statuses":
      return preview.statuses.map((status) => {
        return { type: "status", key: `status:${status.value}`, name: status.value, status };
      });
    case "people":
      return preview.people.map((person) => {
        return { type: "person", key: `person:${person.name}`, name: person.name, person };
      });
  }
}

export function hasLongGroup(preview: TaskImport): boolean {
  return GROUP_NAMES.some((group) => preview[group].length > COLLAPSED_ROW_COUNTS[group]);
}

/** A long group is cut unless it is expanded. A `query` shows the matches of every group. */
export function buildPreviewRows(
  preview: TaskImport,
  { expandedGroups, query }: { expandedGroups: GroupName[]; query: string },
): PreviewRow[] {
  return GROUP_NAMES.flatMap((group): PreviewRow[] => {
    const rows = listGroupRows(preview, group).filter(({ name }) => matchesQuery(name, query));
    if (rows.length === 0) return [];
    const heading: PreviewRow = { type: "heading", key: `heading:${group}`, group };
    const collapsedCount = COLLAPSED_ROW_COUNTS[group];
    const isExpanded = query.trim() !== "" || expandedGroups.includes(group);
    if (isExpanded || rows.length <= collapsedCount) return [heading, ...rows];
    return [
      heading,
      ...rows.slice(0, collapsedCount),
      { type: "expander", key: `expander:${group}`, group, count: rows.length },
    ];
  });
}
