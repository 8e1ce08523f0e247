import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildItem, buildTask } from "../../../../test/factories";
import { enterText, renderTaskScreen, typeText } from "../../../../test/renderTaskScreen";
import { waitForTapGuard } from "../../../../test/waitForTapGuard";
// Loads every screen before the first test's timeout starts.
import "../../../navigation/RootStack";

async function renderSubtasks() {
  const task = buildTask({ subtaskCount: 2 });
  const items = ["Draft", "Review"].map((text) => ({ id: text, text, done: false }));
  const checklist = buildItem({ taskId: task.id, title: task.title, items });
  const context = await renderTaskScreen({ task, checklist });
  await screen.findByDisplayValue("Draft");
  const listStoredTexts = () => context.storedSubtasks.getItem().items.map(({ text }) => text);
  return { ...context, listStoredTexts };
}

test("an added subtask is saved when it loses the focus", async () => {
  const { listStoredTexts } = await renderSubtasks();

  fireEvent.press(screen.getByText("Add subtask"));
  await enterText("Subtask 3", "Publish");

  await waitFor(() => expect(listStoredTexts()).toEqual(["Draft", "Review", "Publish"]));
});

test("a subtask that is inserted with Return is saved at its index", async () => {
  const { listStoredTexts } = await renderSubtasks();

  fireEvent(screen.getByLabelText("Subtask 1"), "submitEditing");
  await act(async () => fireEvent(screen.getByLabelText("Subtask 1"), "blur"));
  await enterText("Subtask 2", "Translate");

  await waitFor(() => expect(listStoredTexts()).toEqual(["Draft", "Translate", "Review"]));
});

test("a row that is left blank is removed without a request", async () => {
  const { server } = await renderSubtasks();

  fireEvent.press(screen.getByText("Add subtask"));
  await enterText("Subtask 3", " ");

  expect(screen.queryByLabelText("Subtask 3")).toBeNull();
  expect(server.history.patch).toEqual([]);
});

test("pasted lines are saved as one subtask each", async () => {
  const { listStoredTexts } = await renderSubtasks();

  fireEvent.press(screen.getByText("Add subtask"));
  await act(async () => typeText("Subtask 3", "- Print\n- Post"));

  await waitFor(() => expect(listStoredTexts()).toEqual(["Draft", "Review", "Print", "Post"]));
});

test("a subtask can be moved without a drag", async () => {
  const { listStoredTexts } = await renderSubtasks();
  const event = { nativeEvent: { actionName: "moveUp" } };

  await act(async () =>
    fireEvent(screen.getByLabelText("Reorder Review"), "accessibilityAction", event),
  );

  await waitFor(() => expect(listStoredTexts()).toEqual(["Review", "Draft"]));
});

test("Undo restores a deleted subtask at its index", async () => {
  const { listStoredTexts } = await renderSubtasks();
  fireEvent(screen.getByLabelText("Subtask 1"), "focus");
  await act(async () => fireEvent.press(screen.getByLabelText("Delete Draft")));
  await waitFor(() => expect(listStoredTexts()).toEqual(["Review"]));
  await waitForTapGuard();

  fireEvent.press(await screen.findByText("Undo"));

  await waitFor(() => expect(listStoredTexts()).toEqual(["Draft", "Review"]));
});

test("a subtask that two people changed shows both versions", async () => {
  const { storedSubtasks } = await renderSubtasks();
  storedSubtasks.applyPatch({ items: [{ id: "Draft", text: "Their text" }] });

  await enterText("Subtask 1", "My text");

  expect(await screen.findByText("Ben changed the subtask too")).toBeOnTheScreen();
});
