import { act, fireEvent, screen } from "@testing-library/react-native";

import { ChatView } from "../src/features/chat/ChatView";
import { ChatSlotsProvider } from "../src/features/sessionScreen/ChatSlotsProvider";
import { createTestClient } from "./createTestClient";
import { buildMessage, buildPage, buildSession, SESSION_ID } from "./factories";
import { renderInScreen } from "./renderApp";

export const createMessage = (sequence, fields) =>
  buildMessage({ sequence, revision: sequence, body: `Message ${sequence}`, ...fields });

export async function renderChat({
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

export function typeMessage(text) {
  fireEvent.changeText(screen.getByLabelText("Message"), text);
}

export function pressButton(name) {
  return act(async () => fireEvent.press(screen.getByRole("button", { name })));
}

/** Reports `messages` as the rows on screen. The test renderer has no layout. */
export function showMessages(messages) {
  const viewableItems = messages.map(({ id }) => ({ key: id }));
  const list = screen.getByTestId("message-list");
  return act(async () => fireEvent(list, "viewableItemsChanged", { viewableItems }));
}
