import { defineScene, expect, launchApp } from "../support";
import { getRunEnvironment } from "../support/environment";

const SESSION_ID = "3f2b8c1e-5d4a-4b6c-9e7f-0a1b2c3d4e5f";
const OTHER_SERVER_LINK = `threadwork://s/${SESSION_ID}?server=https://work.contoso.example`;

defineScene("links-not-found", { user: "Ana" }, async (page) => {
  await launchApp(page, "threadwork://s/3f2b8c1e");
  await expect(page.getByText("This link doesn't work")).toBeVisible();
});

defineScene("links-other-server", { user: "Ana" }, async (page) => {
  await launchApp(page, OTHER_SERVER_LINK);
  await expect(page.getByRole("button", { name: "Sign out and switch" })).toBeVisible();
});

defineScene("links-other-server-signed-out", { user: null }, async (page) => {
  await launchApp(page, OTHER_SERVER_LINK);
  await expect(page.getByRole("button", { name: "Use this server" })).toBeVisible();
});

defineScene("links-page", { user: null }, async (page) => {
  await page.goto(`${getRunEnvironment().serverUrl}/s/${SESSION_ID}`);
  await expect(page.getByRole("link", { name: "Open Threadwork" })).toBeVisible();
});
