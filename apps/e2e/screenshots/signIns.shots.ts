import { defineScene, expect, goOffline, pressButton } from "../support";
import { getRunEnvironment } from "../support/environment";

const HOUR_MS = 3_600_000;

const createNewUser = (createUser) => createUser("Sam Rivera");

function buildSignIn(deviceName, ageHours, idleHours) {
  const formatAge = (hours) => new Date(Date.now() - hours * HOUR_MS).toISOString();
  const times = { createdAt: formatAge(ageHours), lastUsedAt: formatAge(idleHours) };
  return { id: `sign-in-${ageHours}`, deviceName, isCurrent: idleHours === 0, ...times };
}

async function openSignIns(page) {
  await page.getByRole("tab", { name: "Profile" }).click();
  await pressButton(page, "Signed-in phones");
}

/** The API cannot backdate a sign-in, so this replaces the list in the response. */
async function openSeveralSignIns(page) {
  const results = [
    buildSignIn("iPhone 16", 30, 0),
    buildSignIn("Pixel 9 Pro", 900, 3),
    buildSignIn("iPad Air 11-inch (M3)", 1500, 70),
    buildSignIn("Maximiliane's Galaxy S24 Ultra from the Lisbon office", 2500, 400),
    buildSignIn(null, 3500, 1700),
  ];
  await page.route(`${getRunEnvironment().serverUrl}/me/sign-ins?*`, (route) =>
    route.fulfill({ json: { results, nextCursor: null } }),
  );
  await openSignIns(page);
  await expect(page.getByText("Pixel 9 Pro")).toBeVisible();
}

defineScene("signed-in-phones", { user: "Ana" }, openSeveralSignIns);

defineScene("signed-in-phones-confirm", { user: "Ana" }, async (page) => {
  await openSeveralSignIns(page);
  await pressButton(page, "Sign out Pixel 9 Pro");
  await expect(page.getByText("Sign out Pixel 9 Pro?")).toBeVisible();
});

defineScene("signed-in-phones-only-one", { user: createNewUser }, async (page) => {
  await openSignIns(page);
  await expect(page.getByText("You're not signed in anywhere else.")).toBeVisible();
});

defineScene("signed-in-phones-loading", { user: "Ana", hold: "/me/sign-ins" }, openSignIns);

defineScene("signed-in-phones-error", { user: "Ana", fail: "/me/sign-ins" }, async (page) => {
  await openSignIns(page);
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
});

defineScene("signed-in-phones-offline", { user: "Ana" }, async (page) => {
  await expect(page.getByRole("tab", { name: "Profile" })).toBeVisible();
  await goOffline(page);
  await openSignIns(page);
  await expect(page.getByText("Connect to see where you're signed in.")).toBeVisible();
});
