import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildTask } from "../../../../test/factories";
import { mockEditableItem } from "../../../../test/mockEditableItem";
import {
  pressByRole,
  renderTaskList,
  renderTasksView,
  runRowAction,
} from "../../../../test/renderTaskList";
import { listBodies } from "../../../../test/renderTaskScreen";

const toDue = (day) => ({ dueAt: `2027-03-${day}T00:00:00.000Z`, dueAllDay: true });
const [YESTERDAY, TODAY, TOMORROW] = [11, 12, 13].map(toDue);
const FIRST = buildTask({ id: "first", title: "First", ...YESTERDAY });
const SECOND = buildTask({ id: "second", title: "Second", ...YESTERDAY });

beforeEach(() => jest.setSystemTime(new Date(2027, 2, 12, 12)));

describe("postponing a task whose due date someone else changed", () => {
  async function postponeChangedTask() {
    const { server } = await renderTaskList([FIRST]);
    const storedTask = mockEditableItem(server, "/tasks/first", { ...FIRST, ...TODAY });
    await runRowAction("First", "Postpone");
    await pressByRole("button", "Tomorrow");
    return storedTask;
  }

  test("shows both versions", async () => {
    await postponeChangedTask();

    expect(screen.getByText("Ben changed the due date of “First” too")).toBeOnTheScreen();
    expect(screen.getByText("Today")).toBeOnTheScreen();
    expect(screen.getByText("Tomorrow")).toBeOnTheScreen();
  });

  test("stores the user's date after Keep mine", async () => {
    const storedTask = await postponeChangedTask();

    await pressByRole("button", "Keep mine");

    expect(storedTask.getItem()).toMatchObject(TOMORROW);
  });

  test("is undone to the other person's date", async () => {
    const storedTask = await postponeChangedTask();
    await pressByRole("button", "Keep mine");

    await pressByRole("button", "Undo");

    expect(storedTask.getItem()).toMatchObject(TODAY);
  });
});

describe("rescheduling several tasks, one of which someone else changed", () => {
  async function rescheduleTasks() {
    const { server } = await renderTaskList([FIRST, SECOND]);
    const conflict = { field: "schedule", itemId: "second", stored: TODAY, changedById: null };
    const error = { code: "edit_conflict", message: "Changed.", conflicts: [conflict] };
    server.onPost("/tasks/bulk-update").reply(409, error);
    mockEditableItem(server, "/tasks/first", FIRST);
    await runRowAction("First", "Select");
    await pressByRole("checkbox", "Second");
    await pressByRole("button", "Reschedule");
    await pressByRole("button", "Tomorrow");
    return server;
  }

  test("sends the date that each one replaces", async () => {
    const server = await rescheduleTasks();

    expect(listBodies(server.history.post)).toEqual([
      { tasks: ["first", "second"].map((id) => ({ id, ...TOMORROW, previous: YESTERDAY })) },
    ]);
  });

  test("saves only the others after Keep theirs", async () => {
    const server = await rescheduleTasks();

    await pressByRole("button", "Keep theirs");

    expect(server.history.patch.map(({ url }) => url)).toEqual(["/tasks/first"]);
  });
});

describe.each([
  {
    name: "a row's Move",
    renderTasks: renderTaskList,
    async completeTask() {
      await runRowAction("First", "Move");
      await pressByRole("radio", "A status");
      await pressByRole("radio", "Completed");
    },
  },
  {
    name: "the board",
    renderTasks: renderTasksView,
    async completeTask() {
      await runRowAction("First", "move");
      const action = await screen.findByText("Move to Completed");
      await act(async () => fireEvent.press(action));
    },
  },
])("completing a repeating task from $name", ({ renderTasks, completeTask }) => {
  async function completeRepeatingTask() {
    const task = { ...FIRST, status: "wip", recurrence: { rule: "FREQ=DAILY", timeZone: "UTC" } };
    const { server } = await renderTasks([task]);
    const storedTask = mockEditableItem(server, "/tasks/first", {
      ...task,
      nextOccurrenceId: "next",
    });
    server.onGet("/tasks/next").reply(200, buildTask({ id: "next", ...TOMORROW }));
    await completeTask();
    return storedTask;
  }

  test("says when the next one is due", async () => {
    await completeRepeatingTask();

    expect(await screen.findByText("Completed “First”. Next: Tomorrow")).toBeOnTheScreen();
  });

  test("is undone to its previous status", async () => {
    const storedTask = await completeRepeatingTask();

    await pressByRole("button", "Undo");

    expect(storedTask.getItem().status).toBe("wip");
  });
});
