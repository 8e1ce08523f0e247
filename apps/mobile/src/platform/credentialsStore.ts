import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { Me } from "../api/types";
import type { Credentials } from "../client/createClient";

interface CredentialsState {
  /** The last server used. It outlives the sign-in, so the user does not type it again. */
  serverUrl: string | null;
  token: string | null;
  user: Me | null;
}

export const useCredentialsStore = create<CredentialsState>()(
  persist((): CredentialsState => ({ serverUrl: null, token: null, user: null }), {
    name: "threadwork:credentials",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function getCredentials(): Credentials | null {
  const { serverUrl, token, user } = useCredentialsStore.getState();
  return serverUrl && token && user ? { serverUrl, token, user } : null;
}

export async function restoreCredentials(): Promise<Credentials | null> {
  if (!useCredentialsStore.persist.hasHydrated()) await useCredentialsStore.persist.rehydrate();
  return getCredentials();
}

export function saveCredentials({ serverUrl, token, user }: Credentials) {
  useCredentialsStore.setState({ serverUrl, token, user });
}

export function clearCredentials() {
  useCredentialsStore.setState({ token: null, user: null });
}

/** Ends any sign-in too: a token goes only to the server that issued it. */
export function selectServer(serverUrl: string) {
  useCredentialsStore.setState({ serverUrl, token: null, user: null });
}
