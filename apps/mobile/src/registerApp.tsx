import { registerRootComponent } from "expo";

import { pollNotifications } from "./features/notifications/backgroundPoll";
import { App } from "./navigation/App";
import { AppProviders } from "./navigation/AppProviders";
import type { Services } from "./platform/services";

/** Starts the app on the device modules that an entry point supplies. */
export function registerApp(services: Services) {
  services.push.setPollHandler(() => pollNotifications(services));
  registerRootComponent(() => (
    <AppProviders services={services}>
      <App />
    </AppProviders>
  ));
}
