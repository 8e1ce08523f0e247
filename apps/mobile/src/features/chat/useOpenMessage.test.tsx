import { StackActions, useNavigation } from "@react-navigation/native";
import { renderHook } from "@testing-library/react-native";

import { useOpenMessage } from "./useOpenMessage";

jest.mock("@react-navigation/native", () => ({
  ...jest.requireActual("@react-navigation/native"),
  useNavigation: jest.fn(),
}));

test.each([
  ["returns to its own session's screen", "a", StackActions.popTo],
  ["keeps another session's screen", "b", StackActions.push],
])("opening a message %s", (_, openSessionId, createAction) => {
  const state = {
    routes: [{ name: "Session", params: { sessionId: openSessionId } }, { name: "Task" }],
  };
  const dispatch = jest.fn((getAction) => getAction(state));
  useNavigation.mockReturnValue({ dispatch });
  const { result } = renderHook(() => useOpenMessage("a"));

  result.current("m");

  expect(dispatch).toHaveReturnedWith(
    createAction("Session", { sessionId: "a", view: "chat", messageId: "m" }),
  );
});
