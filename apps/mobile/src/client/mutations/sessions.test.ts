import { createTestClient } from "../../../test/createTestClient";
import { buildSession, SESSION_ID } from "../../../test/factories";
import { createSession, getSessionChanges, toSessionFields } from "./sessions";

const VALUES = { name: "Q3 Launch", type: "full", description: "Pricing", labelIds: ["a", "b"] };

test.each([
  [{ labelIds: ["b", "a"] }, {}],
  [{ name: "Q4" }, { name: "Q4" }],
  [{ description: "" }, { description: "" }],
  [{ labelIds: ["a"] }, { labelIds: ["a"] }],
])("the edit %j sends %j", (edit, expectedChanges) => {
  expect(getSessionChanges(VALUES, { ...VALUES, ...edit })).toEqual(expectedChanges);
});

test("a create that is repeated after a timeout saves the name typed since", async () => {
  const { client, server } = await createTestClient();
  server.onPost("/sessions").reply(200, buildSession({ name: "First attempt" }));
  server
    .onPatch(`/sessions/${SESSION_ID}`)
    .reply(200, buildSession({ name: "Second", revision: 9 }));

  await createSession(client, {
    id: SESSION_ID,
    ...toSessionFields(buildSession({ name: "Second" })),
  });

  expect(client.sessions.getSession(SESSION_ID).name).toBe("Second");
});
