// The browser preview's entry point: the whole app, with stand-ins for the device modules.
import { registerApp } from "../src/registerApp";
import { fakeServices } from "./fakes";
import { SERVER_URL_STORAGE_KEY } from "./serverUrlKey";
import { TestLoginPicker } from "./TestLoginPicker";

registerApp({
  ...fakeServices,
  defaultServerUrl:
    localStorage.getItem(SERVER_URL_STORAGE_KEY) ?? process.env.EXPO_PUBLIC_SERVER_URL,
  SignInExtras: TestLoginPicker,
});
