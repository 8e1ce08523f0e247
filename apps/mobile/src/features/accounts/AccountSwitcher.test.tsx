import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";

import { createTestClient } from "../../../test/createTestClient";
import { ACCOUNT_ID, buildMe, buildPage } from "../../../test/factories";
import { renderInScreen } from "../../../test/renderApp";
import { AccountSwitcher } from "./AccountSwitcher";

async function openDrawer() {
  const { client, server } = await createTestClient();
  const accounts = [
    { id: ACCOUNT_ID, name: "Ana's account", role: "admin", isPersonal: true, memberCount: 1 },
    { id: "studio", name: "Studio", role: "member", isPersonal: false, memberCount: 5 },
  ];
  server.onGet("/accounts").reply(200, buildPage(accounts));
  await renderInScreen(<AccountSwitcher />, { client });
  fireEvent.press(await screen.findByRole("button", { name: "Account: Ana's account" }));
  return server;
}

test("choosing an account makes it current", async () => {
  const server = await openDrawer();
  server.onPatch("/me", { accountId: "studio" }).reply(200, buildMe({ accountId: "studio" }));

  fireEvent.press(screen.getByRole("radio", { name: /Studio/ }));

  expect(await screen.findByRole("button", { name: "Account: Studio" })).toBeOnTheScreen();
});

test("Android's back button closes the drawer", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  await openDrawer();
  const [, handleBack] = addListener.mock.lastCall;

  act(() => void handleBack());

  await waitFor(() => expect(screen.queryByText("Join an account")).not.toBeOnTheScreen());
});
