import { act, fireEvent, screen } from "@testing-library/react-native";

import { TasksView } from "../src/features/tasks/TasksView";
import { createTestClient } from "./createTestClient";
import { buildPage, buildSession, SESSION_ID } from "./factories";
import { renderInScreen } from "./renderApp";
import { waitForTapGuard } from "./waitForTapGuard";

/** Renders a session's Tasks view with `tasks`, in the layout that is stored for it. */
export async function renderTasksView(tasks, { sessionFields = {}, ...clientOptions } = {}) {
  const context = await createTestClient({
    sessions: [buildSession(sessionFields)],
    ...clientOptions,
  });
  context.server.onGet(`/sessions/${SESSION_ID}/tasks`).reply(200, buildPage(tasks));
  context.server.onGet(`/sessions/${SESSION_ID}/sections`).reply(200, buildPage());
  await renderInScreen(<TasksView sessionId={SESSION_ID} isActive />, context);
  await screen.findByText(tasks[0].title);
  return context;
}

export async function renderTaskList(tasks, options = {}) {
  const context = await renderTasksView(tasks, options);
  await pressByRole("tab", "List");
  return context;
}

/** Presses a control, then waits until any sheet that it opened or closed has settled. */
export async function pressByRole(role, name) {
  const element = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(element));
  await waitForTapGuard();
  await waitForTapGuard();
}

export async function runRowAction(title, actionName) {
  const row = screen.getByRole("button", { name: new RegExp(`^${title}`) });
  // The handler's promise is not awaited, because it can wait for a sheet.
  await act(
    async () => void fireEvent(row, "accessibilityAction", { nativeEvent: { actionName } }),
  );
  await waitForTapGuard();
}
