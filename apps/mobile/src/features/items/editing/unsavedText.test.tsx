import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { createTestClient } from "../../../../test/createTestClient";
import { SESSION_ID } from "../../../../test/factories";
import { renderRoute } from "../../../../test/renderApp";
import {
  CHECKLIST,
  EVENT,
  openEditor,
  pressText,
  SESSION,
  TASK,
  typeText,
} from "../../../../test/renderEditor";
import { listDraftTexts } from "../../../client/drafts";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

/** The texts that the next launch lists if the OS kills the app in the background now. */
async function listTextsAfterKill({ client, storage }) {
  await act(async () => client.flushWrites());
  const restarted = await createTestClient({ storage });
  return listDraftTexts(restarted.client.drafts.store.getState()).map(({ body }) => body);
}

describe.each([TASK, EVENT, CHECKLIST, SESSION])("the $kind editor", (editorType) => {
  const { label } = editorType;

  test("leaves its unsaved text in the unsent work after a 401", async () => {
    const { client, storage } = await openEditor(editorType);
    typeText(label, "My text");

    act(() => client.dispose());
    screen.unmount();
    await renderRoute("UnsentWork", undefined, await createTestClient({ storage }));

    expect(await screen.findByText(`Unsaved ${editorType.kind}`)).toBeOnTheScreen();
    expect(screen.getByText("Launch My text")).toBeOnTheScreen();
  });

  test("leaves its unsaved text in the unsent work after an app kill", async () => {
    const context = await openEditor(editorType);
    typeText(label, "My text");

    expect(await listTextsAfterKill(context)).toEqual(["Launch\nMy text"]);
  });

  test("leaves no unsent work after a save", async () => {
    const context = await openEditor(editorType);
    typeText(label, "My text");

    await pressText("Save");

    expect(await listTextsAfterKill(context)).toEqual([]);
  });
});

test("unsaved text can be copied after its session is deleted", async () => {
  const { client } = await openEditor(TASK);
  typeText("Description", "My text");

  await act(async () => client.sessions.removeSession(SESSION_ID, "deleted"));
  await pressText("Copy my text");

  await waitFor(() => expect(setStringAsync).toHaveBeenCalledWith("Launch\nMy text"));
});

test("unsaved text keeps the name of its deleted session", async () => {
  const { client } = await openEditor(TASK);
  const { name } = client.sessions.getSession(SESSION_ID);
  typeText("Description", "My text");

  await act(async () => client.sessions.removeSession(SESSION_ID, "deleted"));

  expect(client.unsentWork.nameStore.getState()).toEqual({ [SESSION_ID]: name });
});

test("unsaved text stays in the unsent work after its session is deleted", async () => {
  const { client } = await openEditor(TASK);
  typeText("Description", "My text");

  await act(async () => client.sessions.removeSession(SESSION_ID, "deleted"));

  expect(listDraftTexts(client.drafts.store.getState())).toMatchObject([
    { body: "Launch\nMy text" },
  ]);
});

test("an editor without changes leaves no unsent work after a 401", async () => {
  const { client } = await openEditor(TASK);

  act(() => client.dispose());

  expect(listDraftTexts(client.drafts.store.getState())).toEqual([]);
});

test("the text of an open editor is not listed as unsent work", async () => {
  const { client } = await openEditor(EVENT);

  typeText("Notes", "My text");

  expect(listDraftTexts(client.drafts.store.getState())).toEqual([]);
});

test("discarded text leaves no unsent work", async () => {
  const context = await openEditor(EVENT);
  typeText("Notes", "My text");

  await act(async () => context.navigation.goBack());
  await pressText("Discard");
  await waitFor(() =>
    expect(screen.queryByLabelText("Notes", { includeHiddenElements: true })).toBeNull(),
  );

  expect(await listTextsAfterKill(context)).toEqual([]);
});

test("a change without typed text leaves no unsent work after an app kill", async () => {
  const context = await openEditor(EVENT);

  fireEvent.press(screen.getByLabelText("All day"));

  expect(await listTextsAfterKill(context)).toEqual([]);
});
