import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { CodeScreen } from "../features/auth/CodeScreen";
import { EmailScreen } from "../features/auth/EmailScreen";
import type { SignInParams } from "../features/auth/signInRoutes";
import { WelcomeScreen } from "../features/auth/WelcomeScreen";
import { SignedOutLinkHandler } from "./links/SignedOutLinkHandler";
import { NavigationRoot } from "./NavigationRoot";

const Stack = createNativeStackNavigator<SignInParams>();

export function SignedOutApp() {
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="Email" component={EmailScreen} />
        <Stack.Screen name="Code" component={CodeScreen} />
      </Stack.Navigator>
      <SignedOutLinkHandler />
    </NavigationRoot>
  );
}
