/** No client exists before sign-in, so the sign-in requests take `serverUrl`. */
import { LIMITS } from "../../api/generated/limits";
import { createApi } from "../../api/http";
import type { Schemas } from "../../api/types";
import type { Client, Credentials } from "../createClient";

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

export async function revokeToken({ api }: Client): Promise<void> {
  await api.post("/auth/signout");
}
