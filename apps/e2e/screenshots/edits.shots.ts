import { defineScene, expect, fillField, getSessionLink, openLink, pressButton } from "../support";

const AGENDA = Array.from({ length: 12 }, (_, index) => `${index + 1}. Review plan ${index + 1}`);
const APPROVAL_FIELDS = { needsApproval: true, status: "pending" };

/** Ana opens an item of Dana's session. `createItem` resolves to the link's parameters. */
function defineSharedScene(name, createItem, runSteps) {
  let context;
  async function createUsers(createUser) {
    const dana = await createUser("Dana Kim");
    const ana = await createUser("Ana Silva");
    await ana.joinAccount(dana);
    const session = await dana.createSession("Q3 Launch");
    const grant = await dana.shareSession(session, ana, "edit");
    context = { dana, ana, session, grant };
    return ana;
  }
  defineScene(name, { user: createUsers }, async (page) => {
    const params = await createItem(context);
    await openLink(page, getSessionLink(context.session, params));
    await runSteps(page, { ...context, id: Object.values(params)[0] });
  });
}

async function createTask({ dana, ana, session }, fields = {}) {
  const description = "Three plans, yearly first.";
  const approverId = fields.needsApproval ? ana.id : undefined;
  const task = await dana.createTask(session, "Finalize pricing page", {
    description,
    approverId,
    ...fields,
  });
  return { task: task.id };
}

async function createEvent({ dana, session }) {
  const event = await dana.api.post(`/sessions/${session.id}/events`, {
    title: "Launch review",
    notes: AGENDA.join("\n"),
    startAt: "2027-07-14T13:00:00Z",
    endAt: "2027-07-14T14:00:00Z",
  });
  return { event: event.id };
}

async function saveAndWaitFor(page, text) {
  await pressButton(page, "Save");
  await expect(page.getByText(text)).toBeVisible();
}

async function editDescription(page) {
  await fillField(page, "Description", "Three plans, yearly first. Add the student plan.");
}

defineSharedScene("edit-conflict", createTask, async (page, { dana, id }) => {
  await editDescription(page);
  const description = "Three plans, yearly first. Legal wants the VAT note.";
  await dana.api.patch(`/tasks/${id}`, { description });
  await pressButton(page, "Done");
  await expect(page.getByText("Dana changed the description too")).toBeVisible();
});

defineSharedScene("edit-conflict-long", createEvent, async (page, { dana, id }) => {
  await pressButton(page, "Edit event");
  await fillField(page, "Notes", [...AGENDA, "Book the room"].join("\n"));
  await dana.api.patch(`/events/${id}`, { notes: [...AGENDA, "Invite legal"].join("\n") });
  await saveAndWaitFor(page, "Dana changed the notes too");
});

defineSharedScene("edit-conflict-schedule", createEvent, async (page, { dana, id }) => {
  await pressButton(page, "Edit event");
  await page.getByRole("switch", { name: "All day" }).click();
  const schedule = { startAt: "2027-07-12T13:00:00Z", endAt: "2027-07-12T14:00:00Z" };
  await dana.api.patch(`/events/${id}`, schedule);
  await saveAndWaitFor(page, "Dana changed the time too");
});

defineSharedScene("edit-deleted", createTask, async (page, { dana, id }) => {
  await editDescription(page);
  await dana.api.delete(`/tasks/${id}`);
  await pressButton(page, "Keep my text");
  await expect(page.getByText("Copy my text")).toBeVisible();
});

defineSharedScene("edit-level-lowered", createTask, async (page, { dana, grant }) => {
  await editDescription(page);
  await dana.api.patch(`/grants/${grant.id}`, { level: "comment" });
  await expect(page.getByText("Your access was lowered")).toBeVisible();
});

const createPendingTask = (context) => createTask(context, APPROVAL_FIELDS);

defineSharedScene("approval-reason", createPendingTask, async (page) => {
  await pressButton(page, "Reject");
  await expect(page.getByRole("textbox", { name: "Reason" })).toBeVisible();
});

defineSharedScene("approval-rejected", createPendingTask, async (page) => {
  await pressButton(page, "Reject");
  await fillField(
    page,
    "Reason",
    "The yearly price is last quarter's. Please check it with finance.",
  );
  await pressButton(page.getByRole("dialog"), "Reject");
  await expect(page.getByText("Rejected by you")).toBeVisible();
});

defineSharedScene("approval-refused", createPendingTask, async (page, { dana, id }) => {
  await expect(page.getByText("Dana asks for your approval")).toBeVisible();
  await dana.api.patch(`/tasks/${id}`, { title: "Finalize pricing page and discounts" });
  await pressButton(page, "Approve");
  await expect(page.getByText("This task changed after you opened it")).toBeVisible();
});
