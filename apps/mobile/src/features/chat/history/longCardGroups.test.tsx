import { fireEvent, screen } from "@testing-library/react-native";

import { createTestClient } from "../../../../test/createTestClient";
import { buildPage, buildSession, SESSION_ID } from "../../../../test/factories";
import { renderInScreen } from "../../../../test/renderApp";
import { createMessage } from "../../../../test/renderChat";
import { ChatSlotsProvider } from "../../sessionScreen/ChatSlotsProvider";
import { ChatView } from "../ChatView";

const CARDS = Array.from({ length: 2000 }, (_, index) =>
  createMessage(index + 1, { kind: "task_card" }),
);
const READ = { readSequence: 2000 };
const UNREAD = { unreadCount: 1 };

function getPage({ limit = 50, beforeSequence = 2001, afterSequence }) {
  const cards =
    afterSequence === undefined
      ? CARDS.slice(0, beforeSequence - 1).slice(-limit)
      : CARDS.slice(afterSequence, afterSequence + limit);
  return buildPage(cards.toReversed(), { tasks: [], events: [], checklists: [], files: [] });
}

async function renderCards(sessionFields, { cachedCards = [], isOlderFailing = false } = {}) {
  const session = buildSession({ lastMessage: CARDS.at(-1), revision: 2000, ...sessionFields });
  const context = await createTestClient({ sessions: [session] });
  await context.client.content.loadItems(SESSION_ID, async () => ({ messages: cachedCards }));
  context.server
    .onGet(/messages$/)
    .reply(({ params }) =>
      isOlderFailing && params.beforeSequence ? [400] : [200, getPage(params)],
    );
  await renderInScreen(
    <ChatSlotsProvider>
      <ChatView sessionId={SESSION_ID} isActive />
    </ChatSlotsProvider>,
    context,
  );
  const layout = { x: 0, y: 0, width: 390, height: 700 };
  fireEvent(await screen.findByTestId("GC_WRAPPER"), "layout", { nativeEvent: { layout } });
  return context;
}

test.each([
  ["read", 12, READ],
  ["unread", 11, UNREAD],
])("a group of 2,000 %s cards loads in %d requests", async (_, requestCount, sessionFields) => {
  const { server } = await renderCards(sessionFields);

  await screen.findByText("Added 2,000 tasks");

  expect(server.history.get.filter(({ url }) => url.endsWith("messages"))).toHaveLength(
    requestCount,
  );
});

test("a chat opens at an unread group of 2,000 cached cards", async () => {
  await renderCards(UNREAD, { cachedCards: CARDS });

  expect(await screen.findByText("Added 2,000 tasks")).toBeOnTheScreen();
});

test("a group whose start has not loaded shows its count as a minimum", async () => {
  await renderCards(READ, { isOlderFailing: true });

  expect(await screen.findByText("Added 50+ tasks")).toBeOnTheScreen();
});
