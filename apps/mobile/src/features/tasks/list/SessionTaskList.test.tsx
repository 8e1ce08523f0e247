import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { buildTask } from "../../../../test/factories";
import {
  pressByRole,
  renderTaskList,
  renderTasksView,
  runRowAction,
} from "../../../../test/renderTaskList";
import { waitForTapGuard } from "../../../../test/waitForTapGuard";

// A spy that records which rows render.
const mockRenderRow = jest.fn();
jest.mock("./RowDetails", () => ({
  RowDetails(props) {
    mockRenderRow(props.task.title);
    return jest.requireActual("./RowDetails").RowDetails(props);
  },
}));

const OVERDUE = { dueAt: "2020-01-06T00:00:00Z", dueAllDay: true };

const buildTasks = (count) =>
  Array.from({ length: count }, (_, index) =>
    buildTask({ title: `Task ${index}`, boardOrder: index }),
  );
const listRenderedRows = () => [...new Set(mockRenderRow.mock.calls.flat())];
const listBodies = (requests) => requests.map(({ data }) => JSON.parse(data));

function acceptUpdates(server, initialTask) {
  let task = initialTask;
  server.onPatch(`/tasks/${task.id}`).reply(({ data }) => {
    const { previous: _previous, ...changes } = JSON.parse(data);
    task = { ...task, ...changes, revision: task.revision + 1 };
    return [200, task];
  });
}

async function swipeRow(task, translationX, endState = State.END) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(task.id), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { translationX },
      { state: endState, translationX },
    ]),
  );
  await waitForTapGuard();
}

beforeEach(() => mockRenderRow.mockClear());

describe("rendering", () => {
  test("a list of 2,000 tasks mounts only its visible rows", async () => {
    await renderTaskList(buildTasks(2000));

    expect(screen.getByText("Open · 2,000")).toBeOnTheScreen();
    expect(listRenderedRows().length).toBeLessThanOrEqual(25);
  });

  test("another user's change renders one row", async () => {
    const tasks = buildTasks(5);
    const { socket } = await renderTaskList(tasks);
    mockRenderRow.mockClear();

    await act(async () =>
      socket.receive("task:update", { ...tasks[2], replyCount: 1, revision: 2 }),
    );

    expect(listRenderedRows()).toEqual(["Task 2"]);
  });

  test("a pending completion renders one row", async () => {
    const { server } = await renderTaskList(buildTasks(5));
    server.onPatch().reply(() => new Promise(() => {}));
    mockRenderRow.mockClear();

    await pressByRole("checkbox", "Complete Task 2");

    expect(listRenderedRows()).toEqual(["Task 2"]);
  });

  test("selecting a task renders one row", async () => {
    await renderTaskList(buildTasks(5));
    await runRowAction("Task 0", "Select");
    mockRenderRow.mockClear();

    await pressByRole("checkbox", "Task 2");

    expect(listRenderedRows()).toEqual(["Task 2"]);
  });
});

describe("view options", () => {
  test("the layout and the grouping are remembered after a restart", async () => {
    const tasks = buildTasks(1);
    const { client, storage } = await renderTaskList(tasks);
    await pressByRole("button", "View options");
    await pressByRole("tab", "Due date");
    screen.unmount();
    client.dispose();

    await renderTasksView(tasks, { storage });

    expect(screen.getByText("No date · 1")).toBeOnTheScreen();
  });

  test.each(["Board", "List"])("%s can show only the overdue tasks", async (layout) => {
    await renderTasksView([
      buildTask({ title: "Late", ...OVERDUE }),
      buildTask({ title: "Undated" }),
    ]);
    await pressByRole("tab", layout);

    await pressByRole("switch", "Overdue");

    expect(screen.getAllByText(/^(Late|Undated)$/)).toEqual([screen.getByText("Late")]);
  });
});

describe("a swipe", () => {
  test("to the right completes the task", async () => {
    const task = buildTask();
    const { server } = await renderTaskList([task]);
    acceptUpdates(server, task);

    await swipeRow(task, 120);

    expect(listBodies(server.history.patch)).toEqual([{ status: "completed" }]);
  });

  test("to the left postpones the task, with the date that it replaces", async () => {
    jest.setSystemTime(new Date("2027-03-12T14:00Z"));
    const task = buildTask(OVERDUE);
    const { server } = await renderTaskList([task]);
    acceptUpdates(server, task);

    await swipeRow(task, -120);
    await pressByRole("button", "Tomorrow");

    expect(listBodies(server.history.patch)).toEqual([
      { dueAt: "2027-03-13T00:00:00.000Z", dueAllDay: true, previous: OVERDUE },
    ]);
  });

  test.each([
    ["is short", 60, State.END],
    ["is cancelled", 120, State.CANCELLED],
  ])("that %s changes nothing", async (_name, translationX, endState) => {
    const task = buildTask();
    const { server } = await renderTaskList([task]);

    await swipeRow(task, translationX, endState);

    expect(server.history.patch).toEqual([]);
  });
});

test("a long press offers the actions of a swipe", async () => {
  const task = buildTask();
  const { server } = await renderTaskList([task]);
  acceptUpdates(server, task);

  fireEvent(screen.getByRole("button", { name: task.title }), "longPress");
  await waitForTapGuard();
  await pressByRole("button", "Complete");

  expect(listBodies(server.history.patch)).toEqual([{ status: "completed" }]);
});

test("a row of a read-only session has no actions", async () => {
  const task = buildTask();
  await renderTaskList([task], { sessionFields: { level: "comment" } });

  expect(screen.getByRole("button", { name: task.title })).toHaveProp("accessibilityActions", []);
});
