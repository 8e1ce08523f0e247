import { describeActivity } from "../../items/activity/describeActivity";
import { describeTaskEntry, listTimelineEntries } from "./taskActivity";

function buildEntry(revision, field, before, after) {
  return {
    id: `${revision} ${field}`,
    revision,
    actorId: "Ann",
    action: "changed",
    field,
    before,
    after,
  };
}

function listTexts(entries, approverId = null) {
  return listTimelineEntries(entries, approverId).map(
    (entry) => (describeTaskEntry(entry, (id) => id) ?? describeActivity(entry, "task")).text,
  );
}

const REQUEST_ENTRIES = [
  buildEntry(2, "status", { status: "wip" }, { status: "pending" }),
  buildEntry(2, "needs_approval", { needsApproval: false }, { needsApproval: true }),
  buildEntry(2, "approver", { approverId: null }, { approverId: "Ben" }),
  buildEntry(2, "approval", { approval: "none" }, { approval: "requested" }),
];

test("a request for approval is one line", () => {
  expect(listTexts(REQUEST_ENTRIES, "Ben")).toEqual(["asked Ben for approval"]);
});

test("a request by the approver reads as a review", () => {
  expect(listTexts(REQUEST_ENTRIES, "Ann")).toEqual(["started a review"]);
});

test("a request names the approver of its time", () => {
  const change = buildEntry(3, "approver", { approverId: "Ben" }, { approverId: "Cam" });

  expect(listTexts([...REQUEST_ENTRIES, change], "Cam")).toEqual([
    "asked Ben for approval",
    "made Cam the approver",
  ]);
});

test("an edit that cancels an approval does not read as a request", () => {
  const entry = buildEntry(4, "approval", { approval: "approved" }, { approval: "requested" });

  expect(listTexts([entry], "Ben")).toEqual([
    "changed it after its approval, so Ben has to decide again",
  ]);
});

test("a rejection is one line, with its reason", () => {
  const entries = [
    buildEntry(3, "status", { status: "pending" }, { status: "wip" }),
    buildEntry(3, "approval", {}, { approval: "rejected", approvalReason: "Too long" }),
  ];

  expect(listTexts(entries)).toEqual(["rejected it: “Too long”"]);
});

test.each([
  ["assignee", { assigneeId: null }, { assigneeId: "Ben" }, "assigned it to Ben"],
  ["assignee", { assigneeId: "Ben" }, { assigneeId: null }, "unassigned Ben"],
  ["status", { status: "completed" }, { status: "wip" }, "reopened it as Work In Progress"],
  ["section", { sectionName: "Press" }, { sectionName: null }, "took it out of Press"],
  ["schedule", { dueAt: "2027-07-07T00:00:00Z" }, { dueAt: null }, "removed the due date"],
  ["description", { description: "" }, { description: "Text" }, "added the description"],
  ["future_field", {}, {}, "changed this task"],
])("a change of %s from %j to %j reads %j", (field, before, after, expectedText) => {
  expect(listTexts([buildEntry(2, field, before, after)])).toEqual([expectedText]);
});
