import { createTestClient } from "../../test/createTestClient";
import { buildSession, SESSION_ID } from "../../test/factories";

const CHAT = { sessionId: SESSION_ID };
const DISCUSSION = { sessionId: SESSION_ID, cardMessageId: "card-id" };

beforeEach(() => jest.useFakeTimers());

async function restartClient({ client, storage }) {
  client.stop();
  return (await createTestClient({ storage })).client;
}

test("a draft survives a restart with its reply target and its edit", async () => {
  const context = await createTestClient();
  const draft = { body: "Half a thought", replyToId: "a", edit: { messageId: "b", body: "Fixed" } };
  context.client.drafts.update(CHAT, draft);

  const restarted = await restartClient(context);

  expect(restarted.drafts.get(CHAT)).toMatchObject(draft);
});

test("drafts that format version 1 stored are restored", async () => {
  const { client } = await createTestClient();
  await client.unsentStorage.write("drafts", {
    composers: { "card-id": { sessionId: SESSION_ID, body: "Reply", replyToId: null, edit: null } },
    quickAddText: "Call Ben",
  });

  await client.drafts.restore();

  expect(client.drafts.get(DISCUSSION).body).toBe("Reply");
  expect(client.drafts.store.getState().quickAddText).toBe("Call Ben");
});

test("a discussion's draft is separate from the chat's", async () => {
  const { client } = await createTestClient();

  client.drafts.update(DISCUSSION, { body: "Reply" });

  expect(client.drafts.get(CHAT).body).toBe("");
});

test("cleared text is removed from storage without the save delay", async () => {
  const { client } = await createTestClient();
  client.drafts.update(CHAT, { body: "Sent" });
  client.drafts.save();

  client.drafts.update(CHAT, { body: "" });

  expect((await client.unsentStorage.read("drafts")).composers).toEqual({});
});

test("losing a session removes its drafts and no others", async () => {
  const otherSession = buildSession({ id: "other-session-id" });
  const { client } = await createTestClient({ sessions: [buildSession(), otherSession] });
  client.drafts.update(CHAT, { edit: { messageId: "a", body: "Confidential" } });
  client.drafts.update(DISCUSSION, { body: "Reply" });
  client.drafts.update({ sessionId: otherSession.id }, { body: "Kept" });

  client.sessions.remove(SESSION_ID, "access_lost");

  const { composers } = await client.unsentStorage.read("drafts");
  expect(Object.keys(composers)).toEqual([otherSession.id]);
});
