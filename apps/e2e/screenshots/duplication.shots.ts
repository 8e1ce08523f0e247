import { defineScene, expect, fillField, pressButton } from "../support";

async function openForm(page) {
  await pressButton(page, "Session menu");
  await pressButton(page, "Duplicate…");
  await expect(page.getByText("In the copy")).toBeVisible();
}

/** A seed user's copy would appear in the other scenes. */
async function createOrganizer(createUser) {
  const user = await createUser("Sam Rivera");
  const session = await user.createSession("Summit 2027");
  for (let index = 1; index <= 25; index += 1) {
    await user.createTask(session, `Confirm speaker ${index}`);
  }
  return user;
}

defineScene("duplicate-session", { user: "Ana", session: "Q3 Launch" }, openForm);

defineScene("duplicate-session-editor", { user: "Ben", session: "Q3 Launch" }, openForm);

defineScene(
  "duplicate-session-copy",
  { user: createOrganizer, session: "Summit 2027" },
  async (page) => {
    await openForm(page);
    await fillField(page, "Name", "Summit 2028");
    await pressButton(page, "Create");
    await expect(page.getByRole("heading", { name: "Summit 2028" })).toBeVisible();
    await expect(page.getByRole("button", { name: /Confirm speaker/ }).first()).toBeVisible();
  },
);
