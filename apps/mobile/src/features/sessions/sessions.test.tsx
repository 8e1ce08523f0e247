import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createTestClient } from "../../../test/createTestClient";
import { buildSession, SESSION_ID } from "../../../test/factories";
import { mockLostCreateResponse } from "../../../test/mockLostCreateResponse";
import { renderRoute, renderInScreen } from "../../../test/renderApp";
import { SessionEditorScreen } from "./SessionEditorScreen";

async function renderWithSessions(element, sessions) {
  const testClient = await createTestClient({ sessions });
  await renderInScreen(element, testClient);
  return testClient;
}

describe("session editor", () => {
  test.each([
    ["   ", "Give the session a name."],
    ["x".repeat(81), "Too long by 1 character. The limit is 80."],
  ])("rejects the name %j on its field", async (name, expectedError) => {
    const { server } = await renderWithSessions(<SessionEditorScreen route={{}} />, []);

    fireEvent.changeText(screen.getByLabelText("Name"), name);
    fireEvent.press(screen.getByRole("button", { name: "Create" }));

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(server.history.post).toEqual([]);
  });

  test("a failed save keeps what was typed", async () => {
    const { server } = await renderWithSessions(<SessionEditorScreen route={{}} />, []);
    server.onPost("/sessions").networkError();

    fireEvent.changeText(screen.getByLabelText("Name"), "Q3 Launch");
    fireEvent.press(screen.getByRole("button", { name: "Create" }));

    expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Q3 Launch");
  });

  test("a create that is repeated after a timeout saves the name typed since", async () => {
    const testClient = await createTestClient({ sessions: [] });
    const storedSessions = mockLostCreateResponse(testClient.server, buildSession);
    await renderRoute("SessionEditor", undefined, testClient);
    fireEvent.changeText(screen.getByLabelText("Name"), "First attempt");
    fireEvent.press(screen.getByRole("button", { name: "Create" }));
    await screen.findByText(/Can't reach the server/);

    fireEvent.changeText(screen.getByLabelText("Name"), "Second");
    fireEvent.press(screen.getByRole("button", { name: "Create" }));

    await waitFor(() => expect([...storedSessions.values()]).toMatchObject([{ name: "Second" }]));
  });

  test("converting to a Chat session asks for confirmation before it saves", async () => {
    const route = { params: { sessionId: SESSION_ID } };
    const { server } = await renderWithSessions(<SessionEditorScreen route={route} />, [
      buildSession(),
    ]);

    fireEvent.press(screen.getByRole("radio", { name: "Chat" }));
    fireEvent.press(screen.getByRole("button", { name: "Save" }));

    expect(await screen.findByText("Convert to a Chat session?")).toBeOnTheScreen();
    expect(server.history.patch).toEqual([]);
  });
});
