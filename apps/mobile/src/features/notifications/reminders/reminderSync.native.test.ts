import AsyncStorage from "@react-native-async-storage/async-storage";
import { AppState } from "react-native";

import { buildReminder } from "../../../../test/buildReminder";
import { createMemoryPushGateway } from "../../../../test/createMemoryPushGateway";
import { createTestClient } from "../../../../test/createTestClient";
import { createTestServices } from "../../../../test/createTestServices";
import { buildEvent } from "../../../../test/eventFactories";
import {
  buildMe,
  buildSession,
  buildTask,
  OTHER_USER_ID,
  SESSION_ID,
} from "../../../../test/factories";
import { serveSessions } from "../../../../test/serveSessions";
import { DEVICE_KEY } from "../../../client/queryKeys";
import { endSignIn } from "../../auth/endSignIn";
import { startReminderSync } from "./reminderSync";
import { MAX_LIST_AGE_MS, reminderScheduler } from "./scheduler";

const task = buildTask({
  assigneeId: buildMe().id,
  dueAt: "2099-03-12T17:00:00.000Z",
  dueAllDay: false,
  revision: 1,
});

let stopSync;

afterEach(() => {
  stopSync();
  jest.useRealTimers();
});

/** Starts with the reminder of `task` scheduled. */
async function startSync() {
  await AsyncStorage.clear();
  AppState.currentState = "active";
  const addAppStateListener = jest.spyOn(AppState, "addEventListener");
  const { client, server, socket } = await createTestClient();
  await client.content.loadItems(SESSION_ID, async () => ({ tasks: [task] }));
  const push = createMemoryPushGateway();
  server.onGet("/me/reminders").reply(200, { results: [buildReminder({ refId: task.id })] });
  jest.useFakeTimers();
  stopSync = startReminderSync(client, push);
  await jest.advanceTimersByTimeAsync(5000);
  expect(push.scheduled.size).toBe(1);
  server.resetHistory();
  const countRequests = () =>
    server.history.get.filter(({ url }) => url === "/me/reminders").length;
  const emitAppState = addAppStateListener.mock.lastCall[1];
  return { client, server, socket, push, countRequests, emitAppState };
}

const editTask =
  (fields) =>
  ({ client }) =>
    client.content.mergeItem("task", { ...task, revision: 2, ...fields });

const saveDevice =
  (fields) =>
  ({ client }) =>
    client.queryClient.setQueryData(DEVICE_KEY, { pushEnabled: true, prefs: {}, ...fields });

const receiveEvent =
  (name, payload) =>
  ({ socket }) =>
    socket.receive(name, { sessionId: SESSION_ID, ...payload });

test.each([
  ["completion", editTask({ status: "completed" })],
  ["reassignment", editTask({ assigneeId: OTHER_USER_ID })],
  ["a new due time", editTask({ dueAt: "2099-03-13T17:00:00.000Z" })],
  ["deletion", receiveEvent("task:delete", { id: task.id, revision: 2 })],
  ["muting", receiveEvent("session:preferences", { notify: "none", pinned: false })],
  ["loss of access", receiveEvent("session:delete", { reason: "access_lost" })],
  ["turning the kind off", saveDevice({ prefs: { due_soon: false } })],
  ["turning pushes off", saveDevice({ pushEnabled: false })],
  ["sign-out", ({ client, push }) => endSignIn(client, withPush(push))],
])("%s cancels the reminder while the server is unreachable", async (_name, applyChange) => {
  const context = await startSync();
  context.server.onGet("/me/reminders").networkError();

  await applyChange(context);
  await jest.advanceTimersByTimeAsync(5000);

  expect(context.push.scheduled.size).toBe(0);
});

function withPush(push) {
  const services = createTestServices();
  return { ...services, push: { ...services.push, ...push } };
}

test.each([
  ["a move", { startAt: "2099-03-13T09:00:00.000Z" }],
  ["removing the reminder", { reminderMinutes: null }],
  ["removing the user from the attendees", { attendeeIds: [OTHER_USER_ID] }],
])("%s cancels an event's reminder while the server is unreachable", async (_name, fields) => {
  const { client, server, push } = await startSync();
  const event = buildEvent({ reminderMinutes: 10, attendeeIds: [], revision: 2 });
  const reminder = buildReminder({ key: "event:1", refKind: "event", refId: event.id });
  server.onGet("/me/reminders").reply(200, { results: [reminder] });
  client.content.mergeItem("event", event);
  await jest.advanceTimersByTimeAsync(5000);
  expect([...push.scheduled.keys()]).toEqual(["reminder:event:1"]);
  server.onGet("/me/reminders").networkError();

  client.content.mergeItem("event", { ...event, revision: 3, ...fields });
  await jest.advanceTimersByTimeAsync(5000);

  expect(push.scheduled.size).toBe(0);
});

test("a new title keeps the reminder while the server is unreachable", async () => {
  const context = await startSync();
  context.server.onGet("/me/reminders").networkError();

  editTask({ title: "Renamed" })(context);
  await jest.advanceTimersByTimeAsync(5000);

  expect(context.push.scheduled.size).toBe(1);
});

test("a burst of changes sends one request, and an idle app sends none", async () => {
  const { socket, countRequests } = await startSync();

  for (let revision = 2; revision < 50; revision++) {
    socket.receive("task:update", { ...task, revision, title: `Draft ${revision}` });
  }
  await jest.advanceTimersByTimeAsync(600_000);

  expect(countRequests()).toBe(1);
});

test("a change of another user's task sends no request", async () => {
  const { socket, countRequests } = await startSync();

  socket.receive("task:update", { ...task, id: "other", assigneeId: OTHER_USER_ID, revision: 2 });
  await jest.advanceTimersByTimeAsync(5000);

  expect(countRequests()).toBe(0);
});

test("leaving the app sends the pending request at once", async () => {
  const context = await startSync();
  editTask({ title: "Renamed" })(context);

  context.emitAppState("background");
  await jest.advanceTimersByTimeAsync(10);

  expect(context.countRequests()).toBe(1);
});

test("a failed refresh is retried", async () => {
  const { client, server, push } = await startSync();
  server.onGet("/me/reminders").networkError();
  editTask({ title: "Renamed" })({ client });
  await jest.advanceTimersByTimeAsync(5000);
  server.onGet("/me/reminders").reply(200, { results: [] });

  await jest.advanceTimersByTimeAsync(65_000);

  expect(push.scheduled.size).toBe(0);
});

function reconnect({ socket }) {
  socket.goOffline();
  socket.goOnline();
}

describe.each([
  ["a reconnect", reconnect],
  ["a return to the foreground", ({ emitAppState }) => emitAppState("active")],
])("%s", (_name, resume) => {
  test.each([
    ["a recent list", () => {}, 0],
    ["an old list", () => jest.advanceTimersByTimeAsync(MAX_LIST_AGE_MS), 1],
    ["invalidated alarms", () => reminderScheduler.invalidateAlarms(), 1],
  ])("with %s sends a request only if one is due", async (_state, prepare, expectedCount) => {
    const context = await startSync();
    await prepare();

    resume(context);
    await jest.advanceTimersByTimeAsync(5000);

    expect(context.countRequests()).toBe(expectedCount);
  });
});

test("a reconnect that finds a missed event sends a request", async () => {
  const context = await startSync();
  serveSessions(context.server, [buildSession({ revision: 9 })]);

  reconnect(context);
  await jest.advanceTimersByTimeAsync(5000);

  expect(context.countRequests()).toBe(1);
});
