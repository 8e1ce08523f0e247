import { act, screen } from "@testing-library/react-native";

import { buildUser, OTHER_USER_ID, SESSION_ID, USER_ID } from "../../../../test/factories";
import { createMessage, pressButton, renderChat, typeMessage } from "../../../../test/renderChat";
import { waitForTapGuard } from "../../../../test/waitForTapGuard";
import { getMessageLengthError } from "./messageLength";

async function renderEdit(message) {
  const testClient = await renderChat({ messages: [message] });
  await pressButton("Message actions");
  await pressButton("Edit");
  await screen.findByDisplayValue(message.body);
  return testClient;
}

async function renderRejectedMessage(body) {
  const { socket } = await renderChat();
  socket.acknowledge.mockResolvedValue({
    error: { status: 422, message: "Choose people with access." },
  });
  typeMessage(body);
  await pressButton("Send");
}

test("a selected mention shows as a name", async () => {
  const { displayName } = buildUser();
  await renderChat();
  typeMessage("Thanks @");

  await pressButton(`Mention ${displayName}`);

  expect(screen.getByLabelText("Message")).toHaveDisplayValue(`Thanks @${displayName} `);
});

test("a selected mention is sent as a token", async () => {
  const { client } = await renderChat();
  typeMessage("Thanks @");
  await pressButton(`Mention ${buildUser().displayName}`);

  await pressButton("Send");

  expect(client.outbox.store.getState().entries[0].message).toMatchObject({
    body: `Thanks <@${OTHER_USER_ID}>`,
    mentions: [OTHER_USER_ID],
  });
});

test("text over the limit cannot be sent", async () => {
  await renderChat();

  typeMessage("a".repeat(4002));

  expect(screen.getByText(/Too long by 2 characters/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

test.each([
  [3985, null],
  [4000, "Too long by 1 character. The limit is 4,000."],
])("%d characters and a mention have the length error %j", (textLength, expectedError) => {
  const body = `${"a".repeat(textLength)}<@${OTHER_USER_ID}>`;

  expect(getMessageLengthError(body) ?? null).toBe(expectedError);
});

test("text over the limit stays in the draft", async () => {
  const { client } = await renderChat();

  typeMessage("a".repeat(4002));

  expect(client.drafts.getDraft({ sessionId: SESSION_ID }).body).toHaveLength(4002);
});

test("a rejected message shows the server's reason", async () => {
  await renderRejectedMessage("Are you in?");

  expect(await screen.findByText("Not sent. Choose people with access.")).toBeOnTheScreen();
});

test("editing a rejected message returns it to the input", async () => {
  await renderRejectedMessage("Are you in?");
  await screen.findByText(/^Not sent/);
  await waitForTapGuard();

  await pressButton("Edit");

  expect(screen.getByLabelText("Message")).toHaveDisplayValue("Are you in?");
});

test("cancelling an edit restores the draft", async () => {
  await renderChat({ messages: [createMessage(1, { authorId: USER_ID })] });
  typeMessage("Half a thought");
  await pressButton("Message actions");
  await pressButton("Edit");
  await screen.findByDisplayValue("Message 1");

  await pressButton("Cancel edit");

  expect(screen.getByLabelText("Message")).toHaveDisplayValue("Half a thought");
});

test("a reply keeps its target while that message cannot be loaded", async () => {
  const { client, server } = await renderChat();
  server.onGet("/messages/uncached-id").networkError();
  await act(async () =>
    client.drafts.updateDraft({ sessionId: SESSION_ID }, { body: "Yes", replyToId: "uncached-id" }),
  );

  await pressButton("Send");

  expect(client.outbox.store.getState().entries[0].message.replyToId).toBe("uncached-id");
});

test("deleting a message removes its text from the drafts", async () => {
  const message = createMessage(1, { authorId: USER_ID });
  const { client, socket } = await renderEdit(message);

  await act(async () =>
    socket.receive("message:update", { ...message, revision: 2, body: "", deleted: true }),
  );

  expect(client.drafts.store.getState().composers).toEqual({});
});

test("a changed edit becomes a draft when its message is deleted", async () => {
  const message = createMessage(1, { authorId: USER_ID });
  const { socket } = await renderEdit(message);
  typeMessage("Message 1, corrected");

  await act(async () =>
    socket.receive("message:update", { ...message, revision: 2, body: "", deleted: true }),
  );

  expect(screen.getByLabelText("Message")).toHaveDisplayValue("Message 1, corrected");
  expect(screen.getByRole("button", { name: "Send" })).toBeEnabled();
});

test("replying asks before it discards an unsaved edit", async () => {
  await renderEdit(createMessage(1, { authorId: USER_ID }));
  typeMessage("Message 1, corrected");

  await pressButton("Message actions");
  await pressButton("Reply");

  expect(await screen.findByText("Discard your edit?")).toBeOnTheScreen();
});

test("a saved edit replaces the message's text", async () => {
  const message = createMessage(1, { authorId: USER_ID });
  const { server } = await renderEdit(message);
  server
    .onPatch(`/messages/${message.id}`)
    .reply(({ data }) => [200, { ...message, ...JSON.parse(data), revision: 2 }]);
  typeMessage("Corrected ");

  await pressButton("Save message");

  expect(await screen.findByText("Corrected")).toBeOnTheScreen();
});

test("an edit cannot be saved offline", async () => {
  const { socket } = await renderEdit(createMessage(1, { authorId: USER_ID }));

  await act(async () => socket.goOffline());

  expect(screen.getByRole("button", { name: "Save message" })).toBeDisabled();
});

test.each([{ level: "read" }, { archived: true }])("%j has no input", async (session) => {
  await renderChat({ session });

  expect(screen.queryByLabelText("Message")).toBeNull();
});
