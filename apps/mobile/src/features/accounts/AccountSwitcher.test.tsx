import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";

import { createTestClient } from "../../../test/createTestClient";
import { ACCOUNT_ID, buildMe, buildPage } from "../../../test/factories";
import { renderInScreen } from "../../../test/renderApp";
import { leaveAccount } from "../../client/mutations/departures";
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

describe("an account that leaves the list", () => {
  async function renderBeforeRemoval() {
    const testClient = await createTestClient();
    const personal = { id: ACCOUNT_ID, name: "Ana's account" };
    const accounts = [personal, { id: "studio", name: "Studio" }];
    testClient.server.onGet("/accounts").reply(200, buildPage(accounts));
    await renderInScreen(<AccountSwitcher />, testClient);
    await screen.findByRole("button", { name: "Account: Ana's account" });
    testClient.server.onGet("/accounts").reply(200, buildPage([personal]));
    return testClient;
  }

  test("is not announced when the user left it", async () => {
    const { client, server } = await renderBeforeRemoval();
    server.onPost().reply(204);

    await act(() => leaveAccount(client, "studio", {}));
    await act(() => jest.advanceTimersByTimeAsync(1_000));

    expect(screen.queryByText(/no longer a member/)).toBeNull();
  });

  test("is announced when an admin removed the user", async () => {
    const { socket } = await renderBeforeRemoval();

    await act(async () => socket.receive("account:update", { accountId: "studio" }));

    expect(await screen.findByText("You're no longer a member of Studio.")).toBeOnTheScreen();
  });
});
