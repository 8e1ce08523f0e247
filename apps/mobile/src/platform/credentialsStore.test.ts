import AsyncStorage from "@react-native-async-storage/async-storage";

import { buildMe } from "../../test/factories";
import { getCredentials, useCredentialsStore } from "./credentialsStore";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("../../test/createMemoryStorage").createMemoryStorage(),
);

const CREDENTIALS = { serverUrl: "https://threadwork.test", token: "token", user: buildMe() };

async function restoreFromJson(json) {
  await AsyncStorage.setItem("threadwork:credentials", json);
  await useCredentialsStore.persist.rehydrate();
  return getCredentials();
}

test("a sign-in of version 1 is restored", async () => {
  const restored = await restoreFromJson(JSON.stringify({ state: CREDENTIALS, version: 1 }));

  expect(restored).toEqual(CREDENTIALS);
});

test("a profile that was stored before a field existed gets the field's default", async () => {
  const { timeZone: _timeZone, ...user } = CREDENTIALS.user;

  const restored = await restoreFromJson(
    JSON.stringify({ value: { ...CREDENTIALS, user }, version: 1 }),
  );

  expect(restored.user).toEqual({ ...user, timeZone: "UTC" });
});

test("corrupt credentials restore no sign-in", async () => {
  expect(await restoreFromJson('{"version":1,"val')).toBeNull();
});
