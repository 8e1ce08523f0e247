import { createTestClient } from "../../../test/createTestClient";
import { SESSION_ID } from "../../../test/factories";
import { formatSignOutWarning } from "./signOutWarning";

const CHAT = { sessionId: SESSION_ID };
const FILE = { uri: "file:///picked", name: "a.pdf", mime: "application/pdf", sizeBytes: 10 };

test("the warning counts messages, drafts and uploads", async () => {
  const { client } = await createTestClient({ isOffline: true });
  client.outbox.enqueueMessage({ ...CHAT, id: "message-id", body: "Hello" });
  client.drafts.updateDraft(CHAT, { body: "Half a thought" });
  client.drafts.setQuickAddText("Call Ben");
  await client.uploads.enqueueFile("upload-id", FILE, CHAT);

  expect(formatSignOutWarning(client)).toBe("You'll lose 1 unsent message, 2 drafts and 1 upload.");
});

test("an edit without changes needs no warning", async () => {
  const { client } = await createTestClient();
  client.drafts.updateDraft(CHAT, { edit: { messageId: "a", body: "Hello", isChanged: false } });

  expect(formatSignOutWarning(client)).toBeUndefined();
});
