import { Directory, File, Paths, UploadType } from "expo-file-system";

import { createAuthHeaders } from "../../api/http";
import type { LocalFile, UploadRequest, UploadResponse, Uploads } from "../types";
import { deleteIfExists, resolveFile } from "./fileSystem";

// The system may purge the cache directory, where pickers put their files, at any time.
function getUploadDirectory(id: string): Directory {
  return new Directory(Paths.document, "uploads", id);
}

function findFile(id: string): File | undefined {
  const directory = getUploadDirectory(id);
  return directory.exists ? directory.list().find((entry) => entry instanceof File) : undefined;
}

async function saveFile(id: string, file: LocalFile): Promise<void> {
  const directory = getUploadDirectory(id);
  deleteIfExists(directory);
  directory.create({ intermediates: true });
  await new File(file.uri).copy(resolveFile(directory, file.name));
}

async function sendFile(request: UploadRequest): Promise<UploadResponse> {
  const file = findFile(request.id);
  if (!file) throw new Error(`No saved file has the upload id ${request.id}`);

  const { status, body } = await file.upload(request.url, {
    httpMethod: request.method ?? "POST",
    uploadType: UploadType.MULTIPART,
    fieldName: "file",
    mimeType: request.mime,
    parameters: request.fields,
    headers: createAuthHeaders(request.token),
    // An iOS background session waits for connectivity instead of reporting the failure.
    sessionType: "foreground",
    signal: request.signal,
    onProgress: ({ bytesSent, totalBytes }) => {
      if (totalBytes > 0) request.onProgress?.(bytesSent / totalBytes);
    },
  });
  return { status, body };
}

export const uploads: Uploads = {
  saveFile,
  sendFile,
  getFileUri: async (id) => findFile(id)?.uri ?? null,
  removeFile: async (id) => deleteIfExists(getUploadDirectory(id)),
};
