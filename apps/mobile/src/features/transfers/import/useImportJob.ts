import { useMutation } from "@tanstack/react-query";

import { useClient } from "../../../client/hooks/useClient";
import type { Client } from "../../../client/createClient";
import { showError } from "../../../ui/overlays/showError";

/** Sends `confirmImport` or `undoImport` and shows its error. The server ignores a repeat. */
export function useImportJob(
  importId: string,
  sendRequest: (client: Client, importId: string) => Promise<void>,
) {
  const client = useClient();
  const { mutate, isPending } = useMutation({
    mutationFn: () => sendRequest(client, importId),
    onError: showError,
  });
  return { startJob: () => mutate(), isStarting: isPending };
}
