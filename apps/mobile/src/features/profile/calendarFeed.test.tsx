import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { createTestClient } from "../../../test/createTestClient";
import { renderInScreen } from "../../../test/renderApp";
import { CALENDAR_FEED_KEY } from "../../client/queryKeys";
import { CalendarFeedScreen } from "./CalendarFeedScreen";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

const ROUTE = "/me/calendar-feed";
const FEED = {
  url: "https://threadwork.test/calendar.ics?secret=abc",
  createdAt: "2027-03-01T09:00:00.000Z",
  lastFetchedAt: null,
};

async function pressButton(name) {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
}

/** This phone created FEED. The server's feed is from `createdAt`. */
async function renderFeed(createdAt = FEED.createdAt) {
  const testClient = await createTestClient();
  testClient.client.queryClient.setQueryData(CALENDAR_FEED_KEY, FEED);
  testClient.server.onGet(ROUTE).reply(200, { createdAt, lastFetchedAt: null });
  return { ...testClient, ...(await renderInScreen(<CalendarFeedScreen />, testClient)) };
}

test("Subscribe opens the link as webcal", async () => {
  const { services } = await renderFeed();

  await pressButton("Subscribe on this phone");

  expect(services.links.openUrl).toHaveBeenCalledWith(
    "webcal://threadwork.test/calendar.ics?secret=abc",
  );
});

test("the link is copied when no app can subscribe", async () => {
  const { services } = await renderFeed();
  services.links.openUrl.mockRejectedValue(new Error("No activity"));

  await pressButton("Subscribe on this phone");

  await waitFor(() => expect(setStringAsync).toHaveBeenCalledWith(FEED.url));
});

test("a link that another phone replaced is no longer offered", async () => {
  await renderFeed("2027-03-02T09:00:00.000Z");

  expect(await screen.findByText(/This phone doesn't have the link/)).toBeOnTheScreen();
});

test("after a lost response, the replaced link is no longer offered", async () => {
  const { server } = await renderFeed();
  server.onPost(ROUTE).networkError();
  server.onGet(ROUTE).reply(200, { createdAt: "2027-03-02T09:00:00.000Z", lastFetchedAt: null });
  await pressButton("Replace link…");

  await pressButton(/^Replace link$/);

  expect(await screen.findByText(/This phone doesn't have the link/)).toBeOnTheScreen();
});
