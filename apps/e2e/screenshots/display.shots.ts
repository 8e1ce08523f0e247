import { defineScene, expect, goOffline, pressButton, type TestUser } from "../support";
import { openCalendar, selectCalendarMode } from "../support/calendar";

const DESCRIPTION =
  "Three plans, yearly first. Copy is in docs.example.com/pricing, not in notes.md.";

/** An instant in UTC, the browser's time zone, `dayOffset` days from today. */
function getTime(dayOffset: number, hour = 0, minute = 0): string {
  const date = new Date();
  date.setUTCDate(date.getUTCDate() + dayOffset);
  date.setUTCHours(hour, minute, 0, 0);
  return date.toISOString();
}

async function createBusyWeek(createUser: (name: string) => Promise<TestUser>) {
  const user = await createUser("Sam");
  const session = await user.createSession("Conference", { description: DESCRIPTION });
  const hour = Math.min(new Date().getUTCHours(), 20);
  const events = [
    { title: "Offsite", startAt: getTime(0, hour + 1), endAt: getTime(2, hour) },
    { title: "Travel", startAt: getTime(-2, 15), endAt: getTime(0, Math.max(hour - 2, 0), 30) },
    ...["Stand-up", "Triage", "Call with Ben"].map((title, index) => ({
      title,
      startAt: getTime(0, hour, index * 15),
      endAt: getTime(0, hour, index * 15 + 15),
    })),
    ...["Code freeze", "Ann away", "Sale"].map((title) => ({
      title,
      startAt: getTime(-1),
      endAt: getTime(4),
      allDay: true,
    })),
  ];
  for (const event of events) {
    await user.api.post(`/sessions/${session.id}/events`, { ...event, notes: DESCRIPTION });
  }
  for (const title of ["Badges", "Catering", "Slides", "Signs", "Pricing page"]) {
    await user.createTask(session, title, {
      description: DESCRIPTION,
      dueAt: getTime(0),
      dueAllDay: true,
    });
  }
  return user;
}

const BUSY = { user: createBusyWeek, session: "Conference" };

for (const mode of ["Week", "Day"] as const) {
  defineScene(`calendar-busy-${mode.toLowerCase()}`, BUSY, async (page) => {
    await openCalendar(page);
    await selectCalendarMode(page, mode);
    await expect(page.getByRole("button", { name: /^Triage/ })).toBeVisible();
  });
}

defineScene("calendar-not-saved", BUSY, async (page) => {
  await expect(page.getByRole("button", { name: /^Show \d+ more$/ })).toBeVisible();
  await goOffline(page);
  await openCalendar(page);
  await selectCalendarMode(page, "Week");
  await expect(page.getByText(/not saved on your phone/)).toBeVisible();
});

defineScene("task-with-link", BUSY, async (page) => {
  await page.getByRole("tab", { name: "Tasks", exact: true }).click();
  await pressButton(page.getByRole("group", { name: "Created" }), /^Pricing page/);
  await expect(page.getByRole("link", { name: "docs.example.com/pricing" })).toBeVisible();
});

defineScene("event-with-link", BUSY, async (page) => {
  await openCalendar(page);
  await page.getByRole("button", { name: /^Code freeze/ }).click();
  await expect(page.getByRole("link", { name: "docs.example.com/pricing" })).toBeVisible();
});

defineScene("toast-above-sheet", BUSY, async (page) => {
  await pressButton(page, "Session menu");
  await page.getByRole("button", { name: "Copy link" }).click();
  await expect(page.getByRole("alert")).toBeVisible();
  await pressButton(page, "Session menu");
});
