import { act, fireEvent, screen } from "@testing-library/react-native";

import { createTestClient } from "./createTestClient";
import { buildChanges, buildPage, buildSession, OTHER_USER_ID, SESSION_ID } from "./factories";
import { mockEditableItem } from "./mockEditableItem";
import { renderRoute } from "./renderApp";
import { waitForTapGuard } from "./waitForTapGuard";

const BEN = { id: OTHER_USER_ID, displayName: "Ben", avatarUrl: null, level: "edit" };

/** Opens `task`, or the screen of a new task. `checklist` holds the subtasks of `task`. */
export async function renderTaskScreen({ task, checklist, initialValues, sessionFields }) {
  const context = await createTestClient({ sessions: [buildSession(sessionFields)] });
  const { server } = context;
  server.onGet(`/sessions/${SESSION_ID}/sections`).reply(200, buildPage());
  server.onGet(`/sessions/${SESSION_ID}/people`).reply(200, buildPage([BEN]));
  server.onGet(/\/activity$/).reply(200, buildPage());
  server.onGet(/\/discussion$/).reply(200, buildPage([], buildChanges()));
  const storedTask = task && mockEditableItem(server, `/tasks/${task.id}`, task);
  const subtasksPath = `/tasks/${task?.id}/subtasks`;
  const storedSubtasks = checklist && mockEditableItem(server, subtasksPath, checklist);
  if (checklist) server.onGet(subtasksPath).reply(200, buildPage([checklist]));
  const params = { sessionId: SESSION_ID, taskId: task?.id, initialValues };
  const { navigation } = await renderRoute("Task", params, context);
  await screen.findByLabelText("Title");
  return { ...context, navigation, storedTask, storedSubtasks };
}

export function listBodies(requests) {
  return requests.map(({ data }) => JSON.parse(data));
}

/** Focuses the input `label` and replaces its text. */
export function typeText(label, text) {
  fireEvent(screen.getByLabelText(label), "focus");
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** `typeText`, followed by a blur. */
export async function enterText(label, text) {
  typeText(label, text);
  await act(async () => fireEvent(screen.getByLabelText(label), "blur"));
}

/** Presses the chip `chipLabel`, and then one option in each sheet that opens. */
export async function chooseOption(chipLabel, ...optionTexts) {
  fireEvent.press(await screen.findByLabelText(chipLabel));
  for (const text of optionTexts) {
    await screen.findByText(text);
    await waitForTapGuard();
    await act(async () => fireEvent.press(screen.getByText(text)));
  }
}
