import { buildTask, USER_ID } from "../../../../test/factories";
import { groupSessionTasks } from "./listGroups";

const OPTIONS = {
  sections: [
    { id: "website", name: "Website" },
    { id: "empty", name: "Empty" },
    { id: "press", name: "Press" },
  ],
  assignees: [
    { id: "chen", displayName: "Chen" },
    { id: "ben", displayName: "Ben" },
    { id: USER_ID, displayName: "Zoe" },
  ],
  userId: USER_ID,
  now: new Date("2027-03-12T14:00Z"),
};

function listGroupTitles(grouping, taskFields) {
  const tasks = taskFields.map((fields) => buildTask(fields));
  return groupSessionTasks(tasks, { ...OPTIONS, grouping }).map(({ title }) => title);
}

test("sections keep their order, before the tasks without one", () => {
  const taskFields = [{ sectionId: null }, { sectionId: "press" }, { sectionId: "website" }];

  expect(listGroupTitles("section", taskFields)).toEqual(["Website", "Press", "No section"]);
});

test("a task of a deleted section is listed without one", () => {
  expect(listGroupTitles("section", [{ sectionId: "deleted" }])).toEqual(["No section"]);
});

test("the user's tasks come first, then the others' by name, then the unassigned", () => {
  const taskFields = [null, "chen", "ben", USER_ID].map((assigneeId) => ({ assigneeId }));

  expect(listGroupTitles("assignee", taskFields)).toEqual([
    "Zoe (you)",
    "Ben",
    "Chen",
    "Unassigned",
  ]);
});

test("due dates run from overdue to none", () => {
  const dueDates = [null, "2027-03-13T09:00Z", "2027-03-12T15:00Z", "2027-03-12T13:00Z"];

  expect(
    listGroupTitles(
      "due",
      dueDates.map((dueAt) => ({ dueAt })),
    ),
  ).toEqual(["Overdue", "Today", "Upcoming", "No date"]);
});

test.each(["section", "assignee", "due"])("by %s, completed tasks have one group", (grouping) => {
  const taskFields = [{ status: "completed", sectionId: "press", assigneeId: "ben" }];

  expect(listGroupTitles(grouping, taskFields)).toEqual(["Completed"]);
});
