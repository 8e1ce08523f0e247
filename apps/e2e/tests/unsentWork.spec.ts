import {
  expect,
  failRequests,
  getButton,
  getSessionLink,
  goOffline,
  goOnline,
  launchApp,
  longPress,
  pickFiles,
  pressButton,
  sendMessage,
  test,
} from "../support";

const REPORT = { name: "Report.pdf", mimeType: "application/pdf", buffer: Buffer.from("%PDF-1.4") };

async function createSessionWithSecret(createUser) {
  const [ann, ben] = [await createUser("Ann Lee"), await createUser("Ben Okafor")];
  await ben.joinAccount(ann);
  const session = await ann.createSession("Q3 Launch");
  const grant = await ann.shareSession(session, ben, "edit");
  await ann.sendMessage(session, "The budget is secret");
  return { ann, ben, session, grant, link: getSessionLink(session) };
}

async function attachReport(page) {
  await pressButton(page, "Attach");
  await pickFiles(getButton(page, "File"), [REPORT]);
}

async function listPostedBodies(user, session) {
  const { results } = await user.api.get(`/sessions/${session.id}/messages`);
  return results.filter(({ deleted }) => !deleted).map(({ body }) => body);
}

/** Queues "On the train" offline, and returns to the Session List. */
async function queueMessageOffline(page) {
  await expect(page.getByText("The budget is secret").last()).toBeVisible();
  await goOffline(page);
  await sendMessage(page, "On the train");
  await pressButton(page, "Back");
  await expect(getButton(page, /^Q3 Launch/)).toContainText("1 to send");
}

const SESSION_CHANGES = {
  archived: ({ ann, session }) => ann.api.patch(`/sessions/${session.id}`, { archived: true }),
  deleted: ({ ann, session }) => ann.api.delete(`/sessions/${session.id}`),
  unshared: ({ ann, grant }) => ann.api.delete(`/grants/${grant.id}`),
};

for (const [state, changeSession] of Object.entries(SESSION_CHANGES)) {
  test(`a message queued for a session that is then ${state} can be copied`, async ({
    createUser,
    openApp,
  }) => {
    const shared = await createSessionWithSecret(createUser);
    const page = await openApp(shared.ben, { link: shared.link });
    await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
    await queueMessageOffline(page);

    await changeSession(shared);
    await goOnline(page);
    await expect(getButton(page, /^Q3 Launch/)).toBeHidden();
    await launchApp(page);
    await pressButton(page, "Review");
    await pressButton(page, "Copy");

    await expect(page.getByText("Q3 Launch").filter({ visible: true })).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe("On the train");
  });
}

test("a lost session leaves only its name and the user's words on the phone", async ({
  createUser,
  openApp,
}) => {
  const shared = await createSessionWithSecret(createUser);
  const page = await openApp(shared.ben, { link: shared.link });
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain("The budget is secret");
  await queueMessageOffline(page);

  await SESSION_CHANGES.unshared(shared);
  await goOnline(page);

  await expect.poll(readStorage).not.toContain("The budget is secret");
  expect(await readStorage()).toContain("On the train");
});

const SESSION_RETURNS = {
  deleted: ({ ann, session }) => ann.api.post(`/trash/${session.id}/restore`),
  unshared: ({ ann, ben, session }) => ann.shareSession(session, ben, "comment"),
};

for (const [state, returnSession] of Object.entries(SESSION_RETURNS)) {
  test(`a message can be sent when its ${state} session returns`, async ({
    createUser,
    openApp,
  }) => {
    const shared = await createSessionWithSecret(createUser);
    const page = await openApp(shared.ben, { link: shared.link });
    await queueMessageOffline(page);
    await SESSION_CHANGES[state](shared);
    await goOnline(page);
    await pressButton(page, "Review");

    await returnSession(shared);
    await pressButton(page, "Retry");

    await expect.poll(() => listPostedBodies(shared.ann, shared.session)).toContain("On the train");
  });
}

test("a delivered message that is cancelled offline is removed after a restart", async ({
  createUser,
  createPhone,
}) => {
  const { ann, ben, session, link } = await createSessionWithSecret(createUser);
  const page = await createPhone(ben);
  // The server receives the message, and neither its event nor its acknowledgement arrives.
  await page.routeWebSocket(/socket\.io/, (socket) => {
    socket.connectToServer().onMessage((frame) => {
      if (!frame.includes("Wrong chat")) socket.send(frame);
    });
  });
  // The check that follows a late handshake would also reveal the message.
  const restoreSync = await failRequests(page, "/sync");
  await launchApp(page, link);
  await expect(page.getByText("The budget is secret").last()).toBeVisible();
  await sendMessage(page, "Wrong chat");
  await expect.poll(() => listPostedBodies(ann, session)).toContain("Wrong chat");

  await goOffline(page);
  await longPress(page.getByTestId("message").getByText("Wrong chat"));
  await pressButton(page.getByRole("dialog"), "Cancel sending");
  await expect(page.getByRole("textbox", { name: "Message" })).toHaveValue("Wrong chat");
  restoreSync();
  await launchApp(page);
  await goOnline(page);

  await expect.poll(() => listPostedBodies(ann, session)).not.toContain("Wrong chat");
});

test("an upload that is cancelled after its last byte is not posted", async ({
  createUser,
  openApp,
}) => {
  const { ann, ben, session, link } = await createSessionWithSecret(createUser);
  const page = await openApp(ben, { link });
  let uploadId;
  await page.route("**/sessions/*/files", (route) => {
    uploadId = /name="id"\s+([\w-]+)/.exec(route.request().postData())[1];
  });
  await attachReport(page);
  await expect.poll(() => uploadId).toBeDefined();
  const cancellation = page.waitForResponse("**/cancellations");

  await pressButton(page, "Cancel upload of Report.pdf");
  await cancellation;

  // The held request reaches the server only now.
  const lateUpload = ben.api.upload(`/sessions/${session.id}/files`, REPORT, { id: uploadId });
  await expect(lateUpload).rejects.toThrow("404");
  expect(await listPostedBodies(ann, session)).toEqual(["The budget is secret"]);
});

test("attaching while scrolled up shows the upload", async ({ createUser, openApp }) => {
  const { ann, ben, session, link } = await createSessionWithSecret(createUser);
  for (let number = 1; number <= 40; number += 1) await ann.sendMessage(session, `Note ${number}.`);
  const page = await openApp(ben, { link });
  await failRequests(page, "POST /sessions/:id/files");
  const latestMessage = page.getByTestId("message").getByText("Note 40.");
  await latestMessage.hover();
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(latestMessage).not.toBeInViewport({ timeout: 200 });
  }).toPass();

  await attachReport(page);

  await expect(getButton(page, /Failed – retry/)).toBeInViewport();
});

test("signing out offline revokes the token on reconnecting after a restart", async ({
  createUser,
  openApp,
}) => {
  const ann = await createUser("Ann");
  const page = await openApp(ann);
  await page.getByRole("tab", { name: "Profile" }).click();
  await goOffline(page);
  await pressButton(page, "Sign out");
  await expect(getButton(page, "Continue with email")).toBeVisible();
  await launchApp(page);
  await expect(getButton(page, "Continue with email")).toBeVisible();

  await goOnline(page);

  await expect.poll(() => ann.api.get("/me").catch(({ message }) => message)).toContain("401");
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(ann.token);
});
