import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createTestClient } from "../../../test/createTestClient";
import {
  buildPage,
  buildSession,
  buildTask,
  OTHER_USER_ID,
  SESSION_ID,
  USER_ID,
} from "../../../test/factories";
import { renderRoute } from "../../../test/renderApp";
// Loads every screen before the first test's timeout starts.
import "../../navigation/RootStack";

const TASKS_PATH = `/sessions/${SESSION_ID}/tasks`;

async function renderTaskScreen({ task, initialValues, sessionFields }) {
  const context = await createTestClient({ sessions: [buildSession(sessionFields)] });
  context.server.onGet(`/sessions/${SESSION_ID}/sections`).reply(200, buildPage());
  if (task) context.server.onGet(`/tasks/${task.id}`).reply(200, task);
  await renderRoute("Task", { sessionId: SESSION_ID, taskId: task?.id, initialValues }, context);
  await screen.findByLabelText("Title");
  return context;
}

const pressSave = () => act(async () => fireEvent.press(screen.getByText("Save")));
const listBodies = (requests) => requests.map(({ data }) => JSON.parse(data));

test("after a concurrent update, Save sends only the edited field", async () => {
  const task = buildTask();
  const { server, socket } = await renderTaskScreen({ task });
  server.onPatch(`/tasks/${task.id}`).reply(200, task);
  fireEvent.changeText(screen.getByLabelText("Title"), "My title");

  const update = { ...task, title: "Their title", priority: "critical", revision: 2 };
  await act(async () => socket.receive("task:update", update));
  await screen.findByLabelText("Priority: Critical");
  await pressSave();

  await waitFor(() => expect(listBodies(server.history.patch)).toEqual([{ title: "My title" }]));
});

test("initial values are saved, except those that were cleared", async () => {
  const dueFields = { dueAt: "2027-03-12T00:00:00.000Z", dueAllDay: true };
  const initialValues = { title: "Send the deck", assigneeId: OTHER_USER_ID, ...dueFields };
  const { server } = await renderTaskScreen({ initialValues });
  server.onPost(TASKS_PATH).reply(({ data }) => [201, buildTask(JSON.parse(data))]);

  fireEvent.press(await screen.findByLabelText("Clear Assignee"));
  await pressSave();

  expect(listBodies(server.history.post)).toMatchObject([{ ...initialValues, assigneeId: null }]);
  expect(server.history.patch).toEqual([]);
});

test.each([
  [1, "Assignee: Ana Silva"],
  [2, "Assignee: Unassigned"],
])("a new task in a session of %d starts with %j", async (peopleCount, expectedLabel) => {
  await renderTaskScreen({ sessionFields: { peopleCount } });

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

test("after a lost response, Save repeats the id and then sends the later edit", async () => {
  const { server } = await renderTaskScreen({ initialValues: { title: "First title" } });
  server.onPost(TASKS_PATH).timeoutOnce();
  await pressSave();
  const task = buildTask(listBodies(server.history.post)[0]);
  server.onPost(TASKS_PATH).reply(201, task);
  server.onPatch(`/tasks/${task.id}`).reply(200, task);

  fireEvent.changeText(screen.getByLabelText("Title"), "Second title");
  await pressSave();

  await waitFor(() =>
    expect(listBodies(server.history.patch)).toEqual([{ title: "Second title" }]),
  );
  expect(listBodies(server.history.post).map(({ id }) => id)).toEqual([task.id, task.id]);
});

async function saveTitleWithStatusError() {
  const task = buildTask();
  const { server } = await renderTaskScreen({ task });
  const fieldErrors = { status: ["Needs approval first"] };
  server.onPatch(`/tasks/${task.id}`).reply(422, { code: "invalid", message: "", fieldErrors });
  fireEvent.changeText(screen.getByLabelText("Title"), "My title");
  await pressSave();
}

test("a server field error is shown in the form", async () => {
  await saveTitleWithStatusError();

  expect(await screen.findByText("Needs approval first")).toBeOnTheScreen();
});

test("a rejected save keeps the typed text", async () => {
  await saveTitleWithStatusError();
  await screen.findByText("Needs approval first");

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("My title");
});

async function renderForCommentingApprover() {
  const approvalFields = { needsApproval: true, approval: "requested", approverId: USER_ID };
  const task = buildTask({ status: "pending", ...approvalFields });
  const { server } = await renderTaskScreen({ task, sessionFields: { level: "comment" } });
  return { task, server };
}

test("an approver with Comment can decide", async () => {
  const { task, server } = await renderForCommentingApprover();
  server
    .onPost(`/tasks/${task.id}/approval`, { approval: "approved" })
    .reply(200, { ...task, approval: "approved", revision: 2 });

  fireEvent.press(screen.getByText("Approve"));

  expect(await screen.findByText("Approved")).toBeOnTheScreen();
});

test("an approver with Comment cannot save", async () => {
  await renderForCommentingApprover();

  expect(screen.queryByText("Save")).toBeNull();
});

test("a task that another user deletes shows the deleted state", async () => {
  const task = buildTask();
  const { socket } = await renderTaskScreen({ task });

  const deletion = { id: task.id, sessionId: SESSION_ID, kind: "task", revision: 2 };
  await act(async () => socket.receive("task:delete", deletion));

  expect(await screen.findByText("This task was deleted")).toBeOnTheScreen();
});
