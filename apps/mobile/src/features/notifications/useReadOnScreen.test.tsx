import AsyncStorage from "@react-native-async-storage/async-storage";
import { useNavigation } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";

import { buildFeedEntry, buildFeedPage } from "../../../test/buildFeedEntry";
import { createTestClient } from "../../../test/createTestClient";
import { SESSION_ID } from "../../../test/factories";
import { renderInScreen } from "../../../test/renderApp";
import { usePushDelivery } from "./usePushDelivery";
import { useReadOnScreen } from "./useReadOnScreen";

const Stack = createNativeStackNavigator();
const ASSIGNMENT = buildFeedEntry({ kind: "assigned", refKind: "task", refId: "task-1" });
const EVENT_CHANGE = buildFeedEntry({
  kind: "event_changed",
  refKind: "event",
  refId: "event-1",
  occurrenceDate: "2027-03-15",
});
const SHARE = buildFeedEntry({ kind: "shared", refKind: null, refId: null });

beforeEach(() => AsyncStorage.clear());

async function openScreen(name, params, { latestPage, unreadPage = latestPage }) {
  AppState.currentState = "active";
  const { client, server, socket } = await createTestClient();
  server
    .onGet("/notifications")
    .reply(({ params }) => [200, params.unread ? unreadPage : latestPage]);
  server.onPost(/read$/).reply(204);
  let navigation;
  function Home() {
    navigation = useNavigation();
    useReadOnScreen();
    usePushDelivery();
    return null;
  }
  const { services } = await renderInScreen(
    <Stack.Navigator>
      <Stack.Screen name="Home" component={Home} />
      <Stack.Screen name={name}>{() => null}</Stack.Screen>
    </Stack.Navigator>,
    { client },
  );
  await waitFor(() => expect(services.push.setBadgeCount).toHaveBeenCalled());
  await act(async () => navigation.navigate(name, { sessionId: SESSION_ID, ...params }));
  const listReadUrls = () => server.history.post.map(({ url }) => url);
  return { socket, push: services.push, listReadUrls };
}

test.each([
  ["Task", { taskId: "task-1" }, ASSIGNMENT],
  ["Event", { eventId: "event-1", occurrenceDate: "2027-03-15" }, EVENT_CHANGE],
  ["Session", {}, SHARE],
])("opening the %s screen marks its notification read", async (name, params, entry) => {
  const { listReadUrls } = await openScreen(name, params, { latestPage: buildFeedPage([entry]) });

  await waitFor(() => expect(listReadUrls()).toEqual([`/notifications/${entry.id}/read`]));
});

test.each([
  ["another task", "Task", { taskId: "task-2" }, ASSIGNMENT],
  ["the first task of a summary", "Task", { taskId: "task-1" }, { ...ASSIGNMENT, isSummary: true }],
  ["another date", "Event", { eventId: "event-1", occurrenceDate: "2027-03-16" }, EVENT_CHANGE],
  ["the task's session", "Session", {}, ASSIGNMENT],
])("opening %s leaves the notification unread", async (_, name, params, entry) => {
  const { listReadUrls } = await openScreen(name, params, { latestPage: buildFeedPage([entry]) });

  expect(listReadUrls()).toEqual([]);
});

test("an unread notification that is older than the latest page is marked read", async () => {
  const pages = {
    latestPage: buildFeedPage([], { unreadCount: 1 }),
    unreadPage: buildFeedPage([ASSIGNMENT]),
  };

  const { listReadUrls } = await openScreen("Task", { taskId: "task-1" }, pages);

  await waitFor(() => expect(listReadUrls()).toHaveLength(1));
});

test("a notification of the open task is marked read without a push", async () => {
  const pages = { latestPage: buildFeedPage([]) };
  const { socket, push, listReadUrls } = await openScreen("Task", { taskId: "task-1" }, pages);

  await act(async () => socket.receive("notification:new", ASSIGNMENT));

  await waitFor(() => expect(listReadUrls()).toHaveLength(1));
  expect(push.presentPush).not.toHaveBeenCalled();
});

test("a notification that arrives in the background stays unread", async () => {
  const pages = { latestPage: buildFeedPage([]) };
  const { socket, push, listReadUrls } = await openScreen("Task", { taskId: "task-1" }, pages);
  AppState.currentState = "background";

  await act(async () => socket.receive("notification:new", ASSIGNMENT));

  await waitFor(() => expect(push.presentPush).toHaveBeenCalled());
  expect(listReadUrls()).toEqual([]);
});
