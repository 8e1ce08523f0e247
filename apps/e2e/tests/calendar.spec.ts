import type { Page } from "@playwright/test";

import { expect, getSessionLink, launchApp, test, type TestUser } from "../support";
import { fillDateField, openCalendar, selectCalendarMode } from "../support/calendar";
import { addQuickTask } from "../support/quickAdd";

const NOW = new Date("2027-03-10T18:00:00Z");

async function openLaunchSession(
  user: TestUser,
  createPhone: (user: TestUser, options: { timeZone: string }) => Promise<Page>,
) {
  const session = await user.createSession("Q3 Launch");
  const page = await createPhone(user, { timeZone: "America/Los_Angeles" });
  await page.clock.install({ time: NOW });
  await launchApp(page, getSessionLink(session));
  return { session, page };
}

async function addToSession(page: Page, name: string) {
  await page.getByRole("button", { name: "Add to session" }).click();
  await page.getByRole("dialog").getByRole("button", { name }).click();
}

async function swipeToNextPeriod(page: Page) {
  await page.mouse.move(340, 330);
  await page.mouse.down();
  await page.mouse.move(80, 330, { steps: 10 });
  await page.mouse.up();
}

test("a task due on the 12th is in the Created column and on day 12 @acceptance", async ({
  createUser,
  createPhone,
}) => {
  const { page } = await openLaunchSession(await createUser("Ann"), createPhone);

  await addToSession(page, "Task");
  await page.getByRole("button", { name: "Due", exact: true }).click();
  await page.getByRole("button", { name: "Date: Pick a date" }).click();
  await page.getByLabel("Picker date").fill("2027-03-12");
  await page.getByRole("button", { name: "Done" }).click();
  await expect(page.getByRole("button", { name: /^Due: .*12/ })).toBeVisible();
  await addQuickTask(page, "Press release");

  await page.getByRole("tab", { name: "Tasks" }).click();
  await expect(page.getByRole("group", { name: /^Created/ })).toContainText("Press release");
  await openCalendar(page);
  await page.getByRole("button", { name: "Friday, March 12, 1 task due" }).click();
  await expect(page.getByRole("button", { name: /^Press release, Due/ })).toBeVisible();
});

test("an event that ends before it starts is rejected on the field @acceptance", async ({
  createUser,
  createPhone,
}) => {
  const ann = await createUser("Ann");
  const { session, page } = await openLaunchSession(ann, createPhone);
  await addToSession(page, "Event");
  await page.getByRole("textbox", { name: "Title" }).fill("Review");
  await fillDateField(page, "Starts", "2027-03-12", "14:00");
  await fillDateField(page, "Ends", "2027-03-12", "13:00");

  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByText("The end must be after the start.")).toBeVisible();
  expect((await ann.api.get(`/sessions/${session.id}/events`)).results).toEqual([]);

  await fillDateField(page, "Ends", "2027-03-12", "15:00");
  await page.getByRole("button", { name: "Save" }).click();

  await expect(
    page.getByRole("button", { name: /^Event: Review, Friday, March 12/ }),
  ).toBeVisible();
});

test("tapping an empty slot creates an event at that time", async ({ createUser, createPhone }) => {
  const { page } = await openLaunchSession(await createUser("Ann"), createPhone);
  await openCalendar(page);
  await selectCalendarMode(page, "Week");

  await page.getByRole("button", { name: /^Add an event: Fri, Mar 12, 11\sAM$/ }).click();
  await page.getByRole("textbox", { name: "Title" }).fill("Demo");
  await page.getByRole("button", { name: "Save" }).click();

  await expect(
    page.getByRole("button", { name: /^Demo, Fri, Mar 12, 11:00\sAM – 12:00\sPM$/ }),
  ).toBeVisible();
});

test("a swipe loads the next month, and Today returns", async ({ createUser, createPhone }) => {
  const ann = await createUser("Ann");
  const { session, page } = await openLaunchSession(ann, createPhone);
  await ann.api.post(`/sessions/${session.id}/events`, {
    title: "Offsite",
    allDay: true,
    startAt: "2027-04-20T00:00Z",
    endAt: "2027-04-21T00:00Z",
  });
  await openCalendar(page);

  await swipeToNextPeriod(page);

  await expect(page.getByRole("button", { name: "Tuesday, April 20, 1 event" })).toBeInViewport();
  await page.getByRole("button", { name: "Today", exact: true }).click();
  await expect(page.getByRole("button", { name: "Wednesday, March 10, today" })).toBeInViewport();
});

test("a swipe across the day's empty slots shows the next day", async ({
  createUser,
  createPhone,
}) => {
  const { page } = await openLaunchSession(await createUser("Ann"), createPhone);
  await openCalendar(page);
  await selectCalendarMode(page, "Day");

  await swipeToNextPeriod(page);

  await expect(page.getByRole("button", { name: "Thu, Mar 11", exact: true })).toBeVisible();
});

test("a deleted event leaves a placeholder in the chat", async ({ createUser, createPhone }) => {
  const ann = await createUser("Ann");
  const { session, page } = await openLaunchSession(ann, createPhone);
  await ann.api.post(`/sessions/${session.id}/events`, {
    title: "Review",
    startAt: "2027-03-12T17:00Z",
    endAt: "2027-03-12T18:00Z",
  });
  await page.getByRole("button", { name: /^Event: Review/ }).click();

  await page.getByRole("button", { name: "More actions" }).click();
  await page.getByRole("button", { name: "Delete event" }).click();

  await expect(page.getByRole("button", { name: "This event was deleted" })).toBeVisible();
});
