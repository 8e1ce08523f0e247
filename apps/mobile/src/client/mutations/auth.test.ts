import axios from "axios";
import MockAdapter from "axios-mock-adapter";

import { revokeToken } from "./auth";

const SIGN_OUT = { serverUrl: "https://threadwork.test", token: "token", cancellations: [] };
const server = new MockAdapter(axios);

beforeEach(() => server.reset());

test("a token that is already revoked counts as revoked", async () => {
  server.onPost("/auth/signout").reply(401);

  await expect(revokeToken(SIGN_OUT)).resolves.toBeUndefined();
});

test("an unreachable server does not count as a revocation", async () => {
  server.onPost("/auth/signout").networkError();

  await expect(revokeToken(SIGN_OUT)).rejects.toMatchObject({ status: 0 });
});

test("pending cancellations are sent before the token is revoked", async () => {
  server.onPost().reply(204);

  await revokeToken({ ...SIGN_OUT, cancellations: [{ id: "message-id", sessionId: "a" }] });

  const urls = server.history.post.map(({ url }) => url);
  expect(urls).toEqual(["/sessions/a/cancellations", "/auth/signout"]);
});
