import { act } from "@testing-library/react-native";

import { createPopulatedClient } from "../../test/createPopulatedClient";
import { SESSION_ID } from "../../test/factories";
import { renderRoute } from "../../test/renderApp";
import { useSyncOnNavigation } from "./useSyncOnNavigation";

const OUTAGE_MS = 20_000;

function Listener() {
  useSyncOnNavigation();
  return null;
}

test.each([
  ["a tab", "Home", { screen: "MyTasks" }],
  ["a session", "Session", { sessionId: SESSION_ID }],
])("opening %s starts the deferred check", async (_, name, params) => {
  const client = await createPopulatedClient();
  const options = { client, children: <Listener /> };
  const { navigation } = await renderRoute("Home", { screen: "Sessions" }, options);
  const get = jest.spyOn(client.api, "get");
  client.sync.syncAfterConnect(OUTAGE_MS);

  await act(async () => navigation.navigate(name, params));

  expect(get).toHaveBeenCalledWith("/sync", expect.anything());
});
