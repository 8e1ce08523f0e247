import { defineScene, expect, getButton, goOffline, longPress, pressButton } from "../support";

const SESSION_COUNT = 30;

/** Creates a member of SESSION_COUNT sessions, whose newest rows show each kind of mark. */
async function createBusyUser(createUser) {
  const [ana, ben] = [await createUser("Ana Silva"), await createUser("Ben Okafor")];
  await ana.joinAccount(ben);

  async function createSharedSession(name, message, fields = {}) {
    const session = await ben.createSession(name, fields);
    await ben.shareSession(session, ana, "edit");
    await ben.sendMessage(session, message);
    return session;
  }

  for (let index = 5; index < SESSION_COUNT; index++) await ana.createSession(`Client ${index}`);
  const hiring = await ana.createSession("Hiring: iOS engineer");
  await ana.sendMessage(hiring, "Two strong candidates so far");
  await ana.api.patch(`/sessions/${hiring.id}`, { status: "on_hold" });

  const banter = await createSharedSession("Office banter", "Lunch at one?", { type: "chat" });
  await ana.api.patch(`/sessions/${banter.id}/preferences`, { notify: "none" });

  const labelFields = { name: "Marketing", color: "#7c3aed" };
  const label = await ben.api.post(`/accounts/${ben.me.accountId}/labels`, labelFields);
  const launch = await createSharedSession("Q3 Launch", "Kick-off", { labelIds: [label.id] });
  const today = `${new Date().toISOString().slice(0, 10)}T00:00:00Z`;
  for (const dueAt of ["2020-01-01T00:00:00Z", today]) {
    await ben.createTask(launch, "Book the venue", { assigneeId: ana.id, dueAt, dueAllDay: true });
  }
  await ben.createTask(launch, "Lock pricing", { status: "completed" });
  await ben.createTask(launch, "Sign off", { status: "pending", approverId: ana.id });
  await ben.api.post(`/sessions/${launch.id}/messages`, {
    body: `<@${ana.id}> the pricing page is ready`,
    mentions: [ana.id],
  });
  await ana.api.patch(`/sessions/${launch.id}/preferences`, { pinned: true });

  await createSharedSession("Website redesign", "The new photos are in");
  await ben.sendMessage(await ben.api.post("/direct-sessions", { userId: ana.id }), "Call me?");
  return ana;
}

async function openMenu(page) {
  await longPress(getButton(page, /^Q3 Launch/));
  await expect(page.getByRole("radio", { name: "Everything" })).toBeVisible();
}

defineScene("home-list", { user: createBusyUser }, async (page) => {
  await expect(getButton(page, "1 overdue")).toBeVisible();
});

defineScene("home-filter", { user: "Ana" }, async (page) => {
  await pressButton(page, "Filter");
  await pressButton(page, "Type");
  await page.getByRole("radio", { name: "Full" }).click();
  await pressButton(page, "Filter");
});

defineScene("home-menu", { user: createBusyUser }, openMenu);

defineScene("home-menu-offline", { user: "Ben" }, async (page) => {
  await expect(getButton(page, /^Q3 Launch/)).toBeVisible();
  await goOffline(page);
  await expect(page.getByText("You're offline")).toBeVisible();
  await openMenu(page);
});

defineScene("home-leave", { user: createBusyUser }, async (page) => {
  await openMenu(page);
  await pressButton(page, "Leave session");
  await expect(page.getByText("Who takes what")).toBeVisible();
});

defineScene("home-offline-tick", { user: "Ana", session: "Q3 Launch" }, async (page) => {
  await page.getByRole("tab", { name: "ToDo" }).click();
  await expect(page.getByText(/items? to do/)).toBeVisible();
  await goOffline(page);
  await page.getByRole("checkbox", { checked: false }).first().click();
  await expect(page.getByText("Ticks will send later")).toBeVisible();
});
