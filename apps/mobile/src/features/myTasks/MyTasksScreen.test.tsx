import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createTestClient } from "../../../test/createTestClient";
import {
  buildPage,
  buildSession,
  buildTask,
  OTHER_USER_ID,
  USER_ID,
} from "../../../test/factories";
import { renderInScreen } from "../../../test/renderApp";
import { waitForTapGuard } from "../../../test/waitForTapGuard";
import { MyTasksScreen } from "./MyTasksScreen";

const CHECKBOX_LABEL = "Complete Send the deck";
const APPROVAL_FIELDS = { needsApproval: true, approverId: OTHER_USER_ID };

async function renderMyTasks({ taskFields = {}, sessionFields = {} } = {}) {
  const context = await createTestClient({ sessions: [buildSession(sessionFields)] });
  let task = buildTask({ title: "Send the deck", assigneeId: USER_ID, ...taskFields });
  context.server.onGet("/me/tasks").reply(() => [200, buildPage([task])]);
  context.server.onPatch(`/tasks/${task.id}`).reply(({ data }) => {
    task = { ...task, ...JSON.parse(data), revision: task.revision + 1 };
    return [200, task];
  });
  await renderInScreen(<MyTasksScreen route={{ params: undefined }} />, context);
  await screen.findByText("Send the deck");
  await waitForTapGuard();
  return { ...context, task };
}

async function pressElement(pendingElement) {
  const element = await pendingElement;
  await act(async () => fireEvent.press(element));
}

const listBodies = (requests) => requests.map(({ data }) => JSON.parse(data));

test("Undo restores the status and the board order of a completed task", async () => {
  const { server } = await renderMyTasks({ taskFields: { status: "blocked", boardOrder: 7 } });

  await pressElement(screen.findByLabelText(CHECKBOX_LABEL));
  await pressElement(screen.findByText("Undo"));

  await screen.findByText("Send the deck");
  expect(listBodies(server.history.patch)).toEqual([
    { status: "completed" },
    { status: "blocked", boardOrder: 7 },
  ]);
});

test("unticking a completed task restores its earlier status", async () => {
  const context = await createTestClient();
  const task = buildTask({
    title: "Send the deck",
    assigneeId: USER_ID,
    status: "completed",
    completedAt: new Date().toISOString(),
    statusBeforeCompletion: "blocked",
  });
  context.server.onGet("/me/tasks").reply(200, buildPage([task]));
  context.server.onPatch().reply(200, { ...task, status: "blocked", revision: 2 });
  await renderInScreen(<MyTasksScreen route={{ params: undefined }} />, context);
  await pressElement(screen.findByLabelText("Show completed tasks"));
  await waitForTapGuard();

  await pressElement(screen.findByRole("checkbox"));

  expect(listBodies(context.server.history.patch)).toEqual([{ status: "blocked" }]);
});

test("the toast names the completed task", async () => {
  await renderMyTasks();

  await pressElement(screen.findByLabelText(CHECKBOX_LABEL));

  expect(await screen.findByText("Completed “Send the deck”")).toBeOnTheScreen();
});

test.each([
  [150, 50],
  [400, 50],
  [150, 1000],
])("taps %d ms apart change one task, with a response after %d ms", async (intervalMs, delayMs) => {
  const context = await createTestClient();
  const tasks = ["First", "Second"].map((title) => buildTask({ title, assigneeId: USER_ID }));
  context.server.onGet("/me/tasks").reply(200, buildPage(tasks));
  context.server.onPatch().reply(async ({ url, data }) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return [200, { ...tasks.find(({ id }) => url.endsWith(id)), ...JSON.parse(data), revision: 2 }];
  });
  await renderInScreen(<MyTasksScreen route={{ params: undefined }} />, context);
  await screen.findByText("First");
  await waitForTapGuard();

  await pressElement(screen.getAllByRole("checkbox")[0]);
  await act(() => jest.advanceTimersByTimeAsync(intervalMs));
  await pressElement(screen.getAllByRole("checkbox")[0]);
  await act(() => jest.advanceTimersByTimeAsync(2 * delayMs));

  expect(listBodies(context.server.history.patch)).toEqual([{ status: "completed" }]);
});

test("a rejected completion is shown and unticks the task", async () => {
  const { server, task } = await renderMyTasks();
  const errorBody = { code: "archived", message: "This session is archived.", fieldErrors: {} };
  server.onPatch(`/tasks/${task.id}`).reply(403, errorBody);

  await pressElement(screen.findByLabelText(CHECKBOX_LABEL));

  expect(await screen.findByText(errorBody.message)).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByLabelText(CHECKBOX_LABEL)).not.toBeChecked());
});

test("ticking a task that needs approval offers to request it", async () => {
  const { server } = await renderMyTasks({ taskFields: APPROVAL_FIELDS });

  await pressElement(screen.findByLabelText(CHECKBOX_LABEL));
  await pressElement(screen.findByText("Ask for approval"));

  await waitFor(() => expect(listBodies(server.history.patch)).toEqual([{ status: "pending" }]));
});

test("ticking a task that awaits approval explains it and sends nothing", async () => {
  const taskFields = { ...APPROVAL_FIELDS, approval: "requested", status: "pending" };
  const { server } = await renderMyTasks({ taskFields });

  await pressElement(screen.findByLabelText(CHECKBOX_LABEL));

  expect(await screen.findByText(/^Awaiting approval from /)).toBeOnTheScreen();
  expect(server.history.patch).toEqual([]);
});

test("a task's event updates its row while the list cannot be refetched", async () => {
  const { server, socket, task } = await renderMyTasks();
  server.onGet("/me/tasks").networkError();

  await act(async () => socket.receive("task:update", { ...task, title: "Renamed", revision: 2 }));

  expect(screen.getByText("Renamed")).toBeOnTheScreen();
});

test("the tasks are shown offline after a restart", async () => {
  const { client, storage } = await renderMyTasks();
  screen.unmount();
  client.dispose();
  const restarted = await createTestClient({ storage, isOffline: true });

  await renderInScreen(<MyTasksScreen route={{ params: undefined }} />, restarted);

  expect(await screen.findByText("Send the deck")).toBeOnTheScreen();
});

test("an assignee below Edit has no checkbox", async () => {
  await renderMyTasks({ sessionFields: { level: "comment" } });

  expect(screen.queryByLabelText(CHECKBOX_LABEL)).toBeNull();
});
