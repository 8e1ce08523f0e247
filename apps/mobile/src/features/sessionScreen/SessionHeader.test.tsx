import { fireEvent, screen } from "@testing-library/react-native";

import { createTestClient } from "../../../test/createTestClient";
import { buildSession, SESSION_ID } from "../../../test/factories";
import { renderInScreen } from "../../../test/renderApp";
import { SessionHeader } from "./SessionHeader";

async function renderWithSessions(element, sessions) {
  const testClient = await createTestClient({ sessions });
  await renderInScreen(element, testClient);
  return testClient;
}

describe("session menu", () => {
  const RESTRICTED_ACTIONS = [
    "Edit session",
    "Ask for more access",
    "Archive",
    "Unarchive",
    "Delete session",
  ];

  test.each([
    [{ level: "owner" }, ["Edit session", "Archive", "Delete session"]],
    [{ level: "owner", archived: true }, ["Unarchive", "Delete session"]],
    [{ level: "edit" }, []],
    [{ level: "read" }, ["Ask for more access"]],
    [{ level: "read", archived: true }, []],
  ])("for %j offers %j", async (fields, expectedActions) => {
    await renderWithSessions(<SessionHeader sessionId={SESSION_ID} />, [buildSession(fields)]);

    fireEvent.press(screen.getByRole("button", { name: "Session menu" }));

    await screen.findByText("Copy link");
    expect(RESTRICTED_ACTIONS.filter((label) => screen.queryByText(label))).toEqual(
      expectedActions,
    );
  });
});
