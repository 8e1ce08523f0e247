import { screen, waitFor } from "@testing-library/react-native";

import { createTestClient } from "../../../test/createTestClient";
import { buildPage, buildSession, buildTask, SESSION_ID } from "../../../test/factories";
import { renderRoute } from "../../../test/renderApp";
import { createMessage, renderChat } from "../../../test/renderChat";

const IMPORT_LINE = createMessage(1, { body: "imported 1 task from Trello", kind: "system" });

function createImportedComment(taskId) {
  const replyTo = createMessage(-2, { id: "card", kind: "task_card", refId: taskId });
  return createMessage(-1, { id: "comment", revision: 1, body: "Ben wrote: Two rooms", replyTo });
}

async function openLink(comment) {
  const testClient = await createTestClient({
    sessions: [buildSession({ lastMessage: IMPORT_LINE, revision: IMPORT_LINE.revision })],
  });
  const items = { tasks: [], events: [], checklists: [], files: [] };
  testClient.server
    .onGet(`/sessions/${SESSION_ID}/messages`)
    .reply(200, buildPage([IMPORT_LINE, comment], items));
  return renderRoute("Session", { sessionId: SESSION_ID, messageId: comment.id }, testClient);
}

test("the chat does not show an imported comment", async () => {
  await renderChat({ messages: [createImportedComment("task"), createMessage(1)] });

  expect(screen.queryByText(/Two rooms/)).toBeNull();
});

test("a link to an imported comment opens its task", async () => {
  const taskId = buildTask().id;

  const { navigation } = await openLink(createImportedComment(taskId));

  await waitFor(() =>
    expect(navigation.getState().routes.at(-1)).toMatchObject({ name: "Task", params: { taskId } }),
  );
});

test("a link to an imported comment whose task is gone says so", async () => {
  await openLink(createImportedComment(null));

  expect(await screen.findByText("That task was moved or deleted")).toBeOnTheScreen();
});
