import { fireEvent, screen } from "@testing-library/react-native";

import { createTestClient } from "../../../test/createTestClient";
import { buildSession, SESSION_ID } from "../../../test/factories";
import { renderInScreen } from "../../../test/renderApp";
import { ArchivedBanner } from "./ArchivedBanner";

async function renderBanner(level) {
  const app = await createTestClient({ sessions: [buildSession({ level, archived: true })] });
  await renderInScreen(<ArchivedBanner sessionId={SESSION_ID} />, app);
  return app;
}

test("the owner unarchives the session from its banner", async () => {
  const { server, client } = await renderBanner("owner");
  server.onPatch(`/sessions/${SESSION_ID}`).reply(200, buildSession({ revision: 99 }));

  fireEvent.press(screen.getByRole("button", { name: "Unarchive" }));

  await screen.findByText("Session unarchived");
  expect(client.sessions.getSession(SESSION_ID).archived).toBe(false);
});

test("an editor's banner has no Unarchive button", async () => {
  await renderBanner("edit");

  expect(screen.queryByRole("button", { name: "Unarchive" })).not.toBeOnTheScreen();
});
