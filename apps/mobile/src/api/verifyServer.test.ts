import axios from "axios";
import MockAdapter from "axios-mock-adapter";

import { verifyServer } from "./verifyServer";

const server = new MockAdapter(axios);

afterEach(() => server.reset());

test.each(["https://team.test", "http://team.test"])(
  "%s is accepted if it answers",
  async (url) => {
    server.onGet("/health").reply(200, { status: "ok" });

    await expect(verifyServer(url)).resolves.toBe(url);
  },
);

test.each([
  ["http://team.test", "Phones need an https:// address."],
  ["team.test", "No Threadwork server answered at https://team.test."],
])("an unreachable %s is rejected with “%s”", async (address, expectedMessage) => {
  server.onGet("/health").networkError();

  await expect(verifyServer(address)).rejects.toThrow(expectedMessage);
});

test("an http address of another service is not blamed on http", async () => {
  server.onGet("/health").reply(404);

  await expect(verifyServer("http://team.test")).rejects.toThrow("No Threadwork server answered");
});
