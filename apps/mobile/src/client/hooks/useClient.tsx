import { QueryClientProvider } from "@tanstack/react-query";
import { createContext, use, type ReactNode } from "react";
import { useStore } from "zustand";

import type { Me } from "../../api/types";
import type { Client } from "../createClient";

const ClientContext = createContext<Client | null>(null);

export function ClientProvider({ client, children }: { client: Client; children: ReactNode }) {
  return (
    <ClientContext value={client}>
      <QueryClientProvider client={client.queryClient}>{children}</QueryClientProvider>
    </ClientContext>
  );
}

export function useClient(): Client {
  const client = use(ClientContext);
  if (!client) throw new Error("useClient requires a ClientProvider ancestor");
  return client;
}

export function useMe(): Me {
  return useStore(useClient().me);
}

export function useIsOffline(): boolean {
  return useStore(useClient().connection.store, ({ status }) => status === "offline");
}
