import { act, fireEvent, screen } from "@testing-library/react-native";

import { createTestClient } from "../../../test/createTestClient";
import { buildSession, SESSION_ID } from "../../../test/factories";
import { renderInScreen } from "../../../test/renderApp";
import { Button } from "../../ui/Button";
import { useSessionMenu } from "./useSessionMenu";

const DEPARTURE_ROUTE = `/sessions/${SESSION_ID}/departure`;

function MenuButton() {
  const showMenu = useSessionMenu(SESSION_ID);
  return <Button label="Menu" onPress={() => showMenu([])} />;
}

async function pressButton(name) {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
}

async function openMenu(fields = {}) {
  const session = buildSession({ level: "edit", notify: "relevant", ...fields });
  const testClient = await createTestClient({ sessions: [session] });
  await renderInScreen(<MenuButton />, testClient);
  await pressButton("Menu");
  return testClient;
}

test("a notification level is selected before the response arrives", async () => {
  const { server } = await openMenu();
  server.onPatch().reply(() => new Promise(() => {}));

  fireEvent.press(screen.getByRole("radio", { name: /^Nothing/ }));

  expect(await screen.findByRole("radio", { name: /^Nothing/, checked: true })).toBeOnTheScreen();
});

test("a rejected notification level reverts", async () => {
  const { server } = await openMenu();
  server.onPatch().networkError();

  fireEvent.press(screen.getByRole("radio", { name: /^Nothing/ }));

  await screen.findByText(/Can't reach the server/);
  expect(await screen.findByRole("radio", { name: /^What/, checked: true })).toBeOnTheScreen();
});

test.each([[{ level: "owner" }], [{ directUserId: "other-user" }]])(
  "the menu of %j does not offer leaving",
  async (fields) => {
    await openMenu(fields);

    expect(screen.queryByText("Leave session")).toBeNull();
  },
);

test("a user without open tasks leaves after one confirmation", async () => {
  const { server } = await openMenu();
  server.onGet(DEPARTURE_ROUTE).reply(200, { version: "1", sessions: [] });

  await pressButton("Leave session");

  expect(await screen.findByText(/^You'll lose access/)).toBeOnTheScreen();
});

test("a user whose team has access is offered muting instead of leaving", async () => {
  const { server } = await openMenu();
  const message = "This session is shared with your team Design.";
  server.onGet(DEPARTURE_ROUTE).reply(403, { code: "inherited_access", message });

  await pressButton("Leave session");

  expect(await screen.findByText(/your team Design/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Mute session" })).toBeOnTheScreen();
});
