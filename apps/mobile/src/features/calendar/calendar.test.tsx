import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createTestClient } from "../../../test/createTestClient";
import { buildEvent } from "../../../test/eventFactories";
import { buildPage, buildSession, SESSION_ID } from "../../../test/factories";
import { renderInScreen } from "../../../test/renderApp";
import { useCalendarModeStore } from "./calendarModeStore";
import { CalendarView } from "./CalendarView";
import { EventEditorScreen } from "./EventEditorScreen";
import { EventScreen } from "./EventScreen";

const EVENTS_PATH = `/sessions/${SESSION_ID}/events`;
const HOUR_MS = 3_600_000;

beforeEach(() => useCalendarModeStore.setState({ mode: "month" }));

function buildEventToday(index) {
  const startMs = new Date().setHours(9, 0, 0, 0);
  return buildEvent({
    title: `Meeting ${index}`,
    startAt: new Date(startMs).toISOString(),
    endAt: new Date(startMs + HOUR_MS).toISOString(),
  });
}

async function renderCalendar({ events = [], level = "edit" } = {}) {
  const { client, server } = await createTestClient({ sessions: [buildSession({ level })] });
  server.onGet(EVENTS_PATH).reply(200, buildPage(events));
  server.onGet(`/sessions/${SESSION_ID}/tasks`).reply(200, buildPage());
  await renderInScreen(<CalendarView sessionId={SESSION_ID} isActive />, { client });
  return { server };
}

async function selectDayMode() {
  fireEvent.press(screen.getByRole("button", { name: "View: Month" }));
  fireEvent.press(await screen.findByRole("radio", { name: "Day" }));
  await screen.findByRole("button", { name: "View: Day" });
}

async function renderEvent(event, { level = "edit", Screen = EventEditorScreen } = {}) {
  const testClient = await createTestClient({ sessions: [buildSession({ level })] });
  testClient.server.onGet(`/events/${event.id}`).reply(200, event);
  const route = { params: { sessionId: SESSION_ID, eventId: event.id } };
  await renderInScreen(<Screen route={route} />, testClient);
  await screen.findByText("Q3 Launch");
  return testClient;
}

test("the agenda of a day with 500 events mounts only the visible rows", async () => {
  await renderCalendar({
    events: Array.from({ length: 500 }, (_, index) => buildEventToday(index)),
  });

  const rows = await screen.findAllByText(/^Meeting \d+$/);

  expect(rows.length).toBeLessThan(50);
});

test("the day mode requests one day", async () => {
  const { server } = await renderCalendar();

  await selectDayMode();

  await waitFor(() => {
    const { params } = server.history.get.findLast(({ url }) => url === EVENTS_PATH);
    expect(Date.parse(params.startsBefore) - Date.parse(params.endsAfter)).toBe(24 * HOUR_MS);
  });
});

test("a reader cannot add events", async () => {
  await renderCalendar({ level: "read" });

  await screen.findByText("Events and due tasks show here.");

  expect(screen.queryByRole("button", { name: "New event" })).toBeNull();
});

test("a concurrent update changes only the unedited fields", async () => {
  const event = buildEvent();
  const { socket } = await renderEvent(event);
  fireEvent.changeText(screen.getByLabelText("Notes"), "Mine");

  const update = { ...event, revision: 2, title: "Renamed", notes: "Theirs" };
  await act(async () => socket.receive("event:update", update));

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Renamed");
  expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Mine");
});

test("typed text survives while the session's cache is reloaded", async () => {
  const { client } = await renderEvent(buildEvent());
  fireEvent.changeText(screen.getByLabelText("Notes"), "Mine");

  await act(async () => client.content.dropSession(SESSION_ID));

  expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Mine");
});

async function saveNotesWithServerError(notes) {
  const event = buildEvent();
  const { server } = await renderEvent(event);
  server.onPatch(`/events/${event.id}`).reply(500);
  fireEvent.changeText(screen.getByLabelText("Notes"), notes);
  fireEvent.press(screen.getByRole("button", { name: "Save" }));
  await screen.findByText("Something went wrong. Please try again.");
  return server;
}

test("a save sends only the changed field", async () => {
  const server = await saveNotesWithServerError("Room 2");

  expect(JSON.parse(server.history.patch[0].data)).toEqual({
    notes: "Room 2",
    previous: { notes: "" },
  });
});

test("a failed save keeps the typed text", async () => {
  await saveNotesWithServerError("Room 2");

  expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Room 2");
});

test("a commenter sees an event without its editing controls", async () => {
  await renderEvent(buildEvent(), { level: "comment", Screen: EventScreen });

  expect(screen.queryByRole("button", { name: "Edit event" })).toBeNull();
});

test("an open event shows that it was deleted", async () => {
  const event = buildEvent();
  const { socket } = await renderEvent(event, { Screen: EventScreen });

  const deletion = { id: event.id, kind: "event", sessionId: SESSION_ID, revision: 2 };
  await act(async () => socket.receive("event:delete", deletion));

  expect(await screen.findByText("This event was deleted")).toBeOnTheScreen();
});

test("a deleted event does not offer the trash to a reader", async () => {
  const event = buildEvent();
  const { socket } = await renderEvent(event, { level: "read", Screen: EventScreen });

  const deletion = { id: event.id, kind: "event", sessionId: SESSION_ID, revision: 2 };
  await act(async () => socket.receive("event:delete", deletion));

  await screen.findByText("This event was deleted");
  expect(screen.queryByRole("button", { name: "Open trash" })).toBeNull();
});
