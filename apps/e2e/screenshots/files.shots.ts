import {
  defineScene,
  expect,
  failRequests,
  getSessionLink,
  goOffline,
  holdRequests,
  openLink,
  pickFiles,
  setPermission,
} from "../support";
import { createPhoto, createTransparentImage } from "../support/photos";

const LAUNCH = { user: "Ana", session: "Q3 Launch" };
const UPLOAD_ENDPOINT = "POST /sessions/:id/files";
const EMPTY = {
  async user(createUser) {
    const user = await createUser("Sam Rivera");
    await user.createSession("Garden");
    return user;
  },
  session: "Garden",
};

function getButton(page, name) {
  return page.getByRole("button", { name, exact: typeof name === "string" });
}

function openView(page, name) {
  return page.getByRole("tab", { name }).click();
}

function expectHeading(page, name) {
  return expect(page.getByRole("heading", { name })).toBeVisible();
}

async function openPressKit(page) {
  await openView(page, "Files");
  await getButton(page, /^Press kit/).click();
  await expect(getButton(page, /^Logos/)).toBeVisible();
}

async function openFileLink(page, user, name) {
  const session = await user.findSession(LAUNCH.session);
  const { results } = await user.api.get(`/sessions/${session.id}/files`);
  const file = results.find((result) => result.name === name);
  await openLink(page, getSessionLink(session, { file: file.id }));
  await expectHeading(page, name);
}

/** Leaves one failed upload and one in progress. Neither reaches the server. */
async function startUploads(page, buttonName) {
  async function uploadFile(name, mimeType) {
    await getButton(page, buttonName).click();
    await pickFiles(getButton(page, "File"), [{ name, mimeType, buffer: Buffer.alloc(3e6) }]);
  }
  await failRequests(page, UPLOAD_ENDPOINT);
  await uploadFile("Source files.zip", "application/zip");
  await expect(getButton(page, /Failed – retry/)).toBeVisible();
  await holdRequests(page, UPLOAD_ENDPOINT);
  await uploadFile("Product tour.mp4", "video/mp4");
  await expect(getButton(page, "Cancel upload of Product tour.mp4")).toBeVisible();
}

async function openCamera(page) {
  await getButton(page, "Attach").click();
  await getButton(page, "Camera").click();
}

defineScene("files", LAUNCH, async (page) => {
  await openView(page, "Files");
  await expect(getButton(page, /^Press kit/)).toBeVisible();
});

defineScene("files-folder-uploads", LAUNCH, async (page) => {
  await openPressKit(page);
  await startUploads(page, "Upload");
});

defineScene("files-actions", LAUNCH, async (page) => {
  await openPressKit(page);
  await getButton(page, "Actions for Press release v3.pdf").click();
  await expect(getButton(page, "Rename")).toBeVisible();
});

defineScene("files-move", LAUNCH, async (page) => {
  await openPressKit(page);
  await getButton(page, "Actions for Press release v3.pdf").click();
  await getButton(page, "Move").click();
  await expect(page.getByRole("radio", { name: "Logos" })).toBeVisible();
});

defineScene("files-download", { ...LAUNCH, hold: "GET /files/:id" }, async (page) => {
  await openPressKit(page);
  await getButton(page, /^Press release v3/).click();
  await expect(getButton(page, "Cancel")).toBeVisible();
});

defineScene("files-offline", LAUNCH, async (page) => {
  await openPressKit(page);
  await goOffline(page);
  await expect(getButton(page, "Upload")).toBeHidden();
});

defineScene(
  "files-archived",
  {
    async user(createUser) {
      const user = await createUser("Sam Rivera");
      const path = `/sessions/${(await user.createSession("Garden")).id}`;
      await user.api.post(`${path}/folders`, { name: "خطط الحديقة" });
      const name =
        "Planting plan for the north border, with the changes agreed in March (final).pdf";
      await user.api.upload(`${path}/files`, {
        name,
        mimeType: "application/pdf",
        buffer: Buffer.alloc(9e4),
      });
      await user.api.patch(path, { archived: true });
      return user;
    },
    session: "Garden",
  },
  async (page) => {
    await openView(page, "Files");
    await expect(getButton(page, /^Actions for Planting plan/)).toBeVisible();
  },
);

for (const [view, resource, emptyTitle] of [
  ["Files", "files", "No files yet"],
  ["Media", "media", "No photos yet"],
]) {
  const endpoint = `/sessions/:id/${resource}`;

  defineScene(`${resource}-empty`, EMPTY, async (page) => {
    await openView(page, view);
    await expectHeading(page, emptyTitle);
  });

  defineScene(`${resource}-loading`, { ...EMPTY, hold: endpoint }, async (page) => {
    await openView(page, view);
    await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  });

  defineScene(`${resource}-error`, { ...EMPTY, fail: endpoint }, async (page) => {
    await openView(page, view);
    await expect(getButton(page, "Retry")).toBeVisible();
  });
}

defineScene("media", LAUNCH, async (page) => {
  await openView(page, "Media");
  await expect(getButton(page, "Photo Pricing page.jpg").locator("img")).toBeVisible();
});

defineScene("media-viewer", LAUNCH, async (page) => {
  await openView(page, "Media");
  await getButton(page, "Photo Launch poster.jpg").click();
  await expect(page.getByRole("img", { name: "Launch poster.jpg" })).toBeVisible();
});

defineScene("file-document", LAUNCH, (page, user) =>
  openFileLink(page, user, "Press release v3.pdf"),
);

defineScene("file-photo", LAUNCH, (page, user) => openFileLink(page, user, "Pricing page.jpg"));

defineScene("attach-sheet", LAUNCH, async (page) => {
  await getButton(page, "Attach").click();
  await expect(getButton(page, "Camera")).toBeVisible();
});

defineScene("attach-large-picture", LAUNCH, async (page) => {
  const plan = await createPhoto(page, "Floor plan.jpg", { width: 6000, height: 4000 });
  await getButton(page, "Attach").click();
  await pickFiles(getButton(page, "File"), [plan]);
  await expect(getButton(page, /^Send original/)).toBeVisible();
});

defineScene("attach-transparent-image", EMPTY, async (page, user) => {
  const image = await createTransparentImage(page, "Logo.png");
  const session = await user.findSession(EMPTY.session);
  await user.api.upload(`/sessions/${session.id}/files`, image);
  await expect(getButton(page, "Photo Logo.png").locator("img")).toBeVisible();
});

defineScene("avatar-transparent-image", { user: EMPTY.user }, async (page) => {
  const image = await createTransparentImage(page, "Logo.png");
  await openView(page, "Profile");
  await getButton(page, "Change photo").click();
  await pickFiles(getButton(page, "Choose a photo"), [image]);
  await expect(getButton(page, "Change photo").locator("img")).toBeVisible();
});

defineScene("files-duplicate-folder", LAUNCH, async (page) => {
  await openView(page, "Files");
  await getButton(page, "New folder").click();
  await page.getByRole("textbox", { name: "Name" }).fill("Press kit");
  await getButton(page, "Create").click();
  await expect(page.getByText(/already a folder named/)).toBeVisible();
});

defineScene("attach-uploads", { user: "Ana", session: "Offsite ideas" }, (page) =>
  startUploads(page, "Attach"),
);

defineScene("attach-cards", { user: "Ana", session: "Offsite ideas" }, async (page) => {
  await getButton(page, /^Offsite options/).scrollIntoViewIfNeeded();
  await expect(getButton(page, "Photo Lisbon.jpg").locator("img")).toBeVisible();
});

defineScene("camera", LAUNCH, async (page) => {
  await openCamera(page);
  await expect(getButton(page, "Take photo")).toBeEnabled();
});

defineScene("camera-review", LAUNCH, async (page) => {
  await openCamera(page);
  await getButton(page, "Take photo").click();
  await expect(page.getByRole("img", { name: "Your photo" })).toBeVisible();
});

defineScene("camera-denied", LAUNCH, async (page) => {
  await setPermission(page, "camera", "denied");
  await openCamera(page);
  await expect(getButton(page, "Open Settings")).toBeVisible();
});
