import { createTestClient } from "../../../test/createTestClient";
import { LIMITS } from "../../api/generated/limits";
import { addTeamMembers } from "./teams";

test("more user ids than one request accepts are sent in batches", async () => {
  const { client, server } = await createTestClient();
  server.onPost("/teams/design/members").reply(200, {});
  const userIds = Array.from({ length: LIMITS.userIds + 1 }, (_, index) => `user-${index}`);

  await addTeamMembers(client, "design", userIds);

  const batches = server.history.post.map(({ data }) => JSON.parse(data).userIds);
  expect(batches).toEqual([userIds.slice(0, -1), userIds.slice(-1)]);
});
