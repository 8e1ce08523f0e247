import {
  defineScene,
  expect,
  getButton,
  getSessionLink,
  goOffline,
  openLink,
  pressButton,
} from "../support";

const ROUTE = "/me/calendar-feed";

const createNewUser = (createUser) => createUser("Sam Rivera");

async function createUserWithFeed(createUser) {
  const user = await createNewUser(createUser);
  await user.api.post(ROUTE);
  return user;
}

async function openFeed(page) {
  await page.getByRole("tab", { name: "Profile" }).click();
  await pressButton(page, "Calendar feed");
}

async function createLink(page) {
  await openFeed(page);
  await pressButton(page, "Create my link");
  await expect(getButton(page, "Copy link")).toBeVisible();
}

defineScene("calendar-feed-off", { user: createNewUser }, async (page) => {
  await openFeed(page);
  await expect(getButton(page, "Create my link")).toBeVisible();
});

defineScene("calendar-feed-on", { user: createNewUser }, createLink);

defineScene("calendar-feed-turn-off", { user: createNewUser }, async (page) => {
  await createLink(page);
  await pressButton(page, "Turn off feed");
  await expect(page.getByText("Turn off your calendar feed?")).toBeVisible();
});

defineScene("calendar-feed-from-another-phone", { user: createUserWithFeed }, async (page) => {
  await openFeed(page);
  await expect(page.getByText("This phone doesn't have the link")).toBeVisible();
});

defineScene("calendar-feed-offline", { user: createNewUser }, async (page) => {
  await createLink(page);
  await goOffline(page);
  await expect(getButton(page, "Turn off feed")).toBeDisabled();
});

defineScene("calendar-feed-loading", { user: "Ana", hold: ROUTE }, openFeed);

defineScene("calendar-feed-error", { user: "Ana", fail: ROUTE }, async (page) => {
  await openFeed(page);
  await expect(getButton(page, "Retry")).toBeVisible();
});

defineScene("add-to-calendar", { user: createNewUser }, async (page, user) => {
  const session = await user.createSession("Studio");
  const event = await user.api.post(`/sessions/${session.id}/events`, {
    title: "Stand-up",
    startAt: "2027-03-01T09:30:00Z",
    endAt: "2027-03-01T09:45:00Z",
    recurrence: { rule: "FREQ=WEEKLY;BYDAY=MO", timeZone: "UTC" },
  });
  await expect(page.getByText("Studio")).toBeVisible();
  await openLink(page, getSessionLink(session, { event: event.id }));
  await pressButton(page, "More actions");
  await pressButton(page, "Add to calendar");
  await expect(getButton(page, "Every date")).toBeVisible();
});
