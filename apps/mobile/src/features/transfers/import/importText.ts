import type { TaskImport } from "../../../client/mutations/imports";
import { formatNumber, isolateName, pluralize } from "../../../lib/text";

const NO_BREAK_SPACE = "\u00a0";

export const IMPORT_TITLE = "Import tasks";

/** "48 tasks · 5 sections · 3 people". Only the tasks are named when their count is 0. */
export function describeCounts(counts: TaskImport["counts"]): string {
  return [
    pluralize(counts.tasks, "task"),
    counts.sections > 0 && pluralize(counts.sections, "section"),
    counts.people > 0 && pluralize(counts.people, "person", "people"),
    counts.subtasks > 0 && pluralize(counts.subtasks, "subtask"),
    counts.comments > 0 && pluralize(counts.comments, "comment"),
    counts.skipped > 0 && `${formatNumber(counts.skipped)} skipped`,
  ]
    .filter((phrase) => phrase !== false)
    .map((phrase) => phrase.replace(" ", NO_BREAK_SPACE))
    .join(`${NO_BREAK_SPACE}· `);
}

export function describeState({ state, counts }: Pick<TaskImport, "state" | "counts">): string {
  const tasks = pluralize(counts.tasks, "task");
  switch (state) {
    case "preview":
      return `Import ${tasks}`;
    case "running":
      return `Importing ${tasks}…`;
    case "done":
      return `Imported ${tasks}`;
    case "failed":
      return "The import didn't finish";
    case "undoing":
      return "Undoing the import…";
    case "undone":
      return "Import undone";
  }
}

/** `sessionName` is undefined for a session that does not exist yet. */
export function describeTarget(sessionName: string | undefined): string {
  return sessionName ? `Into ${isolateName(sessionName)}` : "Into a new session";
}
