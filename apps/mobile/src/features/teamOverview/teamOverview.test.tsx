import { act, screen, waitFor } from "@testing-library/react-native";

import { createTestClient } from "../../../test/createTestClient";
import {
  ACCOUNT_ID,
  buildPage,
  buildTask,
  buildUser,
  OTHER_USER_ID,
  SESSION_ID,
  USER_ID,
} from "../../../test/factories";
import { renderRoute } from "../../../test/renderApp";
import { pressByRole } from "../../../test/renderTaskList";
import { COSTLY_REFETCH_DELAY_MS } from "../../client/queries";

const COUNTS = { open: 3, overdue: 1, thisWeek: 2, blocked: 0, unassigned: 0, completed: 1 };
const OVERVIEW = {
  counts: { ...COUNTS, overdue: 2 },
  people: [{ userId: OTHER_USER_ID, open: 3, overdue: 1, thisWeek: 2 }],
  personCount: 1,
  sessions: [{ ...COUNTS, sessionId: SESSION_ID, nextDueDate: null }],
  sessionCount: 1,
  users: [buildUser()],
};
const ACCOUNTS = [
  { id: ACCOUNT_ID, name: "Northwind", role: "member", memberCount: 2 },
  { id: "contoso", name: "Contoso", role: "member", memberCount: 2 },
];
const TASKS = ["Book the venue", "Lock pricing"].map((title) =>
  buildTask({ title, assigneeId: OTHER_USER_ID }),
);

async function showTeam(context) {
  const { navigation } = await renderRoute("Home", { screen: "MyTasks" }, context);
  await pressByRole("tab", "Team");
  return navigation;
}

async function openOverview() {
  const context = await createTestClient();
  context.server.onGet("/accounts").reply(200, buildPage(ACCOUNTS));
  context.server.onGet("/me/overview").reply(200, OVERVIEW);
  context.server.onGet("/me/overview/tasks").reply(200, buildPage(TASKS, { counts: COUNTS }));
  return { ...context, navigation: await showTeam(context) };
}

function listRequests(server, url) {
  return server.history.get.filter((request) => request.url === url);
}

async function receiveTaskUpdate(socket) {
  await act(async () => socket.receive("task:update", buildTask()));
  await act(() => jest.advanceTimersByTimeAsync(COSTLY_REFETCH_DELAY_MS + 1000));
}

test.each([
  ["0 blocked", { figure: "blocked" }],
  [/^Ben Okafor:/, { figure: "open", assigneeId: OTHER_USER_ID }],
  [/^Q3 Launch: 25% completed/, { figure: "open", sessionId: SESSION_ID }],
])("pressing %s requests the tasks of %o", async (name, expectedQuery) => {
  const { server } = await openOverview();

  await pressByRole("button", name);

  expect(listRequests(server, "/me/overview/tasks")[0].params).toMatchObject(expectedQuery);
});

test("a task list keeps the account that the overview shows", async () => {
  const { server } = await openOverview();
  await pressByRole("button", "Show tasks from: All accounts");
  await pressByRole("radio", "Contoso");

  await pressByRole("button", "2 overdue");

  expect(listRequests(server, "/me/overview/tasks")[0].params.accountId).toBe("contoso");
  expect(screen.getByText("In Contoso")).toBeOnTheScreen();
});

test("a task update refetches the overview while it is on screen", async () => {
  const { server, socket } = await openOverview();
  server.onGet("/me/overview").reply(200, { ...OVERVIEW, counts: { ...COUNTS, blocked: 4 } });

  await receiveTaskUpdate(socket);

  expect(screen.getByLabelText("4 blocked")).toBeOnTheScreen();
});

test("a burst of task updates refetches the overview once", async () => {
  const { server, socket } = await openOverview();
  await act(() => jest.advanceTimersByTimeAsync(COSTLY_REFETCH_DELAY_MS + 1000));
  server.resetHistory();

  for (let revision = 1; revision <= 4; revision++) {
    await act(async () => socket.receive("task:update", buildTask({ revision })));
    await act(() => jest.advanceTimersByTimeAsync(400));
  }
  await act(() => jest.advanceTimersByTimeAsync(COSTLY_REFETCH_DELAY_MS));

  expect(listRequests(server, "/me/overview")).toHaveLength(1);
});

test("an overview behind another screen is refetched only on return", async () => {
  const { server, socket, navigation } = await openOverview();
  await act(async () => navigation.navigate("Search"));
  server.resetHistory();

  await receiveTaskUpdate(socket);
  expect(listRequests(server, "/me/overview")).toHaveLength(0);
  await act(async () => navigation.goBack());

  await waitFor(() => expect(listRequests(server, "/me/overview")).toHaveLength(1));
});

test("a loaded overview and its tasks open offline after a restart", async () => {
  const { client, storage } = await openOverview();
  await pressByRole("button", "2 overdue");
  await act(async () => client.flushWrites());
  screen.unmount();

  await showTeam(await createTestClient({ storage, isOffline: true }));
  await pressByRole("button", "2 overdue");

  expect(screen.getByText("Book the venue")).toBeOnTheScreen();
});

test("selected tasks are reassigned in one request", async () => {
  const { server } = await openOverview();
  server.onPost("/tasks/bulk-update").reply(200, { tasks: [], checklists: [], deletions: [] });
  await pressByRole("button", /^Ben Okafor:/);
  await pressByRole("button", "Select");
  await pressByRole("button", "Select all");

  await pressByRole("button", "Assign");
  await pressByRole("radio", /Ana Silva/);

  const request = server.history.post.find(({ url }) => url === "/tasks/bulk-update");
  expect(JSON.parse(request.data).tasks).toEqual(
    TASKS.map(({ id }) => ({ id, assigneeId: USER_ID })),
  );
});

test("an empty task list offers the first figure that has tasks", async () => {
  await openOverview();
  await pressByRole("button", "0 blocked");

  await pressByRole("button", "Show overdue tasks");

  expect(await screen.findByText("Book the venue")).toBeOnTheScreen();
});

test("the tab is named Overview while no account has another member", async () => {
  const context = await createTestClient();
  context.server.onGet("/accounts").reply(200, buildPage([{ ...ACCOUNTS[0], memberCount: 1 }]));

  await renderRoute("Home", { screen: "MyTasks" }, context);

  expect(await screen.findByRole("tab", { name: "Overview" })).toBeOnTheScreen();
});
