import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { buildTask, SESSION_ID } from "../../../../test/factories";
import {
  CHECKLIST,
  EVENT,
  openEditor,
  pressText,
  SESSION,
  TASK,
  typeText,
} from "../../../../test/renderEditor";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

describe.each([TASK, EVENT, CHECKLIST, SESSION])("the $kind editor", (editorType) => {
  const { label, toChanges } = editorType;

  async function saveConflictingText() {
    const context = await openEditor(editorType);
    typeText(label, "My text");
    await context.editAsOtherUser(toChanges("Their text"));
    await pressText("Save");
    return context;
  }

  test("shows both versions of a text that two people changed", async () => {
    await saveConflictingText();

    expect(await screen.findByText(/^Ben changed the \w+ too$/)).toBeOnTheScreen();
    expect(screen.getByText("Their text")).toBeOnTheScreen();
    expect(screen.getByText("My text")).toBeOnTheScreen();
  });

  test("stores the user's text after Keep mine", async () => {
    const { stored } = await saveConflictingText();

    await pressText("Keep mine");

    await waitFor(() => expect(stored.getItem()).toMatchObject(toChanges("My text")));
  });

  test("holds both texts after Keep both and edit", async () => {
    await saveConflictingText();

    await pressText("Keep both and edit");

    await waitFor(() =>
      expect(screen.getByLabelText(label)).toHaveDisplayValue(/Their text.+My text/),
    );
  });

  test("offers to copy the text when the user's level is lowered", async () => {
    const { client } = await openEditor(editorType);
    typeText(label, "My text");

    act(() => client.sessions.mergeSession({ ...SESSION.item, level: "read", revision: 5 }));
    await pressText("Copy text");

    expect(screen.getByText(/^Your access was lowered/)).toBeOnTheScreen();
    expect(setStringAsync).toHaveBeenCalledWith("Launch\nMy text");
  });
});

describe.each([TASK, EVENT, CHECKLIST])("a $kind that is deleted during an edit", (editorType) => {
  async function editDeletedItem() {
    const context = await openEditor(editorType);
    typeText(editorType.label, "My text");
    await context.deleteAsOtherUser();
    return context;
  }

  test("lets the user copy the text", async () => {
    await editDeletedItem();

    await pressText("Keep my text");
    await pressText("Copy my text");

    await waitFor(() => expect(setStringAsync).toHaveBeenCalledWith("Launch\nMy text"));
  });

  test("is saved as a new one, without its ids", async () => {
    const { server } = await editDeletedItem();
    const path = `/sessions/${SESSION_ID}/${editorType.kind}s`;
    server.onPost(path).reply(({ data }) => [201, { ...editorType.item, ...JSON.parse(data) }]);

    await pressText("Save");
    await pressText(`Save as a new ${editorType.kind}`);

    await screen.findByText(`Saved as a new ${editorType.kind}`);
    const [{ data }] = server.history.post;
    expect(data).toContain("My text");
    expect(data).not.toMatch(new RegExp(`${editorType.item.id}|row-1`));
  });
});

test("a retry of Save as a new task repeats the ids of its subtasks", async () => {
  const { server, deleteAsOtherUser } = await openEditor(TASK);
  server.onPost(`/sessions/${SESSION_ID}/tasks`).reply(201, buildTask());
  server.onPatch(/\/subtasks$/).networkError();
  await pressText("Add subtask");
  typeText("Subtask 1", "Book venue");
  await deleteAsOtherUser();

  for (let attempt = 0; attempt < 2; attempt++) {
    await pressText("Keep my text");
    await pressText("Save as a new task");
    await waitFor(() => expect(server.history.patch).toHaveLength(attempt + 1));
  }

  const [firstRequest, retryRequest] = server.history.patch;
  expect(retryRequest.data).toBe(firstRequest.data);
});

test("a rewritten checklist item that another user deleted can be kept", async () => {
  const { stored, editAsOtherUser } = await openEditor(CHECKLIST);
  typeText("Item 1", "My text");
  await editAsOtherUser({ deletedItemIds: ["row-1"] });

  await pressText("Save");
  await pressText("Keep mine");

  await waitFor(() => expect(stored.getItem().items).toMatchObject([{ text: "My text" }]));
});

test("a kept checklist item that another user deleted is saved at its index", async () => {
  const items = ["a", "b", "c"].map((id) => ({ id, text: id, done: false }));
  const item = { ...CHECKLIST.item, items };
  const { stored, editAsOtherUser } = await openEditor({ ...CHECKLIST, item });
  typeText("Item 2", "My text");
  await editAsOtherUser({ deletedItemIds: ["b"] });

  await pressText("Save");
  await pressText("Keep mine");

  await waitFor(() =>
    expect(stored.getItem().items.map(({ text }) => text)).toEqual(["a", "My text", "c"]),
  );
});

test("a schedule that two people changed is one conflict, without Keep both", async () => {
  const { editAsOtherUser } = await openEditor(EVENT);
  fireEvent.press(screen.getByLabelText("All day"));
  await editAsOtherUser({ startAt: "2027-03-10T09:00:00.000Z", endAt: "2027-03-10T10:00:00.000Z" });

  await pressText("Save");

  expect(await screen.findByText(/Mar 10.*09:00 – 10:00$/)).toBeOnTheScreen();
  expect(screen.getByText(/Mar 12.*, all day$/)).toBeOnTheScreen();
  expect(screen.queryByText("Keep both and edit")).toBeNull();
});

test("a task's unsaved edits are kept while another task is created from its + menu", async () => {
  const { navigation } = await openEditor(TASK);
  typeText("Description", "My text");

  fireEvent.press(screen.getByLabelText("Add to session"));
  await pressText("Assign work and track it on the board");
  await pressText("More details");
  await screen.findByText("New task");
  await act(async () => navigation.goBack());

  expect(screen.getByLabelText("Description")).toHaveDisplayValue("My text");
});
