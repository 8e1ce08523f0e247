import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import {
  buildItem,
  buildPage,
  buildTask,
  OTHER_USER_ID,
  SESSION_ID,
  USER_ID,
} from "../../../test/factories";
import {
  chooseOption,
  enterText,
  listBodies,
  renderTaskScreen,
} from "../../../test/renderTaskScreen";
import { waitForTapGuard } from "../../../test/waitForTapGuard";
// Loads every screen before the first test's timeout starts.
import "../../navigation/RootStack";

const TASKS_PATH = `/sessions/${SESSION_ID}/tasks`;

async function pressSave() {
  const button = await screen.findByText("Save");
  await act(async () => fireEvent.press(button));
}

test("initial values are saved, except those that were cleared", async () => {
  const dueFields = { dueAt: "2027-03-12T00:00:00.000Z", dueAllDay: true };
  const initialValues = { title: "Send the deck", assigneeId: OTHER_USER_ID, ...dueFields };
  const { server } = await renderTaskScreen({ initialValues });
  server.onPost(TASKS_PATH).reply(({ data }) => [201, buildTask(JSON.parse(data))]);

  await chooseOption("Assignee: Ben", "Unassigned");
  await pressSave();

  expect(listBodies(server.history.post)).toMatchObject([{ ...initialValues, assigneeId: null }]);
  expect(server.history.patch).toEqual([]);
});

test.each([
  [1, "Assignee: Ana"],
  [2, "Assignee"],
])("a new task in a session of %d starts with %j", async (peopleCount, expectedLabel) => {
  await renderTaskScreen({ sessionFields: { peopleCount } });

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

test("the timeline shows a change that a bulk write made", async () => {
  const { server, socket } = await renderTaskScreen({ task: buildTask() });
  await waitFor(() =>
    expect(server.history.get.some(({ url }) => /activity$/.test(url))).toBe(true),
  );
  const entry = {
    id: "entry",
    revision: 2,
    actorId: OTHER_USER_ID,
    action: "changed",
    field: "priority",
    before: { priority: "medium" },
    after: { priority: "high" },
    createdAt: "2027-03-12T09:00:00.000Z",
  };
  server.onGet(/\/activity$/).reply(200, buildPage([entry]));

  await act(async () => socket.receive("session:update", { sessionId: SESSION_ID, revision: 2 }));

  expect(await screen.findByText(/set the priority to High/)).toBeOnTheScreen();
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
    expect(listBodies(server.history.patch)).toEqual([
      { title: "Second title", previous: { title: "First title" } },
    ]),
  );
  expect(listBodies(server.history.post).map(({ id }) => id)).toEqual([task.id, task.id]);
});

test("a new task is saved with its subtasks", async () => {
  const { server } = await renderTaskScreen({ initialValues: { title: "Launch" } });
  server.onPost(TASKS_PATH).reply(({ data }) => [201, buildTask(JSON.parse(data))]);
  server.onPatch(/subtasks$/).reply(({ data }) => [200, buildItem(JSON.parse(data))]);

  fireEvent.press(screen.getByText("Add subtask"));
  await enterText("Subtask 1", "Book the room");
  await pressSave();

  await waitFor(() =>
    expect(listBodies(server.history.patch)).toMatchObject([
      { items: [{ text: "Book the room" }] },
    ]),
  );
});

async function renderForCommentingApprover() {
  const approvalFields = { needsApproval: true, approval: "requested", approverId: USER_ID };
  const task = buildTask({ status: "pending", contentVersion: 3, ...approvalFields });
  const context = await renderTaskScreen({ task, sessionFields: { level: "comment" } });
  await waitForTapGuard();
  return { ...context, task, approvalPath: `/tasks/${task.id}/approval` };
}

test("an approver with Comment can decide", async () => {
  const { task, server, approvalPath } = await renderForCommentingApprover();
  server
    .onPost(approvalPath, { approval: "approved", contentVersion: 3 })
    .reply(200, { ...task, approval: "approved", approvalDeciderId: USER_ID, revision: 2 });

  fireEvent.press(screen.getByText("Approve"));

  expect(await screen.findByText("Approved by you")).toBeOnTheScreen();
});

test("Reject sends the reason that it asks for", async () => {
  const { task, server, approvalPath } = await renderForCommentingApprover();
  server.onPost(approvalPath).reply(200, task);

  fireEvent.press(screen.getByText("Reject…"));
  fireEvent.changeText(await screen.findByLabelText("Reason"), "Over budget");
  await act(async () => fireEvent.press(screen.getByText("Reject")));

  expect(listBodies(server.history.post)).toEqual([
    { approval: "rejected", reason: "Over budget", contentVersion: 3 },
  ]);
});

describe("a task that is renamed while the approver decides", () => {
  async function approveRenamedTask() {
    const { task, server, socket, approvalPath } = await renderForCommentingApprover();
    const renamed = { ...task, title: "Budget 100k", contentVersion: 4, revision: 2 };
    server.onGet(`/tasks/${task.id}`).reply(200, renamed);
    server
      .onPost(approvalPath)
      .reply(({ data }) =>
        JSON.parse(data).contentVersion === 4
          ? [200, { ...renamed, approval: "approved", revision: 3 }]
          : [409, { code: "content_changed", message: "Changed." }],
      );
    await act(async () => socket.receive("task:update", renamed));
    await waitForTapGuard();
    fireEvent.press(screen.getByText("Approve"));
  }

  test("is not approved, and the approver is told why", async () => {
    await approveRenamedTask();

    expect(await screen.findByText(/changed after you opened it/)).toBeOnTheScreen();
  });

  test("can be approved after that", async () => {
    await approveRenamedTask();
    await screen.findByText(/changed after you opened it/);
    await waitForTapGuard();

    fireEvent.press(screen.getByText("Approve"));

    expect(await screen.findByText("Approved")).toBeOnTheScreen();
  });
});

test("a decided task shows who decided, when and why", async () => {
  const task = buildTask({
    needsApproval: true,
    approval: "rejected",
    approvalDeciderId: OTHER_USER_ID,
    approvalDecidedAt: "2026-03-12T09:40:00.000Z",
    approvalReason: "Over budget",
  });

  await renderTaskScreen({ task });

  expect(await screen.findByText("Rejected by Ben")).toBeOnTheScreen();
  expect(screen.getByText(/Mar 12.*9:40/)).toBeOnTheScreen();
  expect(screen.getByText("“Over budget”")).toBeOnTheScreen();
});

test("the second tap of a double tap on Approve does not complete the task", async () => {
  const approvalFields = { needsApproval: true, approval: "requested", approverId: USER_ID };
  const task = buildTask({ status: "pending", ...approvalFields });
  const { server } = await renderTaskScreen({ task });
  server
    .onPost(`/tasks/${task.id}/approval`)
    .reply(200, { ...task, approval: "approved", revision: 2 });
  await waitForTapGuard();
  fireEvent.press(screen.getByText("Approve"));

  const button = await screen.findByText("Mark as completed");
  await act(async () => fireEvent.press(button));

  expect(server.history.patch).toEqual([]);
});

test("an approver with Comment has no editing controls", async () => {
  await renderForCommentingApprover();

  expect(screen.queryByRole("button", { name: /^(Status: .*|More|Add subtask)$/ })).toBeNull();
  expect(screen.getByLabelText("Title")).toHaveProp("readOnly", true);
});

test("an approver's own edit does not outdate their decision", async () => {
  const approvalFields = { needsApproval: true, approval: "requested", approverId: USER_ID };
  const task = buildTask({ status: "pending", ...approvalFields });
  const { server } = await renderTaskScreen({ task });
  const renamed = { ...task, title: "Budget", contentVersion: 2, revision: 2 };
  server.onPatch(`/tasks/${task.id}`).reply(200, renamed);
  server.onPost(`/tasks/${task.id}/approval`).reply(200, renamed);
  await enterText("Title", "Budget");
  await waitForTapGuard();

  await act(async () => fireEvent.press(screen.getByText("Approve")));

  expect(listBodies(server.history.post)).toEqual([{ approval: "approved", contentVersion: 2 }]);
});

test("a task that another user deletes shows the deleted state", async () => {
  const task = buildTask();
  const { socket } = await renderTaskScreen({ task });

  const deletion = { id: task.id, sessionId: SESSION_ID, kind: "task", revision: 2 };
  await act(async () => socket.receive("task:delete", deletion));

  expect(await screen.findByText("This task was deleted")).toBeOnTheScreen();
});
