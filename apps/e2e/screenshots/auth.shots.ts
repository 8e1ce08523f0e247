import { createUniqueEmail, defineScene, expect, readSignInCode } from "../support";

async function requestCode(page, email) {
  await page.getByRole("button", { name: "Continue with email" }).click();
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
}

defineScene("sign-in-welcome", { user: null }, async (page) => {
  await expect(page.getByRole("heading", { name: "Threadwork" })).toBeVisible();
});

defineScene("sign-in-server", { user: null }, async (page) => {
  await page.getByRole("button", { name: "Use another server" }).click();
  await page.getByRole("textbox", { name: "Server address" }).fill("ftp://example.com");
  await page.getByRole("button", { name: "Connect" }).click();
  await expect(page.getByText("Enter an address such as")).toBeVisible();
});

defineScene("sign-in-email-error", { user: null }, async (page) => {
  await requestCode(page, "ana@northwind");
  await expect(page.getByRole("alert")).toBeVisible();
});

defineScene("sign-in-code-error", { user: null }, async (page) => {
  await requestCode(page, createUniqueEmail());
  await page.getByRole("textbox", { name: "Code" }).fill("000000");
  await expect(page.getByRole("alert")).toBeVisible();
});

defineScene("sign-in-name", { user: null }, async (page) => {
  const email = createUniqueEmail();
  await requestCode(page, email);
  await page.getByRole("textbox", { name: "Code" }).fill(await readSignInCode(email));
  await expect(page.getByRole("textbox", { name: "Your name" })).toBeVisible();
});
