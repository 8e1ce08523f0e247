import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createTestClient } from "../../../test/createTestClient";
import { buildEvent, buildOccurrenceRow, buildSeries } from "../../../test/eventFactories";
import { buildPage, SESSION_ID } from "../../../test/factories";
import { renderRoute } from "../../../test/renderApp";
import { waitForTapGuard } from "../../../test/waitForTapGuard";
// Loads every screen before the first test's timeout starts.
import "../../navigation/RootStack";

const SERIES = buildSeries();
const SERIES_PATH = `/events/${SERIES.id}`;
const OCCURRENCE_DATE = "2027-03-15";

async function openOccurrence(screenName) {
  const context = await createTestClient();
  const { server } = context;
  server.onGet(SERIES_PATH).reply(200, SERIES);
  server.onGet(`${SERIES_PATH}/occurrence`).reply(200, buildOccurrenceRow(SERIES, OCCURRENCE_DATE));
  server.onGet(/activity$/).reply(200, buildPage());
  server
    .onPatch(SERIES_PATH)
    .reply(({ data }) => [200, { ...SERIES, ...JSON.parse(data), revision: 2 }]);
  const params = { sessionId: SESSION_ID, eventId: SERIES.id, occurrenceDate: OCCURRENCE_DATE };
  await renderRoute(screenName, params, context);
  await screen.findByText("Every week on Monday");
  return context;
}

async function pressInSheet(text) {
  await screen.findByText(text);
  await waitForTapGuard();
  await act(async () => fireEvent.press(screen.getByText(text)));
}

test.each([
  ["This event", "this"],
  ["This and following events", "following"],
  ["All events", "all"],
])("saving for %s sends the scope %s with the occurrence's date", async (label, scope) => {
  const { server } = await openOccurrence("EventEditor");
  fireEvent.changeText(screen.getByLabelText("Title"), "Planning");

  fireEvent.press(screen.getByText("Save"));
  await pressInSheet(label);

  await waitFor(() => expect(server.history.patch).toHaveLength(1));
  expect(server.history.patch[0].params).toEqual({ scope, occurrenceDate: OCCURRENCE_DATE });
});

test("the scope of all events names the first date of the series", async () => {
  await openOccurrence("EventEditor");
  fireEvent.changeText(screen.getByLabelText("Title"), "Planning");

  fireEvent.press(screen.getByText("Save"));

  expect(await screen.findByText(/^From the first, on Mar 1\b/)).toBeOnTheScreen();
});

test.each([
  ["This event", /^Deleted “Stand-up” on Mar 15/],
  ["This and following events", /^Deleted “Stand-up” from Mar 15.* on$/],
  ["All events", "Deleted “Stand-up” on all dates"],
])("deleting %s reports which dates were deleted", async (label, expected) => {
  const { server } = await openOccurrence("Event");
  server.onDelete(SERIES_PATH).reply(200, { id: SERIES.id, sessionId: SESSION_ID, revision: 2 });
  fireEvent.press(screen.getByRole("button", { name: "More actions" }));
  await pressInSheet("Delete event");

  await pressInSheet(label);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test("a new rule cannot be saved for one occurrence", async () => {
  await openOccurrence("EventEditor");
  fireEvent.press(screen.getByRole("button", { name: /^Repeat: / }));
  await pressInSheet("Every day");
  await screen.findByRole("button", { name: "Repeat: Every day" });

  fireEvent.press(screen.getByText("Save"));

  await screen.findByText("All events");
  expect(screen.queryByText("This event")).toBeNull();
});

test("an open occurrence that another user deletes says so", async () => {
  const { server, socket } = await openOccurrence("Event");
  server.onGet(`${SERIES_PATH}/occurrence`).reply(404, { code: "not_found", message: "" });

  await act(async () => socket.receive("event:update", { ...SERIES, revision: 2 }));

  expect(await screen.findByText("This date was moved or deleted")).toBeOnTheScreen();
});

test("typed text survives the deletion of its occurrence", async () => {
  const { server, socket } = await openOccurrence("EventEditor");
  fireEvent.changeText(screen.getByLabelText("Notes"), "Mine");
  server.onGet(`${SERIES_PATH}/occurrence`).reply(404, { code: "not_found", message: "" });

  await act(async () => socket.receive("event:update", { ...SERIES, revision: 2 }));

  await screen.findByText("Keep my text");
  expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Mine");
});

test("an open edited occurrence stays open when its repeat is removed", async () => {
  const context = await createTestClient();
  const override = buildEvent({ seriesId: SERIES.id, occurrenceDate: OCCURRENCE_DATE });
  context.server.onGet(SERIES_PATH).reply(200, SERIES);
  context.server.onGet(`/events/${override.id}`).reply(200, override);
  context.server.onGet(/activity$/).reply(200, buildPage());
  await renderRoute("Event", { sessionId: SESSION_ID, eventId: override.id }, context);
  await screen.findByText("Every week on Monday");
  const deletion = { id: override.id, sessionId: SESSION_ID, kind: "event", revision: 2 };
  const fields = { title: "Last review", recurrence: null, mergedOverrideId: override.id };

  await act(async () => context.socket.receive("event:delete", deletion));
  await act(async () =>
    context.socket.receive("event:update", { ...SERIES, ...fields, revision: 3 }),
  );

  expect(await screen.findByText("Last review")).toBeOnTheScreen();
});
