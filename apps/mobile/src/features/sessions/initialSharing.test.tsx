import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createTestClient } from "../../../test/createTestClient";
import { ACCOUNT_ID, buildPage, buildSession } from "../../../test/factories";
import { renderRoute } from "../../../test/renderApp";
import { waitForTapGuard } from "../../../test/waitForTapGuard";

const ACCOUNT_GRANT = { targetType: "account", targetId: ACCOUNT_ID, level: "edit" };

async function renderEditor(rememberedTargetIds, memberCount = 2) {
  const context = await createTestClient({ sessions: [] });
  const { client, server } = context;
  server
    .onGet("/accounts")
    .reply(200, buildPage([{ id: ACCOUNT_ID, name: "Studio", isPersonal: false, memberCount }]));
  server.onGet(/\/(members|teams)$/).reply(200, buildPage([]));
  await client.cacheStorage.writeValue(
    { key: "lastSharingChoices", version: 1 },
    { [ACCOUNT_ID]: { targetIds: rememberedTargetIds, level: "edit" } },
  );
  await renderRoute("SessionEditor", undefined, context);
  await screen.findByRole("button", { name: "Share with: Everyone in Studio" });
  fireEvent.changeText(screen.getByLabelText("Name"), "Offsite");
  return server;
}

test("the remembered choice is sent with the session, without a deleted team", async () => {
  const server = await renderEditor([ACCOUNT_ID, "deleted-team"]);
  server.onPost("/sessions").networkError();

  fireEvent.press(screen.getByRole("button", { name: "Create" }));

  await screen.findByText(/Can't reach the server/);
  expect(JSON.parse(server.history.post[0].data).grants).toEqual([ACCOUNT_GRANT]);
});

test("a company's only member can share with the account", async () => {
  await renderEditor([ACCOUNT_ID], 1);

  expect(screen.getByRole("button", { name: "Share with: Everyone in Studio" })).toBeEnabled();
});

test("a session that is made private after a lost response loses its first grants", async () => {
  const server = await renderEditor([ACCOUNT_ID]);
  server.onPost("/sessions").networkErrorOnce();
  fireEvent.press(screen.getByRole("button", { name: "Create" }));
  await screen.findByText(/Can't reach the server/);
  server.onPost("/sessions").reply(({ data }) => [201, buildSession(JSON.parse(data))]);
  server.onGet(/\/grants$/).reply(200, buildPage([{ id: "first", ...ACCOUNT_GRANT }]));
  server.onDelete().reply(204);
  fireEvent.press(screen.getByRole("button", { name: /^Share with/ }));
  await waitForTapGuard();
  fireEvent.press(screen.getByRole("checkbox", { name: /^Studio/ }));
  fireEvent.press(screen.getByRole("button", { name: "Done" }));
  await screen.findByRole("button", { name: "Share with: Only me" });

  fireEvent.press(screen.getByRole("button", { name: "Create" }));

  await waitFor(() => expect(server.history.delete).toMatchObject([{ url: "/grants/first" }]));
});
