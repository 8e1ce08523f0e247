import { useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { useClient } from "../../../client/hooks/useClient";
import { useItems } from "../../../client/hooks/useContent";
import { getSessionKey } from "../../../client/queries";
import { sortFiles } from "../browser/folderTree";

const PAGE_SIZE = 120;

/**
 * A session's cached photos, newest first. The first `contiguousCount` have no unloaded photo
 * between them; the others came with chat messages or links.
 */
export function usePhotos(sessionId: string) {
  const { api, content } = useClient();
  const filesById = useItems(sessionId, "file");
  const query = useInfiniteQuery({
    queryKey: getSessionKey(sessionId, "media"),
    async queryFn({ pageParam: cursor }) {
      const { files, nextCursor } = await content.loadItems(sessionId, async () => {
        const options = { path: { sessionId }, query: { limit: PAGE_SIZE, cursor } };
        const page = await api.get("/sessions/{sessionId}/media", options);
        return { files: page.results, nextCursor: page.nextCursor };
      });
      return { nextCursor, oldestCreatedAt: files.at(-1)?.createdAt };
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor ?? undefined,
  });

  const photos = useMemo(() => {
    const images = Object.values(filesById).filter(({ isImage }) => isImage);
    return sortFiles(images, "newest");
  }, [filesById]);
  const boundary = (query.hasNextPage && query.data?.pages.at(-1)?.oldestCreatedAt) || "";
  const contiguousCount = photos.filter(({ createdAt }) => createdAt >= boundary).length;

  return { query, photos, contiguousCount };
}
