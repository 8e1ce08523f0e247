import type { TaskImport } from "../../../client/mutations/imports";
import { isolateName } from "../../../lib/text";

const NO_BREAK_SPACE = "\u00a0";

export const IMPORT_TITLE = "Import tasks";

/** `pluralize` with digit grouping: "5,000 tasks". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}

/** "48 tasks · 5 sections · 3 people". Only the tasks are named when their count is 0. */
export function describeCounts(counts: TaskImport["counts"]): string {
  return [
    formatCount(counts.tasks, "task"),
    counts.sections > 0 && formatCount(counts.sections, "section"),
    counts.people > 0 && formatCount(counts.people, "person", "people"),
    counts.subtasks > 0 && formatCount(counts.subtasks, "subtask"),
    counts.comments > 0 && formatCount(counts.comments, "comment"),
    counts.skipped > 0 && `${counts.skipped.toLocaleString()} skipped`,
  ]
    .filter((phrase) => phrase !== false)
    .map((phrase) => phrase.replace(" ", NO_BREAK_SPACE))
    .join(`${NO_BREAK_SPACE}· `);
}

export function describeState({ state, counts }: Pick<TaskImport, "state" | "counts">): string {
  const tasks = formatCount(counts.tasks, "task");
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
