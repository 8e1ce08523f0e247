import { buildSession } from "../../../test/factories";
import { formatDeletionWarning } from "./deletionWarning";

test("the warning counts the user's private and shared sessions", () => {
  const warning = formatDeletionWarning([
    buildSession({ peopleCount: 1 }),
    buildSession({ peopleCount: 1, archived: true }),
    buildSession({ peopleCount: 3 }),
    buildSession({ peopleCount: 3, level: "edit" }),
  ]);

  expect(warning).toContain("2 sessions that only you can reach will be deleted");
  expect(warning).toContain("1 session that you share will pass");
});

test("the warning counts no sessions for a user who owns none", () => {
  expect(formatDeletionWarning([buildSession({ level: "read" })])).not.toMatch(/\d/);
});
