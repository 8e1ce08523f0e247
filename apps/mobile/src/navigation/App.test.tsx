import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import axios from "axios";
import MockAdapter from "axios-mock-adapter";

import { buildFeedEntry } from "../../test/buildFeedEntry";
import { createTestServices } from "../../test/createTestServices";
import { buildMe, buildPage, buildSession } from "../../test/factories";
import { claimEntries } from "../features/notifications/pushes";
import { clearCredentials, saveCredentials } from "../platform/credentialsStore";
import { App } from "./App";
import { AppProviders } from "./AppProviders";

jest.mock("../client/socket", () => ({
  createSocket: () => new (require("../../test/FakeSocket").FakeSocket)(),
}));

const SERVER_URL = "https://threadwork.test";
const server = new MockAdapter(axios);

beforeEach(async () => {
  server.reset();
  clearCredentials();
  await AsyncStorage.clear();
});

function launchApp() {
  render(
    <AppProviders services={createTestServices({ defaultServerUrl: SERVER_URL })}>
      <App />
    </AppProviders>,
  );
}

async function launchSignedIn() {
  saveCredentials({ serverUrl: SERVER_URL, token: "token", user: buildMe() });
  server.onGet("/sessions").reply(200, buildPage([buildSession()], { users: [] }));
  launchApp();
  await screen.findByText("Q3 Launch");
}

async function submitCode(text) {
  server.onPost("/auth/code").reply(204);
  launchApp();
  fireEvent.press(await screen.findByRole("button", { name: "Continue with email" }));
  fireEvent.changeText(await screen.findByLabelText("Email"), "ana@example.com");
  fireEvent.press(screen.getByRole("button", { name: "Send code" }));
  const codeField = await screen.findByLabelText("Code");
  await act(async () => fireEvent.changeText(codeField, text));
}

test("a code pasted with spaces and words is sent as its digits", async () => {
  await submitCode("123 456 is your Threadwork code");

  expect(JSON.parse(server.history.post.at(-1).data).code).toBe("123456");
});

test("the keyboard's Send key requests no second code during the first request", async () => {
  server.onPost("/auth/code").reply(() => new Promise(() => {}));
  launchApp();
  fireEvent.press(await screen.findByRole("button", { name: "Continue with email" }));
  fireEvent.changeText(await screen.findByLabelText("Email"), "ana@example.com");

  await act(async () => fireEvent(screen.getByLabelText("Email"), "submitEditing"));
  await act(async () => fireEvent(screen.getByLabelText("Email"), "submitEditing"));

  expect(server.history.post).toHaveLength(1);
});

test("a rejected code shows the server's reason", async () => {
  const fieldErrors = { code: ["That code isn't right."] };
  server.onPost("/auth/signin").reply(422, { code: "invalid", message: "Invalid", fieldErrors });

  await submitCode("123456");

  expect(await screen.findByText("That code isn't right.")).toBeOnTheScreen();
});

test("a first sign-in asks for a name", async () => {
  server.onPost("/auth/signin").reply(200, { token: "token", user: buildMe({ displayName: "" }) });

  await submitCode("123456");

  expect(await screen.findByLabelText("Your name")).toBeOnTheScreen();
});

test("a cold start shows the cached Session List before any request returns", async () => {
  await launchSignedIn();
  screen.unmount();
  server.reset();
  server.onAny().reply(() => new Promise(() => {}));

  launchApp();

  expect(await screen.findByText("Q3 Launch")).toBeOnTheScreen();
});

test("a 401 returns to Sign-in and leaves no session on the phone", async () => {
  await launchSignedIn();
  screen.unmount();
  server.onGet("/sessions").reply(401);

  launchApp();
  await screen.findByRole("button", { name: "Continue with email" });

  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain("Q3 Launch");
});

test("a 401 leaves no notification id on the phone", async () => {
  await claimEntries([buildFeedEntry()]);
  saveCredentials({ serverUrl: SERVER_URL, token: "token", user: buildMe() });
  server.onGet("/sessions").reply(401);

  launchApp();
  await screen.findByRole("button", { name: "Continue with email" });

  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain(buildFeedEntry().id);
});
