import {
  defineScene,
  expect,
  failRequests,
  fillField,
  getButton,
  getSessionLink,
  goOffline,
  openLink,
  pressButton,
} from "../support";
import { createPhoto } from "../support/photos";

const SUBTASKS = ["Agree the discount", "Update the comparison table", "Check on small screens"];
const RELEASE_NOTES = {
  name: "Release v3.pdf",
  mimeType: "application/pdf",
  buffer: Buffer.alloc(240_000),
};

async function createBusyTask(page, { ana, ben, session }) {
  const section = await ana.api.post(`/sessions/${session.id}/sections`, { name: "Website" });
  const task = await ana.createTask(session, "Finalize pricing page", {
    description: "Three plans, yearly first. Copy is in docs.example.com/pricing",
    status: "wip",
    priority: "high",
    assigneeId: ben.id,
    sectionId: section.id,
    dueAt: "2027-07-07T00:00:00Z",
    dueAllDay: true,
  });
  const items = SUBTASKS.map((text, index) => ({ text, done: index === 0 }));
  await ana.api.patch(`/tasks/${task.id}/subtasks`, { items });
  await ana.api.patch(`/tasks/${task.id}`, { dueAt: "2027-07-09T00:00:00Z", dueAllDay: true });
  const replyToId = task.messageId;
  await ana.sendMessage(session, "The yearly price is right now.", { replyToId });
  for (const file of [await createPhoto(page, "Plans.jpg"), RELEASE_NOTES]) {
    await ana.api.upload(`/sessions/${session.id}/files`, file, { replyToId });
  }
  return task;
}

const createBareTask = (_page, { ana, session }) => ana.createTask(session, "Order lanyards");

/** Ben opens a task of Ana's session, in which he has `level`. */
function defineTaskScene(name, { createTask, level = "edit" }, runSteps) {
  let context;
  async function createUsers(createUser) {
    const [ana, ben] = [await createUser("Ana Silva"), await createUser("Ben Okafor")];
    await ben.joinAccount(ana);
    const session = await ana.createSession("Q3 Launch");
    await ana.shareSession(session, ben, level);
    context = { ana, ben, session };
    return ben;
  }
  defineScene(name, { user: createUsers }, async (page) => {
    const task = await createTask(page, context);
    await openLink(page, getSessionLink(context.session, { task: task.id }));
    await expect(page.getByText("Ana created this task")).toBeVisible();
    await runSteps?.(page, context);
  });
}

defineTaskScene("task-busy", { createTask: createBusyTask });

defineTaskScene("task-bare", { createTask: createBareTask });

defineTaskScene("task-comment-level", { createTask: createBusyTask, level: "comment" });

defineTaskScene("task-more", { createTask: createBareTask }, async (page) => {
  await pressButton(page, "More");
  await expect(getButton(page, "Ask for approval")).toBeInViewport({ ratio: 1 });
});

defineTaskScene("task-typing", { createTask: createBusyTask }, async (page) => {
  await pressButton(page, "Add subtask");
  await fillField(page, "Subtask 4", "Ask legal about the VAT note");
});

defineTaskScene("task-offline", { createTask: createBusyTask }, async (page) => {
  await expect(getButton(page, "Attachment Plans.jpg")).toBeVisible();
  await goOffline(page);
  await expect(getButton(page, "Add subtask")).toBeHidden();
  await page.getByRole("checkbox", { name: "Check on small screens" }).click();
});

defineTaskScene("task-todo", { createTask: createBusyTask }, async (page) => {
  await pressButton(page, "Back");
  await page.getByRole("tab", { name: "ToDo" }).click();
  await expect(getButton(page, /^Subtasks: Finalize/)).toBeVisible();
});

defineTaskScene("task-unsaved", { createTask: createBareTask }, async (page) => {
  await failRequests(page, "/tasks/:id");
  await fillField(page, "Description", "200 blue, with clips");
  await pressButton(page, "Done");
  await expect(getButton(page, "Save")).toBeVisible();
});

defineTaskScene("task-archived", { createTask: createBusyTask }, async (page, { ana, session }) => {
  await ana.api.patch(`/sessions/${session.id}`, { archived: true });
  await expect(page.getByRole("status")).toHaveText(/archived and read-only/);
});
