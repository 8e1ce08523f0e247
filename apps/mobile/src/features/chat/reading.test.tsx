import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { SESSION_ID, USER_ID } from "../../../test/factories";
import {
  createMessage,
  pressButton,
  renderChat,
  showMessages,
  typeMessage,
} from "../../../test/renderChat";
import { markSessionUnread } from "../../client/mutations/readState";

const MESSAGES = [1, 2, 3, 4, 5, 6].map((sequence) =>
  createMessage(sequence, { mentions: sequence === 4 ? [USER_ID] : [] }),
);
const UNREAD = { readSequence: 1, unreadCount: 5, unreadMentionSequences: [4] };

const getSession = (client) => client.sessions.getSession(SESSION_ID);
const showRange = (first, last) => showMessages(MESSAGES.slice(first - 1, last));

test("only the messages on screen become read", async () => {
  const { client } = await renderChat({ messages: MESSAGES, session: UNREAD });

  await showRange(1, 3);

  expect(getSession(client)).toMatchObject({ readSequence: 3, unreadMentionSequences: [4] });
});

test("a mention that was scrolled over stays unread", async () => {
  const { client } = await renderChat({ messages: MESSAGES, session: UNREAD });
  await showRange(1, 2);

  await showRange(5, 6);

  expect(getSession(client)).toMatchObject({ readSequence: 6, unreadMentionSequences: [4] });
});

test("nothing is read before the list has scrolled to the first unread message", async () => {
  const { client } = await renderChat({ messages: MESSAGES, session: UNREAD });

  await showRange(4, 6);

  expect(getSession(client)).toMatchObject(UNREAD);
});

test("messages that newer ones pushed past the screen stay unread", async () => {
  const messages = MESSAGES.slice(0, 2);
  const { client, socket } = await renderChat({ messages, session: { readSequence: 2 } });
  await showRange(1, 2);
  await act(async () => MESSAGES.slice(2).forEach((next) => socket.receive("message:new", next)));

  await showRange(5, 6);

  expect(getSession(client).readSequence).toBe(2);
  expect(await screen.findByText("4 unread")).toBeOnTheScreen();
});

test("messages that sending scrolls past stay unread", async () => {
  const { client } = await renderChat({ messages: MESSAGES, session: UNREAD });
  await showRange(1, 2);
  typeMessage("On it");

  await pressButton("Send");
  await showRange(5, 6);

  expect(getSession(client).readSequence).toBe(2);
});

test("the divider keeps its count after the messages are read", async () => {
  await renderChat({ messages: MESSAGES, session: UNREAD });

  await showRange(1, 6);

  expect(screen.getByText(/^5 new since /)).toBeOnTheScreen();
});

test("the divider replaces the day divider of the first unread message", async () => {
  const unreadMessage = createMessage(2, { createdAt: new Date().toISOString() });
  const readMessage = createMessage(1, { createdAt: "2020-01-01T12:00:00Z" });

  await renderChat({
    messages: [readMessage, unreadMessage],
    session: { readSequence: 1, unreadCount: 1 },
  });

  expect(screen.getByText("Today · 1 new")).toBeOnTheScreen();
  expect(screen.queryByText("Today")).toBeNull();
});

test("an inactive chat stays unread", async () => {
  const { client } = await renderChat({ messages: MESSAGES, session: UNREAD, isActive: false });

  await showRange(1, 6);

  expect(getSession(client)).toMatchObject(UNREAD);
});

test("a chat in the background stays unread", async () => {
  const { currentState } = AppState;
  AppState.currentState = "background";
  const { client } = await renderChat({ messages: MESSAGES, session: UNREAD });

  await showRange(1, 6);

  AppState.currentState = currentState;
  expect(getSession(client)).toMatchObject(UNREAD);
});

test("messages that were marked unread stay unread while they are on screen", async () => {
  const { client } = await renderChat({ messages: MESSAGES, session: { readSequence: 6 } });
  await act(async () => markSessionUnread(client, SESSION_ID, 4));

  await showRange(3, 6);

  expect(getSession(client)).toMatchObject({ readSequence: 3, unreadMentionSequences: [4] });
  expect(screen.getByText(/^3 new since /)).toBeOnTheScreen();
});

describe("a group of cards", () => {
  const cards = [1, 2, 3, 4, 5].map((sequence) =>
    createMessage(sequence, { kind: "event_card", refId: `event-${sequence}` }),
  );

  test("is read as a whole when its folded rows are on screen", async () => {
    const { client } = await renderChat({ messages: cards, session: { unreadCount: 1 } });

    await showMessages(cards.slice(0, 3));

    expect(getSession(client)).toMatchObject({ readSequence: 5, unreadCount: 0 });
  });

  test("shows its hidden cards on request", async () => {
    await renderChat({ messages: cards, session: { readSequence: 5 } });
    expect(screen.queryByText("Message 5")).toBeNull();

    await pressButton("Show 2 more");

    expect(screen.getByText("Message 5")).toBeOnTheScreen();
  });
});
