import axios from "axios";

import { toApiError } from "../../src/api/errors";
import { createAuthHeaders } from "../../src/api/http";
import { sanitizeFileName } from "../../src/platform/fileNames";
import type {
  DownloadRequest,
  Downloads,
  ExportRequest,
  LocalFile,
} from "../../src/platform/types";
import { toLocalFile } from "./blobs";

const filesByPath = new Map<string, LocalFile>();

async function downloadFile(request: DownloadRequest): Promise<LocalFile> {
  const path = [request.userId, request.sessionId, request.fileId, request.name].join("/");
  const cachedFile = filesByPath.get(path);
  if (cachedFile) return cachedFile;

  const { data } = await axios.get<Blob>(request.url, {
    headers: createAuthHeaders(request.token),
    responseType: "blob",
    signal: request.signal,
    onDownloadProgress: ({ progress = 0 }) => request.onProgress?.(progress),
  });
  const file = { ...toLocalFile(data, request.name), mime: request.mime };
  filesByPath.set(path, file);
  return file;
}

async function downloadExport(request: ExportRequest): Promise<LocalFile> {
  const path = [request.userId, request.sessionId ?? "me", "export"].join("/");
  await removeFiles(path);
  try {
    const { data } = await axios.get<Blob>(request.url, {
      headers: createAuthHeaders(request.token),
      responseType: "blob",
      signal: request.signal,
      onDownloadProgress: ({ loaded }) => request.onBytesReceived(loaded),
    });
    const file = toLocalFile(data, request.name);
    filesByPath.set(path, file);
    return file;
  } catch (error) {
    throw toApiError(error);
  }
}

async function removeFiles(pathPrefix: string): Promise<void> {
  for (const [path, file] of filesByPath) {
    if (!path.startsWith(pathPrefix)) continue;
    URL.revokeObjectURL(file.uri);
    filesByPath.delete(path);
  }
}

export const fakeDownloads: Downloads = {
  downloadFile,
  downloadExport,
  async shareFile({ uri, name }) {
    const anchor = document.createElement("a");
    anchor.href = uri;
    anchor.download = sanitizeFileName(name);
    anchor.click();
  },
  clearSessionCache: ({ userId, sessionId }) => removeFiles(`${userId}/${sessionId}/`),
  clearAllCaches: () => removeFiles(""),
};
