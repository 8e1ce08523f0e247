import AsyncStorage from "@react-native-async-storage/async-storage";
import axios from "axios";
import MockAdapter from "axios-mock-adapter";

import { buildFeedEntry, buildFeedPage, MENTION_MESSAGE_ID } from "../../../test/buildFeedEntry";
import { buildMe, OTHER_USER_ID, SESSION_ID } from "../../../test/factories";
import { clearCredentials, saveCredentials } from "../../platform/credentialsStore";
import { pollNotifications } from "./backgroundPoll";
import { claimEntries } from "./pushes";

const serverUrl = "https://threadwork.test";
const server = new MockAdapter(axios);
const push = { presentPush: jest.fn(), setBadgeCount: jest.fn() };

beforeEach(async () => {
  server.reset();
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
