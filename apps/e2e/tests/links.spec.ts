import type { Page } from "@playwright/test";

import {
  createUniqueEmail,
  expect,
  getSessionLink,
  launchApp,
  openLink,
  signInWithEmail,
  test,
} from "../support";

const OTHER_SERVER_URL = "https://other.test";
const OTHER_SERVER_LINK = `threadwork://s/3f2b8c1e-5d4a-4b6c-9e7f-0a1b2c3d4e5f?server=${OTHER_SERVER_URL}`;

/** Mocks the other server inside the browser. Returns the requests' Authorization headers. */
async function mockOtherServer(page: Page) {
  const authorizations = [];
  await page.route(`${OTHER_SERVER_URL}/**`, (route) => {
    authorizations.push(route.request().headers().authorization);
    return route.fulfill({ json: { service: "threadwork", status: "ok" } });
  });
  return authorizations;
}

function goBack(page: Page) {
  return page.getByRole("button", { name: "Back", exact: true }).click();
}

test("a link that launches a signed-out app opens after sign-in", async ({
  createUser,
  openApp,
}) => {
  const ann = await createUser("Ann");
  const session = await ann.createSession("Q3 Launch");
  const task = await ann.createTask(session, "Write copy");
  const page = await openApp(null, { link: getSessionLink(session, { task: task.id }) });

  await signInWithEmail(page, ann.me.email);

  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("Write copy");
});

test("a new user's link leads through the name step to one Request Access", async ({
  createUser,
  openApp,
}) => {
  const ann = await createUser("Ann");
  const session = await ann.createSession("Q3 Launch");
  const task = await ann.createTask(session, "Write copy");
  const page = await openApp(null, { link: getSessionLink(session, { task: task.id }) });

  await signInWithEmail(page, createUniqueEmail());
  await page.getByRole("textbox", { name: "Your name" }).fill("Chen");
  await page.getByRole("button", { name: "Continue" }).click();

  await expect(page.getByRole("button", { name: "Request access" })).toBeVisible();
  await goBack(page);
  await expect(page.getByText("No sessions yet")).toBeVisible();
});

test("Back from a linked item leads to its session, then the list", async ({
  createUser,
  openApp,
}) => {
  const ann = await createUser("Ann");
  const session = await ann.createSession("Q3 Launch");
  const task = await ann.createTask(session, "Write copy");
  const page = await openApp(ann, { link: getSessionLink(session, { task: task.id }) });
  await expect(page.getByRole("textbox", { name: "Title" })).toBeVisible();

  await goBack(page);
  await expect(page.getByRole("tab", { name: "Chat" })).toBeVisible();
  await goBack(page);

  await expect(page.getByRole("tab", { name: "Sessions" })).toBeVisible();
});

test("a link asks before it discards a form", async ({ createUser, openApp }) => {
  const ann = await createUser("Ann");
  const session = await ann.createSession("Q3 Launch");
  const otherSession = await ann.createSession("Website");
  const { id } = await ann.api.post(`/sessions/${session.id}/checklists`, { title: "Press kit" });
  const page = await openApp(ann, { link: getSessionLink(session, { checklist: id }) });
  await page.getByRole("textbox", { name: "Title" }).fill("Press kit for May");

  await openLink(page, getSessionLink(otherSession));
  await page.getByRole("button", { name: "Discard", exact: true }).click();

  await expect(page.getByRole("heading", { name: "Website" })).toBeVisible();
});

test("a link to a deleted task says so", async ({ createUser, openApp }) => {
  const ann = await createUser("Ann");
  const session = await ann.createSession("Q3 Launch");
  const task = await ann.createTask(session, "Write copy");
  await ann.api.delete(`/tasks/${task.id}`);

  const page = await openApp(ann, { link: getSessionLink(session, { task: task.id }) });

  await expect(page.getByRole("heading", { name: "This task was deleted" })).toBeVisible();
});

test("a malformed link shows the not-found screen", async ({ createUser, openApp }) => {
  const page = await openApp(await createUser("Ann"), { link: "threadwork://s/3f2b8c1e" });

  await expect(page.getByText("This link doesn't work")).toBeVisible();
});

test("switching to a link's server sends it no token", async ({ createUser, createPhone }) => {
  const page = await createPhone(await createUser("Ann"));
  const authorizations = await mockOtherServer(page);
  await launchApp(page, OTHER_SERVER_LINK);

  await page.getByRole("button", { name: "Sign out and switch" }).click();
  await page.getByRole("button", { name: "Continue with email" }).click();

  await expect(page.getByText("Signing in to other.test")).toBeVisible();
  expect(authorizations).toEqual([undefined]);
});

test("a signed-out user is offered the link's server", async ({ createPhone }) => {
  const page = await createPhone(null);
  await mockOtherServer(page);
  await launchApp(page, OTHER_SERVER_LINK);

  await page.getByRole("button", { name: "Use this server" }).click();

  await expect(page.getByText("Signing in to other.test")).toBeVisible();
});
