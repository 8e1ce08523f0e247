import { fireEvent, screen } from "@testing-library/react-native";

import { createTestClient } from "../../../test/createTestClient";
import { SESSION_ID } from "../../../test/factories";
import { renderInScreen } from "../../../test/renderApp";
import { RequestAccess } from "./RequestAccess";

const REQUESTS_PATH = `/sessions/${SESSION_ID}/access-requests`;

async function renderWithoutAccess(state) {
  const { client, server } = await createTestClient({ sessions: [] });
  const request = state && { id: "first", level: "edit", state };
  server.onGet(`${REQUESTS_PATH}/mine`).reply(200, { request });
  await renderInScreen(<RequestAccess sessionId={SESSION_ID} />, { client });
  return server;
}

test.each([
  [null, "You need access"],
  ["pending", "Request sent"],
  ["denied", "Request denied"],
  ["approved", "You need access"],
])("a user without access whose last request is %s sees %j", async (state, expectedHeading) => {
  await renderWithoutAccess(state);

  expect(await screen.findByText(expectedHeading)).toBeOnTheScreen();
});

test("a denied user can request access again", async () => {
  const server = await renderWithoutAccess("denied");
  server.onPost(REQUESTS_PATH).reply(201, { id: "second", level: "read", state: "pending" });

  fireEvent.press(await screen.findByRole("button", { name: "Ask again" }));
  fireEvent.press(screen.getByRole("button", { name: "Request access" }));

  expect(await screen.findByText("Request sent")).toBeOnTheScreen();
});

test("cancelling a pending request returns to the form", async () => {
  const server = await renderWithoutAccess("pending");
  const cancelButton = await screen.findByRole("button", { name: "Cancel request" });
  server.onDelete(`${REQUESTS_PATH}/mine`).reply(() => {
    server.onGet(`${REQUESTS_PATH}/mine`).reply(200, { request: null });
    return [204];
  });

  fireEvent.press(cancelButton);

  expect(await screen.findByText("You need access")).toBeOnTheScreen();
});
