import { randomUUID } from "expo-crypto";
import { Directory, File, Paths, type DownloadProgress } from "expo-file-system";
import { Image } from "expo-image";
import { startActivityAsync } from "expo-intent-launcher";
import * as Sharing from "expo-sharing";
import { Platform } from "react-native";

import { ApiError } from "../../api/errors";
import { createAuthHeaders } from "../../api/http";
import type { DownloadRequest, Downloads, ExportRequest, LocalFile } from "../types";
import { deleteIfExists, resolveFile } from "./fileSystem";

const FLAG_GRANT_READ_URI_PERMISSION = 1;
// expo-file-system reports the HTTP status only in its message.
const STATUS_PATTERN = /\bHTTP (\d{3})\b/;

function getCacheDirectory(...segments: string[]): Directory {
  return new Directory(Paths.cache, "downloads", ...segments);
}

function rejectOnAbort(signal?: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal?.addEventListener("abort", () => reject(new Error("The download was aborted")));
  });
}

// Android leaves a partial file after a failure, so the file is renamed only when complete.
async function downloadAtomically(
  request: DownloadRequest | ExportRequest,
  directory: Directory,
  onProgress: (progress: DownloadProgress) => void,
): Promise<void> {
  directory.create({ intermediates: true, idempotent: true });
  const partialUri = Paths.join(directory, `${randomUUID()}.partial`);
  try {
    // On Android, a task's read timeout is 60 seconds, and that of `downloadFileAsync` is 10.
    const task = File.createDownloadTask(request.url, new File(partialUri), {
      headers: createAuthHeaders(request.token),
      // An iOS background session waits for connectivity instead of reporting the failure.
      sessionType: "foreground",
      signal: request.signal,
      onProgress,
    });
    // An Android task that is cancelled between two reads never settles.
    await Promise.race([task.downloadAsync(), rejectOnAbort(request.signal)]);
    await new File(partialUri).move(resolveFile(directory, request.name), { overwrite: true });
  } finally {
    deleteIfExists(new File(partialUri));
  }
}

async function downloadFile(request: DownloadRequest): Promise<LocalFile> {
  const directory = getCacheDirectory(request.userId, request.sessionId, request.fileId);
  const file = resolveFile(directory, request.name);
  if (!file.exists) {
    await downloadAtomically(request, directory, ({ bytesWritten, totalBytes }) => {
      if (totalBytes > 0) request.onProgress?.(bytesWritten / totalBytes);
    });
  }
  return { uri: file.uri, name: request.name, mime: request.mime, sizeBytes: file.size };
}

async function downloadExport(request: ExportRequest): Promise<LocalFile> {
  const directory = getCacheDirectory(request.userId, request.sessionId ?? "me", "export");
  deleteIfExists(directory);
  try {
    await downloadAtomically(request, directory, ({ bytesWritten }) =>
      request.onBytesReceived(bytesWritten),
    );
  } catch (error) {
    const status = STATUS_PATTERN.exec(String(error))?.[1];
    throw status ? new ApiError(Number(status)) : error;
  }
  const file = resolveFile(directory, request.name);
  return { uri: file.uri, name: request.name, mime: request.mime, sizeBytes: file.size };
}

function shareFile({ uri, name, mime }: LocalFile): Promise<void> {
  return Sharing.shareAsync(uri, { mimeType: mime, dialogTitle: name });
}

/** Android's share sheet lists no viewers. It is the fallback when no app opens `file.mime`. */
async function viewAndroidFile(file: LocalFile): Promise<void> {
  await startActivityAsync("android.intent.action.VIEW", {
    data: new File(file.uri).contentUri,
    type: file.mime,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  }).catch(async (error: { code?: string }) => {
    // This code means that an earlier tap has opened the viewer.
    if (error.code !== "E_ACTIVITY_ALREADY_STARTED") await shareFile(file);
  });
}

async function clearCache(directory: Directory): Promise<void> {
  deleteIfExists(directory);
  // expo-image cannot evict individual entries.
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

export const downloads: Downloads = {
  downloadFile,
  downloadExport,
  viewFile: Platform.OS === "android" ? viewAndroidFile : undefined,
  shareFile,
  clearSessionCache: ({ userId, sessionId }) => clearCache(getCacheDirectory(userId, sessionId)),
  clearAllCaches: () => clearCache(getCacheDirectory()),
};
