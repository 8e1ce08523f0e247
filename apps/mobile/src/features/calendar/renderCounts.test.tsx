import { act, screen } from "@testing-library/react-native";

import { createTestClient } from "../../../test/createTestClient";
import { buildPage, buildTask, SESSION_ID } from "../../../test/factories";
import { renderInScreen } from "../../../test/renderApp";
import { formatRowDetails } from "./agenda/rowText";
import { useCalendarModeStore } from "./calendarModeStore";
import { CalendarView } from "./CalendarView";
import { DayNumber } from "./DayNumber";

// Each render of an agenda row formats its details, and each of a day's cell renders its number.
jest.mock("./agenda/rowText", () => {
  const actual = jest.requireActual("./agenda/rowText");
  return { ...actual, formatRowDetails: jest.fn(actual.formatRowDetails) };
});
jest.mock("./DayNumber", () => ({ DayNumber: jest.fn(() => null) }));

async function renameOneTask(mode) {
  jest.setSystemTime(new Date("2027-03-10T12:00Z"));
  useCalendarModeStore.setState({ mode });
  const tasks = [10, 11, 12].map((day) =>
    buildTask({ title: `Task ${day}`, dueAt: `2027-03-${day}T00:00:00Z`, dueAllDay: true }),
  );
  const context = await createTestClient();
  context.server.onGet(/events$/).reply(200, buildPage());
  context.server.onGet(/tasks$/).reply(200, buildPage(tasks));
  await renderInScreen(<CalendarView sessionId={SESSION_ID} isActive />, context);
  await screen.findByText("Task 10");
  jest.clearAllMocks();

  const renamedTask = { ...tasks[0], title: "Renamed", revision: 2 };
  await act(async () => context.socket.receive("task:update", renamedTask));
}

test("an edited task renders only its own agenda row", async () => {
  await renameOneTask("agenda");

  expect(formatRowDetails.mock.calls.map(([entry]) => entry.title)).toEqual(["Renamed"]);
});

test("an edited task renders only its own day of the month", async () => {
  await renameOneTask("month");

  expect(DayNumber.mock.calls.map(([{ day }]) => day.getDate())).toEqual([10]);
});
