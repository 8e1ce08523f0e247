import { act, fireEvent, screen } from "@testing-library/react-native";

import { createTestClient } from "../../../test/createTestClient";
import { buildMessage, buildSession, SESSION_ID } from "../../../test/factories";
import { renderInScreen } from "../../../test/renderApp";
import { createSession } from "./sessionActions";
import { SessionEditorScreen } from "./SessionEditorScreen";
import { getInitialValues } from "./sessionForm";
import { SessionHeader } from "./SessionHeader";
import { SessionListScreen } from "./SessionListScreen";
import * as sessionTags from "./SessionTags";

async function renderWithSessions(element, sessions) {
  const testClient = await createTestClient({ sessions });
  await renderInScreen(element, testClient);
  return testClient;
}

describe("Session List", () => {
  test("a new message renders only its own row, even as that row moves to the top", async () => {
    const tagsSpy = jest.spyOn(sessionTags, "SessionTags");
    const sessions = ["a", "b", "c"].map((id) => buildSession({ id, name: id }));
    const { socket } = await renderWithSessions(<SessionListScreen />, sessions);
    tagsSpy.mockClear();

    await act(async () => {
      socket.receive(
        "message:new",
        buildMessage({ sessionId: "c", createdAt: "2027-03-02T09:00:00Z" }),
      );
    });

    expect(screen.getByText("Ben: Hello")).toBeOnTheScreen();
    expect(tagsSpy.mock.calls.map(([props]) => props.session.id)).toEqual(["c"]);
  });

  test("a capped unread count reads 99+", async () => {
    await renderWithSessions(<SessionListScreen />, [buildSession({ unreadCount: 100 })]);

    expect(screen.getByText("99+")).toBeOnTheScreen();
  });

  test.each([
    [1, 0],
    [2, 1],
  ])("a session of %d people shows %d push prompts", async (peopleCount, expectedCount) => {
    const { client } = await createTestClient({ sessions: [buildSession({ peopleCount })] });
    client.queryClient.setQueryData(["pushPermission"], "undetermined");

    await renderInScreen(<SessionListScreen />, { client });

    expect(screen.queryAllByLabelText("Turn on push notifications")).toHaveLength(expectedCount);
  });

  test("a draft replaces the preview", async () => {
    const { client } = await renderWithSessions(<SessionListScreen />, [buildSession()]);

    await act(async () => client.drafts.update({ sessionId: SESSION_ID }, { body: "See you at" }));

    expect(screen.getByText("Draft: See you at")).toBeOnTheScreen();
  });
});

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

describe("session editor", () => {
  test.each([
    ["   ", "Give the session a name."],
    ["x".repeat(81), "Too long by 1 character. The limit is 80."],
  ])("refuses the name %j on its field", async (name, expectedError) => {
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
});

test("a create that is repeated after a timeout saves the name typed since", async () => {
  const { client, server } = await createTestClient();
  server.onPost("/sessions").reply(200, buildSession({ name: "First attempt" }));
  server
    .onPatch(`/sessions/${SESSION_ID}`)
    .reply(200, buildSession({ name: "Second", revision: 9 }));

  await createSession(client, SESSION_ID, getInitialValues(buildSession({ name: "Second" })));

  expect(client.sessions.get(SESSION_ID).name).toBe("Second");
});
