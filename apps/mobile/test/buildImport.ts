import { SESSION_ID } from "./factories";

export const IMPORT_ID = "00000000-0000-4000-8000-0000000000f1";

export function buildImport(fields = {}) {
  return {
    id: IMPORT_ID,
    state: "preview",
    format: "spreadsheet",
    fileName: "Summit plan.xlsx",
    sessionId: SESSION_ID,
    accountId: null,
    sessionName: "Q3 Launch",
    progress: 0,
    error: null,
    blocker: null,
    counts: { tasks: 48, sections: 0, people: 0, subtasks: 0, comments: 0, skipped: 0 },
    questions: [],
    columns: [],
    statuses: [],
    people: [],
    report: [],
    ...fields,
  };
}
