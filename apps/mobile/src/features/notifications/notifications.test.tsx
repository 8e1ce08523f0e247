import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";

import { buildFeedEntry, buildFeedPage, buildRenewal } from "../../../test/buildFeedEntry";
import { createTestClient } from "../../../test/createTestClient";
import { createTestServices } from "../../../test/createTestServices";
import { SESSION_ID } from "../../../test/factories";
import { renderInScreen } from "../../../test/renderApp";
import { FeedList } from "./FeedList";
import { NotificationSettingsScreen } from "./NotificationSettingsScreen";
import { claimEntries } from "./pushes";
import { usePushDelivery } from "./usePushDelivery";

beforeEach(() => AsyncStorage.clear());

function createServices(permission) {
  const services = createTestServices();
  services.push.getPermission.mockResolvedValue(permission);
  return services;
}

describe("push delivery", () => {
  function PushDelivery() {
    usePushDelivery();
    return null;
  }

  async function renderPushDelivery({ entries = [], permission = "granted" } = {}) {
    AppState.currentState = "active";
    const { client, server, socket } = await createTestClient();
    const services = createServices(permission);
    server.onGet("/notifications").reply(200, buildFeedPage(entries));
    await renderInScreen(<PushDelivery />, { client, services });
    await waitFor(() => expect(services.push.setBadgeCount).toHaveBeenCalled());
    return { client, server, socket, push: services.push };
  }

  test("a repeated event is presented once", async () => {
    const { server, socket, push } = await renderPushDelivery();
    server.onGet("/notifications").reply(200, buildFeedPage([buildFeedEntry()]));

    await act(async () => {
      socket.receive("notification:new", buildFeedEntry());
      socket.receive("notification:new", buildFeedEntry());
    });

    await waitFor(() => expect(push.setBadgeCount).toHaveBeenLastCalledWith(1));
    expect(push.presentPush).toHaveBeenCalledTimes(1);
  });

  test("an entry that is renewed is presented again under the same id", async () => {
    const entry = buildFeedEntry({ kind: "new_messages" });
    const { socket, push } = await renderPushDelivery({ entries: [entry] });

    await act(async () =>
      socket.receive("notification:renew", buildRenewal({ preview: "Call me" })),
    );

    await waitFor(() => expect(push.presentPush).toHaveBeenCalledTimes(1));
    expect(push.presentPush.mock.lastCall[0]).toMatchObject({ id: entry.id, body: "Call me" });
  });

  test("a response that arrives after sign-out is not presented", async () => {
    const { client, server, socket, push } = await renderPushDelivery();
    server.onGet("/notifications").reply(() => {
      client.dispose();
      return [200, buildFeedPage([buildFeedEntry({ kind: "new_messages" })])];
    });

    await act(async () => socket.receive("notification:renew", buildRenewal()));

    await waitFor(() => expect(client.signal.aborted).toBe(true));
    expect(push.presentPush).not.toHaveBeenCalled();
  });

  test("an entry that was unread at launch is not presented", async () => {
    const { push } = await renderPushDelivery({ entries: [buildFeedEntry()] });

    expect(push.presentPush).not.toHaveBeenCalled();
  });

  test("an entry that was unread at launch is claimed, so a later poll skips it", async () => {
    await renderPushDelivery({ entries: [buildFeedEntry()] });

    expect(await claimEntries([buildFeedEntry()])).toEqual([]);
  });

  test.each([
    ["undetermined", 0],
    ["denied", 0],
    ["granted", 1],
  ])("a launch with %s permission registers %i times", async (permission, expectedCount) => {
    const { push } = await renderPushDelivery({ permission });

    expect(push.registerDevice).toHaveBeenCalledTimes(expectedCount);
  });

  test("a push that the poll presented updates the badge", async () => {
    const { server, push } = await renderPushDelivery();
    server.onGet("/notifications").reply(200, buildFeedPage([buildFeedEntry()]));
    const [handleReceive] = push.onReceive.mock.lastCall;

    await act(async () => handleReceive({ id: buildFeedEntry().id }));

    await waitFor(() => expect(push.setBadgeCount).toHaveBeenLastCalledWith(1));
  });

  test("losing a session dismisses the presented pushes", async () => {
    const { socket, push } = await renderPushDelivery({ entries: [buildFeedEntry()] });

    await act(async () => {
      socket.receive("session:delete", { sessionId: SESSION_ID, reason: "deleted" });
    });

    expect(push.dismissAll).toHaveBeenCalled();
  });
});

describe("feed", () => {
  test("older entries load with the cursor", async () => {
    const { client, server } = await createTestClient();
    const firstPage = buildFeedPage([buildFeedEntry()], { nextCursor: "older" });
    const lastPage = buildFeedPage([buildFeedEntry({ id: "old", preview: "Last week" })]);
    server
      .onGet("/notifications")
      .reply(({ params }) => [200, params.cursor === "older" ? lastPage : firstPage]);

    await renderInScreen(<FeedList filter="all" />, { client });

    expect(await screen.findByText("Last week")).toBeOnTheScreen();
  });

  test("an entry of an unknown kind shows the server's text", async () => {
    const { client, server } = await createTestClient();
    const headline = [{ text: "A poll has closed", isEmphasized: false }];
    const entry = buildFeedEntry({ kind: "poll_closed", refKind: "poll", actorId: null, headline });
    server.onGet("/notifications").reply(200, buildFeedPage([entry]));

    await renderInScreen(<FeedList filter="all" />, { client });

    expect(await screen.findByText("A poll has closed")).toBeOnTheScreen();
  });

  test("an entry of a deleted item explains that and offers the session", async () => {
    const { client, server } = await createTestClient();
    const entry = buildFeedEntry({ refDeleted: true, preview: "This message was deleted" });
    server.onGet("/notifications").reply(200, buildFeedPage([entry]));
    await renderInScreen(<FeedList filter="all" />, { client });

    fireEvent.press(await screen.findByRole("button", { name: /Ben mentioned you/ }));

    expect(await screen.findByRole("button", { name: "Open session" })).toBeOnTheScreen();
    expect(screen.getAllByText("This message was deleted")).toHaveLength(2);
  });
});

describe("settings", () => {
  async function renderSettings(permission = "granted") {
    const { client, server } = await createTestClient();
    server
      .onGet("/me/device")
      .reply(200, { pushEnabled: true, quietHours: null, prefs: { mentioned: true } });
    const services = createServices(permission);
    await renderInScreen(<NotificationSettingsScreen />, { client, services });
    return { server, services };
  }

  test("a toggle returns to its saved value when saving fails", async () => {
    const { server } = await renderSettings();
    let resolveResponse;
    server.onPatch("/me/device").reply(() => new Promise((resolve) => (resolveResponse = resolve)));
    fireEvent.press(await screen.findByRole("switch", { name: "Mentions" }));
    await screen.findByRole("switch", { name: "Mentions", checked: false });

    resolveResponse([500]);

    expect(await screen.findByRole("switch", { name: "Mentions", checked: true })).toBeTruthy();
  });

  test("turning quiet hours on saves a night", async () => {
    const { server } = await renderSettings();
    const quietHours = { start: "22:00", end: "07:00" };
    server.onPatch("/me/device").reply(200, { pushEnabled: true, quietHours, prefs: {} });

    fireEvent.press(await screen.findByRole("switch", { name: "Quiet hours" }));

    expect(await screen.findByRole("button", { name: /^Until: 0?7:00/ })).toBeOnTheScreen();
    expect(JSON.parse(server.history.patch[0].data)).toEqual({ quietHours });
  });

  test("a denied permission leads to the phone's Settings", async () => {
    const { services } = await renderSettings("denied");

    fireEvent.press(await screen.findByRole("button", { name: "Open Settings" }));

    expect(services.links.openSettings).toHaveBeenCalled();
  });
});
