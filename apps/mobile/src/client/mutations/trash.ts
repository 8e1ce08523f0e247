import type { InfiniteData } from "@tanstack/react-query";

import type { Schemas } from "../../api/types";
import type { Client } from "../createClient";
import { TRASH_KEY } from "../queryKeys";

type TrashPages = InfiniteData<Schemas["TrashEntryPage"]>;

/** `id` is that of the deleted item or session. Repeating the call is harmless. */
export async function restoreFromTrash(client: Client, id: string): Promise<void> {
  const options = { path: { trashedId: id } };
  const { sessionId } = await client.api.post("/trash/{trashedId}/restore", options);
  // The restore has succeeded, and the next periodic sync repeats a request that fails here.
  await Promise.allSettled([client.sync.syncSession(sessionId)]);
  removeTrashEntry(client, id);
}

export async function eraseFromTrash(client: Client, id: string): Promise<void> {
  await client.api.delete("/trash/{trashedId}", { path: { trashedId: id } });
  removeTrashEntry(client, id);
}

function removeTrashEntry({ queryClient }: Client, id: string) {
  queryClient.setQueriesData<TrashPages>(
    { queryKey: TRASH_KEY },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          results: page.results.filter((entry) => entry.id !== id),
        })),
      },
  );
}
