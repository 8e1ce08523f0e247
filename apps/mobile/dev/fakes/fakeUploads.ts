import axios from "axios";

import { createAuthHeaders } from "../../src/api/http";
import { sanitizeFileName } from "../../src/platform/fileNames";
import type { UploadRequest, UploadResponse, Uploads } from "../../src/platform/types";
import { readBlob } from "./blobs";

const STORE_NAME = "files";

function waitForRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

async function runStoreRequest<Result>(
  createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
  const openRequest = indexedDB.open("fakeUploads");
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
  const database = await waitForRequest(openRequest);
  const store = database.transaction(STORE_NAME, "readwrite").objectStore(STORE_NAME);
  return waitForRequest(createRequest(store)).finally(() => database.close());
}

function findFile(id: string): Promise<File | undefined> {
  return runStoreRequest<File | undefined>((store) => store.get(id));
}

async function sendFile(request: UploadRequest): Promise<UploadResponse> {
  const file = await findFile(request.id);
  if (!file) throw new Error(`No saved file has the upload id ${request.id}`);

  const form = new FormData();
  Object.entries(request.fields ?? {}).forEach(([name, value]) => form.append(name, value));
  form.append("file", new Blob([file], { type: request.mime }), file.name);
  const { status, data } = await axios.request<string>({
    url: request.url,
    method: request.method ?? "POST",
    data: form,
    headers: createAuthHeaders(request.token),
    responseType: "text",
    validateStatus: null,
    signal: request.signal,
    onUploadProgress: ({ progress = 0 }) => request.onProgress?.(progress),
  });
  return { status, body: data };
}

export const fakeUploads: Uploads = {
  async saveFile(id, file) {
    const copy = new File([await readBlob(file)], sanitizeFileName(file.name), { type: file.mime });
    await runStoreRequest((store) => store.put(copy, id));
  },
  async getFileUri(id) {
    const file = await findFile(id);
    return file ? URL.createObjectURL(file) : null;
  },
  sendFile,
  removeFile: (id) => runStoreRequest((store) => store.delete(id)),
};
