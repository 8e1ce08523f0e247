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
const NOTE = { id: "note-1", title: "Saved title" };

function NoteEditor({ update, shouldSave }) {
  const [note, setNote] = useState(NOTE);
  const { form, saveAndClose } = useItemEditor({
    item: note,
    newItemValues: { title: "" },
    toValues: ({ title }) => ({ title }),
    getChanges: pickChangedFields,
    async update(id, changes) {
      const savedNote = await update(id, changes);
      setNote(savedNote);
      return savedNote;
    },
    shouldSave,
    errorFieldNames: ["title"],
  });
  return (
    <>
      <FormTextField control={form.control} name="title" label="Title" />
      <Button label="Save" onPress={() => void saveAndClose()} />
    </>
  );
}

async function openEditor({
  update = async (id, changes) => ({ id, ...changes }),
  shouldSave,
} = {}) {
  const navigation = createNavigationContainerRef();
  const { client } = await createTestClient();
  render(
    <ClientProvider client={client}>
      {" "}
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
