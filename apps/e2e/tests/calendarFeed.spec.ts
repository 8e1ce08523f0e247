import ICAL from "ical.js";

import { expect, getButton, getSessionLink, pressButton, test } from "../support";
import { getRunEnvironment } from "../support/environment";

const YEAR = new Date().getUTCFullYear() + 1;
const RANGE = { endsAfter: `${YEAR}-01-01T00:00:00Z`, startsBefore: `${YEAR + 2}-01-01T00:00:00Z` };

/** Title, first start in UTC, rule and zone. A start without a time makes an all-day event. */
const SERIES = [
  ["Weekly in Berlin", "01-04T08:00", "FREQ=WEEKLY;BYDAY=MO,TH", "Europe/Berlin"],
  ["Just after the clock changes", "01-03T08:30", "FREQ=WEEKLY;BYDAY=SU", "America/New_York"],
  ["Fortnightly", "02-01T22:00", "FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SU;WKST=SU", "Australia/Sydney"],
  ["Until an evening", "03-01T04:00", `FREQ=DAILY;UNTIL=${YEAR}0320`, "America/Los_Angeles"],
  ["Month end", "01-31T16:00", "FREQ=MONTHLY;BYMONTHDAY=-1", "Europe/Lisbon"],
  ["Only long months", "01-31T04:00", "FREQ=MONTHLY;BYMONTHDAY=31", "Asia/Kolkata"],
  ["The 30th", "01-30T09:00", "FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1", "Europe/Dublin"],
  ["From February", "02-01T09:00", "FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1;COUNT=17", "UTC"],
  ["The 29th", "01-29", "FREQ=MONTHLY;BYMONTHDAY=28,29;BYSETPOS=-1", "UTC"],
  ["Last Friday", "01-01T12:00", "FREQ=MONTHLY;BYDAY=-1FR;COUNT=14", "UTC"],
  ["Payday", "01-28", `FREQ=MONTHLY;BYMONTHDAY=28;UNTIL=${YEAR}0928`, "Pacific/Honolulu"],
  ["Anniversary", "02-28", "FREQ=YEARLY", "Pacific/Auckland"],
];

function createSeries(user, session, [title, start, rule, timeZone]) {
  const allDay = !start.includes("T");
  const startAt = new Date(`${YEAR}-${start}${allDay ? "" : "Z"}`);
  const endAt = new Date(startAt.getTime() + (allDay ? 24 : 1) * 3_600_000);
  const body = { title, startAt, endAt, allDay, recurrence: { rule, timeZone } };
  return user.api.post(`/sessions/${session.id}/events`, body);
}

async function listApiOccurrences(user, query = {}) {
  const { results, nextCursor } = await user.api.get("/me/calendar/events", { ...RANGE, ...query });
  return results.concat(nextCursor ? await listApiOccurrences(user, { cursor: nextCursor }) : []);
}

function formatFeedTime(time) {
  return (time.isDate ? new Date(time.toString()) : time.toJSDate()).toISOString();
}

/** ical.js shares no parser, rule expander or time zone data with the server. */
function expandFeed(text) {
  const components = new ICAL.Component(ICAL.parse(text)).getAllSubcomponents("vevent");
  const isOverride = (component) => component.hasProperty("recurrence-id");
  const occurrences = [];
  for (const component of components.filter((other) => !isOverride(other))) {
    const uid = component.getFirstPropertyValue("uid");
    const exceptions = components.filter(
      (other) => isOverride(other) && other.getFirstPropertyValue("uid") === uid,
    );
    const event = new ICAL.Event(component, { exceptions });
    const iterator = event.iterator();
    for (let time = iterator.next(); time && time.year <= YEAR + 2; time = iterator.next()) {
      const { item, startDate, endDate } = event.getOccurrenceDetails(time);
      const [startAt, endAt] = [startDate, endDate].map(formatFeedTime);
      occurrences.push({ title: item.summary, startAt, endAt, allDay: startDate.isDate });
    }
  }
  return occurrences.filter(({ startAt }) => new Date(startAt) < new Date(RANGE.startsBefore));
}

function describeOccurrences(occurrences) {
  return occurrences
    .map(({ title, startAt, endAt, allDay }) => `${title} ${startAt} ${endAt} ${allDay}`)
    .sort();
}

function fetchFeed(request, url) {
  const { pathname, search } = new URL(url);
  return request.get(getRunEnvironment().serverUrl + pathname + search);
}

test("an independent library reads the feed to the occurrences that the API returns", async ({
  createUser,
  request,
}) => {
  const ana = await createUser("Ana Silva");
  const session = await ana.createSession("Studio");
  const series = await Promise.all(SERIES.map((fields) => createSeries(ana, session, fields)));
  const occurrences = await listApiOccurrences(ana);
  for (const { id } of series.slice(0, -1)) {
    const own = occurrences.filter((occurrence) => occurrence.id === id);
    const getPath = (index, scope) =>
      `/events/${id}?scope=${scope}&occurrenceDate=${own.at(index).occurrenceDate}`;
    const delay = (time) => new Date(Date.parse(time) + 2 * 86_400_000);
    await ana.api.delete(getPath(2, "this"));
    await ana.api.patch(getPath(3, "this"), {
      title: "Moved; C:\\Notes, 会议",
      startAt: delay(own[3].startAt),
      endAt: delay(own[3].endAt),
    });
    await ana.api.patch(getPath(-3, "following"), { title: "Later part" });
  }
  const { url } = await ana.api.post("/me/calendar-feed");

  const feed = await (await fetchFeed(request, url)).text();

  const expected = describeOccurrences(await listApiOccurrences(ana));
  expect(expected).toHaveLength(occurrences.length - (series.length - 1));
  expect(describeOccurrences(expandFeed(feed))).toEqual(expected);
});

test("a feed link from Profile works until it is replaced or turned off", async ({
  createUser,
  openApp,
  request,
}) => {
  const page = await openApp(await createUser("Ana Silva"));
  const getStatus = async (url) => (await fetchFeed(request, url)).status();
  async function copyLink() {
    await pressButton(page, "Copy link");
    await expect(page.getByText("Link copied")).toBeVisible();
    return page.evaluate(() => navigator.clipboard.readText());
  }
  await page.getByRole("tab", { name: "Profile" }).click();
  await pressButton(page, "Calendar feed");
  await pressButton(page, "Create my link");
  const firstUrl = await copyLink();

  await pressButton(page, "Replace link…");
  await pressButton(page.getByRole("dialog"), "Replace link");
  await expect(page.getByText("Link replaced")).toBeVisible();
  const secondUrl = await copyLink();
  expect([await getStatus(firstUrl), await getStatus(secondUrl)]).toEqual([404, 200]);

  await pressButton(page, "Turn off feed");
  await pressButton(page.getByRole("dialog"), "Turn off");
  await expect(getButton(page, "Create my link")).toBeVisible();
  expect(await getStatus(secondUrl)).toBe(404);
});

test("Add to calendar hands a series to the phone's calendar", async ({ createUser, openApp }) => {
  const ana = await createUser("Ana Silva");
  const session = await ana.createSession("Studio");
  const event = await createSeries(ana, session, SERIES[0]);
  const page = await openApp(ana, { link: getSessionLink(session, { event: event.id }) });

  await pressButton(page, "More actions");
  await pressButton(page, "Add to calendar");
  await pressButton(page, "Every date");

  await expect(page.getByTestId("calendar-banner")).toContainText("FREQ=WEEKLY;BYDAY=MO,TH");
});
