import { buildSession } from "../../../test/factories";
import { listUsedLabels, selectListEntries, selectSessionIds } from "./sessionFilters";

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
  [{ labelId: "1" }, ["offsite", "launch"]],
  [{ labelId: "2", type: "full" }, ["launch"]],
  [{ labelId: "3" }, []],
])("filters %j select %j, most recent first", (filters, expectedIds) => {
  expect(selectSessionIds(SESSIONS, { isArchived: false, ...filters })).toEqual(expectedIds);
});

test.each([
  [[], ["offsite", "hiring", "launch"]],
  [["launch"], ["Pinned", "launch", "Recent", "offsite", "hiring"]],
  [
    ["launch", "offsite", "hiring"],
    ["Pinned", "offsite", "hiring", "launch"],
  ],
  [["move"], ["offsite", "hiring", "launch"]],
])("with %j pinned, the active list is %j", (pinnedIds, expectedEntries) => {
  const sessions = SESSIONS.map((session) => ({
    ...session,
    pinned: pinnedIds.includes(session.id),
  }));

  expect(selectListEntries(sessions, { isArchived: false })).toEqual(expectedEntries);
});

test("labels that share a name are offered once", () => {
  expect(listUsedLabels(SESSIONS).map(({ name }) => name.toLowerCase())).toEqual([
    "admin",
    "design",
  ]);
});

test.each([
  ["follows a rename", [{ id: "1", name: "Brand" }], ["labelled"]],
  ["ends when its label is deleted", [], ["labelled", "other"]],
])("the label filter %s", (_name, labels, expectedIds) => {
  const sessions = [buildSession({ id: "labelled", labels }), buildSession({ id: "other" })];

  expect(selectSessionIds(sessions, { isArchived: false, labelId: "1" })).toEqual(expectedIds);
});
