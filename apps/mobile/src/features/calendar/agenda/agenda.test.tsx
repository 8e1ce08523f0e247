import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createTestClient } from "../../../../test/createTestClient";
import { buildEvent, buildOccurrenceRow, buildSeries } from "../../../../test/eventFactories";
import { buildPage, buildTask, SESSION_ID, USER_ID } from "../../../../test/factories";
import { renderInScreen } from "../../../../test/renderApp";
import { MyCalendarScreen } from "../../myTasks/MyCalendarScreen";
import { useCalendarModeStore } from "../calendarModeStore";
import { CalendarView } from "../CalendarView";

const SERIES = buildSeries();
const SESSION_CALENDAR = <CalendarView sessionId={SESSION_ID} isActive />;

beforeEach(() => {
  jest.setSystemTime(new Date("2027-03-10T12:00Z"));
  useCalendarModeStore.setState({ mode: "agenda" });
});

function buildRows(series, dates) {
  return dates.map((date) => buildOccurrenceRow(series, date));
}

function mockEvents(server, rows) {
  server
    .onGet(/events$/)
    .reply(({ params: { endsAfter, startsBefore } }) => [
      200,
      buildPage(rows.filter(({ startAt, endAt }) => endAt > endsAfter && startAt < startsBefore)),
    ]);
}

async function renderAgenda(element, { rows = [], overdueTasks = [] }) {
  const context = await createTestClient();
  mockEvents(context.server, rows);
  context.server
    .onGet(/tasks$/)
    .reply(({ params }) => [200, buildPage(params?.dueFrom ? [] : overdueTasks)]);
  return { ...context, ...(await renderInScreen(element, context)) };
}

describe.each([
  ["the session's agenda", SESSION_CALENDAR],
  ["the agenda of My calendar", <MyCalendarScreen key="mine" />],
])("%s", (_name, element) => {
  test("lists a task that was due before its first day", async () => {
    const task = buildTask({ title: "Invoice", dueAt: "2026-11-02T09:00Z", assigneeId: USER_ID });

    await renderAgenda(element, { overdueTasks: [task] });

    expect(await screen.findByRole("button", { name: /^Invoice, overdue/ })).toBeOnTheScreen();
  });

  test("loads further until it reaches a distant event", async () => {
    const event = buildEvent({ startAt: "2027-12-01T09:00Z", endAt: "2027-12-01T10:00Z" });

    await renderAgenda(element, { rows: [event] });

    expect(await screen.findByText("Review")).toBeOnTheScreen();
  });

  test("follows a series that another user moved", async () => {
    const { server, socket } = await renderAgenda(element, {
      rows: buildRows(SERIES, ["2027-03-15"]),
    });
    await screen.findByText(/^Monday/);
    const movedSeries = { ...SERIES, revision: 2 };
    mockEvents(server, buildRows(movedSeries, ["2027-03-16"]));

    await act(async () => socket.receive("event:update", movedSeries));

    expect(await screen.findByText(/^Tuesday/)).toBeOnTheScreen();
    expect(screen.getAllByText("Stand-up")).toHaveLength(1);
  });

  test("shows the loaded occurrences offline after a restart", async () => {
    const rows = buildRows(SERIES, ["2027-03-15", "2027-03-22"]);
    const { client, storage } = await renderAgenda(element, { rows });
    await screen.findAllByText("Stand-up");
    screen.unmount();
    await act(async () => client.dispose());

    await renderInScreen(element, await createTestClient({ storage, isOffline: true }));

    await waitFor(() => expect(screen.getAllByText("Stand-up")).toHaveLength(2));
  });
});

test("Join opens the call of today's event", async () => {
  const times = { startAt: "2027-03-10T12:00Z", endAt: "2027-03-10T13:00Z" };
  const rows = [buildEvent({ ...times, location: "meet.example.com/review" })];
  const { services } = await renderAgenda(SESSION_CALENDAR, { rows });

  fireEvent.press(await screen.findByRole("button", { name: "Join Review" }));

  expect(services.links.openUrl).toHaveBeenCalledWith("https://meet.example.com/review");
});

test("an agenda of 500 occurrences mounts only the visible rows", async () => {
  const rows = Array.from({ length: 500 }, () => buildOccurrenceRow(buildSeries(), "2027-03-15"));
  await renderAgenda(SESSION_CALENDAR, { rows });

  expect((await screen.findAllByText("Stand-up")).length).toBeLessThan(50);
});

test("an agenda without entries says so after it has searched a year", async () => {
  await renderAgenda(SESSION_CALENDAR, {});

  expect(await screen.findByText(/of the next 12 months/)).toBeOnTheScreen();
});
