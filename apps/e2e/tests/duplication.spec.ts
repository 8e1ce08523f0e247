import { expect, fillField, getSessionLink, pressButton, test } from "../support";
import { fillDateField } from "../support/calendar";

test("a session is duplicated with its people and moved dates, and the copy opens", async ({
  createUser,
  openApp,
}) => {
  const [ana, ben] = [await createUser("Ana Silva"), await createUser("Ben Okafor")];
  const session = await ana.createSessionWith(ben, "Summit 2027", "edit");
  const fields = { assigneeId: ben.id, dueAt: "2027-03-01T09:00:00Z", status: "completed" };
  await ana.createTask(session, "Book the venue", fields);
  const page = await openApp(ana, { link: getSessionLink(session) });

  await pressButton(page, "Session menu");
  await pressButton(page, "Duplicate…");
  await fillField(page, "Name", "Summit 2030");
  await fillDateField(page, "Start date", "2030-06-03");
  await page.getByRole("switch", { name: "Bring people" }).click();
  await pressButton(page, "Create");

  await expect(page.getByRole("heading", { name: "Summit 2030" })).toBeVisible();
  await expect(page.getByRole("button", { name: /Book the venue/ }).first()).toBeVisible();
  expect((await ben.api.get("/me/tasks")).results).toContainEqual(
    expect.objectContaining({ status: "created", dueAt: "2030-06-03T09:00:00.000Z" }),
  );
});
