import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildTask, OTHER_USER_ID, SESSION_ID, USER_ID } from "../../../test/factories";
import {
  createMessage,
  pressButton,
  renderChat,
  showMessages,
  typeMessage,
} from "../../../test/renderChat";
import { MessageText } from "./message/MessageText";

// A row renders its text whenever it renders, so this spy counts row renders.
jest.mock("./message/MessageText", () => ({
  MessageText: jest.fn(jest.requireActual("./message/MessageText").MessageText),
}));

function listRenderedBodies() {
  return [...new Set(MessageText.mock.calls.map(([props]) => props.body))];
}

describe("render counts", () => {
  test("a new message renders only its own row", async () => {
    const { socket } = await renderChat();
    MessageText.mockClear();

    await act(async () => socket.receive("message:new", createMessage(4)));

    expect(listRenderedBodies()).toEqual(["Message 4"]);
  });

  test("a new message renders no row of a hidden chat", async () => {
    const { socket } = await renderChat({ isActive: false });
    MessageText.mockClear();

    await act(async () => socket.receive("message:new", createMessage(4)));

    expect(listRenderedBodies()).toEqual([]);
  });

  test("reading renders no row", async () => {
    const messages = [1, 2, 3].map((sequence) => createMessage(sequence));
    await renderChat({ messages, session: { unreadCount: 3 } });
    MessageText.mockClear();

    await showMessages(messages);

    expect(listRenderedBodies()).toEqual([]);
  });

  test("the user's typing renders no row", async () => {
    await renderChat();
    MessageText.mockClear();

    typeMessage("On my way");

    expect(listRenderedBodies()).toEqual([]);
  });

  test("another user's typing indicator renders no row", async () => {
    const { socket } = await renderChat();
    MessageText.mockClear();

    await act(async () =>
      socket.receive("typing", { sessionId: SESSION_ID, userId: OTHER_USER_ID }),
    );

    expect(screen.getByText(/is typing…/)).toBeOnTheScreen();
    expect(listRenderedBodies()).toEqual([]);
  });
});

test.each([
  ["read", ["Copy text", "Copy link"]],
  ["comment", ["Reply", "Copy text", "Copy link"]],
  ["edit", ["Turn into task", "Reply", "Pin", "Copy text", "Copy link"]],
  ["owner", ["Turn into task", "Reply", "Pin", "Copy text", "Copy link", "Delete"]],
])("with %s, the actions on another person's message are %j", async (level, expected) => {
  await renderChat({ messages: [createMessage(1)], session: { level } });

  await pressButton("Message actions");

  const actions = screen.getAllByText(
    /^(Turn into task|Reply|Pin|Copy text|Copy link|Edit|Delete)$/,
  );
  expect(actions.map((action) => action.props.children)).toEqual(expected);
});

test.each([
  ["Pin", "onPut", null, "2027-03-01T09:00:00Z", 1],
  ["Unpin", "onDelete", "2027-03-01T09:00:00Z", null, 0],
])("%s updates the message's Pinned label", async (action, method, before, after, labelCount) => {
  const message = createMessage(1, { pinnedAt: before });
  const { server } = await renderChat({ messages: [message] });
  server[method](`/messages/${message.id}/pin`).reply(200, {
    ...message,
    pinnedAt: after,
    revision: 2,
  });
  await pressButton("Message actions");

  await pressButton(action);

  await waitFor(() => expect(screen.queryAllByText("Pinned")).toHaveLength(labelCount));
});

test("a confirmed deletion replaces the message with a placeholder", async () => {
  const message = createMessage(1, { authorId: USER_ID });
  const { server } = await renderChat({ messages: [message] });
  server.onDelete(`/messages/${message.id}`).reply(200, { ...message, deleted: true, revision: 2 });
  await pressButton("Message actions");
  await pressButton("Delete");
  await screen.findByText("Delete this message?");

  await pressButton("Delete");

  expect(await screen.findByText("This message was deleted")).toBeOnTheScreen();
});

describe("reactions", () => {
  const reactions = [{ emoji: "👍", userIds: [OTHER_USER_ID] }];

  test("a reaction shows before the server responds", async () => {
    const { server } = await renderChat({ messages: [createMessage(1, { reactions })] });
    server.onPut().reply(() => new Promise(() => {}));

    await pressButton("👍 1 reaction");

    expect(await screen.findByLabelText("👍 2 reactions, including yours")).toBeOnTheScreen();
  });

  test("a rejected reaction is rolled back", async () => {
    const { server } = await renderChat({ messages: [createMessage(1, { reactions })] });
    server.onPut().reply(403, { code: "archived", message: "This session is archived." });

    await pressButton("👍 1 reaction");
    await screen.findByText("This session is archived.");

    expect(await screen.findByLabelText("👍 1 reaction")).toBeOnTheScreen();
  });
});

test("a message links to the task that was made from it", async () => {
  const source = createMessage(1);

  await renderChat({ messages: [source], tasks: [buildTask({ sourceMessageId: source.id })] });

  expect(screen.getByRole("link", { name: /Lock pricing/ })).toBeOnTheScreen();
});

test("a message of an unknown kind shows a neutral line", async () => {
  const { socket } = await renderChat();

  await act(async () => socket.receive("message:new", createMessage(4, { kind: "poll_card" })));

  expect(screen.getByText("Update the app to see this message")).toBeOnTheScreen();
});

test.each([
  [{ level: "read" }, 1],
  [{ level: "read", directUserId: OTHER_USER_ID }, 0],
])("a read-only chat with %j has %i buttons that ask for access", async (session, buttonCount) => {
  await renderChat({ session });

  expect(screen.queryAllByRole("button", { name: "Ask to write" })).toHaveLength(buttonCount);
});

test("a mention opens the person's profile", async () => {
  const fields = { authorId: USER_ID, body: `Ask <@${OTHER_USER_ID}>`, mentions: [OTHER_USER_ID] };
  await renderChat({ messages: [createMessage(1, fields)] });

  fireEvent.press(await screen.findByRole("link", { name: "@Ben Okafor" }));

  expect(await screen.findByRole("heading", { name: "Ben Okafor" })).toBeOnTheScreen();
});

test("a web link opens in the browser", async () => {
  const { services } = await renderChat({
    messages: [createMessage(1, { body: "See www.example.com." })],
  });

  fireEvent.press(screen.getByText("www.example.com"));

  await waitFor(() =>
    expect(services.links.openUrl).toHaveBeenCalledWith("https://www.example.com"),
  );
});
