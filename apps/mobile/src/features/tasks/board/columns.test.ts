import { buildTask } from "../../../../test/factories";
import { getOrderBefore, groupIntoColumns } from "./columns";

const COLUMN = [
  buildTask({ id: "a", boardOrder: 100 }),
  buildTask({ id: "b", boardOrder: 200 }),
  buildTask({ id: "c", boardOrder: 300 }),
];

test("a column is sorted by order, then by id", () => {
  const tasks = [
    buildTask({ id: "c", status: "wip", boardOrder: 2 }),
    buildTask({ id: "b", status: "wip", boardOrder: 2 }),
    buildTask({ id: "d", status: "wip", boardOrder: 1 }),
    buildTask({ id: "a", status: "blocked", boardOrder: 0 }),
  ];

  expect(groupIntoColumns(tasks).wip.map(({ id }) => id)).toEqual(["d", "b", "c"]);
});

test.each([
  { taskId: "new", nextTaskId: "a", expectedOrder: -924 },
  { taskId: "new", nextTaskId: "c", expectedOrder: 250 },
  { taskId: "new", nextTaskId: null, expectedOrder: 1324 },
  { taskId: "new", nextTaskId: "deleted", expectedOrder: 1324 },
  { taskId: "b", nextTaskId: "c", expectedOrder: 200 },
])("$taskId before $nextTaskId gets $expectedOrder", ({ taskId, nextTaskId, expectedOrder }) => {
  expect(getOrderBefore(COLUMN, taskId, nextTaskId)).toBe(expectedOrder);
});
