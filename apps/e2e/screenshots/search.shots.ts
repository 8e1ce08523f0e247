import { defineScene, expect, goOffline } from "../support";

async function enterSearchQuery(page, text, buttonName = "Search everything") {
  await page.getByRole("button", { name: buttonName }).click();
  await page.getByRole("searchbox").fill(text);
}

const expectHeading = (page, name) => expect(page.getByRole("heading", { name })).toBeVisible();

async function createMultilingualUser(createUser) {
  const user = await createUser("ليلى حداد");
  const session = await user.createSession("Budget 预算");
  await user.sendMessage(session, `${"A long preamble. ".repeat(40)}The **budget** is final.`);
  await user.sendMessage(session, "راجعت ملف budget مع الفريق صباح اليوم");
  await user.sendMessage(session, `${"下周一起讨论项目".repeat(10)}budget预算`);
  return user;
}

async function createPlanningUser(createUser) {
  const user = await createUser("Marta Reis");
  const session = await user.createSession("Spring offsite");
  await user.sendMessage(session, "The **contract** for Lisbon is final");
  await user.createTask(session, "Book the venue", {
    description: `We chose Lisbon over Porto. ${"The hall seats 80. ".repeat(20)}Legal has the contract until Friday.`,
  });
  await user.api.post(`/sessions/${session.id}/events`, {
    title: "Venue walk-through",
    location: "LX Factory, Lisbon",
    notes: "Bring the signed contract and the floor plan",
    startAt: "2030-03-04T10:00:00Z",
    endAt: "2030-03-04T11:00:00Z",
  });
  await user.api.post(`/sessions/${session.id}/checklists`, {
    title: "Before Lisbon",
    items: [{ text: "Book flights", done: true }, { text: "Print the catering contract" }],
  });
  return user;
}

defineScene("search-start", { user: "Ana" }, async (page) => {
  await enterSearchQuery(page, "");
  await expectHeading(page, "Search everything");
});

defineScene("search-recent", { user: "Ana" }, async (page) => {
  await enterSearchQuery(page, "pricing");
  await page.keyboard.press("Enter");
  await page.getByRole("searchbox").fill("Lisbon");
  await page.keyboard.press("Enter");
  await page.getByRole("button", { name: "Clear search" }).click();
  await expectHeading(page, "Recent searches");
});

defineScene("search-results", { user: "Ana" }, async (page) => {
  await enterSearchQuery(page, "launch");
  await expectHeading(page, "Messages");
});

defineScene("search-in-session", { user: "Ana", session: "Q3 Launch" }, async (page) => {
  await enterSearchQuery(page, "press", "Search in session");
  await expectHeading(page, "Tasks");
});

defineScene("search-snippets", { user: createMultilingualUser }, async (page) => {
  await enterSearchQuery(page, "budget");
  await expectHeading(page, "Messages");
});

defineScene("search-details", { user: createPlanningUser }, async (page) => {
  await enterSearchQuery(page, "lisbon contract");
  await expectHeading(page, "Tasks");
});

defineScene("search-filters-only", { user: "Ana" }, async (page) => {
  await enterSearchQuery(page, "");
  await page.getByRole("button", { name: "Kind" }).click();
  await page.getByRole("radio", { name: "Events" }).click();
  await expectHeading(page, "Events");
});

defineScene("search-person", { user: "Ana" }, async (page) => {
  await enterSearchQuery(page, "");
  await page.getByRole("button", { name: "Person" }).click();
  await expect(page.getByRole("radio", { name: "Chen Wei" })).toBeVisible();
});

defineScene("search-dates", { user: "Ana" }, async (page) => {
  await enterSearchQuery(page, "pricing");
  await page.getByRole("button", { name: "Date", exact: true }).click();
  await page.getByRole("radio", { name: "Choose dates" }).click();
  await expectHeading(page, "Dates");
});

defineScene("search-no-results", { user: "Ana" }, async (page) => {
  await enterSearchQuery(page, "Lisbon");
  await page.getByRole("button", { name: "Person" }).click();
  await page.getByRole("radio", { name: "Chen Wei" }).click();
  await page.getByRole("button", { name: "Kind" }).click();
  await page.getByRole("radio", { name: "Files" }).click();
  await expectHeading(page, "No results");
});

defineScene("search-loading", { user: "Ana", hold: "/search" }, async (page) => {
  await enterSearchQuery(page, "launch");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
});

defineScene("search-error", { user: "Ana", fail: "/search" }, async (page) => {
  await enterSearchQuery(page, "launch");
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
});

defineScene("search-offline", { user: "Ana" }, async (page) => {
  await enterSearchQuery(page, "");
  await goOffline(page);
  await page.getByRole("searchbox").fill("launch");
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
});
