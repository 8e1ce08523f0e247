import type { Locator, Page } from "@playwright/test";

import type { UploadFile } from "./ApiClient";

// These functions control the preview's stand-ins for device modules, in apps/mobile/dev/fakes.

declare const threadworkFakes: { emitLink: (link: string) => void };

/** Delivers a deep link to the running app. */
export async function openLink(page: Page, link: string): Promise<void> {
  await page.evaluate((url) => threadworkFakes.emitLink(url), link);
}

/** Sets a device permission, as the system settings would. */
export async function setPermission(
  page: Page,
  name: "camera" | "push",
  status: "granted" | "denied",
): Promise<void> {
  await page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
    key: `fakePermission.${name}`,
    value: status,
  });
}

/** Presses `trigger`, and selects `files` (paths or contents) in the picker that opens. */
export async function pickFiles(trigger: Locator, files: string[] | UploadFile[]): Promise<void> {
  const [picker] = await Promise.all([trigger.page().waitForEvent("filechooser"), trigger.click()]);
  await picker.setFiles(files);
}
