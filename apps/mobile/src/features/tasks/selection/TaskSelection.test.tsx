import { act, screen } from "@testing-library/react-native";

import {
  buildPage,
  buildSession,
  buildTask,
  OTHER_USER_ID,
  SESSION_ID,
  USER_ID,
} from "../../../../test/factories";
import {
  pressByRole,
  renderTaskList,
  renderTasksView,
  runRowAction,
} from "../../../../test/renderTaskList";
import { LIMITS } from "../../../api/generated/limits";

const TARGET_SESSION_ID = "target-session";
const NO_CHANGES = { tasks: [], checklists: [], deletions: [] };
const FIRST = buildTask({ id: "first", title: "First", assigneeId: USER_ID, status: "wip" });
const SECOND = buildTask({ id: "second", title: "Second" });
const THIRD = buildTask({ id: "third", title: "Third" });
const TASKS = [FIRST, SECOND, THIRD];

const listBodies = ({ history }) => history.post.map(({ data }) => JSON.parse(data));
const toDeletion = (id) => ({ kind: "task", id, sessionId: SESSION_ID, revision: 2 });

function acceptBulkUpdates(server) {
  let revision = 1;
  server.onPost("/tasks/bulk-update").reply(({ data }) => {
    const tasks = JSON.parse(data).tasks.map((update) => ({
      ...TASKS.find(({ id }) => id === update.id),
      ...update,
      revision: ++revision,
    }));
    return [200, { ...NO_CHANGES, tasks }];
  });
}

async function selectTwoTasks(options = {}) {
  const context = await renderTaskList(TASKS, options);
  acceptBulkUpdates(context.server);
  await runRowAction("First", "Select");
  await pressByRole("checkbox", "Second");
  return context;
}

async function moveToBlocked() {
  await pressByRole("button", "Move");
  await pressByRole("radio", "A status");
  await pressByRole("radio", "Blocked");
}

test("the selected tasks are assigned in one request", async () => {
  const { server } = await selectTwoTasks();
  const people = [{ id: OTHER_USER_ID, displayName: "Ben", avatarUrl: null, level: "edit" }];
  server.onGet(`/sessions/${SESSION_ID}/people`).reply(200, buildPage(people));

  await pressByRole("button", "Assign");
  await pressByRole("radio", /Ben/);

  expect(listBodies(server)).toEqual([
    { tasks: ["first", "second"].map((id) => ({ id, assigneeId: OTHER_USER_ID })) },
  ]);
});

test("moving an approved task out of Completed asks before any request", async () => {
  const task = { ...FIRST, status: "completed", needsApproval: true, approval: "approved" };
  const { server } = await renderTaskList([task]);
  await pressByRole("button", /^Show/);
  await runRowAction("First", "Select");

  await moveToBlocked();

  expect(await screen.findByText("Reopen “First”?")).toBeOnTheScreen();
  expect(server.history.patch).toEqual([]);
});

test("Undo gives each task its own earlier value in one request", async () => {
  const { server } = await selectTwoTasks();
  await moveToBlocked();

  await pressByRole("button", "Undo");

  expect(listBodies(server).slice(1)).toEqual([
    {
      tasks: [
        { id: "first", status: "wip" },
        { id: "second", status: "created" },
      ],
    },
  ]);
});

test("Undo leaves a task that someone has changed again", async () => {
  const { server, socket } = await selectTwoTasks();
  server.onPatch().reply(200, { ...SECOND, revision: 10 });
  await moveToBlocked();
  await act(async () =>
    socket.receive("task:update", { ...FIRST, status: "pending", revision: 9 }),
  );

  await pressByRole("button", "Undo");

  expect(server.history.patch.map(({ url }) => url)).toEqual(["/tasks/second"]);
});

test("a saved action ends the selection", async () => {
  await selectTwoTasks();

  await moveToBlocked();

  expect(screen.queryByText("2 selected")).toBeNull();
});

test("a failed action shows its error and keeps the selection", async () => {
  const { server } = await selectTwoTasks();
  server.onPost("/tasks/bulk-update").reply(422, { code: "invalid", message: "“First” failed" });

  await moveToBlocked();

  expect(screen.getByRole("alert")).toHaveTextContent("“First” failed");
  expect(screen.getByText("2 selected")).toBeOnTheScreen();
});

test("a task that someone deletes leaves the selection", async () => {
  const { socket } = await selectTwoTasks();

  await act(async () => socket.receive("task:delete", toDeletion("first")));

  expect(screen.getByText("1 selected")).toBeOnTheScreen();
});

test("Undo restores the deleted tasks", async () => {
  const { server } = await selectTwoTasks();
  const deletions = ["first", "second"].map(toDeletion);
  const tasks = [FIRST, SECOND].map((task) => ({ ...task, revision: 3 }));
  server.onPost("/tasks/bulk-delete").reply(200, { ...NO_CHANGES, deletions });
  server.onPost("/tasks/bulk-restore").reply(200, { ...NO_CHANGES, tasks });
  await pressByRole("button", "Delete");
  await screen.findByText("Open · 1");

  await pressByRole("button", "Undo");

  expect(screen.getByText("Open · 3")).toBeOnTheScreen();
});

test("a move to another session first says what stays behind", async () => {
  const target = buildSession({ id: TARGET_SESSION_ID, name: "Offsite" });
  const { server } = await selectTwoTasks({ sessions: [buildSession(), target] });

  await pressByRole("button", "Move");
  await pressByRole("radio", "Another session");
  await pressByRole("radio", "Offsite");

  expect(screen.getByText(/discussion, attachments and activity stay behind/)).toBeOnTheScreen();
  expect(server.history.post).toEqual([]);
});

test("cards are selected on the board", async () => {
  const { server } = await renderTasksView(TASKS);
  server.onPost("/tasks/bulk-delete").reply(200, NO_CHANGES);
  await pressByRole("button", "View options");
  await pressByRole("button", "Select tasks");

  await pressByRole("checkbox", "Third");
  await pressByRole("button", "Delete");

  expect(listBodies(server)).toEqual([{ taskIds: ["third"] }]);
});

test("a list above the limit offers to select as many tasks as one request takes", async () => {
  const tasks = Array.from({ length: LIMITS.bulkTasks + 1 }, (_, index) =>
    buildTask({ title: `Task ${index}`, boardOrder: index }),
  );
  await renderTaskList(tasks);
  await runRowAction("Task 0", "Select");

  await pressByRole("button", `Select ${LIMITS.bulkTasks}`);

  expect(screen.getByText(`${LIMITS.bulkTasks} selected`)).toBeOnTheScreen();
});

test("the retry of a duplication repeats the id of the copy", async () => {
  const { server } = await renderTaskList(TASKS);
  server.onPost("/tasks/first/duplicate").networkError();
  await runRowAction("First", "Duplicate");

  await pressByRole("button", "Retry");

  const [firstBody, retryBody] = listBodies(server);
  expect(retryBody).toEqual({ id: firstBody.id });
});

test("a group's add button is hidden while tasks are selected", async () => {
  await renderTaskList(TASKS);
  const addButton = screen.getByRole("button", { name: /^Add task to/ });

  await runRowAction("First", "Select");

  expect(addButton).not.toBeOnTheScreen();
});
