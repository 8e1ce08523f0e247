import axios from "axios";
import MockAdapter from "axios-mock-adapter";

import { buildPage } from "../../test/factories";
import { createApi, fetchAllPages } from "./http";

function createTestApi() {
  const server = new MockAdapter(axios.create());
  const api = createApi({
    serverUrl: "https://threadwork.test",
    token: "secret",
    adapter: server.adapter(),
  });
  return { api, server };
}

test("a request carries the bearer token and a 15 second timeout", async () => {
  const { api, server } = createTestApi();
  server.onGet("/me").reply(200);

  await api.get("/me");

  expect(server.history.get[0]).toMatchObject({
    timeout: 15_000,
    headers: { Authorization: "Bearer secret" },
  });
});

test("timeoutMs replaces the timeout of one request", async () => {
  const { api, server } = createTestApi();
  server.onGet("/me").reply(200);

  await api.get("/me", { timeoutMs: 45_000 });

  expect(server.history.get[0].timeout).toBe(45_000);
});

test("a path parameter cannot change the route", async () => {
  const { api, server } = createTestApi();
  server.onGet().reply(200);

  await api.get("/sessions/{sessionId}", { path: { sessionId: "../me?x" } });

  expect(server.history.get[0].url).toBe("/sessions/..%2Fme%3Fx");
});

test("an error response rejects with the server's message and field errors", async () => {
  const { api, server } = createTestApi();
  const body = { code: "invalid", message: "Too long.", fieldErrors: { name: ["Too long."] } };
  server.onPatch("/me").reply(422, body);

  await expect(api.patch("/me")).rejects.toMatchObject({ status: 422, ...body });
});

test("a proxy's error page is not shown to the user", async () => {
  const { api, server } = createTestApi();
  server.onGet("/me").reply(502, "<html>Bad Gateway</html>");

  await expect(api.get("/me")).rejects.toThrow("Something went wrong. Please try again.");
});

test("a timeout rejects as unreachable", async () => {
  const { api, server } = createTestApi();
  server.onGet("/me").timeout();

  await expect(api.get("/me")).rejects.toMatchObject({ status: 0 });
});

test("fetchAllPages follows each cursor", async () => {
  const pagesByCursor = { first: buildPage([1], { nextCursor: "next" }), next: buildPage([2]) };

  const pages = await fetchAllPages(async (cursor = "first") => pagesByCursor[cursor]);

  expect(pages.flatMap((page) => page.results)).toEqual([1, 2]);
});
