import { act, screen } from "@testing-library/react-native";

import { createTestClient } from "../../../test/createTestClient";
import { buildMessage, buildSession, OTHER_USER_ID, SESSION_ID } from "../../../test/factories";
import { renderInScreen } from "../../../test/renderApp";
import * as sessionTags from "../sessions/SessionTags";
import { SessionListScreen } from "./SessionListScreen";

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

    await act(async () =>
      client.drafts.updateDraft({ sessionId: SESSION_ID }, { body: "See you at" }),
    );

    expect(screen.getByText("Draft: See you at")).toBeOnTheScreen();
  });
});
