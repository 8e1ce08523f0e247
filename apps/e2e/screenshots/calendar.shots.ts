import type { Page } from "@playwright/test";

import { defineScene, expect, goOffline, pressButton, type TestUser } from "../support";
import { fillDateField, openCalendar, selectCalendarMode } from "../support/calendar";

const LAUNCH = { user: "Ana", session: "Q3 Launch" } as const;
const EVENTS_ENDPOINT = "GET /sessions/:id/events";
const MINUTE_MS = 60_000;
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
  await expect(page.getByRole("heading", { name: "Activity" })).toBeVisible();
}

async function openReviewEditor(page: Page) {
  await openReview(page);
  await pressButton(page, "Edit event");
  await expect(page.getByRole("heading", { name: "Edit event" })).toBeVisible();
}

async function openAgenda(page: Page) {
  await openCalendar(page);
  await selectCalendarMode(page, "Agenda");
}

defineScene("calendar-month", LAUNCH, goToReviewDay);

for (const mode of ["Week", "Day"] as const) {
  defineScene(`calendar-${mode.toLowerCase()}`, LAUNCH, async (page) => {
    await goToReviewDay(page);
    await selectCalendarMode(page, mode);
    await page
      .getByRole("button", { name: /^Stand-up/ })
      .first()
      .scrollIntoViewIfNeeded();
  });
}

defineScene("calendar-agenda", LAUNCH, async (page) => {
  await openAgenda(page);
  await expect(page.getByRole("heading", { name: "Overdue" })).toBeVisible();
  await expect(page.getByRole("button", { name: /^Pricing workshop/ })).toBeAttached();
});

defineScene("calendar-agenda-scrolled", LAUNCH, async (page) => {
  await openAgenda(page);
  await page.getByRole("button", { name: /^Pricing workshop/ }).hover();
  await page.mouse.wheel(0, 1100);
  await expect(page.getByRole("button", { name: "Today", exact: true })).toBeVisible();
});

defineScene("calendar-agenda-empty", { user: "Ana", session: "Brand refresh" }, async (page) => {
  await openAgenda(page);
  await expect(page.getByText("Nothing planned")).toBeVisible();
});

defineScene("calendar-agenda-error", { ...LAUNCH, fail: EVENTS_ENDPOINT }, async (page) => {
  await openAgenda(page);
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
});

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

defineScene("event-editor", LAUNCH, openReviewEditor);

defineScene("event-reminder", LAUNCH, async (page) => {
  await openReviewEditor(page);
  await page.getByRole("button", { name: /^Reminder: / }).click();
  await expect(page.getByRole("radio", { name: "No reminder" })).toBeInViewport();
});

defineScene("event-scope", LAUNCH, async (page) => {
  await openReview(page);
  await pressButton(page, "More actions");
  await pressButton(page, "Delete event");
  await expect(page.getByRole("radio", { name: /^All events/ })).toBeInViewport();
});

defineScene("event-offline", LAUNCH, async (page) => {
  await openReview(page);
  await goOffline(page);
  await expect(page.getByRole("button", { name: "Edit event" })).toBeHidden();
});

defineScene("event-invalid", LAUNCH, async (page) => {
  await openCalendar(page);
  await page.getByRole("button", { name: "New event" }).click();
  await fillDateField(page, "Ends", "2020-01-06", "09:00");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("Give the event a title.")).toBeVisible();
});

/** An archived session with many events on one day, and long and non-Latin titles. */
async function createArchivedSession(createUser: (name: string) => Promise<TestUser>) {
  const user = await createUser("Sam");
  const session = await user.createSession("Conference");
  const titles = [
    "Keynote: what we learned from moving four hundred customers to a new billing system",
    "مراجعة التصميم",
    "产品发布会彩排",
    "Lunch",
    "Workshop",
    "Panel",
  ];
  for (const [index, title] of titles.entries()) {
    const startMs = Date.now() + (index - 4) * 10 * MINUTE_MS;
    const [startAt, endAt] = [new Date(startMs), new Date(startMs + 90 * MINUTE_MS)];
    await user.api.post(`/sessions/${session.id}/events`, { title, startAt, endAt });
  }
  await user.api.patch(`/sessions/${session.id}`, { archived: true });
  return user;
}

const ARCHIVED = { user: createArchivedSession, session: "Conference" };

defineScene("calendar-archived-day", ARCHIVED, async (page) => {
  await openCalendar(page);
  await selectCalendarMode(page, "Day");
  await expect(page.getByRole("button", { name: /^\d more$/ })).toBeVisible();
});

defineScene("event-read-only", ARCHIVED, async (page) => {
  await page.getByRole("button", { name: /^Keynote/ }).click();
  await expect(page.getByRole("heading", { name: /^Keynote/ })).toBeVisible();
});

defineScene("event-and-checklist-cards", LAUNCH, async (page) => {
  await expect(page.getByRole("button", { name: /^Event: Go \/ no-go review/ })).toBeVisible();
});
