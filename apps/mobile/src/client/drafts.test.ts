import { createTestClient } from "../../test/createTestClient";
import { SESSION_ID } from "../../test/factories";

const CHAT = { sessionId: SESSION_ID };
const DISCUSSION = { sessionId: SESSION_ID, cardMessageId: "card-id" };

beforeEach(() => jest.useFakeTimers());

function readStoredComposers({ values }) {
  const [, json] = [...values].find(([key]) => key.endsWith(":unsent:drafts"));
  return JSON.parse(json).value.composers;
}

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

test("a discussion's draft is separate from the chat's", async () => {
  const { client } = await createTestClient();

  client.drafts.updateDraft(DISCUSSION, { body: "Reply" });

  expect(client.drafts.getDraft(CHAT).body).toBe("");
});

test("cleared text is removed from storage without the write delay", async () => {
  const { client, storage } = await createTestClient();
  client.drafts.updateDraft(CHAT, { body: "Sent" });
  client.drafts.flushWrites();

  client.drafts.updateDraft(CHAT, { body: "" });

  expect(readStoredComposers(storage)).toEqual({});
});

test("losing a session keeps its drafts", async () => {
  const { client } = await createTestClient();
  client.drafts.updateDraft(DISCUSSION, { body: "Reply" });

  client.sessions.removeSession(SESSION_ID, "access_lost");

  expect(client.drafts.getDraft(DISCUSSION).body).toBe("Reply");
});
