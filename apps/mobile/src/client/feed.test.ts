import { QueryObserver } from "@tanstack/react-query";

import { buildFeedEntry, buildFeedPage, buildRenewal } from "../../test/buildFeedEntry";
import { createTestClient } from "../../test/createTestClient";
import { buildSession } from "../../test/factories";
import { serveSessions } from "../../test/serveSessions";
import { getFeedKey, getLatestPage, getLatestPageQuery } from "./feed";

const mention = buildFeedEntry();
const chatEntry = buildFeedEntry({ id: "notification-2", kind: "new_messages" });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function loadFeed(entries, sessionFields = {}) {
  const { client, server, socket } = await createTestClient({
    sessions: [buildSession(sessionFields)],
  });
  const { queryClient } = client;
  server.onGet("/notifications").reply(200, buildFeedPage(entries));
  await jest.advanceTimersByTimeAsync(1000);
  new QueryObserver(queryClient, getLatestPageQuery(client.api)).subscribe(() => {});
  await jest.advanceTimersByTimeAsync(1000);
  server.resetHistory();
  return { client, queryClient, server, socket };
}

test("a new entry is listed and counted once, however often it arrives", async () => {
  const { queryClient, socket } = await loadFeed([]);

  socket.receive("notification:new", mention);
  socket.receive("notification:new", mention);

  expect(getLatestPage(queryClient)).toEqual(buildFeedPage([mention], { unreadMentionCount: 1 }));
});

test("a mention in a muted session is not on the badge", async () => {
  const { queryClient, socket } = await loadFeed([], { notify: "none" });

  socket.receive("notification:new", mention);

  expect(getLatestPage(queryClient)).toMatchObject({ unreadCount: 1, badgeCount: 0 });
});

test("a session's new chat entry replaces its read one", async () => {
  const { queryClient, socket } = await loadFeed([{ ...chatEntry, read: true }]);
  const next = { ...chatEntry, id: "notification-3", createdAt: "2027-03-12T10:00:00.000Z" };

  socket.receive("notification:new", next);

  expect(getLatestPage(queryClient)).toEqual(buildFeedPage([next]));
});

test("renewals that arrive out of order leave the newest text", async () => {
  const { queryClient, socket } = await loadFeed([chatEntry]);
  const newest = buildRenewal({ preview: "Newest", createdAt: "2027-03-12T10:00:00.000Z" });

  socket.receive("notification:renew", newest);
  socket.receive("notification:renew", buildRenewal());

  expect(getLatestPage(queryClient)).toEqual(buildFeedPage([{ ...chatEntry, ...newest }]));
});

test("a read entry leaves the badge and the Unread list", async () => {
  const { queryClient, socket } = await loadFeed([chatEntry]);
  queryClient.setQueryData(getFeedKey("unread"), { pages: [buildFeedPage([chatEntry])] });

  socket.receive("notification:update", { readIds: [chatEntry.id] });

  expect(getLatestPage(queryClient).badgeCount).toBe(0);
  expect(queryClient.getQueryData(getFeedKey("unread")).pages[0].results).toEqual([]);
});

test("an outdated list stays outdated after an event is applied to it", async () => {
  const { queryClient, socket } = await loadFeed([]);
  const queryKey = getFeedKey("all");
  queryClient.setQueryData(queryKey, { pages: [buildFeedPage([])] });
  await queryClient.invalidateQueries({ queryKey });

  socket.receive("notification:new", mention);
  await jest.advanceTimersByTimeAsync(1000);

  expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true);
});

test.each([
  ["notification:update", {}],
  ["notification:update", { readIds: ["older-than-the-page"] }],
  ["notification:renew", buildRenewal()],
])("%s with %j cannot be applied, and refetches the feed", async (name, payload) => {
  const { server, socket } = await loadFeed([mention]);

  socket.receive(name, payload);
  await jest.advanceTimersByTimeAsync(1000);

  expect(server.history.get.map(({ url }) => url)).toEqual(["/notifications"]);
});

describe.each([
  ["notification:new", mention, [mention, chatEntry]],
  ["notification:renew", buildRenewal({ refId: "newer" }), [{ ...chatEntry, refId: "newer" }]],
  ["notification:update", { readIds: [chatEntry.id] }, [{ ...chatEntry, read: true }]],
])("the sync check after %s", (name, payload, entries) => {
  async function listSyncRequests({ client, server }) {
    serveSessions(server, [buildSession()], { feedPage: buildFeedPage(entries) });
    await client.sync.syncAll();
    await jest.advanceTimersByTimeAsync(1000);
    return server.history.get.map(({ url }) => url);
  }

  test("does not fetch the feed if the event arrived", async () => {
    const context = await loadFeed([chatEntry]);

    context.socket.receive(name, payload);

    expect(await listSyncRequests(context)).toEqual(["/sync"]);
  });

  test("fetches the feed if the event was lost", async () => {
    const context = await loadFeed([chatEntry]);

    expect(await listSyncRequests(context)).toEqual(["/sync", "/notifications"]);
  });
});
