import { subMinutes } from "date-fns/subMinutes";

import { describeLastUse } from "./signInText";

jest.mock("expo-localization", () => ({
  getCalendars: () => [{ uses24hourClock: true }],
  getLocales: () => [{ languageTag: "en-GB" }],
}));

const NOW = new Date(2027, 2, 12, 12);

test.each([
  [-5, "Used in the last hour"],
  [59, "Used in the last hour"],
  [60, "Last used 1 hour ago"],
  [23 * 60, "Last used 23 hours ago"],
  [48 * 60, "Last used 10 Mar"],
])("a use %i minutes ago is described as %p", (ageMinutes, expected) => {
  const lastUsedAt = subMinutes(NOW, ageMinutes).toISOString();

  expect(describeLastUse({ lastUsedAt }, NOW)).toEqual(expected);
});
