import { act, renderHook } from "@testing-library/react-native";
import { Appearance } from "react-native";

import { setAppearance } from "./appearanceStore";
import { syncNativeColorScheme } from "./syncNativeColorScheme";
import { ThemeProvider, useTheme } from "./ThemeProvider";

beforeEach(() => setAppearance("system"));

test("the chosen appearance overrides the system scheme", () => {
  const { result } = renderHook(useTheme, { wrapper: ThemeProvider });

  act(() => setAppearance("dark"));

  expect(result.current.scheme).toBe("dark");
});

test("the native color scheme follows the chosen appearance", () => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme").mockImplementation();
  const unsubscribe = syncNativeColorScheme();

  setAppearance("dark");
  unsubscribe();

  expect(setColorScheme.mock.calls).toEqual([["unspecified"], ["dark"]]);
});
