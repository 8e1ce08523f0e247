import { act, fireEvent, screen } from "@testing-library/react-native";

import { createTestClient } from "./createTestClient";
import { buildItem, buildPage, buildSession, buildTask, SESSION_ID } from "./factories";
import { buildEvent } from "./eventFactories";
import { mockEditableItem } from "./mockEditableItem";
import { renderRoute } from "./renderApp";
import { waitForTapGuard } from "./waitForTapGuard";
// Loads every screen before the first test's timeout starts.
import "../src/navigation/RootStack";

export const TASK = {
  kind: "task",
  screenName: "Task",
  label: "Description",
  item: buildTask({ title: "Launch", description: "Draft" }),
  toChanges: (description) => ({ description }),
};
export const EVENT = {
  kind: "event",
  screenName: "EventEditor",
  label: "Notes",
  item: buildEvent({
    title: "Launch",
    notes: "Draft",
    startAt: "2027-03-12T09:00:00.000Z",
    endAt: "2027-03-12T10:00:00.000Z",
    allDay: false,
  }),
  toChanges: (notes) => ({ notes }),
};
export const CHECKLIST = {
  kind: "checklist",
  screenName: "Checklist",
  label: "Item 1",
  item: buildItem({ title: "Launch", items: [{ id: "row-1", text: "Draft", done: false }] }),
  toChanges: (text) => ({ items: [{ id: "row-1", text }] }),
};
export const SESSION = {
  kind: "session",
  screenName: "SessionEditor",
  label: "Description",
  item: buildSession({ name: "Launch", description: "Draft" }),
  toChanges: (description) => ({ description }),
};

export async function openEditor({ kind, screenName, item }) {
  const context = await createTestClient({ sessions: [SESSION.item] });
  context.server.onGet(`/sessions/${SESSION_ID}/sections`).reply(200, buildPage());
  const stored = mockEditableItem(context.server, `/${kind}s/${item.id}`, item);
  const params = { sessionId: SESSION_ID, [`${kind}Id`]: item.id };
  const { navigation } = await renderRoute(screenName, params, context);
  await screen.findByDisplayValue("Launch");

  async function editAsOtherUser(changes) {
    const [, updated] = stored.applyPatch(changes);
    await act(async () => context.socket.receive(`${kind}:update`, updated));
  }

  async function deleteAsOtherUser() {
    context.server.onPatch(`/${kind}s/${item.id}`).reply(404, { code: "not_found", message: "" });
    const deletion = { id: item.id, sessionId: SESSION_ID, kind, revision: 2 };
    await act(async () => context.socket.receive(`${kind}:delete`, deletion));
  }

  return { ...context, navigation, stored, editAsOtherUser, deleteAsOtherUser };
}

export function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function pressText(text) {
  await screen.findByText(text);
  await waitForTapGuard();
  await act(async () => fireEvent.press(screen.getByText(text)));
}
