import { randomUUID } from "node:crypto";

export const USER_ID = "00000000-0000-4000-8000-000000000001";
export const OTHER_USER_ID = "00000000-0000-4000-8000-000000000002";
export const ACCOUNT_ID = "00000000-0000-4000-8000-00000000000a";
export const SESSION_ID = "00000000-0000-4000-8000-00000000000b";

const CREATED_AT = "2027-03-01T09:00:00Z";

export function buildItem(fields) {
  return { id: randomUUID(), sessionId: SESSION_ID, revision: 1, ...fields };
}

export function buildUser(fields = {}) {
  return { id: OTHER_USER_ID, displayName: "Ben Okafor", avatarUrl: null, ...fields };
}

export function buildMe(fields = {}) {
  return buildUser({
    id: USER_ID,
    displayName: "Ana Silva",
    email: "ana@example.com",
    accountId: ACCOUNT_ID,
    timeZone: "UTC",
    createdAt: CREATED_AT,
    ...fields,
  });
}

export function buildSession(fields = {}) {
  return {
    id: SESSION_ID,
    accountId: ACCOUNT_ID,
    ownerId: USER_ID,
    directUserId: null,
    name: "Q3 Launch",
    description: "",
    type: "full",
    status: "active",
    archived: false,
    labels: [],
    revision: 0,
    level: "owner",
    notify: "relevant",
    pinned: false,
    peopleCount: 2,
    unreadCount: 0,
    unreadMentionSequences: [],
    readSequence: 0,
    readVersion: 0,
    lastMessage: null,
    taskCount: 0,
    completedTaskCount: 0,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...fields,
  };
}

export function buildMessage(fields = {}) {
  return buildItem({
    sequence: 1,
    authorId: OTHER_USER_ID,
    kind: "text",
    body: "Hello",
    mentions: [],
    mentionsEveryone: false,
    refId: null,
    replyTo: null,
    reactions: [],
    pinnedAt: null,
    createdAt: CREATED_AT,
    editedAt: null,
    deleted: false,
    ...fields,
  });
}

export function buildTask(fields = {}) {
  return buildItem({
    sectionId: null,
    title: "Lock pricing",
    description: "",
    assigneeId: null,
    priority: "medium",
    dueAt: null,
    dueAllDay: false,
    recurrence: null,
    nextOccurrenceId: null,
    status: "created",
    color: "#1264a3",
    boardOrder: 1024,
    needsApproval: false,
    approverId: null,
    approval: "none",
    approvalRequesterId: null,
    approvalDeciderId: null,
    approvalDecidedAt: null,
    approvalReason: "",
    contentVersion: 1,
    creatorId: USER_ID,
    messageId: randomUUID(),
    sourceMessageId: null,
    replyCount: 0,
    attachmentCount: 0,
    subtaskCount: 0,
    doneSubtaskCount: 0,
    completedAt: null,
    statusBeforeCompletion: null,
    createdAt: CREATED_AT,
    ...fields,
  });
}

export function buildChanges(fields = {}) {
  return {
    revision: 0,
    isComplete: true,
    messages: [],
    tasks: [],
    sections: [],
    events: [],
    checklists: [],
    folders: [],
    files: [],
    deletions: [],
    ...fields,
  };
}

export function buildPage(results = [], fields = {}) {
  return { results, nextCursor: null, ...fields };
}
