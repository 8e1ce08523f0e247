import { act, screen } from "@testing-library/react-native";

import { createTestClient } from "../../../test/createTestClient";
import { buildMessage, buildSession, OTHER_USER_ID, SESSION_ID } from "../../../test/factories";
import { renderInScreen } from "../../../test/renderApp";
import * as sessionDetails from "./SessionDetails";
import { SessionListScreen } from "./SessionListScreen";

async function renderWithSessions(element, sessions) {
  const testClient = await createTestClient({ sessions });
  await renderInScreen(element, testClient);
  return testClient;
}

describe("Session List", () => {
  test("a new message renders only its own row, even as that row moves to the top", async () => {
    const detailsSpy = jest.spyOn(sessionDetails, "SessionDetails");
    const sessions = ["a", "b", "c"].map((id) => buildSession({ id, name: id }));
    const { socket } = await renderWithSessions(<SessionListScreen />, sessions);
    detailsSpy.mockClear();

    await act(async () => {
      socket.receive(
        "message:new",
        buildMessage({ sessionId: "c", createdAt: "2027-03-02T09:00:00Z" }),
      );
    });

    expect(screen.getByText("Ben: Hello")).toBeOnTheScreen();
    expect(detailsSpy.mock.calls.map(([props]) => props.session.id)).toEqual(["c"]);
  });

  test("a direct session without messages is listed only while it has a draft", async () => {
    const session = buildSession({ name: "Ben Okafor", directUserId: OTHER_USER_ID });
    const { client } = await renderWithSessions(<SessionListScreen />, [session]);
    expect(screen.queryByText("Ben Okafor")).toBeNull();

    await act(async () => client.drafts.updateDraft({ sessionId: SESSION_ID }, { body: "Hi" }));

    expect(screen.getByText("Ben Okafor")).toBeOnTheScreen();
  });

  test("a capped unread count reads 99+", async () => {
    await renderWithSessions(<SessionListScreen />, [buildSession({ unreadCount: 100 })]);

    expect(screen.getByText("99+")).toBeOnTheScreen();
  });

  test("an unread mention marks the unread count", async () => {
    const session = buildSession({ unreadCount: 4, unreadMentionSequences: [2] });
    await renderWithSessions(<SessionListScreen />, [session]);

    expect(screen.getByText("@ 4")).toBeOnTheScreen();
  });

  test("a muted session has a mark in place of its unread count", async () => {
    const session = buildSession({ unreadCount: 4, notify: "none" });
    await renderWithSessions(<SessionListScreen />, [session]);

    expect(screen.getByLabelText("Muted")).toBeOnTheScreen();
    expect(screen.queryByLabelText(/unread/)).toBeNull();
  });

  test.each([
    [{ peopleCount: 1, taskCount: 0 }, 0],
    [{ peopleCount: 1, taskCount: 1 }, 1],
    [{ peopleCount: 2, taskCount: 0 }, 1],
  ])("a session with %j shows %d push prompts", async (fields, expectedCount) => {
    const { client } = await createTestClient({ sessions: [buildSession(fields)] });
    client.queryClient.setQueryData(["pushPermission"], "undetermined");

    await renderInScreen(<SessionListScreen />, { client });

    expect(screen.queryAllByLabelText("Turn on push notifications")).toHaveLength(expectedCount);
  });

  test("the preview of a right-to-left message is a right-to-left line", async () => {
    const session = buildSession({ lastMessage: buildMessage({ body: "راجع الخطة" }) });

    await renderWithSessions(<SessionListScreen />, [session]);

    expect(await screen.findByText("\u200fBen: راجع الخطة")).toBeOnTheScreen();
  });

  test("a draft replaces the preview", async () => {
    const { client } = await renderWithSessions(<SessionListScreen />, [buildSession()]);

    await act(async () =>
      client.drafts.updateDraft({ sessionId: SESSION_ID }, { body: "See you at" }),
    );

    expect(screen.getByText("Draft: See you at")).toBeOnTheScreen();
  });
});
