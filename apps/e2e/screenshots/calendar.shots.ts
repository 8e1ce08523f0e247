import type { Page } from "@playwright/test";

import { defineScene, expect, goOffline } from "../support";
import { fillDateField, openCalendar, selectCalendarMode } from "../support/calendar";

const LAUNCH = { user: "Ana", session: "Q3 Launch" } as const;
const EVENTS_ENDPOINT = "GET /sessions/:id/events";
const DAY_MS = 86_400_000;

/** Selects the day of the seeded review, five days from today. */
async function goToReviewDay(page: Page) {
  const day = new Date(Date.now() + 5 * DAY_MS);
  const name = day.toLocaleDateString("en-US", { month: "long", day: "numeric", timeZone: "UTC" });
  await openCalendar(page);
  if (day.getUTCMonth() !== new Date().getUTCMonth()) {
    await page.getByRole("button", { name: /^\w+ \d{4}$/ }).click();
    await page.getByRole("button", { name: "Next month" }).click();
  }
  await page
    .getByRole("button", { name: new RegExp(`day, ${name}\\b`) })
    .last()
    .click();
  await expect(page.getByRole("button", { name: /^Go \/ no-go review/ })).toBeVisible();
}

async function openReview(page: Page) {
  await goToReviewDay(page);
  await page.getByRole("button", { name: /^Go \/ no-go review/ }).click();
  await expect(page.getByRole("heading", { name: "Event" })).toBeVisible();
}

defineScene("calendar-month", LAUNCH, goToReviewDay);

for (const mode of ["Week", "Day"] as const) {
  defineScene(`calendar-${mode.toLowerCase()}`, LAUNCH, async (page) => {
    await goToReviewDay(page);
    await selectCalendarMode(page, mode);
    await page.getByRole("button", { name: /^Stand-up/ }).scrollIntoViewIfNeeded();
  });
}

defineScene("calendar-go-to-day", LAUNCH, async (page) => {
  await openCalendar(page);
  await page.getByRole("button", { name: /^\w+ \d{4}$/ }).click();
  await expect(page.getByRole("button", { name: "Next month" })).toBeInViewport();
});

defineScene("calendar-empty", { user: "Ana", session: "Brand refresh" }, async (page) => {
  await openCalendar(page);
  await expect(page.getByText("Nothing planned")).toBeVisible();
});

defineScene(
  "calendar-loading",
  { user: "Ana", session: "Brand refresh", hold: EVENTS_ENDPOINT },
  async (page) => {
    await openCalendar(page);
    await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  },
);

defineScene("calendar-error", { ...LAUNCH, fail: EVENTS_ENDPOINT }, async (page) => {
  await openCalendar(page);
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
});

defineScene("event", LAUNCH, openReview);

defineScene("event-offline", LAUNCH, async (page) => {
  await openReview(page);
  await goOffline(page);
  await expect(page.getByRole("switch", { name: "All day" })).toBeHidden();
});

defineScene("event-invalid", LAUNCH, async (page) => {
  await openCalendar(page);
  await page.getByRole("button", { name: "New event" }).click();
  await fillDateField(page, "Ends", "2020-01-06", "09:00");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("Give the event a title.")).toBeVisible();
});
