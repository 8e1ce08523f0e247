import { createTestClient } from "../../../test/createTestClient";
import { buildPage, buildSession } from "../../../test/factories";
import { leaveAccount, removeMember } from "./departures";

test("removing a member succeeds when an earlier attempt already has", async () => {
  const { client, server } = await createTestClient();
  server.onPost().reply(404, { code: "not_found", message: "No longer a member." });

  const removal = removeMember(client, { accountId: "studio", userId: "ben" }, {});

  await expect(removal).resolves.toBeUndefined();
});

test("the sessions of an account are gone once the user has left it", async () => {
  const sessions = [buildSession({ accountId: "studio" })];
  const { client, server } = await createTestClient({ sessions });
  server.onPost().reply(204);
  server.onGet("/sessions").reply(200, buildPage([], { users: [] }));

  await leaveAccount(client, "studio", {});

  expect(client.sessions.store.getState().sessions).toEqual({});
});
