import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { persist } from "zustand/middleware";

import type { Me } from "../api/types";
import type { Credentials } from "../client/createClient";
import { createPersistOptions, type StoredFormat } from "../lib/storage";

interface CredentialsState {
  /** The last server used. It outlives the sign-in, so the user does not type it again. */
  serverUrl: string | null;
  token: string | null;
  user: Me | null;
}

const CREDENTIALS_FORMAT: StoredFormat<CredentialsState> = {
  key: "threadwork:credentials",
  version: 1,
  defaultValue: { serverUrl: null, token: null, user: null },
};

/**
 * The values of fields that the API added after the profile was stored, until `/me` is fetched.
 * Unlike the cache, the profile cannot be dropped: the sign-in and the unsent work depend on it.
 */
const DEFAULT_PROFILE: Me = {
  id: "",
  email: "",
  displayName: "",
  avatarUrl: null,
  accountId: "",
  timeZone: "UTC",
  createdAt: new Date(0).toISOString(),
};

function addProfileDefaults({ user, ...state }: CredentialsState): CredentialsState {
  return { ...state, user: user && { ...DEFAULT_PROFILE, ...user } };
}

export const useCredentialsStore = create<CredentialsState>()(
  persist(() => CREDENTIALS_FORMAT.defaultValue, {
    ...createPersistOptions(AsyncStorage, CREDENTIALS_FORMAT),
    merge: (stored) => addProfileDefaults(stored as CredentialsState),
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
