import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createTestClient } from "../../../../test/createTestClient";
import { renderInScreen } from "../../../../test/renderApp";
import { pickRecurrence } from "./pickRecurrence";

const MONDAY = new Date(2027, 2, 8);

async function openPicker(rule?: string) {
  const onPicked = jest.fn();
  const recurrence = rule ? { rule, timeZone: "Asia/Tokyo" } : null;
  await renderInScreen(null, await createTestClient());
  await act(async () => {
    void pickRecurrence({ recurrence, startDate: MONDAY }).then(onPicked);
  });
  return onPicked;
}

async function press(role: string, name: string) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

function waitForRule(onPicked: jest.Mock, rule: string, timeZone = expect.any(String)) {
  return waitFor(() => expect(onPicked).toHaveBeenCalledWith({ rule, timeZone }));
}

test("a suggestion takes its day from the start date", async () => {
  const onPicked = await openPicker();

  await press("radio", "Every month on the second Monday");

  await waitForRule(onPicked, "FREQ=MONTHLY;BYDAY=2MO");
});

test("a custom repeat has the chosen interval and days", async () => {
  const onPicked = await openPicker("FREQ=WEEKLY;BYDAY=MO");

  await press("button", "Custom…");
  await press("button", "Repeat less often");
  await press("checkbox", "Thursday");
  await press("button", "Done");

  await waitForRule(onPicked, "FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,TH");
});

test("changing only the end keeps the time zone", async () => {
  const onPicked = await openPicker("FREQ=DAILY;COUNT=3");

  await press("button", "Custom…");
  await press("button", "More times");
  await press("button", "Done");

  await waitForRule(onPicked, "FREQ=DAILY;COUNT=4", "Asia/Tokyo");
});

test("a rule that the app cannot edit is kept", async () => {
  const onPicked = await openPicker("FREQ=MONTHLY;BYMONTHDAY=2,15");

  await press("radio", "Repeats on a custom schedule");

  await waitFor(() => expect(onPicked).toHaveBeenCalledWith(undefined));
});

test("a rule without days is not shown as the weekday of a postponed date", async () => {
  await openPicker("FREQ=WEEKLY");

  expect(await screen.findByRole("radio", { checked: true })).toHaveTextContent("Every week");
});

test("“Doesn't repeat” removes the rule", async () => {
  const onPicked = await openPicker("FREQ=DAILY");

  await press("radio", "Doesn't repeat");

  await waitFor(() => expect(onPicked).toHaveBeenCalledWith(null));
});
