/** No client exists before sign-in, so the sign-in requests take `serverUrl`. */
import { createApi } from "../../api/http";
import type { Schemas } from "../../api/types";
import type { Client, Credentials } from "../createClient";

/** Emails a sign-in code to `email`, which invalidates the previous code. */
export async function requestSignInCode(serverUrl: string, email: string): Promise<void> {
  await createApi({ serverUrl }).post("/auth/code", { body: { email } });
}

export async function exchangeSignInCode(
  serverUrl: string,
  body: Schemas["SignInRequest"],
): Promise<Credentials> {
  const { token, user } = await createApi({ serverUrl }).post("/auth/signin", { body });
  return { serverUrl, token, user };
}

export async function revokeToken({ api }: Client): Promise<void> {
  await api.post("/auth/signout");
}
