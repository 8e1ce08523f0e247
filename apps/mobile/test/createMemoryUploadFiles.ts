import type { Uploads } from "../src/platform/types";

type MemoryUploads = Uploads & { savedIds: Set<string>; requests: object[] };

/** An in-memory stand-in for the upload service. A request stays in `requests` until answered. */
export function createMemoryUploadFiles(): MemoryUploads {
  const savedIds = new Set<string>();
  const requests: object[] = [];
  return {
    savedIds,
    requests,
    saveFile: async (id) => void savedIds.add(id),
    getFileUri: async (id) => (savedIds.has(id) ? `file:///uploads/${id}` : null),
    removeFile: async (id) => void savedIds.delete(id),
    sendFile: (request) =>
      new Promise((resolve, reject) => {
        request.signal?.addEventListener("abort", () => reject(new Error("aborted")));
        requests.push({ ...request, resolve, reject });
      }),
  };
}
