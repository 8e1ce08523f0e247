// Writes a row to every table and uses every enum value, through the HTTP API.
import { randomUUID } from "node:crypto";

import { getRunEnvironment } from "../support/environment";
import { createPhoto } from "../support/photos";
import { TestUser } from "../support/TestUser";

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const PHOTO_SIZE = { width: 48, height: 32 };

export function buildTextFile(name, text) {
  return { name, mimeType: "text/plain", buffer: Buffer.from(text) };
}

function getInstant(offsetMs) {
  return new Date(Date.now() + offsetMs).toISOString();
}

function getCalendarDate(dayOffset) {
  return `${getInstant(dayOffset * DAY_MS).slice(0, 10)}T00:00:00Z`;
}

async function createUsers(api, page) {
  async function createUser(email, displayName, timeZone = "UTC") {
    const user = await TestUser.signIn(api, email);
    await user.updateProfile({ displayName, timeZone });
    return user;
  }
  const ann = await createUser("ann@example.com", "Ann Lee");
  const gael = await createUser("gael@example.com", "Gaël Roux", "Europe/Paris");
  const mei = await createUser("mei@example.com", "林美", "Asia/Taipei");
  const guest = await createUser("olga@example.com", "Ольга Орлова");
  const departing = await createUser("dara@example.com", "Dara Quinn");
  for (const member of [gael, mei, departing]) await member.joinAccount(ann);

  await ann.api.patch(`/accounts/${ann.me.accountId}`, { name: "Atelier Zoë" });
  await ann.api.patch(`/accounts/${ann.me.accountId}/members/${gael.id}`, { role: "admin" });
  await gael.api.patch("/me/device", { prefs: { status_changed: false } });
  await mei.api.patch("/me/device", { pushEnabled: false });
  await page.request.put(`${getRunEnvironment().serverUrl}/me/avatar`, {
    headers: { Authorization: `Bearer ${gael.token}` },
    multipart: { file: await createPhoto(page, "avatar.jpg", PHOTO_SIZE) },
    failOnStatusCode: true,
  });
  return { ann, gael, mei, guest, departing };
}

async function createSessions({ ann, gael, mei, guest, departing }) {
  const { accountId } = ann.me;
  const label = await ann.api.post(`/accounts/${accountId}/labels`, {
    name: "Clientèle",
    color: "#1264a3",
  });
  const team = await ann.api.post(`/accounts/${accountId}/teams`, { name: "Design" });
  await ann.api.post(`/teams/${team.id}/members`, { userIds: [gael.id, departing.id] });

  const launch = await ann.createSession("Launch 🚀", {
    description: "Première in Zürich",
    labelIds: [label.id],
  });
  const hiring = await gael.createSession("Hiring", { type: "chat" });
  const archive = await ann.createSession("Old site");
  await ann.api.post(`/sessions/${launch.id}/grants`, {
    targetType: "team",
    targetId: team.id,
    level: "edit",
  });
  await ann.shareSession(launch, mei, "comment");
  await gael.shareSession(hiring, ann, "edit");
  await gael.api.post(`/sessions/${hiring.id}/grants`, {
    targetType: "account",
    targetId: accountId,
    level: "read",
  });
  await gael.api.patch(`/sessions/${hiring.id}`, { status: "on_hold" });
  await ann.api.patch(`/sessions/${archive.id}`, { status: "done", archived: true });

  const requestsPath = `/sessions/${launch.id}/access-requests`;
  for (const state of ["denied", "approved"]) {
    const request = await guest.api.post(requestsPath, { level: "read", note: "Можно?" });
    await ann.api.patch(`/access-requests/${request.id}`, { state });
  }
  await mei.api.post(requestsPath, { level: "edit", note: "請給我權限" });
  return { launch, hiring, archive };
}

async function createMessages({ ann, gael, mei, departing }, { launch, hiring }) {
  const question = await gael.sendMessage(launch, `<@${ann.id}> is the **café** booked?`, {
    mentions: [ann.id],
  });
  const reply = await ann.sendMessage(launch, "Booked for Monday", { replyToId: question.id });
  await ann.api.patch(`/messages/${reply.id}`, { body: "Booked for Tuesday\n'Chez Zoë' \\ 50%" });
  await ann.api.put(`/messages/${question.id}/pin`);
  for (const user of [ann, mei]) await user.api.put(`/messages/${question.id}/reactions/👍🏽`);
  await departing.sendMessage(launch, "مع السلامة");
  const deletedMessage = await mei.sendMessage(launch, "Wrong chat");
  await mei.api.delete(`/messages/${deletedMessage.id}`);
  await mei.api.post(`/sessions/${launch.id}/read`, { sequence: deletedMessage.sequence });
  await gael.sendMessage(hiring, "Two interviews this week");
  await ann.sendMessage(hiring, "I can do Monday");
  return { question };
}

async function createTasks({ ann, gael, mei }, launch, sourceMessage) {
  const section = await ann.api.post(`/sessions/${launch.id}/sections`, { name: "Préparation" });
  const task = await gael.createTask(launch, "Confirm the menu", {
    description: "Crème brûlée ×40",
    sectionId: section.id,
    sourceMessageId: sourceMessage.id,
    assigneeId: ann.id,
    priority: "critical",
    color: "#e01e5a",
    // Within the hour, so the reminder job creates a due_soon notification.
    dueAt: getInstant(50 * MINUTE_MS),
    dueAllDay: false,
  });
  await mei.sendMessage(launch, "素食 for six", { replyToId: task.messageId });
  await ann.createTask(launch, "Print badges", {
    assigneeId: gael.id,
    priority: "low",
    status: "blocked",
    dueAt: getCalendarDate(3),
    dueAllDay: true,
  });

  const pending = { status: "pending", needsApproval: true, approverId: ann.id };
  await gael.createTask(launch, "Sign the lease", { ...pending, priority: "high" });
  const rejected = await gael.createTask(launch, "Hire a band", pending);
  await ann.api.post(`/tasks/${rejected.id}/approval`, { approval: "rejected" });
  const approved = await gael.createTask(launch, "Order flowers", {
    ...pending,
    assigneeId: gael.id,
  });
  await ann.api.post(`/tasks/${approved.id}/approval`, { approval: "approved" });
  await gael.api.patch(`/tasks/${approved.id}`, { status: "completed" });
  return task;
}

async function createEventsAndChecklists({ ann, gael }, launch) {
  await ann.api.post(`/sessions/${launch.id}/events`, {
    title: "Répétition",
    notes: "Salle 2",
    startAt: getInstant(DAY_MS),
    endAt: getInstant(DAY_MS + 90 * MINUTE_MS),
  });
  await gael.api.post(`/sessions/${launch.id}/events`, {
    title: "Launch day",
    allDay: true,
    startAt: getCalendarDate(5),
    endAt: getCalendarDate(6),
  });
  const checklist = await ann.api.post(`/sessions/${launch.id}/checklists`, {
    title: "Packing",
    items: [{ text: "Badges" }, { text: "Banner" }, { text: "Café ☕" }],
  });
  const [doneItem, deletedItem] = checklist.items;
  await gael.api.patch(`/checklists/${checklist.id}/items/${doneItem.id}`, { done: true });
  await ann.api.patch(`/checklists/${checklist.id}`, { deletedItemIds: [deletedItem.id] });
  return { checklistId: checklist.id, item: deletedItem };
}

async function createFiles({ ann, gael }, { launch, hiring }, page) {
  const foldersPath = `/sessions/${launch.id}/folders`;
  const parent = await ann.api.post(foldersPath, { name: "Press kit" });
  const child = await ann.api.post(foldersPath, { name: "Фото", parentId: parent.id });
  const filesPath = `/sessions/${launch.id}/files`;
  const photo = await createPhoto(page, "façade.jpg", PHOTO_SIZE);
  await gael.api.upload(filesPath, photo, { folderId: child.id });
  await ann.api.upload(filesPath, buildTextFile("Отчёт 100%.txt", "Всё готово\n"));
  await gael.api.upload(`/sessions/${hiring.id}/files`, buildTextFile("empty.txt", ""));
}

/** Creates and deletes one row of each kind. Returns the requests that created them. */
async function createDeletedRows({ ann }, launch) {
  const accountPath = `/accounts/${ann.me.accountId}`;
  const sessionPath = `/sessions/${launch.id}`;
  const eventTimes = { startAt: getInstant(DAY_MS), endAt: getInstant(2 * DAY_MS) };
  const requests = [
    ["/sessions", { name: "Deleted", type: "chat" }],
    [`${accountPath}/labels`, { name: "Deleted", color: "#1264a3" }],
    [`${accountPath}/teams`, { name: "Deleted" }],
    [`${sessionPath}/grants`, { targetType: "account", targetId: ann.me.accountId, level: "read" }],
    [`${sessionPath}/sections`, { name: "Deleted" }],
    [`${sessionPath}/tasks`, { title: "Deleted" }],
    [`${sessionPath}/events`, { title: "Deleted", ...eventTimes }],
    [`${sessionPath}/checklists`, { title: "Deleted" }],
    [`${sessionPath}/folders`, { name: "Deleted" }],
  ].map(([path, body]) => ({ path, body: { id: randomUUID(), ...body } }));

  for (const { path, body } of requests) {
    await ann.api.post(path, body);
    await ann.api.delete(`/${path.split("/").at(-1)}/${body.id}`);
  }
  const file = await ann.api.upload(`${sessionPath}/files`, buildTextFile("deleted.txt", "Text"));
  await ann.api.delete(`/files/${file.id}`);
  return { deletedCreates: requests, deletedFileId: file.id };
}

/** `page` encodes the photos. */
export async function populateServer(api, page) {
  const allUsers = await createUsers(api, page);
  const sessions = await createSessions(allUsers);
  const messages = await createMessages(allUsers, sessions);
  const task = await createTasks(allUsers, sessions.launch, messages.question);
  const deletedChecklistItem = await createEventsAndChecklists(allUsers, sessions.launch);
  await createFiles(allUsers, sessions, page);
  const deletedRows = await createDeletedRows(allUsers, sessions.launch);

  const { departing, ...users } = allUsers;
  await departing.api.delete("/me");
  const deletions = { ...deletedRows, deletedChecklistItem, deletedUserToken: departing.token };
  return { users, sessions, messages, task, deletions };
}
