import { buildSession } from "../../../test/factories";
import { listUsedLabels, selectSessionIds } from "./sessionFilters";

const SESSIONS = [
  buildSession({
    id: "launch",
    labels: [{ id: "1", name: "Design" }],
    updatedAt: "2027-03-01T09:00:00Z",
  }),
  buildSession({
    id: "offsite",
    type: "chat",
    labels: [{ id: "2", name: "design" }],
    updatedAt: "2027-03-03T09:00:00Z",
  }),
  buildSession({ id: "hiring", status: "on_hold", updatedAt: "2027-03-02T09:00:00Z" }),
  buildSession({ id: "move", archived: true, labels: [{ id: "3", name: "Admin" }] }),
];

test.each([
  [{}, ["offsite", "hiring", "launch"]],
  [{ isArchived: true }, ["move"]],
  [{ status: "on_hold" }, ["hiring"]],
  [{ type: "chat" }, ["offsite"]],
  [{ labelName: "Design" }, ["offsite", "launch"]],
  [{ labelName: "Design", type: "full" }, ["launch"]],
  [{ labelName: "Admin" }, []],
])("filters %j select %j, most recent first", (filters, expectedIds) => {
  expect(selectSessionIds(SESSIONS, { isArchived: false, ...filters })).toEqual(expectedIds);
});

test("labels that share a name are offered once", () => {
  expect(listUsedLabels(SESSIONS).map(({ name }) => name.toLowerCase())).toEqual([
    "admin",
    "design",
  ]);
});
