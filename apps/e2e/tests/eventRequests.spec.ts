import type { Page } from "@playwright/test";

import { expect, getButton, getSessionLink, launchApp, test } from "../support";

/** Longer than every delay before a refetch, and than the reminders' own. */
const SETTLE_MS = 3000;
const MAX_SYNC_INTERVAL_MS = 120_000;

/** Lists the API requests that `page` makes from now on, except the periodic sync check. */
async function recordRequests(page: Page): Promise<string[]> {
  await page.waitForTimeout(SETTLE_MS);
  const requests: string[] = [];
  page.on("request", (request) => {
    const { pathname } = new URL(request.url());
    const isApiRequest = ["xhr", "fetch"].includes(request.resourceType());
    if (isApiRequest && pathname !== "/sync") requests.push(`${request.method()} ${pathname}`);
  });
  return requests;
}

test("a phone shows a colleague's work without a request", async ({ createUser, openApp }) => {
  const ann = await createUser("Ann");
  const ben = await createUser("Ben");
  const session = await ann.createSessionWith(ben, "Q3 Launch", "edit");
  await ben.api.post("/notifications/read", {});
  await ben.api.patch(`/sessions/${session.id}/preferences`, { notify: "all" });
  const annPage = await openApp(ann, { link: getSessionLink(session) });
  const benPage = await openApp(ben);
  // The sync checks at launch make a list that is hidden by then reload when it is shown again.
  await benPage.waitForTimeout(SETTLE_MS);
  await benPage.getByRole("tab", { name: "Notifications" }).click();
  await benPage.getByRole("tab", { name: "My Tasks" }).click();
  const requests = await recordRequests(benPage);

  const ownTask = await ann.createTask(session, "Lock pricing", { assigneeId: ann.id });
  await ann.api.patch(`/tasks/${ownTask.id}`, { status: "completed" });
  await ann.createTask(session, "Send the deck", { assigneeId: ben.id });
  await annPage.getByRole("textbox", { name: "Message" }).fill("Pricing is locked");
  await getButton(annPage, "Send").click();

  await expect(getButton(benPage, /^Send the deck/)).toBeVisible();
  await benPage.getByRole("tab", { name: "Notifications" }).click();
  await expect(getButton(benPage, /Ann assigned you a task/)).toBeVisible();
  await expect(getButton(benPage, /Ann wrote in Q3 Launch.*Pricing is locked/)).toBeVisible();
  const { badgeCount } = await ben.api.get("/notifications");
  await expect(benPage.getByRole("tab", { name: "Notifications" })).toContainText(`${badgeCount}`);
  await benPage.getByRole("tab", { name: "Sessions" }).click();
  await expect(benPage.getByText("1/2")).toBeVisible();
  await benPage.waitForTimeout(SETTLE_MS);
  expect(requests).toEqual([]);
});

test("an open chat only reports its read marker, less often than messages arrive", async ({
  createUser,
  openApp,
}) => {
  const ann = await createUser("Ann");
  const ben = await createUser("Ben");
  const session = await ann.createSessionWith(ben, "Lunch", "edit", { type: "chat" });
  const benPage = await openApp(ben, { link: getSessionLink(session) });
  await expect(benPage.getByRole("textbox", { name: "Message" })).toBeVisible();
  const requests = await recordRequests(benPage);
  const bodies = ["Pizza?", "Or ramen?", "Noon works", "Meet downstairs", "Leaving now"];

  for (const body of bodies) {
    await ann.sendMessage(session, body);
    await expect(benPage.getByText(body).filter({ visible: true }).last()).toBeVisible();
  }

  const fetchUnreadCount = async () => (await ben.findSession("Lunch")).unreadCount;
  await expect.poll(fetchUnreadCount, { timeout: 15_000 }).toBe(0);
  expect([...new Set(requests)]).toEqual([`POST /sessions/${session.id}/read`]);
  expect(requests.length).toBeLessThan(bodies.length);
});

test("idle screens make only the sync check", async ({ createUser, createPhone }) => {
  const ann = await createUser("Ann");
  const session = await ann.createSession("Q3 Launch");
  await ann.createTask(session, "Send the deck", { assigneeId: ann.id });
  const page = await createPhone(ann);
  // Noon, because the first check of a day refetches the lists.
  await page.clock.install({ time: new Date().setUTCHours(12) });
  await launchApp(page);
  for (const name of ["My Tasks", "Notifications", "Sessions"]) {
    await page.getByRole("tab", { name }).click();
  }
  await getButton(page, /^Q3 Launch/).click();
  const requests = await recordRequests(page);

  const check = page.waitForResponse(/\/sync\?/);
  await page.clock.fastForward(MAX_SYNC_INTERVAL_MS);
  await check;
  await page.waitForTimeout(SETTLE_MS);

  expect(requests).toEqual([]);
});
