import type { Page } from "@playwright/test";

import { defineScene, expect, getButton, goOffline, pressButton } from "../support";
import type { Fixtures } from "../support/fixtures";
import { openTeamOverview } from "../support/teamOverview";

const ANA = { user: "Ana" } as const;
const OVERVIEW_ENDPOINT = "GET /me/overview";
const DAY_MS = 86_400_000;
const MEMBER_NAMES = [
  "Maximiliane Alexandra von Hohenzollern-Sigmaringen und Waldburg-Zeil-Trauchburg",
  "نور حداد",
  "王小明",
  ...["Ben Okafor", "Chen Wei", "Dana Kim", "Gaël Moreau", "Priya Nair"],
];

async function openFilledOverview(page: Page) {
  await openTeamOverview(page);
  await expect(page.getByRole("heading", { name: "People" })).toBeVisible();
}

async function openTaskList(page: Page, name: RegExp) {
  await openFilledOverview(page);
  await pressButton(page, name);
  await expect(getButton(page, "Select")).toBeVisible();
}

async function createBusyTeam(createUser: Fixtures["createUser"]) {
  const owner = await createUser("Sam Rivera");
  const session = await owner.createSession("Board meeting preparation for the third quarter");
  for (const [memberIndex, name] of MEMBER_NAMES.entries()) {
    const member = await createUser(name);
    await member.joinAccount(owner);
    await owner.shareSession(session, member, "edit");
    const tasks = Array.from({ length: Math.floor(40 / (memberIndex + 1)) }, (_, index) => ({
      id: crypto.randomUUID(),
      title: `Slide ${index + 1}`,
      assigneeId: member.id,
      dueAt: new Date(Date.now() + (index + memberIndex - 4) * DAY_MS),
    }));
    await owner.api.post(`/sessions/${session.id}/tasks/bulk`, { tasks });
  }
  return owner;
}

defineScene("team-overview", ANA, openFilledOverview);

defineScene("team-overview-busy", { user: createBusyTeam }, openFilledOverview);

defineScene("team-overview-offline", ANA, async (page) => {
  await openFilledOverview(page);
  await goOffline(page);
});

defineScene("team-overview-loading", { ...ANA, hold: OVERVIEW_ENDPOINT }, async (page) => {
  await openTeamOverview(page);
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
});

defineScene("team-overview-error", { ...ANA, fail: OVERVIEW_ENDPOINT }, async (page) => {
  await openTeamOverview(page);
  await expect(getButton(page, "Retry")).toBeVisible();
});

defineScene("team-overview-empty", { user: (createUser) => createUser("Sam") }, async (page) => {
  await openTeamOverview(page);
  await expect(page.getByRole("heading", { name: "No team tasks yet" })).toBeVisible();
});

defineScene("team-tasks-overdue", ANA, (page) => openTaskList(page, /^\d+ overdue$/));

defineScene("team-tasks-session", ANA, (page) => openTaskList(page, /^Q3 Launch/));

defineScene("team-tasks-person-selection", ANA, async (page) => {
  await openTaskList(page, /^Ben Okafor:/);
  await pressButton(page, "Select");
  await page.getByRole("checkbox", { name: /^Move the contact form/ }).click();
  await expect(page.getByText("1 selected")).toBeVisible();
});

defineScene("team-tasks-empty", ANA, async (page) => {
  await openTaskList(page, /^Dana Kim:/);
  await page.getByRole("switch", { name: /^Blocked/ }).click();
  await expect(page.getByText("Nothing is blocked")).toBeVisible();
});

defineScene("first-use-next-steps", { user: (createUser) => createUser("Sam") }, async (page) => {
  await expect(getButton(page, /^Bring in your team/)).toBeVisible();
});

defineScene(
  "first-use-other-accounts",
  {
    async user(createUser) {
      const [sam, noor] = [await createUser("Sam"), await createUser("Noor Haddad")];
      await sam.createSession("Groceries");
      await sam.joinAccount(noor);
      await noor.shareSession(await noor.createSession("Q3 Launch"), sam, "edit");
      await sam.updateProfile({ accountId: noor.me.accountId });
      return sam;
    },
  },
  (page) => expect(getButton(page, /^Groceries.*Sam/)).toBeVisible(),
);
