import { act, screen } from "@testing-library/react-native";

import { buildPage, buildTask, SESSION_ID } from "../../../test/factories";
import { renderTaskList, renderTasksView } from "../../../test/renderTaskList";

const TASKS = [buildTask({ title: "Book the venue" }), buildTask({ title: "Order badges" })];
const OPTIONS = { sessionFields: { taskCount: TASKS.length } };

/** Makes sync drop the session's cache. Returns the function that answers the reload of its tasks. */
async function startReload({ client, server }) {
  let sendResponse;
  const response = new Promise((resolve) => (sendResponse = resolve));
  server.onGet(`/sessions/${SESSION_ID}/tasks`).reply(() => response);
  server.onGet(/changes$/).reply(200, { revision: 9, isComplete: false });
  const session = { ...client.sessions.getSession(SESSION_ID), revision: 9 };
  server.onGet(`/sessions/${SESSION_ID}`).reply(200, session);
  await act(() => client.sync.syncSession(SESSION_ID));
  expect(client.content.getContent(SESSION_ID).items.task).toEqual({});
  return async (tasks) => {
    sendResponse([200, buildPage(tasks)]);
    await act(() => jest.advanceTimersByTimeAsync(100));
  };
}

test.each([
  ["board", renderTasksView],
  ["list", renderTaskList],
])("the %s stays mounted while its session reloads", async (_name, renderView) => {
  const context = await renderView(TASKS, OPTIONS);
  const title = screen.getByText("Book the venue");

  const finishReload = await startReload(context);
  await finishReload(TASKS);

  expect(title).toBeOnTheScreen();
});

test("a reload removes a task that its response omits", async () => {
  const finishReload = await startReload(await renderTasksView(TASKS, OPTIONS));

  await finishReload([TASKS[0]]);

  expect(screen.queryByText("Order badges")).not.toBeOnTheScreen();
});
