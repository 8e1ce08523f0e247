import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";

import { createTestClient } from "../../../test/createTestClient";
import {
  buildItem,
  buildPage,
  buildSession,
  buildTask,
  OTHER_USER_ID,
  SESSION_ID,
} from "../../../test/factories";
import { renderInScreen } from "../../../test/renderApp";
import { pressByRole } from "../../../test/renderTaskList";
import { TasksView } from "./TasksView";
import { TASK_STATUSES } from "./taskLabels";

// Spies that record which cards and columns render. Each column renders one DropGap.
const mockRenderCard = jest.fn();
const mockRenderColumn = jest.fn();
jest.mock("./TaskSummary", () => ({
  TaskSummary(props) {
    mockRenderCard(props.task.title);
    return jest.requireActual("./TaskSummary").TaskSummary(props);
  },
}));
jest.mock("./board/DropGap", () => ({
  DropGap: ({ columnIndex }) => void mockRenderColumn(columnIndex),
}));

async function renderBoard(tasks, sessionFields = {}) {
  const context = await createTestClient({ sessions: [buildSession(sessionFields)] });
  context.server.onGet(`/sessions/${SESSION_ID}/tasks`).reply(200, buildPage(tasks));
  context.server.onGet(`/sessions/${SESSION_ID}/sections`).reply(200, buildPage());
  await renderInScreen(<TasksView sessionId={SESSION_ID} isActive />, context);
  await screen.findByText(tasks[0].title);
  return context;
}

const getColumn = (label) => within(screen.getByLabelText(label));
const getCard = (title) => screen.getByRole("button", { name: title });
const listDistinctCalls = (spy) => [...new Set(spy.mock.calls.flat())].sort();

async function moveCard(title, actionLabel) {
  fireEvent(getCard(title), "accessibilityAction", { nativeEvent: { actionName: "move" } });
  fireEvent.press(await screen.findByText(actionLabel));
}

function acceptUpdates(server, task) {
  server
    .onPatch(`/tasks/${task.id}`)
    .reply(({ data }) => [200, { ...task, ...JSON.parse(data), revision: 2 }]);
}

test("a board of 2,000 tasks mounts only the first cards of each column", async () => {
  const tasks = Array.from({ length: 2000 }, (_, index) =>
    buildTask({ title: `Task ${index}`, status: TASK_STATUSES[index % 5], boardOrder: index }),
  );

  await renderBoard(tasks);

  expect(screen.getByLabelText("Blocked, 400 cards")).toBeOnTheScreen();
  expect(listDistinctCalls(mockRenderCard).length).toBeLessThanOrEqual(5 * 25);
});

test("a column that was not scrolled to mounts fewer cards than the first", async () => {
  const tasks = ["created", "blocked"].flatMap((status) =>
    Array.from({ length: 50 }, (_, boardOrder) =>
      buildTask({ title: `Task ${status} ${boardOrder}`, status, boardOrder }),
    ),
  );

  await renderBoard(tasks);
  await act(() => jest.advanceTimersByTimeAsync(100));

  const countCards = (label) => getColumn(label).getAllByText(/^Task /).length;
  expect(countCards("Blocked")).toBeLessThan(countCards("Created"));
});

test("a section that loads late renders each of its cards once more", async () => {
  const section = buildItem({ name: "Venue", order: 1 });
  const context = await createTestClient();
  let sendSections;
  const sectionsReply = new Promise((resolve) => (sendSections = resolve));
  context.server.onGet(/tasks$/).reply(200, buildPage([buildTask({ sectionId: section.id })]));
  context.server.onGet(/sections$/).reply(() => sectionsReply);
  await renderInScreen(<TasksView sessionId={SESSION_ID} isActive />, context);
  await screen.findByText("Lock pricing");

  sendSections([200, buildPage([section])]);
  await screen.findByText("Venue");
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(mockRenderCard).toHaveBeenCalledTimes(2);
});

test("a move renders only the moved card and its two columns", async () => {
  const tasks = TASK_STATUSES.flatMap((status) =>
    [1, 2].map((boardOrder) => buildTask({ title: `${status} ${boardOrder}`, status, boardOrder })),
  );
  const { server } = await renderBoard(tasks);
  acceptUpdates(server, tasks[0]);
  mockRenderCard.mockClear();
  mockRenderColumn.mockClear();

  await moveCard("created 1", "Move to Blocked");
  await screen.findByText("Moved to Blocked");

  expect(listDistinctCalls(mockRenderCard)).toEqual(["created 1"]);
  expect(listDistinctCalls(mockRenderColumn)).toEqual([0, 3]);
});

async function startMoveToCompleted() {
  const task = buildTask({ status: "pending", needsApproval: true, approval: "requested" });
  const { server } = await renderBoard([task]);
  let sendResponse;
  const response = new Promise((resolve) => (sendResponse = resolve));
  server.onPatch(`/tasks/${task.id}`).reply(() => response);
  await moveCard(task.title, "Move to Completed");
  return { task, sendResponse };
}

test("a move shows before the response arrives", async () => {
  await startMoveToCompleted();

  expect(await screen.findByLabelText("Completed, 1 card")).toBeOnTheScreen();
});

test("a rejected move rolls back with the server's message", async () => {
  const { task, sendResponse } = await startMoveToCompleted();
  await screen.findByLabelText("Completed, 1 card");

  await act(async () =>
    sendResponse([422, { code: "needs_approval", message: "Needs approval first" }]),
  );

  expect(await screen.findByText("Needs approval first")).toBeOnTheScreen();
  expect(await getColumn("Pending").findByText(task.title)).toBeOnTheScreen();
});

describe("moving an approved card out of Completed", () => {
  async function startReopening() {
    const task = buildTask({ status: "completed", needsApproval: true, approval: "approved" });
    const { server } = await renderBoard([task]);
    acceptUpdates(server, task);
    await moveCard(task.title, "Move to Blocked");
    await screen.findByText("It will need to be approved again.");
    return server;
  }

  test("sends nothing after Cancel", async () => {
    const server = await startReopening();

    await pressByRole("button", "Cancel");

    expect(server.history.patch).toEqual([]);
  });

  test("moves it after Reopen", async () => {
    await startReopening();

    await pressByRole("button", "Reopen");

    expect(await screen.findByText("Moved to Blocked")).toBeOnTheScreen();
  });
});

test("under a filter, a moved card is ordered between the visible card and the hidden one", async () => {
  const tasks = [
    buildTask({ title: "Hidden", priority: "low", boardOrder: 100 }),
    buildTask({ title: "Visible", priority: "high", boardOrder: 200 }),
    buildTask({ title: "Moved", priority: "high", boardOrder: 300 }),
  ];
  const { server } = await renderBoard(tasks);
  acceptUpdates(server, tasks[2]);
  fireEvent.press(screen.getByLabelText("Priority"));
  fireEvent.press(await screen.findByRole("radio", { name: "High" }));
  await screen.findByLabelText("Created, 2 cards");

  await moveCard("Moved", "Move up");

  await waitFor(() => expect(server.history.patch).toHaveLength(1));
  expect(JSON.parse(server.history.patch[0].data)).toEqual({ boardOrder: 150 });
});

test.each([{ level: "comment" }, { archived: true }])(
  "a session with %j shows no editing controls",
  async (sessionFields) => {
    await renderBoard([buildTask()], sessionFields);

    expect(screen.queryByLabelText(/Move to|Add task|View options/)).toBeNull();
  },
);

describe("before its tasks have loaded", () => {
  /** Caches one task, as My Tasks does, in a session of `taskCount` tasks. */
  async function renderCachedBoard({ taskCount, isOffline = false }) {
    const context = await createTestClient({ sessions: [buildSession({ taskCount })] });
    const tasks = [buildTask({ title: "Cached" })];
    await context.client.content.loadItemsAcrossSessions(async () => ({ tasks }));
    context.client.dispose();
    const restarted = await createTestClient({
      sessions: [buildSession({ taskCount })],
      storage: context.storage,
      isOffline,
    });
    if (!isOffline) restarted.server.onGet(/tasks|sections/).reply(() => new Promise(() => {}));
    await renderInScreen(<TasksView sessionId={SESSION_ID} isActive />, restarted);
    await act(() => jest.advanceTimersByTimeAsync(5_000));
  }

  test("a board shows a complete cache", async () => {
    await renderCachedBoard({ taskCount: 1 });

    expect(screen.getByText("Cached")).toBeOnTheScreen();
  });

  test("a board does not show a partial cache", async () => {
    await renderCachedBoard({ taskCount: 3 });

    expect(screen.queryByText("Cached")).toBeNull();
  });

  test("an offline board shows a partial cache with its count", async () => {
    await renderCachedBoard({ taskCount: 3, isOffline: true });

    expect(screen.getByText("Cached")).toBeOnTheScreen();
    expect(screen.getByText("Showing 1 of 3 tasks.")).toBeOnTheScreen();
  });

  test("an offline board shows a complete cache without a count", async () => {
    await renderCachedBoard({ taskCount: 1, isOffline: true });

    expect(screen.queryByText(/Showing/)).toBeNull();
  });
});

describe("with the priority filter on High", () => {
  const REPEAT = { title: "Send invoices", recurrence: { rule: "FREQ=DAILY", timeZone: "UTC" } };

  async function receiveNewTask(getFields) {
    const { client, socket } = await renderBoard([buildTask({ ...REPEAT, priority: "high" })]);
    fireEvent.press(screen.getByRole("button", { name: "Priority" }));
    fireEvent.press(await screen.findByRole("radio", { name: "High" }));
    await act(() => jest.advanceTimersByTimeAsync(1_000));
    const task = buildTask({ title: "Order lanyards", revision: 2, ...getFields(client.userId) });
    await act(async () => socket.receive("task:update", task));
  }

  test("the user's new task of another priority gets a toast that opens it", async () => {
    await receiveNewTask((userId) => ({ creatorId: userId, priority: "low" }));

    expect(screen.getByRole("alert")).toHaveTextContent("Your filters hide “Order lanyards”");
    expect(screen.getByRole("button", { name: "Open" })).toBeOnTheScreen();
  });

  test.each([
    ["a visible task", (userId) => ({ creatorId: userId, priority: "high" })],
    ["a next occurrence", (userId) => ({ ...REPEAT, creatorId: userId, priority: "low" })],
    ["another user's task", () => ({ creatorId: OTHER_USER_ID, priority: "low" })],
  ])("%s gets no toast", async (_name, getFields) => {
    await receiveNewTask(getFields);

    expect(screen.queryByRole("alert")).toBeNull();
  });
});
