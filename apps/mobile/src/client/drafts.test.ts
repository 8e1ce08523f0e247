import { createTestClient } from "../../test/createTestClient";
import { buildSession, SESSION_ID } from "../../test/factories";

const CHAT = { sessionId: SESSION_ID };
const DISCUSSION = { sessionId: SESSION_ID, cardMessageId: "card-id" };

beforeEach(() => jest.useFakeTimers());

async function restartClient({ client, storage }) {
  client.dispose();
  return (await createTestClient({ storage })).client;
}

test("a draft survives a restart with its reply target and its edit", async () => {
  const context = await createTestClient();
  const draft = { body: "Half a thought", replyToId: "a", edit: { messageId: "b", body: "Fixed" } };
  context.client.drafts.updateDraft(CHAT, draft);

  const restarted = await restartClient(context);

  expect(restarted.drafts.getDraft(CHAT)).toMatchObject(draft);
});

test("drafts that format version 1 stored are restored", async () => {
  const { client } = await createTestClient();
  await client.unsentStorage.write("drafts", {
    composers: { "card-id": { sessionId: SESSION_ID, body: "Reply", replyToId: null, edit: null } },
    quickAddText: "Call Ben",
  });

  await client.drafts.restoreDrafts();

  expect(client.drafts.getDraft(DISCUSSION).body).toBe("Reply");
  expect(client.drafts.store.getState().quickAddText).toBe("Call Ben");
});

test("a discussion's draft is separate from the chat's", async () => {
  const { client } = await createTestClient();

  client.drafts.updateDraft(DISCUSSION, { body: "Reply" });

  expect(client.drafts.getDraft(CHAT).body).toBe("");
});

test("cleared text is removed from storage without the save delay", async () => {
  const { client } = await createTestClient();
  client.drafts.updateDraft(CHAT, { body: "Sent" });
  client.drafts.flushWrites();

  client.drafts.updateDraft(CHAT, { body: "" });

  expect((await client.unsentStorage.read("drafts")).composers).toEqual({});
});

test("losing a session removes its drafts and no others", async () => {
  const otherSession = buildSession({ id: "other-session-id" });
  const { client } = await createTestClient({ sessions: [buildSession(), otherSession] });
  client.drafts.updateDraft(CHAT, { edit: { messageId: "a", body: "Confidential" } });
  client.drafts.updateDraft(DISCUSSION, { body: "Reply" });
  client.drafts.updateDraft({ sessionId: otherSession.id }, { body: "Kept" });

  client.sessions.removeSession(SESSION_ID, "access_lost");

  const { composers } = await client.unsentStorage.read("drafts");
  expect(Object.keys(composers)).toEqual([otherSession.id]);
});
