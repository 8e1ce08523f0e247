import { readFile, writeFile } from "node:fs/promises";

import {
  expect,
  failRequests,
  getButton,
  getSessionLink,
  launchApp,
  pickFiles,
  test,
} from "../support";
import { addOrientation6, createPhoto, inspectPhoto } from "../support/photos";

const REPORT = {
  name: "Отчёт 100%.pdf",
  mimeType: "application/pdf",
  buffer: Buffer.from("%PDF-1.4 report"),
};

async function attachFiles(page, source, files) {
  await getButton(page, "Attach").click();
  await pickFiles(getButton(page, source), files);
}

async function downloadFile(trigger) {
  const [download] = await Promise.all([trigger.page().waitForEvent("download"), trigger.click()]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

async function createFolder(page, name) {
  await getButton(page, "New folder").click();
  await page.getByRole("textbox", { name: "Name" }).fill(name);
  await getButton(page, "Create").click();
}

async function swipeBetweenPoints(page, start, end) {
  await page.mouse.move(...start);
  await page.mouse.down();
  await page.mouse.move(...end, { steps: 12 });
  await page.mouse.up();
}

async function listFiles(user, session) {
  return (await user.api.get(`/sessions/${session.id}/files`)).results;
}

test("a 60 MB file is rejected with a size message @acceptance", async ({
  createUser,
  openApp,
}, testInfo) => {
  const ann = await createUser("Ann");
  const session = await ann.createSession("Q3 Launch");
  const page = await openApp(ann, { link: getSessionLink(session) });
  const path = testInfo.outputPath("tour.mp4");
  await writeFile(path, Buffer.alloc(60 * 2 ** 20));

  await attachFiles(page, "File", [path]);

  await expect(page.getByText("“tour.mp4” is 60 MB. The limit is 50 MB.")).toBeVisible();
  expect(await listFiles(ann, session)).toEqual([]);
});

test("a photo with EXIF orientation 6 arrives upright at 1536×2048", async ({
  createUser,
  openApp,
}) => {
  const ann = await createUser("Ann");
  const session = await ann.createSession("Q3 Launch");
  const page = await openApp(ann, { link: getSessionLink(session) });
  const photo = await createPhoto(page, "IMG_1.jpg", { width: 4032, height: 3024 });

  await attachFiles(page, "Photos", [addOrientation6(photo)]);
  await getButton(page, "Photo IMG_1.jpg").click();
  const { buffer } = await downloadFile(getButton(page, "Share"));

  expect(await inspectPhoto(page, buffer)).toEqual({
    width: 1536,
    height: 2048,
    isTopRightRed: true,
  });
  expect(buffer.includes("Exif")).toBe(false);
});

test("“Send original” uploads a large picture unchanged", async ({ createUser, openApp }) => {
  const ann = await createUser("Ann");
  const session = await ann.createSession("Q3 Launch");
  const page = await openApp(ann, { link: getSessionLink(session) });
  const plan = await createPhoto(page, "Floor plan.jpg", { width: 6000, height: 4000 });

  await attachFiles(page, "File", [plan]);
  await page.getByRole("button", { name: /^Send original/ }).click();

  await expect
    .poll(() => listFiles(ann, session))
    .toMatchObject([{ width: 6000, height: 4000, sizeBytes: plan.buffer.length }]);
});

test("a thumbnail loads once its requests stop failing", async ({ createUser, openApp }) => {
  const ann = await createUser("Ann");
  const session = await ann.createSession("Q3 Launch");
  const page = await openApp(ann, { link: getSessionLink(session) });
  const stopFailing = await failRequests(page, "/files/:id/thumbnail");
  let failureCount = 0;
  page.on("response", (response) => (failureCount += Number(response.status() === 500)));
  await ann.api.upload(`/sessions/${session.id}/files`, await createPhoto(page, "IMG_1.jpg"));
  await expect.poll(() => failureCount).toBeGreaterThan(1);

  stopFailing();

  await expect(getButton(page, "Photo IMG_1.jpg").locator("img")).toHaveJSProperty(
    "naturalWidth",
    400,
  );
});

test("a failed upload survives a restart, and a retry sends it once", async ({
  createUser,
  openApp,
}) => {
  const ann = await createUser("Ann");
  const session = await ann.createSession("Q3 Launch");
  const page = await openApp(ann, { link: getSessionLink(session) });
  const stopFailing = await failRequests(page, "POST /sessions/:id/files");
  await attachFiles(page, "File", [REPORT]);
  await expect(getButton(page, /Failed – retry/)).toBeVisible();
  stopFailing();

  await launchApp(page, getSessionLink(session));
  await getButton(page, /Failed – retry/).click();

  const download = await downloadFile(getButton(page, /Отчёт 100%\.pdf.*PDF/));
  expect(download).toEqual({ name: REPORT.name, buffer: REPORT.buffer });
  expect(await listFiles(ann, session)).toHaveLength(1);
});

test("folders are created, filled, moved and deleted", async ({ createUser, openApp }) => {
  const ann = await createUser("Ann");
  const session = await ann.createSession("Q3 Launch");
  const page = await openApp(ann, { link: getSessionLink(session) });
  await page.getByRole("tab", { name: "Files" }).click();

  await createFolder(page, "Press kit");
  await createFolder(page, "Reports");
  await getButton(page, /^Reports/).click();
  await getButton(page, "Upload").click();
  await pickFiles(getButton(page, "File"), [REPORT, REPORT]);
  await expect(getButton(page, `Actions for ${REPORT.name}`)).toHaveCount(2);

  await page.getByRole("link", { name: "All files" }).click();
  await getButton(page, "Actions for Reports").click();
  await getButton(page, "Move").click();
  await expect(page.getByRole("radio")).toHaveText([/All files/, /Press kit/]);
  await page.getByRole("radio", { name: "Press kit" }).click();
  await expect(getButton(page, /^Press kit.*1 item/)).toBeVisible();

  await getButton(page, "Actions for Press kit").click();
  await getButton(page, "Delete").click();
  await expect(page.getByText("The 3 items in it will be deleted too")).toBeVisible();
  await getButton(page, "Delete").click();
  await expect(page.getByRole("heading", { name: "No files yet" })).toBeVisible();
  expect(await listFiles(ann, session)).toEqual([]);
});

test("the grid loads thumbnails only", async ({ createUser, createPhone }) => {
  const ann = await createUser("Ann");
  const session = await ann.createSession("Q3 Launch");
  const page = await createPhone(ann);
  const photo = await ann.api.upload(
    `/sessions/${session.id}/files`,
    await createPhoto(page, "a.jpg"),
  );
  const filePaths = new Set();
  page.on("request", (request) => {
    const { pathname } = new URL(request.url());
    if (pathname.startsWith("/files/")) filePaths.add(pathname);
  });

  await launchApp(page, getSessionLink(session));
  await page.getByRole("tab", { name: "Media" }).click();

  await expect(getButton(page, "Photo a.jpg").locator("img")).toBeVisible();
  expect([...filePaths]).toEqual([`/files/${photo.id}/thumbnail`]);
});

test("the viewer swipes, and keeps its photo when another arrives", async ({
  createUser,
  openApp,
}) => {
  const ann = await createUser("Ann");
  const session = await ann.createSession("Q3 Launch");
  const page = await openApp(ann, { link: getSessionLink(session) });
  const uploadPhoto = async (name) =>
    ann.api.upload(`/sessions/${session.id}/files`, await createPhoto(page, name));
  await uploadPhoto("first.jpg");
  await uploadPhoto("second.jpg");
  await getButton(page, "Photo second.jpg").click();
  await expect(page.getByText("1 of 2")).toBeVisible();

  await swipeBetweenPoints(page, [370, 420], [20, 420]);
  await expect(page.getByText("2 of 2")).toBeVisible();
  await uploadPhoto("third.jpg");

  await expect(page.getByText("3 of 3")).toBeVisible();
  await expect(page.getByRole("heading", { name: "first.jpg" })).toBeVisible();
  await expect(page.getByRole("img", { name: "first.jpg" })).toBeInViewport({ ratio: 0.9 });
});

test("a camera photo becomes the avatar", async ({ createUser, openApp }) => {
  const ann = await createUser("Ann");
  const page = await openApp(ann);
  await page.getByRole("tab", { name: "Profile" }).click();

  await getButton(page, "Change photo").click();
  await getButton(page, "Take a photo").click();
  await getButton(page, "Take photo").click();
  await getButton(page, "Use photo").click();

  await expect(getButton(page, "Change photo").locator("img")).toBeVisible();
});
