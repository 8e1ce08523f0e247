import { ApiError } from "../../../api/errors";
import type { Schemas } from "../../../api/types";
import type { Client } from "../../../client/createClient";
import type { UploadRequest, Uploads } from "../../../platform/types";

type Request = Omit<UploadRequest, "url" | "token"> & { path: string };

/** Returns undefined for a body that is not JSON, such as a proxy's error page. */
function parseBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}

/** Sends a file that `uploads.saveFile` stored. Rejects with ApiError, like `client.api`. */
export async function sendSavedFile<Result>(
  client: Client,
  uploads: Uploads,
  { path, ...request }: Request,
): Promise<Result> {
  const { status, body } = await uploads
    .sendFile({ ...request, url: client.serverUrl + path, token: client.token })
    .catch(() => ({ status: 0, body: "" }));
  const payload = parseBody(body);
  if (status >= 200 && status < 300 && payload) return payload as Result;

  if (status === 401) client.onUnauthorized();
  const refusal = payload as Partial<Schemas["Error"]> | undefined;
  throw new ApiError(status, refusal?.code ? refusal : {});
}
