import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createTestClient } from "../../../../test/createTestClient";
import {
  buildPage,
  buildSession,
  buildTask,
  buildUser,
  OTHER_USER_ID,
  SESSION_ID,
  USER_ID,
} from "../../../../test/factories";
import { renderInScreen } from "../../../../test/renderApp";
import { waitForTapGuard } from "../../../../test/waitForTapGuard";
import { LIMITS } from "../../../api/generated/limits";
import { findDueDate } from "../../../lib/dateParsing/findDueDate";
import { Button } from "../../../ui/Button";
import { dismissAllOverlays } from "../../../ui/overlays/overlayStore";
import { useQuickAdd } from "./useQuickAdd";
import { useTaskQueueErrors } from "./useTaskQueueErrors";

jest.mock("../../../lib/dateParsing/findDueDate", () => {
  const actual = jest.requireActual("../../../lib/dateParsing/findDueDate");
  return { ...actual, findDueDate: jest.fn(actual.findDueDate) };
});

const TASKS_URL = `/sessions/${SESSION_ID}/tasks`;
const PEOPLE_URL = `/sessions/${SESSION_ID}/people`;
const REJECTION = [422, { code: "invalid", message: "Ben no longer has access." }];

function Opener({ context }) {
  const openQuickAdd = useQuickAdd();
  useTaskQueueErrors();
  return <Button label="Open" onPress={() => void openQuickAdd(context)} />;
}

async function pressLabel(label) {
  const element = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(element));
}

function typeText(text) {
  fireEvent.changeText(screen.getByLabelText("Task"), text);
}

async function addTask(text) {
  typeText(text);
  await pressLabel("Add task");
}

function createDeferredReply() {
  let sendReply;
  const reply = new Promise((resolve) => (sendReply = resolve));
  return { getReply: () => reply, sendReply: (value) => act(async () => sendReply(value)) };
}

async function openSheet({ context = { sessionId: SESSION_ID }, mockRoutes, ...options } = {}) {
  const sessions = [buildSession({ peopleCount: 2 })];
  const testClient = await createTestClient({ sessions, ...options });
  const { server } = testClient;
  server.onGet(/sections$/).reply(200, buildPage([]));
  server.onPost(TASKS_URL).reply(({ data }) => [201, buildTask(JSON.parse(data))]);
  mockRoutes?.(server);
  await renderInScreen(<Opener context={context} />, testClient);
  await pressLabel("Open");
  await screen.findByLabelText("Task");
  const listBodies = (url = TASKS_URL) =>
    server.history.post
      .filter((request) => request.url === url)
      .map(({ data }) => JSON.parse(data));
  return { ...testClient, listBodies };
}

test("a task gets the context's values, except those that are typed", async () => {
  const context = { sessionId: SESSION_ID, status: "wip", sectionId: "web", assigneeId: USER_ID };
  const { listBodies } = await openSheet({ context });

  await addTask("Fix checkout @Ben");

  await screen.findByText("1 added");
  expect(listBodies()).toMatchObject([
    { title: "Fix checkout", status: "wip", sectionId: "web", assigneeId: OTHER_USER_ID },
  ]);
});

test("the next task can be added while the first is being saved", async () => {
  const { getReply, sendReply } = createDeferredReply();
  const { listBodies } = await openSheet({
    mockRoutes: (server) => server.onPost(TASKS_URL).reply(getReply),
  });

  await addTask("Book venue");
  await addTask("Order food");
  await screen.findByText("Adding 2…");
  await sendReply([201, buildTask()]);

  await screen.findByText("2 added");
  expect(listBodies().map(({ title }) => title)).toEqual(["Book venue", "Order food"]);
});

test("a double tap adds one task", async () => {
  const { listBodies } = await openSheet();
  typeText("Book venue");

  await act(async () => {
    fireEvent.press(screen.getByLabelText("Add task"));
    fireEvent.press(screen.getByLabelText("Add task"));
  });

  await screen.findByText("1 added");
  expect(listBodies()).toHaveLength(1);
});

test("an @name that is submitted before the people have loaded is assigned", async () => {
  const { getReply, sendReply } = createDeferredReply();
  const { listBodies } = await openSheet({
    mockRoutes: (server) => server.onGet(PEOPLE_URL).reply(getReply),
  });

  await addTask("Book venue @Ben");
  await sendReply([200, buildPage([buildUser()])]);

  await screen.findByText("1 added");
  expect(listBodies()).toMatchObject([{ title: "Book venue", assigneeId: OTHER_USER_ID }]);
});

test("a suggestion completes an ambiguous @name", async () => {
  const users = [buildUser(), buildUser({ id: "ben-wu", displayName: "Ben Wu" })];
  const { listBodies } = await openSheet({ users });
  typeText("Book venue @Ben");

  await pressLabel("Assign to: Ben Wu");
  await pressLabel("Add task");

  await screen.findByText("1 added");
  expect(listBodies()).toMatchObject([{ title: "Book venue", assigneeId: "ben-wu" }]);
});

test.each([
  ["Tomorrow", "Book venue", expect.any(String)],
  ["None", "Book venue Friday", null],
])("picking %s for a typed date gives the title %j", async (choice, title, dueAt) => {
  const { listBodies } = await openSheet();
  typeText("Book venue Friday");
  await pressLabel(/^Due: /);
  await waitForTapGuard();

  fireEvent.press(screen.getAllByText(choice).at(-1));
  await screen.findByLabelText(dueAt ? "Due: Tomorrow" : "Due");
  await pressLabel("Add task");

  await screen.findByText("1 added");
  expect(listBodies()).toMatchObject([{ title, dueAt }]);
});

test("a second typed date does not override a picked one", async () => {
  await openSheet();
  typeText("Move 3 March 2099 lunch by 9 March 2099");
  await pressLabel(/^Due: /);
  await waitForTapGuard();

  await pressLabel("Tomorrow");

  expect(await screen.findByLabelText("Due: Tomorrow")).toBeOnTheScreen();
});

test("picking another day for a typed repeat keeps the repeat", async () => {
  const { listBodies } = await openSheet();
  typeText("Water the plants every day");
  await pressLabel("Due: Daily, from today");
  await waitForTapGuard();

  await pressLabel("Tomorrow");
  await screen.findByLabelText("Due: Daily, from tomorrow");
  await pressLabel("Add task");

  await screen.findByText("1 added");
  expect(listBodies()).toMatchObject([
    { title: "Water the plants", recurrence: { rule: "FREQ=DAILY" } },
  ]);
});

test("pasted lines are created by one request", async () => {
  const bulkUrl = `${TASKS_URL}/bulk`;
  const { listBodies } = await openSheet({
    mockRoutes: (server) => server.onPost(bulkUrl).reply(201, { tasks: [] }),
  });
  typeText("- Book venue @Ben\r\n- Order food\r\n");

  await pressLabel("Add 2 tasks");

  await screen.findByText("2 added");
  expect(listBodies(bulkUrl)).toMatchObject([
    {
      tasks: [
        { title: "Book venue", assigneeId: OTHER_USER_ID },
        { title: "Order food", assigneeId: null },
      ],
    },
  ]);
});

test("more lines than one request takes name the limit", async () => {
  await openSheet();

  typeText("Task\n".repeat(LIMITS.bulkTasks + 1));

  expect(screen.getByText(/Add up to 500 at a time/)).toBeOnTheScreen();
});

test("a rejected task can be edited without losing the text typed since", async () => {
  await openSheet({ mockRoutes: (server) => server.onPost(TASKS_URL).reply(...REJECTION) });
  await addTask("Book venue @Ben");
  await screen.findByText("Task not added. Ben no longer has access.");
  typeText("Order food");

  await pressLabel("Edit");

  expect(screen.getByLabelText("Task")).toHaveDisplayValue(/^Book venue @Ben\sOrder food$/);
});

test("a task that is rejected after the sheet has closed is reported", async () => {
  const { getReply, sendReply } = createDeferredReply();
  await openSheet({ mockRoutes: (server) => server.onPost(TASKS_URL).reply(getReply) });
  await addTask("Book venue");
  await act(async () => dismissAllOverlays());

  await sendReply(REJECTION);

  expect(await screen.findByText(/^A task wasn't added\. Ben no longer/)).toBeOnTheScreen();
});

test("typed text is still there when the sheet is opened again", async () => {
  await openSheet();
  typeText("Book venue");
  await act(async () => dismissAllOverlays());

  await pressLabel("Open");

  expect(await screen.findByLabelText("Task")).toHaveDisplayValue("Book venue");
});

test("the text stays when the private session cannot be created", async () => {
  await openSheet({
    context: {},
    sessions: [],
    mockRoutes: (server) => server.onPost("/me/task-session").networkError(),
  });

  await addTask("Book venue");

  await screen.findByText(/Can't reach the server/);
  await waitFor(() => expect(screen.getByLabelText("Add task")).toBeEnabled());
  expect(screen.getByLabelText("Task")).toHaveDisplayValue("Book venue");
});

test("Return adds no task while offline, and keeps the text", async () => {
  const { client } = await openSheet({ isOffline: true });
  typeText("Book venue");

  await act(async () => fireEvent(screen.getByLabelText("Task"), "submitEditing"));

  expect(client.unsentWork.taskQueue.store.getState().entries).toEqual([]);
  expect(screen.getByLabelText("Task")).toHaveDisplayValue("Book venue");
});

test("the sheet says why its buttons are disabled while offline", async () => {
  await openSheet({ isOffline: true });

  typeText("Book venue");

  expect(screen.getByLabelText("Add task")).toBeDisabled();
  expect(screen.getByText(/^You're offline/)).toBeOnTheScreen();
});

test("a keystroke after a paste parses only its own line", async () => {
  await openSheet();
  typeText("Book the hall tomorrow\nPrint badges\nCall Be");
  findDueDate.mockClear();

  typeText("Book the hall tomorrow\nPrint badges\nCall Ben");

  expect(findDueDate.mock.calls.map(([line]) => line)).toEqual(["Call Ben"]);
});

test("a passing minute parses no line of a paste", async () => {
  jest.setSystemTime(new Date(2027, 2, 1, 9));
  await openSheet();
  typeText("Book the hall tomorrow\nPrint badges");
  await act(() => jest.advanceTimersByTimeAsync(100));
  findDueDate.mockClear();

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(findDueDate).not.toHaveBeenCalled();
});

test("the placeholder suggests no @name in a session of one person", async () => {
  await openSheet({ sessions: [buildSession({ peopleCount: 1 })] });

  expect(screen.getByPlaceholderText("Send the invoice by Friday")).toBeOnTheScreen();
});
