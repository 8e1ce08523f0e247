import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createTestClient } from "../../../test/createTestClient";
import { buildEvent } from "../../../test/eventFactories";
import { renderInScreen } from "../../../test/renderApp";
import { waitForTapGuard } from "../../../test/waitForTapGuard";
import { Button } from "../../ui/Button";
import { toDeviceEvent } from "./deviceEvent";
import { useAddToCalendar } from "./useAddToCalendar";

const SERIES = buildEvent({
  startAt: "2027-03-02T04:00:00.000Z",
  endAt: "2027-03-02T05:00:00.000Z",
  recurrence: { rule: "FREQ=WEEKLY;BYDAY=MO", timeZone: "America/Los_Angeles" },
});
const OCCURRENCE = {
  ...SERIES,
  startAt: "2027-03-09T04:00:00.000Z",
  endAt: "2027-03-09T05:00:00.000Z",
};

function AddButton({ event }) {
  const addToCalendar = useAddToCalendar();
  return <Button label="Add" onPress={() => addToCalendar(event)} />;
}

async function pressButton(name) {
  const button = await screen.findByRole("button", { name });
  await waitForTapGuard();
  await act(async () => fireEvent.press(button));
}

async function renderButton(event) {
  const testClient = await createTestClient();
  testClient.server.onGet(`/events/${SERIES.id}`).reply(200, SERIES);
  const { services } = await renderInScreen(<AddButton event={event} />, testClient);
  return services.calendar.showEventForm;
}

test.each([
  ["Only this date", { start: new Date(OCCURRENCE.startAt), rule: null }],
  ["Every date", { start: new Date(SERIES.startAt), rule: SERIES.recurrence.rule }],
])("'%s' of a repeating event fills the system's form", async (label, expected) => {
  const showEventForm = await renderButton(OCCURRENCE);
  await pressButton("Add");

  await pressButton(label);

  await waitFor(() => expect(showEventForm.mock.calls).toMatchObject([[expected]]));
});

test("a cached series is added while the server is unreachable", async () => {
  const testClient = await createTestClient();
  await testClient.client.content.loadItems(SERIES.sessionId, async () => ({ events: [SERIES] }));
  testClient.server.onGet(`/events/${SERIES.id}`).networkError();
  const { services } = await renderInScreen(<AddButton event={OCCURRENCE} />, testClient);
  await pressButton("Add");

  await pressButton("Every date");

  const expected = { start: new Date(SERIES.startAt), rule: SERIES.recurrence.rule };
  await waitFor(() =>
    expect(services.calendar.showEventForm.mock.calls).toMatchObject([[expected]]),
  );
});

test.each([
  ["saved", () => Promise.resolve("saved"), "Added to your calendar"],
  ["denied", () => Promise.resolve("denied"), "Allow Threadwork to use your calendar."],
  ["missing", () => Promise.reject(new Error()), "Couldn't open a calendar app on this phone."],
])("a %s form is reported", async (_, getResult, message) => {
  const showEventForm = await renderButton(buildEvent());
  showEventForm.mockImplementation(getResult);

  await pressButton("Add");

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test("an end date becomes a time after that day's occurrence, in the zone of the series", () => {
  const recurrence = { ...SERIES.recurrence, rule: "FREQ=DAILY;UNTIL=20270305" };

  const { rule } = toDeviceEvent({ ...SERIES, recurrence }, "");

  expect(rule).toBe("FREQ=DAILY;UNTIL=20270306T070000Z");
});

test("the alarm of an all-day event counts back from 09:00", () => {
  const event = buildEvent({ allDay: true, reminderMinutes: 1440 });

  expect(toDeviceEvent(event, "").alarmOffsetMinutes).toBe(-15 * 60);
});
