import { expect, type Page } from "@playwright/test";

export async function openCalendar(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "Calendar" }).click();
  const modeControl = page
    .getByRole("tab", { name: "Agenda" })
    .or(page.getByRole("button", { name: /^View: (Agenda|Month|Week|Day)$/ }));
  await expect(modeControl).toBeVisible();
}

/** The modes are tabs on a wide phone, and a menu on a narrow one. */
export async function selectCalendarMode(
  page: Page,
  mode: "Agenda" | "Month" | "Week" | "Day",
): Promise<void> {
  const menuButton = page.getByRole("button", { name: /^View: / });
  if (await menuButton.isVisible()) await menuButton.click();
  const option = page.getByRole("tab", { name: mode }).or(page.getByRole("radio", { name: mode }));
  await option.click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

/** Sets the DateTimeField named `label`. `date` is yyyy-mm-dd and `time` is hh:mm. */
export async function fillDateField(
  page: Page,
  label: string,
  date: string,
  time?: string,
): Promise<void> {
  await page.getByRole("button", { name: new RegExp(`^${label}: `) }).click();
  await page.getByLabel("Picker date").fill(date);
  if (time) await page.getByLabel("Picker time").fill(time);
  await page.getByRole("button", { name: "Done" }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
}
