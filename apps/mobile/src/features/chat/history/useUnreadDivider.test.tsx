import { act, renderHook, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { createTestClient } from "../../../../test/createTestClient";
import { buildMessage, buildSession, SESSION_ID, USER_ID } from "../../../../test/factories";
import { renderInScreen } from "../../../../test/renderApp";
import { ClientProvider } from "../../../client/hooks/useClient";
import { useUnreadDivider } from "./useUnreadDivider";

const UNREAD_URL = `/sessions/${SESSION_ID}/unread`;
const LAST_SEQUENCE = 200;

const createMessage = (sequence, fields) =>
  buildMessage({ sequence, revision: sequence, ...fields });

const messages = [createMessage(1), createMessage(2)];

function DividerCount() {
  const { divider } = useUnreadDivider(SESSION_ID, { messages, hasNewer: true }, true);
  return <Text testID="count">{divider.countLabel}</Text>;
}

/** All 200 messages are unread, and the first two are loaded. */
async function renderDivider() {
  const lastMessage = createMessage(LAST_SEQUENCE);
  const session = buildSession({ lastMessage, revision: LAST_SEQUENCE, unreadCount: 100 });
  const context = await createTestClient({ sessions: [session] });
  await context.client.content.loadItems(SESSION_ID, async () => ({ messages }));
  context.server.onGet(UNREAD_URL).reply(200, { count: 198, lastSequence: LAST_SEQUENCE });
  await renderInScreen(<DividerCount />, context);
  await screen.findByText("200");
  return context;
}

test.each([
  ["another person's messages", {}, "202"],
  ["the user's own messages", { authorId: USER_ID }, "200"],
  ["one group of cards", { kind: "task_card" }, "201"],
])("two events with %s are added to the server's count", async (_name, fields, expected) => {
  const { socket } = await renderDivider();

  await act(async () => {
    socket.receive("message:new", createMessage(201, fields));
    socket.receive("message:new", createMessage(202, fields));
  });

  expect(screen.getByTestId("count")).toHaveTextContent(expected);
});

test("deleting a message that the server counted lowers the count", async () => {
  const { server, socket } = await renderDivider();
  server.onGet(UNREAD_URL).reply(200, { count: 197, lastSequence: LAST_SEQUENCE });

  await act(async () => {
    socket.receive("message:update", createMessage(50, { revision: 201, deleted: true }));
  });

  expect(await screen.findByText("199")).toBeOnTheScreen();
});

test("a chat that ends with the user's own message gets a divider when it is shown again", async () => {
  const ownMessage = createMessage(2, { authorId: USER_ID });
  const session = buildSession({ lastMessage: ownMessage, revision: 2, readSequence: 1 });
  const { client, socket } = await createTestClient({ sessions: [session] });
  const history = { messages: [messages[0], ownMessage], hasNewer: false };
  const { result, rerender } = renderHook(
    (props) => useUnreadDivider(SESSION_ID, props.history, props.isVisible),
    {
      initialProps: { history, isVisible: false },
      wrapper: ({ children }) => <ClientProvider client={client}>{children}</ClientProvider>,
    },
  );
  const newMessage = createMessage(3, { createdAt: new Date(Date.now() + 1_000).toISOString() });
  await act(async () => socket.receive("message:new", newMessage));

  rerender({
    history: { ...history, messages: [...history.messages, newMessage] },
    isVisible: true,
  });

  expect(result.current.divider?.messageId).toBe(newMessage.id);
});

test("the user's own message has no divider while the unread one after it is not loaded", async () => {
  const ownMessage = createMessage(2, { authorId: USER_ID });
  const session = buildSession({ lastMessage: createMessage(3), readSequence: 1, unreadCount: 1 });
  const { client } = await createTestClient({ sessions: [session] });
  const history = { messages: [messages[0], ownMessage], hasNewer: false };

  const { result } = renderHook(() => useUnreadDivider(SESSION_ID, history, true), {
    wrapper: ({ children }) => <ClientProvider client={client}>{children}</ClientProvider>,
  });

  expect(result.current.divider).toBeUndefined();
});
