import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";

import { createTestClient } from "../../../test/createTestClient";
import { ClientProvider } from "../../client/hooks/useClient";
import { pickChangedFields } from "../../lib/changedFields";
import { Button } from "../../ui/Button";
import { FormTextField } from "../../ui/FormTextField";
import { UiProvider } from "../../ui/UiProvider";
import { useItemEditor } from "./useItemEditor";

const Stack = createNativeStackNavigator();
const NOTE = { id: "note-1", title: "Saved title", isPinned: false };

function NoteEditor({ update, shouldSave }) {
  const [note, setNote] = useState(NOTE);
  const { form, saveFields, saveAndClose } = useItemEditor({
    item: note,
    newItemValues: { title: "" },
    toValues: ({ title, isPinned }) => ({ title, isPinned }),
    getChanges: pickChangedFields,
    async update(id, changes) {
      const savedNote = await update(id, changes);
      setNote(savedNote);
      return savedNote;
    },
    listTexts: ({ title }) => [title],
    shouldSave,
    errorFieldNames: ["title"],
  });
  return (
    <>
      <FormTextField control={form.control} name="title" label="Title" />
      <Button label="Save" onPress={() => void saveAndClose()} />
      <Button label="Pin" onPress={() => void saveFields({ isPinned: true })} />
    </>
  );
}

async function openEditor({
  update = async (id, changes) => ({ ...NOTE, ...changes }),
  shouldSave,
} = {}) {
  const navigation = createNavigationContainerRef();
  const { client } = await createTestClient();
  render(
    <ClientProvider client={client}>
      <NavigationContainer ref={navigation}>
        <UiProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Home">{() => null}</Stack.Screen>
            <Stack.Screen name="Other">{() => null}</Stack.Screen>
            <Stack.Screen name="Editor">
              {() => <NoteEditor update={update} shouldSave={shouldSave} />}
            </Stack.Screen>
          </Stack.Navigator>
        </UiProvider>
      </NavigationContainer>
    </ClientProvider>,
  );
  await act(async () => navigation.navigate("Editor"));
  return navigation;
}

function pressSave() {
  return act(async () => fireEvent.press(screen.getByText("Save")));
}

function listRouteNames(navigation) {
  return navigation.getRootState().routes.map(({ name }) => name);
}

test("a finished save closes the editor without a confirmation", async () => {
  const navigation = await openEditor();
  fireEvent.changeText(screen.getByLabelText("Title"), "New title");

  await pressSave();

  expect(listRouteNames(navigation)).toEqual(["Home"]);
});

test("a save that finishes after the user has left closes no other screen", async () => {
  let resolveUpdate;
  const update = () => new Promise((resolve) => (resolveUpdate = resolve));
  const navigation = await openEditor({ update });
  fireEvent.changeText(screen.getByLabelText("Title"), "New title");
  await pressSave();
  await act(async () => navigation.navigate("Other"));

  await act(async () => resolveUpdate({ ...NOTE, title: "New title" }));

  expect(listRouteNames(navigation)).toEqual(["Home", "Editor", "Other"]);
});

test("text that is typed during a save is kept, in the open editor", async () => {
  let resolveUpdate;
  await openEditor({ update: () => new Promise((resolve) => (resolveUpdate = resolve)) });
  fireEvent.changeText(screen.getByLabelText("Title"), "New");
  await pressSave();
  fireEvent.changeText(screen.getByLabelText("Title"), "New title");

  await act(async () => resolveUpdate({ ...NOTE, title: "New" }));

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("New title");
});

test("saving one field neither sends nor discards the unsaved text of another", async () => {
  const update = jest.fn(async (id, changes) => ({ ...NOTE, ...changes }));
  await openEditor({ update });
  fireEvent.changeText(screen.getByLabelText("Title"), "Unfinished");

  await act(async () => fireEvent.press(screen.getByText("Pin")));

  expect(update.mock.calls).toEqual([[NOTE.id, { isPinned: true }]]);
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Unfinished");
});

test("a save without changes sends no update", async () => {
  const update = jest.fn();
  await openEditor({ update });

  await pressSave();

  expect(update).not.toHaveBeenCalled();
});

test("a save that shouldSave cancels keeps the editor open", async () => {
  const navigation = await openEditor({ shouldSave: async () => false });
  fireEvent.changeText(screen.getByLabelText("Title"), "New title");

  await pressSave();

  expect(listRouteNames(navigation)).toEqual(["Home", "Editor"]);
});

test("leaving without changes needs no confirmation", async () => {
  const navigation = await openEditor();

  await act(async () => navigation.goBack());

  expect(listRouteNames(navigation)).toEqual(["Home"]);
});

test("leaving with unsaved text asks for confirmation", async () => {
  const navigation = await openEditor();
  fireEvent.changeText(screen.getByLabelText("Title"), "New title");

  await act(async () => navigation.goBack());

  expect(await screen.findByText("Discard changes?")).toBeOnTheScreen();
});
