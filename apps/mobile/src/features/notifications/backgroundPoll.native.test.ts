import AsyncStorage from "@react-native-async-storage/async-storage";
import axios from "axios";
import MockAdapter from "axios-mock-adapter";

import { buildFeedEntry, buildFeedPage, MENTION_MESSAGE_ID } from "../../../test/buildFeedEntry";
import { buildReminder } from "../../../test/buildReminder";
import { createTestServices } from "../../../test/createTestServices";
import { buildMe, OTHER_USER_ID, SESSION_ID } from "../../../test/factories";
import { clearCredentials, saveCredentials } from "../../platform/credentialsStore";
import { pollNotifications } from "./backgroundPoll";
import { claimEntries } from "./pushes";

const serverUrl = "https://threadwork.test";
const server = new MockAdapter(axios);
let push;

beforeEach(async () => {
  push = createTestServices().push;
  server.reset();
  server.onGet("/me/reminders").reply(200, { results: [] });
  await AsyncStorage.clear();
  saveCredentials({ serverUrl, token: "ana-token", user: buildMe() });
});

function serveEntries(entries) {
  server.onGet("/notifications").reply(200, buildFeedPage(entries));
}

function listPresentedIds() {
  return push.presentPush.mock.calls.map(([{ id }]) => id);
}

test("a push has the entry's text and link", async () => {
  serveEntries([buildFeedEntry()]);

  await pollNotifications({ push });

  expect(push.presentPush).toHaveBeenCalledWith({
    id: "notification-1",
    title: "Ben mentioned you",
    body: "@Ana pricing is ready",
    url: `threadwork://s/${SESSION_ID}?message=${MENTION_MESSAGE_ID}&server=${encodeURIComponent(serverUrl)}`,
  });
});

test("entries with shouldPush are presented oldest first", async () => {
  serveEntries([
    buildFeedEntry({ id: "new" }),
    buildFeedEntry({ id: "muted", shouldPush: false }),
    buildFeedEntry({ id: "old" }),
  ]);

  await pollNotifications({ push });

  expect(listPresentedIds()).toEqual(["old", "new"]);
});

test("an entry from quiet hours is presented by the first poll after them", async () => {
  const heldEntry = buildFeedEntry({ shouldPush: false });
  server.onGet("/notifications").reply(200, buildFeedPage([heldEntry], { isQuietTime: true }));
  await pollNotifications({ push });
  serveEntries([buildFeedEntry()]);

  await pollNotifications({ push });

  expect(listPresentedIds()).toEqual([heldEntry.id]);
});

test("the badge shows the unread count", async () => {
  serveEntries([buildFeedEntry({ shouldPush: false })]);

  await pollNotifications({ push });

  expect(push.setBadgeCount).toHaveBeenCalledWith(1);
});

test("concurrent polls present an entry once", async () => {
  serveEntries([buildFeedEntry()]);

  await Promise.all([pollNotifications({ push }), pollNotifications({ push })]);

  expect(push.presentPush).toHaveBeenCalledTimes(1);
});

test("an entry that the running app handled is not presented", async () => {
  await claimEntries([buildFeedEntry({ id: "handled" })]);
  serveEntries([buildFeedEntry({ id: "new" }), buildFeedEntry({ id: "handled" })]);

  await pollNotifications({ push });

  expect(listPresentedIds()).toEqual(["new"]);
});

test("no request is sent after sign-out", async () => {
  clearCredentials();

  await pollNotifications({ push });

  expect(server.history.get).toEqual([]);
});

test("a response that arrives after another user signs in shows nothing", async () => {
  server.onGet("/notifications").reply(() => {
    saveCredentials({ serverUrl, token: "ben-token", user: buildMe({ id: OTHER_USER_ID }) });
    return [200, buildFeedPage([buildFeedEntry()])];
  });

  await pollNotifications({ push });

  expect(push.presentPush).not.toHaveBeenCalled();
  expect(push.setBadgeCount).not.toHaveBeenCalled();
});

test("the next reminders are scheduled", async () => {
  serveEntries([]);
  server.onGet("/me/reminders").reply(200, { results: [buildReminder()] });

  await pollNotifications({ push });

  expect(push.schedulePush).toHaveBeenCalledTimes(1);
});

test("a 401 cancels the scheduled reminders", async () => {
  server.onGet("/notifications").reply(401);

  await expect(pollNotifications({ push })).rejects.toThrow();

  expect(push.cancelAll).toHaveBeenCalled();
});

test("the push of a withdrawn entry is dismissed, and that of an unread one stays", async () => {
  serveEntries([buildFeedEntry({ id: "unread" })]);
  push.listPresentedIds.mockResolvedValue(["unread", "withdrawn"]);

  await pollNotifications({ push });

  expect(push.dismissPush.mock.calls.map(([id]) => id)).toEqual(["withdrawn"]);
});

test("no push is dismissed when the unread entries exceed one page", async () => {
  server.onGet("/notifications").reply(200, buildFeedPage([], { nextCursor: "older" }));
  push.listPresentedIds.mockResolvedValue(["older"]);

  await pollNotifications({ push });

  expect(push.dismissPush).not.toHaveBeenCalled();
});

test("a reminder that fired before the server's job ran stays in the tray", async () => {
  const reminder = buildReminder({ remindAt: new Date(Date.now() + 30_000).toISOString() });
  serveEntries([]);
  server.onGet("/me/reminders").reply(200, { results: [reminder] });
  push.listPresentedIds.mockResolvedValue([`reminder:${reminder.key}`]);

  await pollNotifications({ push });

  expect(push.dismissPush).not.toHaveBeenCalled();
});
