import { expect, getButton, getSessionLink, longPress, test } from "../support";
import { closeQuickAdd } from "../support/quickAdd";

test("a link to a message taller than the screen lands on its top", async ({
  createUser,
  openApp,
}) => {
  const ann = await createUser("Ann");
  const session = await ann.createSession("Q3 Launch");
  const lines = Array.from({ length: 100 }, (_, index) => `Line ${index}`);
  await ann.sendMessage(session, "Before");
  const message = await ann.sendMessage(session, ["**First line**", ...lines].join("\n"));
  await ann.sendMessage(session, "After");

  const page = await openApp(ann, { link: getSessionLink(session, { message: message.id }) });

  await expect(page.getByText("First line", { exact: true })).toBeInViewport({ ratio: 1 });
});

test("a toast does not cover an open sheet", async ({ createUser, openApp }) => {
  const ann = await createUser("Ann");
  const session = await ann.createSession("Q3 Launch");
  await ann.sendMessage(session, "Hello");
  const page = await openApp(ann, { link: getSessionLink(session) });
  await longPress(page.getByText("Hello", { exact: true }));
  await getButton(page, "Copy text").click();
  await expect(page.getByRole("alert")).toBeVisible();

  await longPress(page.getByText("Hello", { exact: true }));

  await expect(getButton(page, "Copy text")).toBeInViewport();
  const toast = await page.getByTestId("toast").boundingBox();
  const firstOption = await page.getByRole("dialog").getByRole("button").nth(1).boundingBox();
  expect(toast.y + toast.height).toBeLessThanOrEqual(firstOption.y);
});

test("tapping the marked date in quick add keeps its words in the title", async ({
  createUser,
  openApp,
}) => {
  const ann = await createUser("Ann");
  await ann.createSession("Q3 Launch");
  const page = await openApp(ann);
  await page.getByRole("tab", { name: "My Tasks" }).click();
  await getButton(page, "New task").click();
  const field = page.getByRole("textbox", { name: "Task" });
  await field.fill("Play Ruby Tuesday");
  const [fieldBox, markBox] = await Promise.all([
    field.boundingBox(),
    page.getByTestId("due-phrase").boundingBox(),
  ]);

  await field.tap({
    position: {
      x: markBox.x - fieldBox.x + markBox.width / 2,
      y: markBox.y - fieldBox.y + markBox.height / 2,
    },
  });

  await expect(page.getByTestId("due-phrase")).toBeHidden();
  await getButton(page, "Add task").click();
  await closeQuickAdd(page);
  await expect(page.getByRole("checkbox", { name: /Play Ruby Tuesday/ })).toBeVisible();
});

test("an editor can edit a description that has a link", async ({ createUser, openApp }) => {
  const ann = await createUser("Ann");
  const session = await ann.createSession("Q3 Launch");
  const task = await ann.createTask(session, "Write copy", { description: "example.com/pricing" });
  const page = await openApp(ann, { link: getSessionLink(session, { task: task.id }) });

  await getButton(page, "Edit description").click();
  await expect(page.getByRole("textbox", { name: "Description" })).toBeFocused();
  await page.getByRole("textbox", { name: "Description" }).fill("example.com/plans");
  await page.getByRole("textbox", { name: "Title" }).click();

  await expect(page.getByRole("link", { name: "example.com/plans" })).toBeVisible();
});

const SECOND_TAP_POINTS = {
  backdrop: { x: 195, y: 100 },
  "last option": { x: 195, y: 805 },
};

for (const [target, { x, y }] of Object.entries(SECOND_TAP_POINTS)) {
  test(`a new sheet ignores a tap on its ${target}`, async ({ createUser, openApp }) => {
    const ann = await createUser("Ann");
    const page = await openApp(ann, { link: getSessionLink(await ann.createSession("Q3 Launch")) });
    await getButton(page, "Add to session").click({ trial: true });
    await page.clock.install();
    await page.clock.pauseAt(Date.now() + 10_000);
    await getButton(page, "Add to session").click();
    await page.clock.runFor(400);

    await page.mouse.click(x, y);
    await page.clock.runFor(1_000);

    await expect(page.getByRole("dialog")).toBeVisible();
  });
}
