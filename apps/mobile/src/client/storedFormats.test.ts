import { createMemoryStorage } from "../../test/createMemoryStorage";
import { createTestClient } from "../../test/createTestClient";
import { buildMessage, buildSession, SESSION_ID, USER_ID } from "../../test/factories";
import { API_SCHEMA_HASH } from "../api/generated/schemaHash";

const KEY_PREFIX = `threadwork:https://threadwork.test:${USER_ID}:`;
const MESSAGE = { id: "message-id", sessionId: SESSION_ID, body: "On the train", mentions: [] };
const QUEUED_AT = "2027-03-01T09:00:00.000Z";
const UPLOAD = { id: "upload-id", sessionId: SESSION_ID, name: "a.pdf", mime: "application/pdf" };

beforeEach(() => jest.useFakeTimers());

function createStorage(version, valuesByKey) {
  const storage = createMemoryStorage();
  for (const [key, value] of Object.entries(valuesByKey)) {
    storage.values.set(KEY_PREFIX + key, JSON.stringify({ version, value }));
  }
  return storage;
}

function changeSchemaHash({ values }) {
  for (const [key, json] of values) values.set(key, json.replace(API_SCHEMA_HASH, "other-hash"));
}

describe("a cache from another API schema", () => {
  async function createOutdatedStorage() {
    const { client, storage } = await createTestClient();
    await client.content.loadItems(SESSION_ID, async () => ({ messages: [buildMessage()] }));
    client.outbox.enqueueMessage(MESSAGE);
    client.dispose();
    changeSchemaHash(storage);
    return storage;
  }

  test("is not restored", async () => {
    const storage = await createOutdatedStorage();

    const { client } = await createTestClient({ storage, isOffline: true });

    expect(client.sessions.getSession(SESSION_ID)).toBeUndefined();
    expect(client.content.getContent(SESSION_ID)).toBeUndefined();
  });

  test("is removed from storage", async () => {
    const storage = await createOutdatedStorage();

    await createTestClient({ storage, isOffline: true });

    expect([...storage.values.keys()].filter((key) => key.includes(":cache:"))).toEqual([]);
  });

  test("leaves the name of a session that has unsent work", async () => {
    const storage = await createOutdatedStorage();

    const { client } = await createTestClient({ storage, isOffline: true });

    expect(client.unsentWork.nameStore.getState()).toEqual({ [SESSION_ID]: "Q3 Launch" });
  });

  test("does not stop the outbox from being sent", async () => {
    const storage = await createOutdatedStorage();

    const { socket } = await createTestClient({ storage });

    expect(socket.sent).toEqual([["message:send", MESSAGE]]);
  });
});

describe("version 1", () => {
  test("of the cache is not restored", async () => {
    const storage = createStorage(1, { "cache:sessions": [buildSession()] });

    const { client } = await createTestClient({ storage, isOffline: true });

    expect(client.sessions.getSession(SESSION_ID)).toBeUndefined();
  });

  test.each([
    [null, false],
    ["This session is archived.", true],
  ])("of an outbox entry with the error %j is migrated", async (errorMessage, hasFailed) => {
    const entry = { message: MESSAGE, queuedAt: QUEUED_AT };
    const storage = createStorage(1, { "unsent:outbox": [{ ...entry, refusal: errorMessage }] });

    const { client } = await createTestClient({ storage, isOffline: true });

    expect(client.outbox.getEntries()).toEqual([
      { ...entry, id: MESSAGE.id, sessionId: SESSION_ID, hasFailed, errorMessage },
    ]);
  });

  test.each([
    [{ hasFailed: false }, { hasFailed: false, errorMessage: null }],
    [{ hasFailed: true }, { hasFailed: true, errorMessage: null }],
    [
      { hasFailed: true, refusal: "Too large." },
      { hasFailed: true, errorMessage: "Too large." },
    ],
  ])("of an upload with %j is migrated", async (storedFields, expectedFields) => {
    const storage = createStorage(1, { "unsent:uploads": [{ ...UPLOAD, ...storedFields }] });

    const { client } = await createTestClient({ storage, isOffline: true });

    expect(client.uploads.getEntries()).toEqual([{ ...UPLOAD, ...expectedFields }]);
  });

  test("of an unfinished edit counts as changed", async () => {
    const edit = { messageId: "message-id", body: "Corrected" };
    const composers = { [SESSION_ID]: { sessionId: SESSION_ID, body: "", replyToId: null, edit } };
    const storage = createStorage(1, { "unsent:drafts": { composers, quickAddText: "" } });

    const { client } = await createTestClient({ storage });

    const draft = client.drafts.getDraft({ sessionId: SESSION_ID });
    expect(draft.edit).toEqual({ ...edit, isChanged: true });
  });

  test("of the drafts is restored", async () => {
    const draft = { sessionId: SESSION_ID, body: "Reply", replyToId: null, edit: null };
    const drafts = { composers: { "card-id": draft }, quickAddText: "Call Ben" };
    const storage = createStorage(1, { "unsent:drafts": drafts });

    const { client } = await createTestClient({ storage });

    const discussion = { sessionId: SESSION_ID, cardMessageId: "card-id" };
    expect(client.drafts.getDraft(discussion).body).toBe("Reply");
    expect(client.drafts.store.getState().quickAddText).toBe("Call Ben");
  });
});

test.each(["outbox", "drafts", "uploads"])(
  "a newer version of the %s is backed up",
  async (key) => {
    jest.spyOn(console, "warn").mockImplementation(() => {});
    const storage = createStorage(99, { [`unsent:${key}`]: "From a later release" });

    await createTestClient({ storage });

    const backupKey = `${KEY_PREFIX}unsent:${key}:backup:${Date.now()}`;
    expect(storage.values.get(backupKey)).toContain("From a later release");
  },
);
