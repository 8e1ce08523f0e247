import { randomUUID } from "node:crypto";
import { setImmediate as waitForPromises } from "node:timers/promises";

import { createMemoryStorage } from "./createMemoryStorage";
import { createMemoryUploadFiles } from "./createMemoryUploadFiles";
import { createTestClient } from "./createTestClient";
import { SESSION_ID } from "./factories";

/** What outlives a restart of the app. */
export function createDevice() {
  const uploadFiles = createMemoryUploadFiles();
  return { ...uploadFiles, uploadFiles, storage: createMemoryStorage() };
}

export async function startApp({ storage, uploadFiles }, options = {}) {
  const app = await createTestClient({ storage, uploadFiles, ...options });
  await app.client.content.loadItems(SESSION_ID, async () => ({}));
  const queue = app.client.uploads;

  async function enqueueFile(name, destination = {}) {
    const file = { uri: "file:///picked", name, mime: "application/pdf", sizeBytes: 10 };
    await queue.enqueueFile(randomUUID(), file, { sessionId: SESSION_ID, ...destination });
    await waitForPromises();
  }
  return { ...app, queue, enqueueFile, listUploads: queue.getEntries };
}

export async function answerRequest(request, status, body) {
  request.resolve({ status, body: typeof body === "string" ? body : JSON.stringify(body) });
  await waitForPromises();
}

export async function failRequest(request) {
  request.reject(new Error("network error"));
  await waitForPromises();
}
