/** Sign-outs that their server has not confirmed. The token is kept only in order to revoke it. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect } from "react";
import { create } from "zustand";
import { persist } from "zustand/middleware";

import { revokeToken, type SignOut } from "../../client/mutations/auth";
import { createPersistOptions, type StoredFormat } from "../../lib/storage";
import { useCredentialsStore } from "../../platform/credentialsStore";
import { useServices } from "../../platform/services";

const RETRY_INTERVAL_MS = 60_000;
/** The server expires a token that was not used for this long. */
const TOKEN_LIFETIME_MS = 90 * 24 * 60 * 60 * 1000;

/** A stored type: a change to it needs a new version and a migration in SIGN_OUTS_FORMAT. */
interface PendingSignOut extends SignOut {
  expiresAt: number;
}

const SIGN_OUTS_FORMAT: StoredFormat<{ signOuts: PendingSignOut[] }> = {
  key: "threadwork:pendingSignOuts",
  version: 1,
  defaultValue: { signOuts: [] },
};

const useSignOutStore = create(
  persist(() => SIGN_OUTS_FORMAT.defaultValue, {
    ...createPersistOptions(AsyncStorage, SIGN_OUTS_FORMAT),
    skipHydration: true,
  }),
);

export function enqueueSignOut(signOut: SignOut) {
  const pending = { ...signOut, expiresAt: Date.now() + TOKEN_LIFETIME_MS };
  useSignOutStore.setState(({ signOuts }) => ({ signOuts: [...signOuts, pending] }));
}

async function sendSignOut(signOut: PendingSignOut) {
  if (Date.now() < signOut.expiresAt) await revokeToken(signOut);
  useSignOutStore.setState(({ signOuts }) => ({
    signOuts: signOuts.filter(({ token }) => token !== signOut.token),
  }));
}

/** Sends the pending sign-outs at launch, on reconnecting and at intervals. Mount it once. */
export function usePendingSignOuts() {
  const { connectivity } = useServices();
  const signOuts = useSignOutStore((state) => state.signOuts);
  const isSignedIn = useCredentialsStore((state) => state.token !== null);

  useEffect(() => {
    void useSignOutStore.persist.rehydrate();
  }, []);

  useEffect(() => {
    const serverUrl = signOuts.at(-1)?.serverUrl;
    if (serverUrl === undefined) return;
    const sendSignOuts = () => void Promise.allSettled(signOuts.map(sendSignOut));
    sendSignOuts();
    const timer = setInterval(sendSignOuts, RETRY_INTERVAL_MS);
    // `connectivity` probes one server at a time, and a sign-in needs it for its own.
    const unsubscribe = isSignedIn
      ? undefined
      : connectivity.subscribe(serverUrl, ({ isOnline }) => isOnline && sendSignOuts());
    return () => {
      clearInterval(timer);
      unsubscribe?.();
    };
  }, [connectivity, isSignedIn, signOuts]);
}
