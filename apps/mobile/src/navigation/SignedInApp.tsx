import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useStore } from "zustand";

import type { Client } from "../client/createClient";
import { ClientProvider } from "../client/hooks/useClient";
import { NameScreen } from "../features/auth/NameScreen";
import { useProfileSync } from "../features/auth/useProfileSync";
import { useCancellationErrors } from "../features/chat/unsent/useCancellationErrors";
import { useTaskQueueErrors } from "../features/tasks/quickAdd/useTaskQueueErrors";
import { useToggleErrors } from "../features/checklists/useToggleErrors";
import { useLocalReminders } from "../features/notifications/reminders/useLocalReminders";
import { usePushDelivery } from "../features/notifications/usePushDelivery";
import { useReadOnScreen } from "../features/notifications/useReadOnScreen";
import { useImportUpdates } from "../features/transfers/import/useImportUpdates";
import { usePendingLink } from "./links/useLinks";
import { NavigationRoot } from "./NavigationRoot";
import { RootStack } from "./RootStack";
import { useSyncOnNavigation } from "./useSyncOnNavigation";
import { useTimeZoneReload } from "./useTimeZoneReload";

const RootNavigator = RootStack.getComponent();

const NameNavigator = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: { Name: NameScreen },
}).getComponent();

/** A separate component, so that these hooks do not re-render the navigator. */
function BackgroundEffects() {
  useProfileSync();
  usePushDelivery();
  useReadOnScreen();
  useLocalReminders();
  useCancellationErrors();
  useTaskQueueErrors();
  useToggleErrors();
  useImportUpdates();
  usePendingLink();
  useSyncOnNavigation();
  useTimeZoneReload();
  return null;
}

export function SignedInApp({ client }: { client: Client }) {
  const hasName = useStore(client.me, (me) => me.displayName !== "");
  return (
    <ClientProvider client={client}>
      {hasName ? (
        <NavigationRoot key="app">
          <RootNavigator />
          <BackgroundEffects />
        </NavigationRoot>
      ) : (
        <NavigationRoot key="name">
          <NameNavigator />
        </NavigationRoot>
      )}
    </ClientProvider>
  );
}
