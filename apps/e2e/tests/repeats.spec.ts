import { expect, fillField, getButton, getSessionLink, pressButton, test } from "../support";

test("completing a repeating task brings the next one, which takes comments", async ({
  createUser,
  openApp,
}) => {
  const ann = await createUser("Ann");
  const session = await ann.createSession("Q3 Launch");
  const due = { dueAt: "2040-01-31T00:00:00Z", dueAllDay: true };
  const task = await ann.createTask(session, "Send the invoice", due);
  const page = await openApp(ann, { link: getSessionLink(session, { task: task.id }) });

  await pressButton(page, "More");
  await pressButton(page.getByRole("dialog"), "Repeat");
  await page.getByRole("radio", { name: "Every month on the last day" }).click();
  await expect(page.getByText(/set it to repeat every month on the last day/)).toBeVisible();
  await page.getByRole("checkbox", { name: /^Complete/ }).click();
  await expect(page.getByRole("alert")).toContainText(/Next: .*(29 Feb|Feb 29)/);

  await pressButton(page, "Back");
  await page.getByRole("tab", { name: "Tasks", exact: true }).click();
  await getButton(page.getByRole("group", { name: "Created" }), /Send the invoice/).click();
  await expect(getButton(page, "Repeat: Every month on the last day")).toBeVisible();
  await fillField(page, "Comment", "Add the new rate");
  await pressButton(page, "Send");

  const { nextOccurrenceId } = await ann.api.get(`/tasks/${task.id}`);
  const fetchReplyCount = async () => (await ann.api.get(`/tasks/${nextOccurrenceId}`)).replyCount;
  await expect.poll(fetchReplyCount).toBe(1);
  await expect(page.getByText("Add the new rate").last()).toBeVisible();
});
