import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { fireEvent, render, screen } from "@testing-library/react-native";

import { Button } from "../../ui/Button";
import { useOpenMessage } from "./useOpenMessage";

const Stack = createNativeStackNavigator();
const MESSAGE_PARAMS = { sessionId: "launch", view: "chat", messageId: "source" };

function SessionScreen() {
  return null;
}

function TaskScreen() {
  const openMessage = useOpenMessage("launch");
  return <Button label="Open message" onPress={() => openMessage("source")} />;
}

function renderTaskAboveSession(sessionId) {
  const navigation = createNavigationContainerRef();
  const routes = [{ name: "Session", params: { sessionId } }, { name: "Task" }];
  render(
    <NavigationContainer ref={navigation} initialState={{ routes }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Session" component={SessionScreen} />
        <Stack.Screen name="Task" component={TaskScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  return navigation;
}

test("opening a message returns to its session's open screen", () => {
  const navigation = renderTaskAboveSession("launch");

  fireEvent.press(screen.getByRole("button", { name: "Open message" }));

  expect(navigation.getRootState().routes).toMatchObject([
    { name: "Session", params: MESSAGE_PARAMS },
  ]);
});

test("opening a message keeps another session's screens", () => {
  const navigation = renderTaskAboveSession("website");

  fireEvent.press(screen.getByRole("button", { name: "Open message" }));

  expect(navigation.getRootState().routes).toMatchObject([
    { name: "Session", params: { sessionId: "website" } },
    { name: "Task" },
    { name: "Session", params: MESSAGE_PARAMS },
  ]);
});
