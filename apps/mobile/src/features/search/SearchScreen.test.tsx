import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createTestClient } from "../../../test/createTestClient";
import { buildEvent } from "../../../test/eventFactories";
import {
  buildMessage,
  buildPage,
  buildSession,
  buildTask,
  buildUser,
  OTHER_USER_ID,
  SESSION_ID,
  USER_ID,
} from "../../../test/factories";
import { buildFile, buildFolder } from "../../../test/fileFactories";
import { renderInScreen } from "../../../test/renderApp";
import { KIND_OPTIONS } from "./searchFilters";
import { COSTLY_REFETCH_DELAY_MS } from "../../client/queries";
import { SearchScreen } from "./SearchScreen";

function buildGroups(groups) {
  const kinds = KIND_OPTIONS.map(({ value }) => value);
  return Object.fromEntries(kinds.map((kind) => [kind, buildPage(groups[kind])]));
}

function buildResults(body) {
  return buildGroups({ messages: [buildMessage({ body })] });
}

async function searchFor(text, { client }, params) {
  await renderInScreen(<SearchScreen route={{ params }} />, { client });
  fireEvent.changeText(screen.getByRole("searchbox"), text);
}

test("a slow earlier response does not replace a newer one", async () => {
  const app = await createTestClient();
  const pendingReplies = new Map();
  app.server
    .onGet("/search")
    .reply(({ params }) => new Promise((resolve) => pendingReplies.set(params.q, resolve)));
  await searchFor("bud", app);
  await waitFor(() => expect(pendingReplies.has("bud")).toBe(true));
  fireEvent.changeText(screen.getByRole("searchbox"), "budget");
  await waitFor(() => expect(pendingReplies.has("budget")).toBe(true));
  pendingReplies.get("budget")([200, buildResults("The budget is final")]);
  await screen.findByText("The budget is final");

  await act(async () => pendingReplies.get("bud")([200, buildResults("Flights to Budapest")]));

  expect(screen.getByText("The budget is final")).toBeOnTheScreen();
  expect(screen.queryByText("Flights to Budapest")).not.toBeOnTheScreen();
});

test("search within a session sends its id", async () => {
  const app = await createTestClient();
  app.server.onGet("/search").reply(200, buildResults("The budget is final"));

  await searchFor("budget", app, { sessionId: SESSION_ID });

  await screen.findByText("The budget is final");
  const request = app.server.history.get.find(({ url }) => url === "/search");
  expect(request.params.sessionId).toBe(SESSION_ID);
});

test.each([
  ["to you", OTHER_USER_ID],
  ["to Ben Okafor", USER_ID],
])("a hit in a direct session names its recipient: %s", async (expected, authorId) => {
  const sessions = [buildSession({ name: "Ben Okafor", directUserId: OTHER_USER_ID })];
  const app = await createTestClient({ sessions });
  app.server.onGet("/search").reply(200, buildGroups({ messages: [buildMessage({ authorId })] }));

  await searchFor("hello", app);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test("a task hit has no tag for a default value", async () => {
  const app = await createTestClient();
  const task = buildTask({ status: "created", priority: "medium" });
  app.server.onGet("/search").reply(200, buildGroups({ tasks: [task] }));

  await searchFor("pricing", app);

  await screen.findByText(task.title);
  expect(screen.queryByText(/^(Created|Medium)$/)).not.toBeOnTheScreen();
});

test("hits disappear when their session is lost", async () => {
  const app = await createTestClient();
  app.server.onGet("/search").reply(200, buildResults("The budget is final"));
  await searchFor("budget", app);
  await screen.findByText("The budget is final");

  await act(async () => {
    app.socket.receive("session:delete", { sessionId: SESSION_ID, reason: "deleted" });
  });

  expect(screen.queryByText("The budget is final")).not.toBeOnTheScreen();
});

test("a failed search can be retried", async () => {
  const app = await createTestClient();
  app.server.onGet("/search").replyOnce(500);
  app.server.onGet("/search").replyOnce(200, buildResults("The budget is final"));
  await searchFor("budget", app);

  fireEvent.press(await screen.findByRole("button", { name: "Retry" }));

  expect(await screen.findByText("The budget is final")).toBeOnTheScreen();
});

test.each([
  ["description", { tasks: [buildTask({ description: "Ask the caterer" })] }],
  ["location", { events: [buildEvent({ location: "Ask the caterer" })] }],
  ["notes", { events: [buildEvent({ notes: "Ask the caterer" })] }],
])("a hit shows the %s that matched", async (_field, groups) => {
  const app = await createTestClient();
  app.server.onGet("/search").reply(200, buildGroups(groups));

  await searchFor("caterer", app);

  expect(await screen.findByText("Ask the caterer")).toBeOnTheScreen();
});

test("a hit that no longer matches after an edit disappears", async () => {
  const app = await createTestClient();
  const event = buildEvent({ title: "Budget review" });
  app.server.onGet("/search").replyOnce(200, buildGroups({ events: [event] }));
  app.server.onGet("/search").reply(200, buildGroups({}));
  await searchFor("budget", app);
  await screen.findByText("Budget review");

  await act(async () => {
    app.socket.receive("event:update", { ...event, title: "Lunch", revision: event.revision + 1 });
    await jest.advanceTimersByTimeAsync(COSTLY_REFETCH_DELAY_MS);
  });

  expect(await screen.findByText("No results")).toBeOnTheScreen();
});

test("a new message that matches joins the open results", async () => {
  const app = await createTestClient();
  const message = buildMessage({ body: "The budget is final" });
  app.server.onGet("/search").replyOnce(200, buildGroups({}));
  app.server.onGet("/search").reply(200, buildGroups({ messages: [message] }));
  await searchFor("budget", app);
  await screen.findByText("No results");

  await act(async () => {
    app.socket.receive("message:new", message);
    await jest.advanceTimersByTimeAsync(COSTLY_REFETCH_DELAY_MS);
  });

  expect(await screen.findByText("The budget is final")).toBeOnTheScreen();
});

test("a file hit disappears when its folder is deleted", async () => {
  const app = await createTestClient();
  const [folder, file] = [buildFolder(), buildFile({ name: "Budget.pdf" })];
  app.server.onGet("/search").replyOnce(200, buildGroups({ files: [file] }));
  app.server.onGet("/search").reply(200, buildGroups({}));
  await searchFor("budget", app);
  await screen.findByText("Budget.pdf");

  await act(async () => {
    const deletion = { kind: "folder", id: folder.id, sessionId: SESSION_ID, revision: 99 };
    app.socket.receive("folder:delete", deletion);
    await jest.advanceTimersByTimeAsync(COSTLY_REFETCH_DELAY_MS);
  });

  expect(await screen.findByText("No results")).toBeOnTheScreen();
});

test("a filter searches without any word", async () => {
  const app = await createTestClient();
  app.server.onGet("/search").reply(200, buildResults("The budget is final"));
  await searchFor("", app);

  fireEvent.press(screen.getByRole("button", { name: "Kind" }));
  fireEvent.press(await screen.findByRole("radio", { name: "Messages" }));

  expect(await screen.findByText("The budget is final")).toBeOnTheScreen();
});

test("the Person filter lists members that load after it opens", async () => {
  const app = await createTestClient();
  const pendingReplies = [];
  app.server
    .onGet(/\/members$/)
    .reply(() => new Promise((resolve) => pendingReplies.push(resolve)));
  await searchFor("", app);
  fireEvent.press(screen.getByRole("button", { name: "Person" }));
  await waitFor(() => expect(pendingReplies).toHaveLength(1));

  const member = buildUser({ id: OTHER_USER_ID, displayName: "Chen Wei" });
  await act(async () => pendingReplies[0]([200, buildPage([member])]));

  expect(await screen.findByRole("radio", { name: /Chen Wei/ })).toBeOnTheScreen();
});
