import { act, fireEvent, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { createMemoryStorage } from "../../../../test/createMemoryStorage";
import { createTestClient } from "../../../../test/createTestClient";
import { buildLocalFile } from "../../../../test/createTestServices";
import {
  buildMessage,
  buildSession,
  buildUser,
  OTHER_USER_ID,
  SESSION_ID,
  USER_ID,
} from "../../../../test/factories";
import { renderInScreen } from "../../../../test/renderApp";
import { pressButton } from "../../../../test/renderChat";
import { waitForTapGuard } from "../../../../test/waitForTapGuard";
import { NEW_SESSION_ID } from "../../../client/drafts";
import { SessionListScreen } from "../SessionListScreen";
import { UnsentWorkScreen } from "./UnsentWorkScreen";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

const CHAT = { sessionId: SESSION_ID };
const MESSAGE = { id: "message-id", sessionId: SESSION_ID, body: "On the train", mentions: [] };
const LOST_REASON = "This session was deleted, or you no longer have access to it.";

async function createClientWithLostMessage(message = MESSAGE) {
  const testClient = await createTestClient();
  testClient.client.outbox.enqueueMessage(message);
  testClient.client.sessions.removeSession(SESSION_ID, "deleted");
  return testClient;
}

/** What a 401 leaves on the phone. */
async function endSignIn({ client, storage }) {
  client.dispose();
  await client.cacheStorage.removeAllKeys();
  return storage;
}

describe("the Session List", () => {
  test("marks a session with a pending message", async () => {
    const testClient = await createTestClient();
    testClient.client.outbox.enqueueMessage(MESSAGE);

    await renderInScreen(<SessionListScreen />, testClient);

    expect(screen.getByText("1 to send")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Review" })).toBeNull();
  });

  test("marks a session with a failed message", async () => {
    const testClient = await createTestClient();
    testClient.socket.acknowledge.mockResolvedValue({ error: { status: 422, message: "No." } });
    testClient.client.outbox.enqueueMessage(MESSAGE);

    await renderInScreen(<SessionListScreen />, testClient);

    expect(await screen.findByText("1 not sent")).toBeOnTheScreen();
  });

  test("marks a session with a draft in a discussion", async () => {
    const testClient = await createTestClient();
    testClient.client.drafts.updateDraft({ ...CHAT, cardMessageId: "card" }, { body: "Agreed" });

    await renderInScreen(<SessionListScreen />, testClient);

    expect(screen.getByText("Draft: Agreed")).toBeOnTheScreen();
  });

  test.each([
    ["archived", [buildSession({ archived: true })]],
    ["read-only", [buildSession({ level: "read" })]],
    ["lost", []],
  ])("reports a draft whose session is %s", async (_state, sessions) => {
    const testClient = await createTestClient({ sessions });
    testClient.client.drafts.updateDraft(CHAT, { body: "Half a thought" });

    await renderInScreen(<SessionListScreen />, testClient);

    expect(screen.getByText("1 item hasn't been sent.")).toBeOnTheScreen();
  });

  test("reports a draft in the discussion of a deleted task", async () => {
    const testClient = await createTestClient();
    const card = buildMessage({ kind: "task_card", refId: null });
    await testClient.client.content.loadItems(SESSION_ID, async () => ({ messages: [card] }));
    testClient.client.drafts.updateDraft({ ...CHAT, cardMessageId: card.id }, { body: "Agreed" });

    await renderInScreen(<SessionListScreen />, testClient);

    expect(screen.getByText("1 item hasn't been sent.")).toBeOnTheScreen();
  });

  test("does not claim to show saved sessions when it has none", async () => {
    await renderInScreen(<SessionListScreen />, await createTestClient({ isOffline: true }));

    expect(screen.getByText("You're offline. Connect to load your sessions.")).toBeOnTheScreen();
  });
});

describe("the work of a lost session", () => {
  test("is listed with the session's name after it was lost while signed out", async () => {
    const firstSignIn = await createTestClient();
    firstSignIn.client.drafts.updateDraft(CHAT, { body: "Half a thought" });
    const storage = await endSignIn(firstSignIn);

    await renderInScreen(<UnsentWorkScreen />, await createTestClient({ storage, sessions: [] }));

    for (const text of ["Q3 Launch", LOST_REASON, "Half a thought"]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test("is copied with the names of the people whom it mentions", async () => {
    const message = { ...MESSAGE, body: `Thanks <@${OTHER_USER_ID}>` };
    const storage = await endSignIn(await createClientWithLostMessage(message));
    const testClient = await createTestClient({ storage, sessions: [], users: [] });
    await renderInScreen(<UnsentWorkScreen />, testClient);

    await pressButton("Copy");

    expect(setStringAsync).toHaveBeenLastCalledWith(`Thanks @${buildUser().displayName}`);
  });

  test("offers a copy of an upload's file", async () => {
    const { client } = await createTestClient();
    await client.uploads.enqueueFile("upload-id", buildLocalFile(), CHAT);
    client.sessions.removeSession(SESSION_ID, "access_lost");
    const { services } = await renderInScreen(<UnsentWorkScreen />, { client });

    await pressButton("Save a copy of photo.jpg");

    expect(services.downloads.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ uri: "file:///uploads/upload-id", name: "photo.jpg" }),
    );
  });

  test("leaves neither its text nor the session's name once it is discarded", async () => {
    const { client, storage } = await createClientWithLostMessage();
    await renderInScreen(<UnsentWorkScreen />, { client });

    await pressButton("Discard");
    await screen.findByText("Discard this message?");
    await act(async () =>
      fireEvent.press(screen.getAllByRole("button", { name: "Discard" }).at(-1)),
    );

    await screen.findByText("Nothing is waiting");
    client.flushWrites();
    expect([...storage.values.values()].join()).not.toMatch(/On the train|Q3 Launch/);
  });

  test("can be sent when the session returns", async () => {
    const { client, socket } = await createClientWithLostMessage();
    socket.acknowledge.mockResolvedValue({ message: buildMessage(MESSAGE) });
    await renderInScreen(<UnsentWorkScreen />, { client });
    await act(async () => client.sessions.mergeSession(buildSession()));
    await waitForTapGuard();

    await pressButton("Retry");

    expect(socket.sent).toEqual([["message:send", MESSAGE]]);
  });
});

describe("unreadable work", () => {
  const STORED_TEXT = '{"version":2,"value":[{"body":"On the tr';

  function createClientWithCorruptOutbox() {
    jest.spyOn(console, "warn").mockImplementation(() => {});
    const storage = createMemoryStorage();
    storage.values.set(`threadwork:https://threadwork.test:${USER_ID}:unsent:outbox`, STORED_TEXT);
    return createTestClient({ storage });
  }

  test("is reported on the Session List", async () => {
    await renderInScreen(<SessionListScreen />, await createClientWithCorruptOutbox());

    expect(screen.getByText("Some unsent work couldn't be opened.")).toBeOnTheScreen();
  });

  test("can be copied as it was stored", async () => {
    await renderInScreen(<UnsentWorkScreen />, await createClientWithCorruptOutbox());

    await pressButton("Copy");

    expect(setStringAsync).toHaveBeenLastCalledWith(STORED_TEXT);
  });
});

describe("the text of a closed editor", () => {
  const EDITOR_TEXT = {
    id: "text-id",
    sessionId: SESSION_ID,
    itemNoun: "task",
    body: "Book a van",
  };

  function addEditorText(drafts, text) {
    drafts.setOpenEditorText(text);
    drafts.retainEditorText(text.id);
  }

  test("is announced on the Session List while its session is writable", async () => {
    const testClient = await createTestClient();
    addEditorText(testClient.client.drafts, EDITOR_TEXT);

    await renderInScreen(<SessionListScreen />, testClient);

    expect(screen.getByRole("button", { name: "Review" })).toBeOnTheScreen();
  });

  test("does not report a session that was never created as deleted", async () => {
    const testClient = await createTestClient();
    addEditorText(testClient.client.drafts, { ...EDITOR_TEXT, sessionId: NEW_SESSION_ID });

    await renderInScreen(<UnsentWorkScreen />, testClient);

    expect(screen.getByText("This session wasn't created.")).toBeOnTheScreen();
  });

  test("is discarded without the other texts", async () => {
    const { drafts } = (await createTestClient()).client;
    const otherText = { ...EDITOR_TEXT, id: "other-id" };
    addEditorText(drafts, EDITOR_TEXT);
    addEditorText(drafts, otherText);

    drafts.discardText({ ...EDITOR_TEXT, isEdit: true });

    expect(drafts.store.getState().editorTexts).toEqual([otherText]);
  });
});
