import { expect, goOffline, test } from "../support";

test("a signed-in user can start the app with no network", async ({ createUser, openApp }) => {
  const page = await openApp(await createUser("Ann"));
  await expect(page.getByRole("tab", { name: "Sessions" })).toBeVisible();

  await goOffline(page);
  await page.reload();

  await expect(page.getByRole("tab", { name: "Sessions" })).toBeVisible();
});

test("the preview's test login signs in without a code", async ({ api, openApp }) => {
  await api.post("/dev/signin", { email: "ana@northwind.example" });
  const page = await openApp(null);

  await page.getByRole("button", { name: "Use a test login" }).click();
  await page.getByRole("radio", { name: "ana@northwind.example" }).click();

  await expect(page.getByRole("textbox", { name: "Your name" })).toBeVisible();
});
