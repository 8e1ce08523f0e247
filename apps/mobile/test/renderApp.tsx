import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render } from "@testing-library/react-native";
import { useNavigation } from "@react-navigation/native";

import { ClientProvider } from "../src/client/hooks/useClient";
import { AppProviders } from "../src/navigation/AppProviders";
import { NavigationRoot } from "../src/navigation/NavigationRoot";
import { createTestServices } from "./createTestServices";

const Stack = createNativeStackNavigator();

function Providers({ client, services, children }) {
  return (
    <AppProviders services={services}>
      <ClientProvider client={client}>
        <NavigationRoot>{children}</NavigationRoot>
      </ClientProvider>
    </AppProviders>
  );
}

/** Renders `element` alone on a screen, for a client from createTestClient. */
export async function renderInScreen(element, { client, services = createTestServices() }) {
  render(
    <Providers client={client} services={services}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Test">{() => element}</Stack.Screen>
      </Stack.Navigator>
    </Providers>,
  );
  await act(async () => {});
  return { services };
}

/** Renders the app's real navigator, then opens the screen `name` with `params`. */
export async function renderRoute(name, params, options) {
  const { client, services = createTestServices(), children } = options;
  // Loaded here because it imports every screen, which renderInScreen does not need.
  const RootNavigator = require("../src/navigation/RootStack").RootStack.getComponent();
  let navigation;
  function NavigationProbe() {
    navigation = useNavigation();
    return null;
  }
  render(
    <Providers client={client} services={services}>
      <RootNavigator />
      <NavigationProbe />
      {children}
    </Providers>,
  );
  await act(async () => {});
  await act(async () => navigation.navigate(name, params));
  return { services, navigation };
}
