import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { createTestClient } from "../../../test/createTestClient";
import {
  buildChanges,
  buildPage,
  buildSession,
  OTHER_USER_ID,
  SESSION_ID,
  USER_ID,
} from "../../../test/factories";
import { renderInScreen } from "../../../test/renderApp";
import { createMessage } from "../../../test/renderChat";
import { FormScreen } from "../../ui/FormScreen";
import { Text } from "../../ui/Text";
import { useScrollViewport } from "../../ui/useScrollViewport";
import { ChatSlotsProvider } from "../sessionScreen/ChatSlotsProvider";
import { Discussion } from "./Discussion";

const CARD = createMessage(1, { kind: "task_card" });
const TASK = { id: "task-1", sessionId: SESSION_ID, messageId: CARD.id };
const COMMENT = createMessage(3, { authorId: OTHER_USER_ID, replyTo: CARD });
const MENTION = createMessage(4, { authorId: OTHER_USER_ID, replyTo: CARD, mentions: [USER_ID] });

function DiscussionScreen() {
  const { viewport, viewportHandlers } = useScrollViewport();
  return (
    <ChatSlotsProvider>
      <FormScreen title="Task" viewportHandlers={viewportHandlers}>
        <Discussion task={TASK} lines={[]} viewport={viewport}>
          <Text>Discussion</Text>
        </Discussion>
      </FormScreen>
    </ChatSlotsProvider>
  );
}

function fireLayout(element, y, height) {
  fireEvent(element, "layout", { nativeEvent: { layout: { x: 0, y, width: 390, height } } });
}

function scrollTo(y) {
  const event = { nativeEvent: { contentOffset: { x: 0, y } } };
  return act(async () => fireEvent.scroll(screen.getByText("Discussion"), event));
}

/** The viewport is 600 high. The middle of COMMENT is at 850, and that of MENTION at 950. */
async function renderDiscussion() {
  const session = { lastMessage: MENTION, readSequence: 1, unreadMentionSequences: [4] };
  const testClient = await createTestClient({ sessions: [buildSession(session)] });
  const { server } = testClient;
  const page = buildPage([COMMENT, MENTION], buildChanges());
  server.onGet(`/tasks/${TASK.id}/discussion`).reply(200, page);
  server.onPost(`/sessions/${SESSION_ID}/read`).reply(200, {});
  await renderInScreen(<DiscussionScreen />, testClient);
  fireLayout(await screen.findByText(COMMENT.body), 0, 100);
  fireLayout(screen.getByText(MENTION.body), 100, 100);
  fireLayout(screen.getByText("Discussion"), 800, 200);
  fireLayout(screen.UNSAFE_getByProps({ keyboardDismissMode: "interactive" }), 0, 600);
  return testClient;
}

const listReadRequests = (server) => server.history.post.map(({ data }) => JSON.parse(data));

test("only a comment on screen is reported as seen, and only once", async () => {
  const { server } = await renderDiscussion();

  await scrollTo(260);
  await scrollTo(270);

  expect(listReadRequests(server)).toEqual([{ sequence: 0, version: 0, mentionSequences: [3] }]);
});

test("a mention on screen becomes read without moving the marker", async () => {
  const { client } = await renderDiscussion();

  await scrollTo(400);

  expect(client.sessions.getSession(SESSION_ID)).toMatchObject({
    readSequence: 1,
    unreadMentionSequences: [],
  });
});

test("a discussion in the background stays unread", async () => {
  const { currentState } = AppState;
  AppState.currentState = "background";
  const { server } = await renderDiscussion();

  await scrollTo(400);

  AppState.currentState = currentState;
  expect(listReadRequests(server)).toEqual([]);
});
