import { ApiError } from "../api/errors";
import type { Schemas } from "../api/types";
import type { UploadRequest, Uploads } from "../platform/types";

interface Dependencies {
  serverUrl: string;
  token: string;
  uploadFiles: Uploads;
  onUnauthorized: () => void;
}

/** Sends a file that `Uploads.saveFile` stored. Rejects with ApiError, like `client.api`. */
export type SendSavedFile = <Result>(
  request: Omit<UploadRequest, "url" | "token"> & { path: string },
) => Promise<Result>;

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

  return async <Result>({ path, ...request }: Parameters<SendSavedFile>[0]) => {
    const { status, body } = await uploadFiles
      .sendFile({ ...request, url: serverUrl + path, token })
      .catch(() => ({ status: 0, body: "" }));
    const payload = parseBody(body);
    if (status >= 200 && status < 300 && payload) return payload as Result;

    if (status === 401) onUnauthorized();
    const errorBody = payload as Partial<Schemas["Error"]> | undefined;
    throw new ApiError(status, errorBody?.code ? errorBody : {});
  };
}
