import * as Haptics from "expo-haptics";

import { playHaptic } from "./haptics";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  selectionAsync: jest.fn(async () => undefined),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));

test.each([
  ["selection", "selectionAsync", []],
  ["impact", "impactAsync", ["medium"]],
  ["success", "notificationAsync", ["success"]],
  ["error", "notificationAsync", ["error"]],
])("the %s effect calls %s", (effect, functionName, expectedArguments) => {
  playHaptic(effect);

  expect(Haptics[functionName]).toHaveBeenCalledWith(...expectedArguments);
});
