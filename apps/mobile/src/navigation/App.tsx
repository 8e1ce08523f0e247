import { useEffect, useState } from "react";

import { usePendingSignOuts } from "../features/auth/pendingSignOuts";
import { useSignedInClient } from "../features/auth/useSignedInClient";
import { restorePendingLink } from "../features/links/pendingLinkStore";
import { restoreCredentials, useCredentialsStore } from "../platform/credentialsStore";
import { Screen } from "../ui/Screen";
import { useLinkCapture } from "./links/useLinks";
import { SignedInApp } from "./SignedInApp";
import { SignedOutApp } from "./SignedOutApp";

function ClientLoader({ token }: { token: string }) {
  const client = useSignedInClient(token);
  return client ? <SignedInApp client={client} /> : <Screen>{null}</Screen>;
}

export function App() {
  const token = useCredentialsStore((state) => state.token);
  const [isRestored, setIsRestored] = useState(false);
  useLinkCapture();
  usePendingSignOuts();

  useEffect(() => {
    void Promise.all([restoreCredentials(), restorePendingLink()]).then(() => setIsRestored(true));
  }, []);

  if (!isRestored) return null;
  return token ? <ClientLoader token={token} /> : <SignedOutApp />;
}
