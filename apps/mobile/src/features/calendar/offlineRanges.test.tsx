import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createTestClient } from "../../../test/createTestClient";
import { buildEvent } from "../../../test/eventFactories";
import { buildPage, buildTask, SESSION_ID } from "../../../test/factories";
import { renderInScreen } from "../../../test/renderApp";
import { MyCalendarScreen } from "../myTasks/MyCalendarScreen";
import { useCalendarModeStore } from "./calendarModeStore";
import { CalendarView } from "./CalendarView";

const NOT_SAVED = /not saved on your phone/;
const EVENT = buildEvent({
  startAt: "2027-03-10T09:00:00.000Z",
  endAt: "2027-03-10T10:00:00.000Z",
});

beforeEach(() => {
  jest.setSystemTime(new Date("2027-03-10T12:00Z"));
  useCalendarModeStore.setState({ mode: "month" });
});

async function selectMode(name) {
  fireEvent.press(screen.getByRole("button", { name: "View: Month" }));
  fireEvent.press(await screen.findByRole("radio", { name }));
  await screen.findByRole("button", { name: `View: ${name}` });
  await waitFor(() => expect(screen.queryByLabelText("Loading")).toBeNull());
}

async function restartOffline(element, { client, storage }) {
  await act(async () => client.dispose());
  await renderInScreen(element, await createTestClient({ storage, isOffline: true }));
  await act(() => jest.advanceTimersByTimeAsync(5_000));
}

async function loadMonth(element) {
  const context = await createTestClient();
  context.server.onGet(/events$/).reply(200, buildPage([EVENT]));
  context.server.onGet(/tasks$/).reply(200, buildPage());
  await renderInScreen(element, context);
  await screen.findByText("Review");
  screen.unmount();
  return context;
}

describe.each([
  ["the session's calendar", <CalendarView key="session" sessionId={SESSION_ID} isActive />],
  ["My calendar", <MyCalendarScreen key="mine" />],
])("%s, offline after a restart", (_name, element) => {
  test.each(["Week", "Day"])("%s shows the events that Month loaded", async (mode) => {
    await restartOffline(element, await loadMonth(element));

    await selectMode(mode);

    expect(screen.getByText("Review")).toBeOnTheScreen();
    expect(screen.queryByText(NOT_SAVED)).toBeNull();
  });

  test.each(["Week", "Day"])("%s says that a range was never loaded", async (mode) => {
    await restartOffline(element, await createTestClient());

    await selectMode(mode);

    expect(screen.getByText(NOT_SAVED)).toBeOnTheScreen();
  });
});

test("an offline month with only the tasks that My Tasks cached says that it is not saved", async () => {
  const context = await createTestClient();
  const tasks = [buildTask({ title: "Cached", dueAt: "2027-03-10T15:00:00.000Z" })];
  await context.client.content.loadItemsAcrossSessions(async () => ({ tasks }));

  await restartOffline(<CalendarView sessionId={SESSION_ID} isActive />, context);

  expect(screen.getByText("Cached")).toBeOnTheScreen();
  expect(screen.getByText(NOT_SAVED)).toBeOnTheScreen();
});
