import { createUniqueEmail, defineScene, expect, readSignInCode } from "../support";
import { getRunEnvironment } from "../support/environment";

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

defineScene("sign-in-mail-unavailable", { user: null }, async (page) => {
  const message =
    "The server can't send email right now. Try again in a few minutes, and tell the person who " +
    "runs it if this continues.";
  await page.route(`${getRunEnvironment().serverUrl}/auth/code`, (route) =>
    route.fulfill({ status: 503, json: { code: "mail_unavailable", message } }),
  );
  await requestCode(page, "ana@northwind.example");
  await expect(page.getByText(message)).toBeVisible();
});

defineScene("sign-in-long-code", { user: null }, async (page) => {
  const email = createUniqueEmail();
  for (let index = 0; index < 10; index += 1) {
    await page.request.post(`${getRunEnvironment().serverUrl}/auth/code`, { data: { email } });
  }
  await requestCode(page, email);
  await page.getByRole("textbox", { name: "Code" }).fill("4930 2718 0455 9102");
  await expect(page.getByRole("alert")).toBeVisible();
});

defineScene("sign-in-name", { user: null }, async (page) => {
  const email = createUniqueEmail();
  await requestCode(page, email);
  await page.getByRole("textbox", { name: "Code" }).fill(await readSignInCode(email));
  await expect(page.getByRole("textbox", { name: "Your name" })).toBeVisible();
});
