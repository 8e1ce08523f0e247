import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createTestClient } from "../../../test/createTestClient";
import { buildPage, buildUser, SESSION_ID } from "../../../test/factories";
import { renderInScreen } from "../../../test/renderApp";
import { pickPerson } from "./pickPerson";

const PEOPLE_PATH = `/sessions/${SESSION_ID}/people`;
const BEN = { ...buildUser({ displayName: "Ben" }), level: "edit" };

async function openPicker(context) {
  const onPicked = jest.fn();
  await renderInScreen(null, context);
  await act(async () => {
    void pickPerson(context.client, { title: "Assignee", sessionId: SESSION_ID }).then(onPicked);
  });
  return onPicked;
}

test("a picker that opens before the people have loaded lets one be picked", async () => {
  const context = await createTestClient();
  let sendResponse;
  context.server.onGet(PEOPLE_PATH).reply(() => new Promise((resolve) => (sendResponse = resolve)));
  const onPicked = await openPicker(context);

  await act(async () => sendResponse([200, buildPage([BEN])]));
  fireEvent.press(await screen.findByRole("radio", { name: "Ben" }));

  await waitFor(() => expect(onPicked).toHaveBeenCalledWith(BEN.id));
});

test("Retry loads the people after a failure", async () => {
  const context = await createTestClient();
  context.server.onGet(PEOPLE_PATH).reply(400);
  await openPicker(context);
  const retryButton = await screen.findByRole("button", { name: "Retry" });
  context.server.onGet(PEOPLE_PATH).reply(200, buildPage([BEN]));

  fireEvent.press(retryButton);

  expect(await screen.findByRole("radio", { name: "Ben" })).toBeTruthy();
});
