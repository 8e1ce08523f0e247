import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { fireEvent, render, screen } from "@testing-library/react-native";

import { FormScreen } from "./FormScreen";
import { Text } from "./Text";
import { UiProvider } from "./UiProvider";
import { useUnsavedChangesGuard } from "./useUnsavedChangesGuard";

const Stack = createNativeStackNavigator();

function ListScreen() {
  return <Text>List</Text>;
}

function EditorScreen({ navigation }) {
  const { allowLeaving } = useUnsavedChangesGuard(true);

  function saveChanges() {
    allowLeaving();
    navigation.goBack();
  }

  return <FormScreen title="Editor" onSave={saveChanges} />;
}

function renderEditedForm() {
  render(
    <NavigationContainer initialState={{ routes: [{ name: "List" }, { name: "Editor" }] }}>
      <UiProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="List" component={ListScreen} />
          <Stack.Screen name="Editor" component={EditorScreen} />
        </Stack.Navigator>
      </UiProvider>
    </NavigationContainer>,
  );
}

test.each([
  ["Discard", "List"],
  ["Keep editing", "Editor"],
])("going back and choosing %s shows the %s screen", async (choice, expected) => {
  renderEditedForm();

  fireEvent.press(screen.getByRole("button", { name: "Back" }));
  fireEvent.press(screen.getByRole("button", { name: choice }));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test("leaving after a save does not ask", async () => {
  renderEditedForm();

  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  expect(await screen.findByText("List")).toBeOnTheScreen();
});
