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
  await getButton("Clear search").click();
  await expect(getButton(/^ecole$/)).toBeVisible();
});
