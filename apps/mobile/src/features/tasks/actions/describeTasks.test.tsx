import { buildTask } from "../../../../test/factories";
import { getDeletionQualifier } from "./describeTasks";

const recurrence = { rule: "FREQ=WEEKLY", timeZone: "UTC" };

test.each([
  ["an open repeating task", [{ recurrence }], "and its repeats"],
  ["a selection with a repeating task", [{}, { recurrence }], "and their repeats"],
  ["a completed occurrence", [{ recurrence, status: "completed" }], undefined],
  ["a task without a repeat", [{}], undefined],
])("the deletion qualifier of %s", (_, taskFields, expected) => {
  expect(getDeletionQualifier(taskFields.map((fields) => buildTask(fields)))).toBe(expected);
});
