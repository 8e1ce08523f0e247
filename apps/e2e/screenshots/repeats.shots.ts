import type { Page } from "@playwright/test";

import { defineScene, expect, getButton, pressButton } from "../support";

const LAUNCH = { user: "Ana", session: "Q3 Launch" } as const;

async function openRepeatingTask(page: Page) {
  await page.getByRole("tab", { name: "Tasks", exact: true }).click();
  await pressButton(page.getByRole("group", { name: "Created" }), /Schedule the newsletter/);
  await expect(getButton(page, /^Repeat: Every 2 weeks/)).toBeVisible();
}

async function openPicker(page: Page) {
  await openRepeatingTask(page);
  await pressButton(page, /^Repeat: /);
  await expect(page.getByRole("radio", { name: "Every day" })).toBeVisible();
}

async function openCustomSheet(page: Page) {
  await openPicker(page);
  await pressButton(page, "Custom…");
  await expect(getButton(page, "Ends: Never")).toBeVisible();
}

async function chooseOption(page: Page, field: string, option: string) {
  await pressButton(page, new RegExp(`^${field}: `));
  await page.getByRole("radio", { name: option, exact: true }).click();
  await expect(page.getByRole("dialog", { name: field, exact: true })).toBeHidden();
  await expect(getButton(page, `${field}: ${option}`)).toBeVisible();
}

defineScene("repeat-task", LAUNCH, openRepeatingTask);

defineScene("repeat-picker", LAUNCH, openPicker);

defineScene("repeat-custom-weekly", LAUNCH, async (page) => {
  await openCustomSheet(page);
  await page.getByRole("checkbox", { name: "Thursday" }).click();
  await chooseOption(page, "Ends", "On a date");
});

defineScene("repeat-custom-monthly", LAUNCH, async (page) => {
  await openCustomSheet(page);
  await page
    .getByRole("tablist", { name: "Repeat by" })
    .getByRole("tab", { name: "Month" })
    .click();
  await chooseOption(page, "On", "A weekday");
  await chooseOption(page, "Ends", "After a number of times");
});
