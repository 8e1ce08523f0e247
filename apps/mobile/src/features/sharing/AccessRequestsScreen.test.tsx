import { act, fireEvent, screen } from "@testing-library/react-native";

import { createTestClient } from "../../../test/createTestClient";
import { buildItem, buildPage, buildUser } from "../../../test/factories";
import { renderInScreen } from "../../../test/renderApp";
import { waitForTapGuard } from "../../../test/waitForTapGuard";
import { AccessRequestsScreen } from "./AccessRequestsScreen";

const USERS = [buildUser({ id: "cara", displayName: "Cara" }), buildUser()];
const [CARA_REQUEST, BEN_REQUEST] = USERS.map(({ id }) =>
  buildItem({ userId: id, level: "read", note: "", state: "pending", createdAt: "2027-03-01" }),
);

test("a request that arrives above another ignores the tap meant for that one", async () => {
  const context = await createTestClient();
  const { server, socket } = context;
  server.onGet("/access-requests").reply(200, buildPage([BEN_REQUEST], { users: USERS }));
  await renderInScreen(<AccessRequestsScreen />, context);
  await screen.findByText("Ben Okafor");
  await waitForTapGuard();
  const requests = [CARA_REQUEST, BEN_REQUEST];
  server.onGet("/access-requests").reply(200, buildPage(requests, { users: USERS }));
  await act(async () => socket.receive("access-request:update", CARA_REQUEST));

  const button = await screen.findByLabelText("Approve Cara");
  await act(async () => fireEvent.press(button));

  expect(server.history.filter(({ method }) => method !== "get")).toEqual([]);
});
