/** No client exists before sign-in, so the sign-in requests take `serverUrl`. */
import { hasStatus, isRetryableError } from "../../api/errors";
import { LIMITS } from "../../api/generated/limits";
import { createApi } from "../../api/http";
import type { Schemas } from "../../api/types";
import { sendCancellation, type Cancellation } from "../cancellations";
import type { Credentials } from "../createClient";

export async function requestSignInCode(serverUrl: string, email: string): Promise<void> {
  await createApi({ serverUrl }).post("/auth/code", { body: { email } });
}

export async function exchangeSignInCode(
  serverUrl: string,
  fields: Schemas["SignInRequest"],
): Promise<Credentials> {
  // An overlong device name must not fail the sign-in.
  const deviceName = [...(fields.deviceName ?? "")].slice(0, LIMITS.deviceName).join("");
  const body = { ...fields, deviceName };
  const { token, user } = await createApi({ serverUrl }).post("/auth/signin", { body });
  return { serverUrl, token, user };
}

export interface SignOut {
  serverUrl: string;
  token: string;
  /** Those that the server had not confirmed. They need the token, so they are sent first. */
  cancellations: Cancellation[];
}

/** Resolves once the server no longer accepts `token`. No client exists after sign-out either. */
export async function revokeToken({ serverUrl, token, cancellations }: SignOut): Promise<void> {
  const api = createApi({ serverUrl, token });
  for (const cancellation of cancellations) {
    await sendCancellation(api, cancellation).catch((error) => {
      if (isRetryableError(error)) throw error;
    });
  }
  await api.post("/auth/signout").catch((error) => {
    if (!hasStatus(error, 401)) throw error;
  });
}
