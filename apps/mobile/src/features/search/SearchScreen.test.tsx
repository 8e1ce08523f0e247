import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createTestClient } from "../../../test/createTestClient";
import { buildMessage, buildPage, SESSION_ID } from "../../../test/factories";
import { renderInScreen } from "../../../test/renderApp";
import { SearchScreen } from "./SearchScreen";

function buildResults(body) {
  const emptyPage = buildPage([]);
  const messages = buildPage([buildMessage({ body })]);
  return { sessions: emptyPage, messages, tasks: emptyPage, files: emptyPage };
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
