import { ApiError } from "../api/errors";
import type { Schemas } from "../api/types";
import type { UploadRequest, UploadResponse, Uploads } from "../platform/types";

/** A request without progress or a response for this long is aborted, and rejects with status 0. */
export const UPLOAD_IDLE_TIMEOUT_MS = 60_000;

type FileRequest = Omit<UploadRequest, "url" | "token"> & {
  path: string;
  /** Defaults to UPLOAD_IDLE_TIMEOUT_MS. */
  idleTimeoutMs?: number;
};

interface Dependencies {
  serverUrl: string;
  token: string;
  uploadFiles: Uploads;
  onUnauthorized: () => void;
}

/** Sends a file that `Uploads.saveFile` stored. Rejects with ApiError, like `client.api`. */
export type SendSavedFile = <Result>(request: FileRequest) => Promise<Result>;

/** Returns undefined for a body that is not JSON, such as a proxy's error page. */
function parseBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}

export function createFileSender(dependencies: Dependencies): SendSavedFile {
  const { serverUrl, token, uploadFiles, onUnauthorized } = dependencies;

  async function sendUntilIdle(fileRequest: FileRequest): Promise<UploadResponse> {
    const { path, idleTimeoutMs = UPLOAD_IDLE_TIMEOUT_MS, ...request } = fileRequest;
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    let idleTimer = setTimeout(abortRequest, idleTimeoutMs);
    request.signal?.addEventListener("abort", abortRequest);
    try {
      return await uploadFiles.sendFile({
        ...request,
        url: serverUrl + path,
        token,
        signal: controller.signal,
        onProgress(fraction) {
          clearTimeout(idleTimer);
          idleTimer = setTimeout(abortRequest, idleTimeoutMs);
          request.onProgress?.(fraction);
        },
      });
    } finally {
      clearTimeout(idleTimer);
    }
  }

  return async <Result>(request: FileRequest) => {
    const { status, body } = await sendUntilIdle(request).catch(() => ({ status: 0, body: "" }));
    const payload = parseBody(body);
    if (status >= 200 && status < 300 && payload) return payload as Result;

    if (status === 401) onUnauthorized();
    const errorBody = payload as Partial<Schemas["Error"]> | undefined;
    throw new ApiError(status, errorBody?.code ? errorBody : {});
  };
}
