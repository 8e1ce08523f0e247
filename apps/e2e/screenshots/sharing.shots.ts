import { defineScene, expect, getSessionLink, goOffline, openLink } from "../support";

function openSharing(page) {
  return page.getByRole("button", { name: /^\d+ (people|person)$/ }).click();
}

/** A user who owns "Garden plan" and is the only member of their account. */
async function createSoleOwner(createUser) {
  const user = await createUser("Sam Reed");
  await user.createSession("Garden plan");
  return user;
}

/** Defines a scene of a non-member whose access request has `state`, or who has no request. */
function defineRequestScene(name, state, expectedText) {
  let session;
  async function createRequester(createUser) {
    const [owner, user] = [await createUser("Sam Reed"), await createUser("Noor Aziz")];
    session = await owner.createSession("Garden plan");
    if (!state) return user;
    const request = await user.api.post(`/sessions/${session.id}/access-requests`, {
      level: "edit",
    });
    if (state !== "pending") await owner.api.patch(`/access-requests/${request.id}`, { state });
    return user;
  }
  defineScene(name, { user: createRequester }, async (page) => {
    await expect(page.getByText("No sessions yet")).toBeVisible();
    await openLink(page, getSessionLink(session));
    await expect(page.getByText(expectedText)).toBeVisible();
  });
}

defineScene("sharing", { user: "Ana", session: "Q3 Launch" }, async (page) => {
  await openSharing(page);
  await expect(page.getByRole("button", { name: "Approve Gaël Moreau" })).toBeVisible();
});

defineScene("sharing-teams", { user: "Ana", session: "Brand refresh" }, async (page) => {
  await openSharing(page);
  await expect(page.getByText("Through a team or the account")).toBeVisible();
});

defineScene("sharing-add", { user: "Ana", session: "Q3 Launch" }, async (page) => {
  await openSharing(page);
  await page.getByRole("button", { name: "Add people or teams" }).click();
  await page.getByRole("checkbox", { name: "Design" }).click();
});

defineScene("sharing-archived-level", { user: "Ana", session: "Office move" }, async (page) => {
  await openSharing(page);
  await page.getByRole("button", { name: "Access for Northwind Studio" }).click();
  await expect(page.getByRole("button", { name: "Remove access" })).toBeVisible();
});

defineScene(
  "sharing-sole-owner",
  { user: createSoleOwner, session: "Garden plan" },
  async (page) => {
    await openSharing(page);
    await expect(page.getByText("Bring someone in")).toBeVisible();
  },
);

defineScene("sharing-read-only", { user: "Ben", session: "Brand refresh" }, async (page) => {
  await openSharing(page);
  await expect(page.getByText("Who has access")).toBeVisible();
});

defineScene("sharing-offline", { user: "Ana", session: "Q3 Launch" }, async (page) => {
  await openSharing(page);
  await expect(page.getByText("Who has access")).toBeVisible();
  await goOffline(page);
  await expect(page.getByRole("button", { name: "Add people or teams" })).toBeDisabled();
});

defineScene("access-requests", { user: "Ana" }, async (page) => {
  await page.getByRole("button", { name: /access requests?$/ }).click();
  await expect(page.getByRole("button", { name: "Approve Gaël Moreau" })).toBeVisible();
});

async function createOwnerWithRequest(createUser) {
  const [owner, requester] = [await createUser("Sam Reed"), await createUser("Kim Lee")];
  const session = await owner.createSession("Offsite");
  await requester.api.post(`/sessions/${session.id}/access-requests`, { level: "read" });
  return owner;
}

defineScene("access-requests-empty", { user: createOwnerWithRequest }, async (page) => {
  await page.getByRole("button", { name: "1 access request" }).click();
  await page.getByRole("button", { name: "Approve Kim Lee" }).click();
  await page.getByRole("button", { name: "Give Read access" }).click();
  await expect(page.getByText("No requests waiting")).toBeVisible();
});

defineRequestScene("request-access", undefined, "You need access");
defineRequestScene("request-access-pending", "pending", "Request sent");
defineRequestScene("request-access-denied", "denied", "Request denied");
