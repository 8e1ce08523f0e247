/** The requests that socket events cause while the app's real screens are mounted. */
import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { buildFeedEntry, buildRenewal } from "../../test/buildFeedEntry";
import {
  checklist,
  createPopulatedClient,
  event,
  file,
  task,
} from "../../test/createPopulatedClient";
import { buildEvent } from "../../test/eventFactories";
import { buildMessage, buildTask, OTHER_USER_ID, SESSION_ID, USER_ID } from "../../test/factories";
import { renderRoute } from "../../test/renderApp";
import { useLocalReminders } from "../features/notifications/reminders/useLocalReminders";
import { usePushDelivery } from "../features/notifications/usePushDelivery";

const REVISION = 10;
/** Longer than every refetch delay, and short enough for a test to end before the next sync. */
const SETTLE_MS = 3000;
const sessionCounts = { taskCount: 2, completedTaskCount: 1 };
const otherTask = buildTask({ title: "Order badges", assigneeId: OTHER_USER_ID });
const chatEntry = buildFeedEntry({ id: "notification-2", kind: "new_messages" });

const ROUTES = {
  sessions: ["Home", { screen: "Sessions" }],
  myTasks: ["Home", { screen: "MyTasks" }],
  notifications: ["Home", { screen: "Notifications" }],
  myCalendar: ["MyCalendar"],
  chat: ["Session", { sessionId: SESSION_ID }],
  board: ["Session", { sessionId: SESSION_ID, view: "tasks" }],
  task: ["Task", { sessionId: SESSION_ID, taskId: task.id }],
};

const buildDeletion = (kind, { id }) => ({ id, kind, sessionId: SESSION_ID });
const buildTaskEvent = (fields) => ["task:update", { ...fields, sessionCounts }];

/** Each is a list of events, which take consecutive revisions. */
const EVENTS_WITH_ITEMS = {
  "another user's task": [buildTaskEvent(otherTask)],
  "its deletion": [["task:delete", { ...buildDeletion("task", otherTask), sessionCounts }]],
  "a task for the user": [buildTaskEvent(buildTask({ assigneeId: USER_ID }))],
  "a calendar event": [["event:update", { ...event, title: "Review", reminderMinutes: null }]],
  "a checklist": [["checklist:update", checklist]],
  "a file": [["file:update", file]],
  "a message and its reaction": [
    ["message:new", buildMessage({ id: "message-9", sequence: 9 })],
    ["message:update", buildMessage({ id: "message-9", sequence: 9, reactions: [] })],
  ],
  "a read marker": [["session:read", { sessionId: SESSION_ID, readSequence: 9, readVersion: 0 }]],
  "a notification that is renewed and read": [
    ["notification:new", chatEntry],
    ["notification:renew", buildRenewal()],
    ["notification:update", { readIds: [chatEntry.id] }],
  ],
};

function AppListeners() {
  usePushDelivery();
  useLocalReminders();
  return null;
}

function waitUntilSettled() {
  return act(() => jest.advanceTimersByTimeAsync(SETTLE_MS));
}

/** `receiveEvents` resolves to the paths of the GET requests that its events caused. */
async function openRoute(name, params) {
  AppState.currentState = "active";
  const client = await createPopulatedClient({ revision: REVISION, readSequence: 8 });
  await renderRoute(name, params, { client, children: <AppListeners /> });
  await waitUntilSettled();
  const get = jest.spyOn(client.api, "get");
  let revision = REVISION;

  async function receiveEvents(events) {
    get.mockClear();
    for (const [eventName, payload] of events) {
      const hasRevision = !/^(notification:|session:read)/.test(eventName);
      const revised = hasRevision ? { ...payload, revision: ++revision } : payload;
      await act(async () => client.socket.receive(eventName, revised));
    }
    await waitUntilSettled();
    return get.mock.calls.map(([path]) => path);
  }

  return { client, receiveEvents };
}

test.each(Object.entries(ROUTES))(
  "on %s, an event with its item causes no request",
  async (_name, route) => {
    const { receiveEvents } = await openRoute(...route);

    const pathsByEvent = {};
    for (const [name, events] of Object.entries(EVENTS_WITH_ITEMS)) {
      const paths = await receiveEvents(events);
      if (paths.length > 0) pathsByEvent[name] = paths;
    }

    expect(pathsByEvent).toEqual({});
  },
);

test("a task event updates the session's counts", async () => {
  const { client, receiveEvents } = await openRoute(...ROUTES.sessions);

  await receiveEvents([buildTaskEvent(otherTask)]);

  expect(client.sessions.getSession(SESSION_ID)).toMatchObject(sessionCounts);
});

test("a late task event does not restore older counts", async () => {
  const { client } = await openRoute(...ROUTES.sessions);
  const olderCounts = { taskCount: 1, completedTaskCount: 0 };

  await act(async () => {
    client.socket.receive("task:update", { ...otherTask, revision: REVISION + 2, sessionCounts });
    client.socket.receive("task:update", {
      ...task,
      revision: REVISION + 1,
      sessionCounts: olderCounts,
    });
  });

  expect(client.sessions.getSession(SESSION_ID)).toMatchObject(sessionCounts);
});

test("My Tasks follows the assignments that events carry", async () => {
  const { receiveEvents } = await openRoute(...ROUTES.myTasks);

  await receiveEvents([
    buildTaskEvent({ ...otherTask, assigneeId: USER_ID }),
    buildTaskEvent({ ...task, assigneeId: OTHER_USER_ID }),
  ]);

  expect(screen.getByText(otherTask.title)).toBeOnTheScreen();
  expect(screen.queryByText(task.title)).toBeNull();
});

test.each([
  ["priority", { priority: "high" }, []],
  ["due time", { dueAt: "2031-03-12T09:00:00Z" }, ["/me/reminders"]],
])(
  "a new %s of the user's task fetches only what depends on it",
  async (_name, fields, expected) => {
    const { receiveEvents } = await openRoute(...ROUTES.myTasks);

    const paths = await receiveEvents([buildTaskEvent({ ...task, ...fields })]);

    expect(paths).toEqual(expected);
  },
);

test("edits of the open task fetch its activity and following once", async () => {
  const { receiveEvents } = await openRoute(...ROUTES.task);

  const paths = await receiveEvents([buildTaskEvent(task), buildTaskEvent(task)]);

  expect(paths.sort()).toEqual(["/tasks/{taskId}/activity", "/tasks/{taskId}/follow"]);
});

test.each([
  ["task", task.id, buildTaskEvent({ ...task, status: "completed" })],
  ["event", event.id, ["event:update", { ...event, title: "Renamed" }]],
])("the open feed is fetched when an entry's %s changes", async (_name, refId, change) => {
  const { receiveEvents } = await openRoute(...ROUTES.notifications);
  await receiveEvents([["notification:new", buildFeedEntry({ id: "notification-3", refId })]]);

  const paths = await receiveEvents([change]);

  expect(paths).toContain("/notifications");
});

test("My calendar fetches its range for a series", async () => {
  const { receiveEvents } = await openRoute(...ROUTES.myCalendar);
  const recurrence = { rule: "FREQ=DAILY", timeZone: "UTC" };

  const paths = await receiveEvents([["event:update", buildEvent({ recurrence })]]);

  expect(paths).toContain("/me/calendar/events");
});
