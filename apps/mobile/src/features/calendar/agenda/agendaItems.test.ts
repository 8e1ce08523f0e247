import { buildEvent } from "../../../../test/eventFactories";
import { buildTask } from "../../../../test/factories";
import { listEntries } from "../entries";
import { listAgendaItems } from "./agendaItems";

const NOW = new Date(2027, 2, 10, 12);

function buildDueTask(title, day, hour, fields = {}) {
  return buildTask({ title, dueAt: new Date(2027, 2, day, hour).toISOString(), ...fields });
}

/** A title for each entry, the day of the month for each header, and otherwise the item's type. */
function describeAgenda({ events = [], tasks = [], firstDay = new Date(2027, 2, 10) }) {
  const entries = listEntries(events, tasks);
  return listAgendaItems({ entries, firstDay, dayCount: 7, now: NOW, isOverdueExpanded: false })
    .slice(0, -1)
    .map(({ type, day, entry }) => entry?.title ?? (type === "dayHeader" ? day.getDate() : type));
}

test("overdue tasks come first, oldest first, and are not repeated under today", () => {
  const tasks = [
    buildDueTask("Later", 10, 15),
    buildDueTask("Morning", 10, 9),
    buildDueTask("Old", 2, 9),
  ];

  expect(describeAgenda({ tasks })).toEqual(["overdueHeader", "Old", "Morning", 10, "Later"]);
});

test("a completed task is not overdue", () => {
  const tasks = [buildDueTask("Done", 2, 9, { status: "completed" })];

  expect(describeAgenda({ tasks })).toEqual([10, "emptyDay"]);
});

test("a long list of overdue tasks is collapsed", () => {
  const tasks = [1, 2, 3, 4, 5].map((day) => buildDueTask(`Task ${day}`, day, 9));

  expect(describeAgenda({ tasks }).slice(1, 5)).toEqual([
    "Task 1",
    "Task 2",
    "Task 3",
    "moreOverdue",
  ]);
});

test("an agenda that starts in the past lists an overdue task under its day", () => {
  const tasks = [buildDueTask("Old", 2, 9)];

  expect(describeAgenda({ tasks, firstDay: new Date(2027, 2, 2) })).toEqual([2, "Old"]);
});

test("an event of several days is listed under each of its days in the agenda", () => {
  const times = { startAt: "2027-03-08T00:00:00Z", endAt: "2027-03-12T00:00:00Z", allDay: true };

  const items = describeAgenda({ events: [buildEvent({ title: "Fair", ...times })] });

  expect(items).toEqual([10, "Fair", 11, "Fair"]);
});

test("of the days without entries, only the first is listed", () => {
  const tasks = [buildDueTask("Soon", 14, 9), buildDueTask("Beyond", 17, 9)];

  expect(describeAgenda({ tasks })).toEqual([10, "emptyDay", 14, "Soon"]);
});
