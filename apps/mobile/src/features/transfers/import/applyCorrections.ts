import type { ImportCorrections, TaskImport } from "../../../client/mutations/imports";

/** Draws unsent `corrections` over `preview`. Counts and the report change only with the response. */
export function applyCorrections(preview: TaskImport, corrections: ImportCorrections): TaskImport {
  const { columns = [], statuses = [], people = [], answers = [] } = corrections;
  return {
    ...preview,
    sessionName: corrections.sessionName ?? preview.sessionName,
    columns: preview.columns.map((column) => ({
      ...column,
      ...columns.find(({ index }) => index === column.index),
    })),
    statuses: preview.statuses.map((status) => ({
      ...status,
      ...statuses.find(({ value }) => value === status.value),
    })),
    people: preview.people.map((person) => ({
      ...person,
      ...people.find(({ name }) => name === person.name),
    })),
    questions: preview.questions.map((question) => ({
      ...question,
      answer: answers.find(({ id }) => id === question.id)?.value ?? question.answer,
    })),
  };
}
