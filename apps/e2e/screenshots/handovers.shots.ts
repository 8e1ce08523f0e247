import { defineScene, expect, fillField, getButton, pressButton } from "../support";
import { chooseSuccessor, openMemberRemoval } from "../support/handovers";

async function openRemoval(page) {
  await pressButton(page, /^Account: /);
  await pressButton(page, /^Account and Teams/);
  await openMemberRemoval(page, "Ben Okafor");
}

/** Owns "Rebrand", with a colleague, an outsider of the same name, a reader and a request. */
async function createOwnerWithNamesakes(createUser) {
  const owner = await createUser("Sam Reed");
  const session = await owner.createSession("Rebrand");
  for (const [name, level] of [
    ["Zoë Adams", "edit"],
    ["Kim Lee", "read"],
  ]) {
    const member = await createUser(name);
    await member.joinAccount(owner);
    await owner.shareSession(session, member, level);
  }
  const path = `/sessions/${session.id}/access-requests`;
  const request = await (await createUser("Zoe Adams")).api.post(path, { level: "comment" });
  await owner.api.patch(`/access-requests/${request.id}`, { state: "approved" });
  await (await createUser("Kim Lee")).api.post(path, { level: "edit", note: "It's me, Kim" });
  await owner.createTask(session, "Choose a typeface");
  return owner;
}

const NAMESAKES = { user: createOwnerWithNamesakes, session: "Rebrand" };
const PREVIEW_ROUTE = "/accounts/:id/members/:id/departure";

defineScene("handover-remove", { user: "Ana" }, async (page) => {
  await openRemoval(page);
  await chooseSuccessor(page, "Chen Wei");
  await expect(getButton(page, "Remove")).toBeEnabled();
});

defineScene("handover-successors", { user: "Ana" }, async (page) => {
  await openRemoval(page);
  await pressButton(page, /^Hand over to: /);
  await expect(page.getByRole("radio", { name: "Suggested people" })).toBeVisible();
});

defineScene("handover-loading", { user: "Ana", hold: PREVIEW_ROUTE }, async (page) => {
  await openRemoval(page);
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
});

defineScene("handover-error", { user: "Ana", fail: PREVIEW_ROUTE }, async (page) => {
  await openRemoval(page);
  await expect(getButton(page, "Retry")).toBeVisible();
});

defineScene("handover-transfer", NAMESAKES, async (page) => {
  await pressButton(page, "Share");
  await pressButton(page, "Transfer ownership");
  await expect(page.getByRole("radio", { name: "Zoë Adams" })).toBeVisible();
});

defineScene("namesakes-sharing", NAMESAKES, async (page) => {
  await pressButton(page, "Share");
  await expect(getButton(page, "Approve Kim Lee")).toBeVisible();
});

defineScene("namesakes-approve-outsider", NAMESAKES, async (page) => {
  await pressButton(page, "Share");
  await pressButton(page, "Approve Kim Lee");
  await expect(page.getByText("whole history")).toBeVisible();
});

defineScene("namesakes-mention", NAMESAKES, async (page) => {
  await page.getByRole("textbox", { name: "Message" }).pressSequentially("@zo");
  await expect(getButton(page, /^Mention Zoë Adams/)).toBeVisible();
});

defineScene("session-new-shared", { user: "Ana" }, async (page) => {
  await pressButton(page, /^New( session)?$/);
  await fillField(page, "Name", "Spring campaign");
  await pressButton(page, "Share with: Only me");
  await page.getByRole("checkbox", { name: /^Design/ }).click();
  await page.getByRole("checkbox", { name: "Ben Okafor" }).click();
  await pressButton(page, "Done");
  await expect(getButton(page, "Share with: Design, Ben Okafor")).toBeVisible();
});
