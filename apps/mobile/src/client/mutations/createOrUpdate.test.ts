import { createTestClient } from "../../../test/createTestClient";
import { ACCOUNT_ID, SESSION_ID } from "../../../test/factories";
import { mockLostCreateResponse } from "../../../test/mockLostCreateResponse";
import { createFolder } from "./folders";
import { createLabel } from "./labels";
import { createSection } from "./sections";
import { createOrUpdateTask } from "./tasks";
import { createTeam } from "./teams";

const id = "00000000-0000-4000-8000-0000000000ff";

describe.each([
  {
    kind: "task",
    create: (client, body) => createOrUpdateTask(client, SESSION_ID, body),
    fields: { title: "Call Ben", dueAt: "2027-03-12T15:00:00.000Z", dueAllDay: false },
    edit: { dueAt: "2027-03-12T16:00:00.000Z" },
  },
  {
    kind: "section",
    create: (client, body) => createSection(client, SESSION_ID, body),
    fields: { name: "Desing" },
    edit: { name: "Design" },
  },
  {
    kind: "folder",
    create: (client, body) => createFolder(client, SESSION_ID, body),
    fields: { name: "Desing", parentId: null },
    edit: { name: "Design" },
  },
  {
    kind: "label",
    create: (client, body) => createLabel(client, ACCOUNT_ID, body),
    fields: { name: "Clients", color: "#1264a3" },
    edit: { color: "#e01e5a" },
  },
  {
    kind: "team",
    create: (client, body) => createTeam(client, ACCOUNT_ID, body),
    fields: { name: "Desing" },
    edit: { name: "Design" },
  },
])("$kind whose create response was lost", ({ create, fields, edit }) => {
  async function loseFirstResponse() {
    const { client, server } = await createTestClient();
    const storedItems = mockLostCreateResponse(server);
    await expect(create(client, { id, ...fields })).rejects.toMatchObject({ status: 0 });
    return { client, server, storedItems };
  }

  test("is stored once, with the values of the retry", async () => {
    const { client, storedItems } = await loseFirstResponse();

    await create(client, { id, ...fields, ...edit });

    expect([...storedItems.values()]).toMatchObject([{ id, ...fields, ...edit }]);
  });

  test("is not updated by a retry with the same values", async () => {
    const { client, server } = await loseFirstResponse();

    await create(client, { id, ...fields });

    expect(server.history.patch).toEqual([]);
  });
});
