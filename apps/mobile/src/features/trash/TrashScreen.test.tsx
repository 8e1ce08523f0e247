import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { addHours } from "date-fns/addHours";

import { buildTrashEntry } from "../../../test/buildTrashEntry";
import { createTestClient } from "../../../test/createTestClient";
import { buildPage, buildSession, SESSION_ID } from "../../../test/factories";
import { renderInScreen } from "../../../test/renderApp";
import { waitForTapGuard } from "../../../test/waitForTapGuard";
import { TrashScreen } from "./TrashScreen";

const RESTORE_PATH = "/trash/trashed-task/restore";
const RESTORATION = { id: "trashed-task", kind: "task", sessionId: SESSION_ID };

async function renderTrash({
  entries = [buildTrashEntry()],
  session = buildSession(),
  params = { sessionId: SESSION_ID },
} = {}) {
  const app = await createTestClient({ sessions: [session] });
  app.server.onGet("/trash").reply(200, buildPage(entries));
  await renderInScreen(<TrashScreen route={{ params }} />, app);
  await waitForTapGuard();
  await waitForTapGuard();
  return app;
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
}

test("a row says what it is, who deleted it and how long it stays", async () => {
  const expiresAt = addHours(new Date(), 60).toISOString();
  await renderTrash({ entries: [buildTrashEntry({ kind: "folder", itemCount: 3, expiresAt })] });

  expect(screen.getByText("Folder with 3 items · 2 days left")).toBeOnTheScreen();
  expect(screen.getByText(/^Deleted by .?Ben/)).toBeOnTheScreen();
});

test("across sessions, a row names its session", async () => {
  await renderTrash({ params: {} });

  expect(screen.getByText(/^Task in Q3 Launch/)).toBeOnTheScreen();
});

test("a kind from a newer server is listed as an item", async () => {
  await renderTrash({ entries: [buildTrashEntry({ kind: "poll" })] });

  expect(screen.getByText(/^Item ·/)).toBeOnTheScreen();
});

test("a restored entry leaves the list", async () => {
  const { server } = await renderTrash();
  server.onPost(RESTORE_PATH).reply(200, RESTORATION);

  await pressButton(/^Order lanyards/);
  await pressButton("Restore");

  expect(await screen.findByText("Restored “Order lanyards”")).toBeOnTheScreen();
  expect(await screen.findByText("Trash is empty")).toBeOnTheScreen();
});

test("a rejected restore shows the reason and keeps the entry", async () => {
  const { server } = await renderTrash();
  const error = { code: "chat_session", message: "This needs a Full session." };
  server.onPost(RESTORE_PATH).reply(422, error);

  await pressButton(/^Order lanyards/);
  await pressButton("Restore");

  expect(await screen.findByText(error.message)).toBeOnTheScreen();
  expect(screen.getByText("Order lanyards")).toBeOnTheScreen();
});

test("erasing an entry that someone has restored says that it left the trash", async () => {
  const { server } = await renderTrash();
  server.onDelete("/trash/trashed-task").reply(404, { code: "not_found", message: "Not found." });
  await pressButton(/^Order lanyards/);
  await pressButton("Delete forever");
  await screen.findByText("Delete “Order lanyards” forever?");

  await pressButton("Delete forever");

  expect(await screen.findByText("“Order lanyards” is no longer in Trash.")).toBeOnTheScreen();
});

test.each([
  ["Delete forever", 1],
  ["Cancel", 0],
])("answering %s to the confirmation sends %i erasures", async (answer, requestCount) => {
  const { server } = await renderTrash();
  server.onDelete("/trash/trashed-task").reply(204);
  await pressButton(/^Order lanyards/);
  await pressButton("Delete forever");
  await screen.findByText("Delete “Order lanyards” forever?");

  await pressButton(answer);

  await waitFor(() => expect(screen.queryByText(/forever\?$/)).toBeNull());
  await waitFor(() => expect(server.history.delete).toHaveLength(requestCount));
});

test("another person's deletion appears", async () => {
  const { server, socket } = await renderTrash({ entries: [] });
  server.onGet("/trash").reply(200, buildPage([buildTrashEntry()]));

  act(() => socket.receive("trash:update", { sessionId: SESSION_ID }));

  expect(await screen.findByText("Order lanyards")).toBeOnTheScreen();
});

test("an archived session lists its entries without actions", async () => {
  await renderTrash({ session: buildSession({ archived: true }) });

  expect(screen.getByText("Order lanyards")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Order lanyards/ })).toBeNull();
});

test("below Edit, the screen says who can restore", async () => {
  await renderTrash({ session: buildSession({ level: "comment" }), entries: [] });

  expect(screen.getByText("Trash needs Edit access")).toBeOnTheScreen();
});
