import { expect, test } from "../support";

test("search finds each kind without accents, pages, opens a hit and remembers the query", async ({
  createUser,
  openApp,
}) => {
  const ann = await createUser("Ann");
  const session = await ann.createSession("ÉCOLE visit");
  for (let index = 1; index <= 25; index++) await ann.sendMessage(session, `École note ${index}.`);
  await ann.createTask(session, "Call the école");
  const file = { name: "École plan.pdf", mimeType: "application/pdf", buffer: Buffer.from("plan") };
  await ann.api.upload(`/sessions/${session.id}/files`, file);
  const page = await openApp(ann);
  const getButton = (name) => page.getByRole("button", { name });

  await getButton("Search everything").click();
  await page.getByRole("searchbox").fill("ecole");
  await expect(page.getByRole("heading")).toHaveText(["Sessions", "Messages", "Tasks", "Files"]);
  await expect(page.getByTestId("search-match").filter({ hasText: /^ÉCOLE$/ })).toBeVisible();

  await getButton("Call the école").click();
  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("Call the école");
  await getButton("Back").click();
  await getButton("École plan.pdf").click();
  await expect(page.getByRole("heading", { name: "École plan.pdf" }).first()).toBeVisible();
  await getButton("Back").click();

  await getButton("Show all messages").click();
  await getButton("École note 18.").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getButton("École note 1.")).toBeInViewport({ timeout: 500 });
  }).toPass();
  await getButton("École note 1.").click();
  await expect(page.getByRole("heading", { name: "ÉCOLE visit" })).toBeVisible();
  await expect(page.getByText("École note 1.").filter({ visible: true })).toBeInViewport();

  await getButton("Back").click();
  await getButton("Clear Kind").click();
  await getButton("Clear search").click();
  await expect(getButton(/^ecole$/)).toBeVisible();
});

test("words in any order find a description, an event and a subtask, and hits stay current", async ({
  createUser,
  openApp,
}) => {
  const ann = await createUser("Ann");
  const session = await ann.createSession("Offsite");
  const message = await ann.sendMessage(session, "The **contract** for Lisbon is final");
  await ann.createTask(session, "Sign the contract", { description: "The venue is in Lisbon" });
  const task = await ann.createTask(session, "Plan Lisbon");
  await ann.api.patch(`/tasks/${task.id}/subtasks`, { items: [{ text: "Read the contract" }] });
  await ann.api.post(`/sessions/${session.id}/events`, {
    title: "Contract review",
    location: "Lisbon office",
    startAt: "2030-03-04T10:00:00Z",
    endAt: "2030-03-04T11:00:00Z",
  });
  const page = await openApp(ann);
  const getButton = (name) => page.getByRole("button", { name });

  await getButton("Search everything").click();
  await page.getByRole("searchbox").fill("lisbon contract");
  await expect(page.getByRole("heading")).toHaveText(["Messages", "Tasks", "Events", "Checklists"]);
  await expect(page.getByTestId("search-match")).toHaveCount(8);

  await ann.api.patch(`/messages/${message.id}`, { body: "Porto instead" });
  await expect(page.getByRole("heading", { name: "Messages" })).toBeHidden();

  await getButton("Read the contract").click();
  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("Plan Lisbon");
  await getButton("Back").click();
  await getButton("Lisbon office").click();
  await expect(getButton("Edit event")).toBeVisible();
});
