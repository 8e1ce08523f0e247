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

async function submitEmail() {
  launchApp();
  fireEvent.press(await screen.findByRole("button", { name: "Continue with email" }));
  fireEvent.changeText(await screen.findByLabelText("Email"), "ana@example.com");
  fireEvent.press(screen.getByRole("button", { name: "Send code" }));
}

async function submitCode(text) {
  server.onPost("/auth/code").reply(204);
  await submitEmail();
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

test("the code screen says what to do when no email arrives", async () => {
  server.onPost("/auth/code").reply(204);

  await submitEmail();

  expect(await screen.findByText(/^No email\? Check your spam folder/)).toBeOnTheScreen();
});

test("a pasted long code is sent whole", async () => {
  await submitCode("1234 5678 9012 3456");

  expect(JSON.parse(server.history.post.at(-1).data).code).toBe("1234567890123456");
});

test("a blocked short code switches the field to the long code, and keeps its digits", async () => {
  server.onPost("/auth/signin").reply(429, { code: "throttled", message: "Enter the long code." });

  await submitCode("123456");

  expect(await screen.findByLabelText("Long code")).toHaveDisplayValue("1234 56");
});

test("a digit typed during the sign-in request continues the long code", async () => {
  server.onPost("/auth/signin").reply(() => new Promise(() => {}));
  await submitCode("123456");

  fireEvent.changeText(screen.getByLabelText("Code"), "1234567");

  expect(screen.getByLabelText("Long code")).toHaveDisplayValue("1234 567");
});

test("a throttled code request opens the code field with the server's reason", async () => {
  server.onPost("/auth/code").reply(429, { code: "throttled", message: "Use your newest email." });

  await submitEmail();

  expect(await screen.findByLabelText("Code")).toBeOnTheScreen();
  expect(screen.getByText("Use your newest email.")).toBeOnTheScreen();
});

test("a mail outage is explained, and the address stays in its field", async () => {
  server.onPost("/auth/code").reply(503, { code: "mail_unavailable", message: "No email now." });

  await submitEmail();

  expect(await screen.findByText("No email now.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("ana@example.com");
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
  server.onGet("/sync").reply(401);

  launchApp();
  await screen.findByRole("button", { name: "Continue with email" });

  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain("Q3 Launch");
});

test("a 401 is explained on Sign-in", async () => {
  saveCredentials({ serverUrl: SERVER_URL, token: "token", user: buildMe() });
  server.onGet("/sessions").reply(401);

  launchApp();

  expect(await screen.findByText(/^You were signed out/)).toBeOnTheScreen();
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
