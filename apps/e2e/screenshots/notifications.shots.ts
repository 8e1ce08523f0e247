import type { Page } from "@playwright/test";

import { defineScene, expect, goOffline, longPress, setPermission } from "../support";

async function openFeed(page: Page) {
  await page.getByRole("tab", { name: /^Notifications/ }).click();
}

async function openSettings(page: Page) {
  await openFeed(page);
  await page.getByRole("button", { name: "Notification settings" }).click();
}

function getFirstMention(page: Page) {
  return page.getByRole("button", { name: /mentioned you/ }).first();
}

defineScene("notifications-feed", { user: "Ana" }, async (page) => {
  await openFeed(page);
  await expect(getFirstMention(page)).toBeVisible();
});

defineScene("notifications-push-prompt", { user: "Ana", hasPushPrompt: true }, async (page) => {
  await expect(page.getByRole("button", { name: "Turn on push notifications" })).toBeVisible();
});

async function emulateExactAlarmSetting(page: Page) {
  await setPermission(page, "push", "granted");
  await page.evaluate(() => localStorage.setItem("fakeExactAlarmSetting", "1"));
  await page.reload();
}

defineScene("notifications-exact-alarm-prompt", { user: "Ana" }, async (page) => {
  await emulateExactAlarmSetting(page);
  await expect(page.getByText("Get reminders on time")).toBeVisible();
});

defineScene("notifications-exact-alarm-setting", { user: "Ana" }, async (page) => {
  await emulateExactAlarmSetting(page);
  await openSettings(page);
  await page.getByText("On-time reminders").scrollIntoViewIfNeeded();
});

defineScene("notifications-menu", { user: "Ana" }, async (page) => {
  await openFeed(page);
  await longPress(getFirstMention(page));
  await expect(page.getByRole("button", { name: /Open session/ })).toBeVisible();
});

defineScene("notifications-offline", { user: "Ben" }, async (page) => {
  await openFeed(page);
  await expect(getFirstMention(page)).toBeVisible();
  await goOffline(page);
  await expect(page.getByText("New notifications will arrive later.")).toBeVisible();
});

defineScene("notifications-empty", { user: (createUser) => createUser("Sam") }, async (page) => {
  await openFeed(page);
  await expect(page.getByText("No notifications yet")).toBeVisible();
});

defineScene("notifications-loading", { user: "Ana", hold: "/notifications" }, async (page) => {
  await openFeed(page);
  await expect(page.getByRole("progressbar", { name: "Loading" }).last()).toBeVisible();
});

defineScene("notifications-error", { user: "Ana", fail: "/notifications" }, async (page) => {
  await openFeed(page);
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
});

defineScene("notifications-settings", { user: "Ana" }, async (page) => {
  await openSettings(page);
  await expect(page.getByText("Push isn't set up")).toBeVisible();
});

defineScene("notifications-settings-denied", { user: "Ana" }, async (page) => {
  await setPermission(page, "push", "denied");
  await page.reload();
  await openSettings(page);
  await expect(page.getByText("Push is blocked")).toBeVisible();
});

defineScene(
  "notifications-quiet-hours",
  { user: (createUser) => createUser("Sam") },
  async (page) => {
    await openSettings(page);
    await page.getByRole("switch", { name: "Quiet hours" }).click();
    await expect(page.getByRole("button", { name: /^Until/ })).toBeVisible();
  },
);

defineScene("notifications-everyone", { user: "Ana", session: "Q3 Launch" }, async (page) => {
  await page.getByRole("textbox", { name: "Message" }).pressSequentially("Doors open at 9 @e");
  await page.getByRole("button", { name: "Mention everyone" }).scrollIntoViewIfNeeded();
});
