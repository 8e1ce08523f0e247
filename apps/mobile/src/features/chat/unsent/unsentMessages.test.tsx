import { act, fireEvent, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { createTestClient } from "../../../../test/createTestClient";
import { buildLocalFile } from "../../../../test/createTestServices";
import { buildMessage, SESSION_ID } from "../../../../test/factories";
import { renderInScreen } from "../../../../test/renderApp";
import { createMessage, pressButton, renderChat, typeMessage } from "../../../../test/renderChat";
import { waitForTapGuard } from "../../../../test/waitForTapGuard";
import { useCancellationErrors } from "./useCancellationErrors";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

const CANCELLATION_ROUTE = `/sessions/${SESSION_ID}/cancellations`;

async function openPendingMessageActions(text) {
  const testClient = await renderChat();
  typeMessage(text);
  await pressButton("Send");
  await act(async () => fireEvent(screen.getByText(text), "longPress"));
  return testClient;
}

test("a pending message can be copied", async () => {
  await openPendingMessageActions("On the train");

  await pressButton("Copy text");

  await screen.findByText("Text copied");
  expect(setStringAsync).toHaveBeenLastCalledWith("On the train");
});

test("cancelling a pending message returns its text to the input", async () => {
  await openPendingMessageActions("On the train");

  await pressButton("Cancel sending");

  expect(await screen.findByDisplayValue("On the train")).toBeOnTheScreen();
  expect(screen.queryByText("Sending…")).toBeNull();
});

test("a message that is delivered while its sheet is open is still cancelled", async () => {
  const { client, server, socket } = await openPendingMessageActions("On the train");
  const [{ message }] = client.outbox.getEntries();
  await act(async () => socket.receive("message:new", buildMessage({ ...message, sequence: 4 })));

  await pressButton("Cancel sending");

  await screen.findByDisplayValue("On the train");
  const request = server.history.post.find(({ url }) => url === CANCELLATION_ROUTE);
  expect(JSON.parse(request.data)).toEqual({ id: message.id });
});

test("an upload that moves under a second tap on Cancel is not cancelled", async () => {
  const { client } = await renderChat();
  for (const name of ["First.pdf", "Second.pdf"]) {
    const file = buildLocalFile({ name });
    await act(() => client.uploads.enqueueFile(name, file, { sessionId: SESSION_ID }));
  }
  await waitForTapGuard();

  await pressButton("Cancel upload of Second.pdf");
  await pressButton("Cancel upload of First.pdf");

  expect(client.uploads.getEntries()).toMatchObject([{ name: "First.pdf" }]);
});

test("a rejected message that moves under a second tap on Edit stays in the outbox", async () => {
  const { client, socket } = await renderChat();
  socket.acknowledge.mockResolvedValue({ error: { status: 422, message: "Rejected." } });
  for (const text of ["First", "Second"]) {
    typeMessage(text);
    await pressButton("Send");
  }
  await waitForTapGuard();

  await act(async () => fireEvent.press(screen.getAllByRole("button", { name: "Edit" })[0]));
  await pressButton("Edit");

  expect(client.outbox.getEntries()).toHaveLength(1);
});

test("a cancellation that the server rejects is reported", async () => {
  const { client, server } = await createTestClient();
  const error = { code: "archived", message: "This session is archived." };
  server.onPost(CANCELLATION_ROUTE).reply(403, error);
  const Probe = () => useCancellationErrors();
  await renderInScreen(<Probe />, { client });

  await act(async () => client.unsentWork.cancelEntry({ id: "message-id", sessionId: SESSION_ID }));

  expect(await screen.findByText(/already been posted.*archived/)).toBeOnTheScreen();
});

test("text that follows an attachment in reply is not a reply", async () => {
  const message = createMessage(1);
  const { client } = await renderChat({ messages: [message] });
  const destination = { sessionId: SESSION_ID, replyToId: message.id };
  await act(async () => client.drafts.updateDraft(destination, { replyToId: message.id }));
  await act(() => client.uploads.enqueueFile("upload-id", buildLocalFile(), destination));
  typeMessage("And another thing");

  await pressButton("Send");

  expect(client.outbox.getEntries()[0].message.replyToId).toBeUndefined();
});

test.each([
  [{ level: "read" }, "Your access was lowered to Read, so this can't be sent."],
  [{ archived: true }, "This session was archived, so this can't be sent."],
])("a change to %j while composing shows the draft and the reason", async (changes, reason) => {
  const { client } = await renderChat();
  typeMessage("Half a thought");
  const session = client.sessions.getSession(SESSION_ID);

  await act(async () =>
    client.sessions.mergeSession({ ...session, ...changes, revision: session.revision + 1 }),
  );

  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(screen.getByText("Half a thought")).toBeOnTheScreen();
});
