import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { createClient, type Client, type Credentials } from "../../client/createClient";
import { getCredentials, useCredentialsStore } from "../../platform/credentialsStore";
import { useServices, type Services } from "../../platform/services";
import { endSignIn } from "./endSignIn";
import { setSignInEnded } from "./SignInEndedNotice";

function createAppClient(credentials: Credentials, services: Services): Client {
  const client = createClient({
    credentials,
    storage: AsyncStorage,
    uploadFiles: services.uploads,
    onUnauthorized() {
      setSignInEnded(true);
      void endSignIn(client, services);
    },
  });
  return client;
}

/** Subscribes `client` to device events. Returns the function that unsubscribes it. */
function subscribeToDevice(client: Client, { connectivity, downloads }: Services): () => void {
  const appState = AppState.addEventListener("change", (state) =>
    state === "active" ? client.handleForeground() : client.flushWrites(),
  );
  const unsubscribers = [
    () => appState.remove(),
    connectivity.subscribe(client.serverUrl, client.connection.handleNetworkChange),
    client.me.subscribe((user) => {
      if (!client.signal.aborted) useCredentialsStore.setState({ user });
    }),
    client.onSessionRemoved(({ id }) => {
      void downloads.clearSessionCache({ userId: client.userId, sessionId: id });
    }),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

/** Runs the client for `token`. Returns null until its stored data has been read. */
export function useSignedInClient(token: string): Client | null {
  const services = useServices();
  const [readyClient, setReadyClient] = useState<Client | null>(null);

  useEffect(() => {
    const credentials = getCredentials();
    if (credentials?.token !== token) return;
    const client = createAppClient(credentials, services);
    const unsubscribe = subscribeToDevice(client, services);
    void client.restoreState().then(() => {
      if (client.signal.aborted) return;
      client.startSync();
      setReadyClient(client);
    });
    return () => {
      unsubscribe();
      client.dispose();
    };
  }, [token, services]);

  return readyClient?.token === token ? readyClient : null;
}
