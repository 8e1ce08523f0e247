import type { Page } from "@playwright/test";

import { expect, fillField, getSessionLink, launchApp, pressButton, test } from "../support";
import { fillDateField, openCalendar, selectCalendarMode } from "../support/calendar";

// Far in the future, because the server chooses the next occurrence by its own clock.
const NOW = new Date("2038-03-03T18:00:00Z");
const TIME_ZONE = "America/Los_Angeles";
/** Three Mondays at 9:00, from 8 March. The clocks change on 14 March. */
const STAND_UP = {
  title: "Stand-up",
  startAt: "2038-03-08T17:00Z",
  endAt: "2038-03-08T17:15Z",
  recurrence: { rule: "FREQ=WEEKLY;BYDAY=MO;COUNT=3", timeZone: TIME_ZONE },
};

async function openAgenda({ createUser, createPhone }, event?: object) {
  const ann = await createUser("Ann");
  const session = await ann.createSession("Q3 Launch");
  if (event) await ann.api.post(`/sessions/${session.id}/events`, event);
  const page: Page = await createPhone(ann, { timeZone: TIME_ZONE });
  await page.clock.install({ time: NOW });
  await launchApp(page, getSessionLink(session));
  await openCalendar(page);
  await selectCalendarMode(page, "Agenda");
  return { ann, session, page };
}

function getRows(page: Page, name: RegExp) {
  return page.getByTestId("agenda").getByRole("button", { name });
}

async function chooseOption(page: Page, name: string) {
  await page.getByRole("radio", { name }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

async function moveSecondStandUp(page: Page, scope: string) {
  await expect(getRows(page, /^Stand-up, 9:00/)).toHaveCount(3);
  await getRows(page, /^Stand-up/)
    .nth(1)
    .click();
  await pressButton(page, "Edit event");
  await fillDateField(page, "Starts", "2038-03-16", "11:00");
  await pressButton(page, "Save");
  await chooseOption(page, scope);
  await expect(page.getByText(/^Tuesday, March 16, 11:00/)).toBeVisible();
  await expect(page.getByRole("heading", { name: "Edit event" })).toBeHidden();
  await pressButton(page, "Back");
}

test("a weekly event with one occurrence edited shows it once", async ({
  createUser,
  createPhone,
}) => {
  const { page } = await openAgenda({ createUser, createPhone }, STAND_UP);

  await moveSecondStandUp(page, "This event");

  await expect(getRows(page, /^Stand-up/)).toHaveText([/^9:00/, /^11:00/, /^9:00/]);
});

test("moving this and the following occurrences moves their weekday", async ({
  createUser,
  createPhone,
}) => {
  const { page } = await openAgenda({ createUser, createPhone }, STAND_UP);

  await moveSecondStandUp(page, "This and following events");

  await expect(page.getByTestId("agenda").getByRole("heading")).toHaveText([
    /^Today/,
    "Monday, March 8",
    "Tuesday, March 16",
    "Tuesday, March 23",
  ]);
});

test("Undo brings back a deleted occurrence", async ({ createUser, createPhone }) => {
  const { page } = await openAgenda({ createUser, createPhone }, STAND_UP);
  await getRows(page, /^Stand-up/)
    .nth(1)
    .click();
  await pressButton(page, "More actions");
  await pressButton(page, "Delete event");
  await chooseOption(page, "This event");
  await expect(getRows(page, /^Stand-up/)).toHaveCount(2);

  await pressButton(page, "Undo");

  await expect(getRows(page, /^Stand-up/)).toHaveCount(3);
});

test("a new event keeps its repeat, reminder, attendees and location", async ({
  createUser,
  createPhone,
}) => {
  const { page } = await openAgenda({ createUser, createPhone });
  await pressButton(page, "New event");
  await fillField(page, "Title", "Review");
  await page.getByRole("button", { name: /^Repeat: / }).click();
  await page.getByRole("radio", { name: /^Every day/ }).click();
  await page.getByRole("button", { name: /^Reminder: / }).click();
  await page.getByRole("radio", { name: /^15 minutes before/ }).click();
  await page.getByRole("button", { name: /^Attendees: / }).click();
  await expect(page.getByRole("checkbox", { name: /^Ann/ })).toBeChecked();
  await pressButton(page, "Done");
  await fillField(page, "Location", "12 Example Street");
  await pressButton(page, "Save");

  await getRows(page, /^Review/)
    .nth(1)
    .click();

  await expect(page.getByText(/^Thursday, March 4, /)).toBeVisible();
  await expect(page.getByText("15 minutes before")).toBeVisible();
  await expect(page.getByRole("button", { name: "Attendees: Ann" })).toBeVisible();
  await pressButton(page, "12 Example Street, Open in Maps");
  await expect(page.getByTestId("maps-banner")).toContainText("12 Example Street");
});

test("a duplicate of an occurrence is a single event", async ({ createUser, createPhone }) => {
  const { page } = await openAgenda({ createUser, createPhone }, STAND_UP);
  await getRows(page, /^Stand-up/)
    .first()
    .click();

  await pressButton(page, "More actions");
  await pressButton(page, "Duplicate");
  await fillField(page, "Title", "Planning");
  await pressButton(page, "Save");

  await expect(page.getByRole("heading", { name: "Planning" })).toBeVisible();
  await pressButton(page, "Back");
  await expect(getRows(page, /^Planning/)).toHaveCount(1);
});

test("the agenda is remembered after a restart, with overdue tasks first", async ({
  createUser,
  createPhone,
}) => {
  const { ann, session, page } = await openAgenda({ createUser, createPhone }, STAND_UP);
  await ann.createTask(session, "Send the invoice", { dueAt: "2037-11-02T17:00Z" });

  await launchApp(page, getSessionLink(session));
  await openCalendar(page);

  await expect(getRows(page, /./).first()).toHaveAccessibleName(/^Send the invoice, overdue/);
});
