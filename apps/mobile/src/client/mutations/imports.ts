import { queryOptions } from "@tanstack/react-query";

import { hasStatus, isPermanentError } from "../../api/errors";
import type { Schemas } from "../../api/types";
import type { LocalFile } from "../../platform/types";
import type { Client } from "../createClient";
import { getOverviewKey } from "../queries";
import { TRASH_KEY } from "../queryKeys";
import {
  getRecentImportsQuery,
  recordImportState,
  removeRecentImport,
  type RecentImport,
} from "../recentImports";
import { writeQueryData } from "./writeQueryData";

export type TaskImport = Schemas["Import"];
export type ImportCorrections = Schemas["ImportCorrectionsRequest"];

/** Constant, so that the next upload replaces a copy that a killed app left behind. */
const SAVED_FILE_ID = "import";
/** The server parses the whole file before it responds. */
const PARSE_TIMEOUT_MS = 90_000;

function getImportKey(importId: string): unknown[] {
  return getOverviewKey("import", importId);
}

/** Records the state of a response, and loads what the job changed if it has just ended. */
async function handleImportState(client: Client, { id, state, sessionId }: TaskImport) {
  const recentImports = await client.queryClient.ensureQueryData(getRecentImportsQuery(client));
  const hasChanged = recentImports.find((entry) => entry.id === id)?.state !== state;
  if (hasChanged && sessionId && (state === "done" || state === "undone")) {
    client.sync.scheduleSession(sessionId);
    void client.queryClient.invalidateQueries({ queryKey: TRASH_KEY });
  }
  await recordImportState(client, { id, state });
}

export function getImportQuery(client: Client, importId: string) {
  return queryOptions({
    queryKey: getImportKey(importId),
    async queryFn({ signal }) {
      try {
        const path = { importId };
        const taskImport = await client.api.get("/imports/{importId}", { path, signal });
        await handleImportState(client, taskImport);
        return taskImport;
      } catch (error) {
        if (hasStatus(error, 404) || hasStatus(error, 403)) {
          await removeRecentImport(client, importId);
        }
        throw error;
      }
    },
  });
}

/** Caches the response of `request`. After a failure it refetches: the write may have applied. */
async function mergeImportResponse(client: Client, importId: string, request: Promise<TaskImport>) {
  const queryKey = getImportKey(importId);
  try {
    const taskImport = await request;
    await writeQueryData(client.queryClient, queryKey, taskImport);
    await handleImportState(client, taskImport);
  } catch (error) {
    await client.queryClient.invalidateQueries({ queryKey });
    throw error;
  }
}

interface ImportUpload {
  /** The same in every attempt with one file. */
  id: string;
  file: LocalFile;
  /** Undefined imports into a new session. */
  sessionId: string | undefined;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** Uploads `file` and caches its preview. Resolves to undefined once `signal` has aborted. */
export async function uploadImport(
  { uploadFiles, sendSavedFile, queryClient }: Client,
  { id, file, sessionId, signal, onProgress }: ImportUpload,
): Promise<TaskImport | undefined> {
  try {
    await uploadFiles.saveFile(SAVED_FILE_ID, file);
    if (signal.aborted) return undefined;
    const preview = await sendSavedFile<TaskImport>({
      id: SAVED_FILE_ID,
      path: sessionId ? `/sessions/${sessionId}/imports` : "/imports",
      mime: file.mime,
      fields: { id },
      idleTimeoutMs: PARSE_TIMEOUT_MS,
      signal,
      onProgress,
    });
    queryClient.setQueryData(getImportKey(preview.id), preview);
    return preview;
  } catch (error) {
    if (signal.aborted) return undefined;
    throw error;
  } finally {
    await uploadFiles.removeFile(SAVED_FILE_ID);
  }
}

export function correctImport(
  client: Client,
  importId: string,
  body: ImportCorrections,
): Promise<void> {
  const request = client.api.patch("/imports/{importId}", { path: { importId }, body });
  return mergeImportResponse(client, importId, request);
}

/** Stores `expected` first, so that the job is followed even if the response never arrives. */
async function startJob(
  client: Client,
  expected: RecentImport,
  sendRequest: () => Promise<TaskImport>,
): Promise<void> {
  const queryKey = getImportKey(expected.id);
  const getState = () => client.queryClient.getQueryData<TaskImport>(queryKey)?.state;
  const previousState = getState();
  await recordImportState(client, expected);
  try {
    await mergeImportResponse(client, expected.id, sendRequest());
  } catch (error) {
    // A changed state means that only the response was lost.
    if (isPermanentError(error) || getState() === previousState) throw error;
  }
}

export function confirmImport(client: Client, importId: string): Promise<void> {
  return startJob(client, { id: importId, state: "running" }, () =>
    client.api.post("/imports/{importId}/confirm", { path: { importId }, body: {} }),
  );
}

export function undoImport(client: Client, importId: string): Promise<void> {
  return startJob(client, { id: importId, state: "undoing" }, () =>
    client.api.post("/imports/{importId}/undo", { path: { importId } }),
  );
}

/** Deletes an import that was never confirmed. Never rejects: a preview also expires. */
export async function discardPreview(client: Client, importId: string): Promise<void> {
  const { api, queryClient } = client;
  const queryKey = getImportKey(importId);
  const recentImports = queryClient.getQueryData(getRecentImportsQuery(client).queryKey) ?? [];
  const isPreview = queryClient.getQueryData<TaskImport>(queryKey)?.state === "preview";
  if (!isPreview || recentImports.some(({ id }) => id === importId)) return;
  queryClient.removeQueries({ queryKey });
  await Promise.allSettled([api.delete("/imports/{importId}", { path: { importId } })]);
}
