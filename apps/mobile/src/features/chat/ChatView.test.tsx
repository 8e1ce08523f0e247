import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";

import { createTestClient } from "../../../test/createTestClient";
import {
  buildMessage,
  buildPage,
  buildSession,
  buildTask,
  buildUser,
  OTHER_USER_ID,
  SESSION_ID,
  USER_ID,
} from "../../../test/factories";
import { renderInScreen } from "../../../test/renderApp";
import { ChatSlotsProvider } from "../sessionScreen/ChatSlotsProvider";
import { ChatView } from "./ChatView";
import { MessageText } from "./message/MessageText";

// A row renders its text whenever it renders, so this spy counts row renders.
jest.mock("./message/MessageText", () => ({
  MessageText: jest.fn(jest.requireActual("./message/MessageText").MessageText),
}));

// VirtualizedList updates on a timer, which would otherwise fire outside act.
beforeEach(() => jest.useFakeTimers());

const createMessage = (sequence, fields) =>
  buildMessage({ sequence, revision: sequence, body: `Message ${sequence}`, ...fields });

function listRenderedBodies() {
  return [...new Set(MessageText.mock.calls.map(([props]) => props.body))];
}

async function renderChat({
  messages = [1, 2, 3].map((sequence) => createMessage(sequence)),
  tasks = [],
  session = {},
  isActive = true,
} = {}) {
  const lastMessage = messages.at(-1);
  const testClient = await createTestClient({
    sessions: [buildSession({ lastMessage, revision: lastMessage.revision, ...session })],
  });
  const page = buildPage(messages.toReversed(), { tasks, events: [], checklists: [], files: [] });
  testClient.server.onGet(`/sessions/${SESSION_ID}/messages`).reply(200, page);
  const { services } = await renderInScreen(
    <ChatSlotsProvider>
      <ChatView sessionId={SESSION_ID} isActive={isActive} />
    </ChatSlotsProvider>,
    testClient,
  );
  const layout = { x: 0, y: 0, width: 390, height: 700 };
  fireEvent(await screen.findByTestId("GC_WRAPPER"), "layout", { nativeEvent: { layout } });
  await screen.findAllByTestId("message");
  return { ...testClient, services };
}

function typeMessage(text) {
  fireEvent.changeText(screen.getByLabelText("Message"), text);
}

function pressButton(name) {
  return act(async () => fireEvent.press(screen.getByRole("button", { name })));
}

async function renderEdit(message) {
  const testClient = await renderChat({ messages: [message] });
  await pressButton("Message actions");
  await pressButton("Edit");
  await screen.findByDisplayValue(message.body);
  return testClient;
}

function getReadSequence(client) {
  return client.sessions.getSession(SESSION_ID).readSequence;
}

describe("render counts", () => {
  test("a new message renders only its own row", async () => {
    const { socket } = await renderChat();
    MessageText.mockClear();

    await act(async () => socket.receive("message:new", createMessage(4)));

    expect(listRenderedBodies()).toEqual(["Message 4"]);
  });

  test("typing, by the user or by someone else, renders no row", async () => {
    const { socket } = await renderChat();
    MessageText.mockClear();

    typeMessage("On my way");
    await act(async () =>
      socket.receive("typing", { sessionId: SESSION_ID, userId: OTHER_USER_ID }),
    );

    expect(screen.getByText(/is typing…/)).toBeOnTheScreen();
    expect(listRenderedBodies()).toEqual([]);
  });
});

describe("read marker", () => {
  test("opening the chat reads it and keeps the New divider", async () => {
    const { client } = await renderChat({ session: { readSequence: 1, unreadCount: 2 } });

    expect(getReadSequence(client)).toBe(3);
    expect(screen.getByText("New")).toBeOnTheScreen();
  });

  test("an inactive chat stays unread", async () => {
    const { client } = await renderChat({ isActive: false });

    expect(getReadSequence(client)).toBe(0);
  });

  test("a chat in the background stays unread", async () => {
    const { currentState } = AppState;
    AppState.currentState = "background";

    const { client } = await renderChat();

    AppState.currentState = currentState;
    expect(getReadSequence(client)).toBe(0);
  });
});

describe("composer", () => {
  test("a picked mention shows as a name and is sent as a token", async () => {
    const { client } = await renderChat();
    const { displayName } = buildUser();
    typeMessage("Thanks @");
    await pressButton(`Mention ${displayName}`);
    expect(screen.getByLabelText("Message")).toHaveDisplayValue(`Thanks @${displayName} `);

    await pressButton("Send");

    expect(client.outbox.store.getState().entries[0].message).toMatchObject({
      body: `Thanks <@${OTHER_USER_ID}>`,
      mentions: [OTHER_USER_ID],
    });
  });

  test("text over the limit is kept and cannot be sent", async () => {
    const { client } = await renderChat();

    typeMessage("a".repeat(4002));

    expect(screen.getByText(/Too long by 2 characters/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
    expect(client.drafts.getDraft({ sessionId: SESSION_ID }).body).toHaveLength(4002);
  });

  test("a refused message shows the reason and returns to the input", async () => {
    const { socket } = await renderChat();
    socket.acknowledge.mockResolvedValue({
      error: { status: 422, message: "Choose people with access." },
    });
    typeMessage("Are you in?");
    await pressButton("Send");
    await screen.findByText("Not sent. Choose people with access.");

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
      client.drafts.updateDraft(
        { sessionId: SESSION_ID },
        { body: "Yes", replyToId: "uncached-id" },
      ),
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

  test("replying asks before it discards an unsaved edit", async () => {
    await renderEdit(createMessage(1, { authorId: USER_ID }));
    typeMessage("Message 1, corrected");

    await pressButton("Message actions");
    await pressButton("Reply");

    expect(await screen.findByText("Discard your edit?")).toBeOnTheScreen();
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

describe("reactions", () => {
  const reactions = [{ emoji: "👍", userIds: [OTHER_USER_ID] }];

  test("a reaction shows before the server answers", async () => {
    const { server } = await renderChat({ messages: [createMessage(1, { reactions })] });
    server.onPut().reply(() => new Promise(() => {}));

    await pressButton("👍 1 reaction");

    expect(await screen.findByLabelText("👍 2 reactions, including yours")).toBeOnTheScreen();
  });

  test("a refused reaction is rolled back", async () => {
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

test("a web link opens in the browser", async () => {
  const { services } = await renderChat({
    messages: [createMessage(1, { body: "See www.example.com." })],
  });

  fireEvent.press(screen.getByText("www.example.com"));

  await waitFor(() =>
    expect(services.links.openUrl).toHaveBeenCalledWith("https://www.example.com"),
  );
});
