import { getCalendars } from "expo-localization";

import { createRuntime } from "./runtime";

jest.mock("expo-localization", () => ({ getCalendars: jest.fn() }));

test.each([
  ["Europe/Lisbon", false],
  ["Pacific/Auckland", true],
])("after a launch in Europe/Lisbon, hasStaleTimeZone in %s is %s", (timeZone, expected) => {
  getCalendars.mockReturnValue([{ timeZone: "Europe/Lisbon" }]);
  const runtime = createRuntime();

  getCalendars.mockReturnValue([{ timeZone }]);

  expect(runtime.hasStaleTimeZone()).toBe(expected);
});
