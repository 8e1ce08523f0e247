// The browser preview's entry point: the whole app, with stand-ins for the device modules.
import "./preview.css";

import { registerApp } from "../src/registerApp";
import { fakeServices } from "./fakes";
import { emulateFontScale } from "./fakes/emulateFontScale";
import { TestLoginPicker } from "./TestLoginPicker";

/** End-to-end runs store their server's address under this key, so one export fits any port. */
const SERVER_URL_STORAGE_KEY = "threadwork-preview:server-url";

emulateFontScale();

registerApp({
  ...fakeServices,
  defaultServerUrl:
    localStorage.getItem(SERVER_URL_STORAGE_KEY) ?? process.env.EXPO_PUBLIC_SERVER_URL,
  SignInExtras: TestLoginPicker,
});
