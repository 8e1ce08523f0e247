import * as SplashScreen from "expo-splash-screen";

jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock("expo-notifications", () => ({ setNotificationHandler: jest.fn() }));

test("loading the native services keeps the splash screen visible", () => {
  jest.requireActual("./nativeServices");

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();
});
