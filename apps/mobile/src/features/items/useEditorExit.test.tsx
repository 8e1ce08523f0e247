import { useNavigation } from "@react-navigation/native";
import { renderHook } from "@testing-library/react-native";

import { useEditorExit } from "./useEditorExit";

jest.mock("@react-navigation/native", () => ({
  useNavigation: jest.fn(),
  usePreventRemove: jest.fn(),
}));

test.each([
  ["closes its own screen", true, 1],
  ["closes no other screen once the user has left", false, 0],
])("a finished save %s", (_, isFocused, expectedCount) => {
  const goBack = jest.fn();
  useNavigation.mockReturnValue({ isFocused: () => isFocused, goBack });
  const { result } = renderHook(() => useEditorExit(true));

  result.current();

  expect(goBack).toHaveBeenCalledTimes(expectedCount);
});
