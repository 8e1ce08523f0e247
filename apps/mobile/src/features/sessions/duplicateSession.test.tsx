import { act, fireEvent, screen } from "@testing-library/react-native";

import { createTestClient } from "../../../test/createTestClient";
import { buildSession, buildUser, SESSION_ID } from "../../../test/factories";
import { renderInScreen } from "../../../test/renderApp";
import { DuplicateSessionScreen } from "./DuplicateSessionScreen";

const ROUTE = `/sessions/${SESSION_ID}/duplicate`;

async function renderForm(fields = {}, { isOwnerOutside = false } = {}) {
  const session = buildSession({ name: "Summit", level: "owner", type: "full", ...fields });
  const testClient = await createTestClient({ sessions: [session] });
  const owner = { ...buildUser({ id: session.ownerId }), isOutside: isOwnerOutside };
  testClient.server.onGet(`/sessions/${SESSION_ID}/people`).reply(200, { results: [owner] });
  const route = { params: { sessionId: SESSION_ID } };
  await renderInScreen(<DuplicateSessionScreen route={route} />, testClient);
  return testClient;
}

async function pressCreate() {
  await act(async () => fireEvent.press(screen.getByRole("button", { name: "Create" })));
}

const listSentIds = (server) => server.history.post.map(({ data }) => JSON.parse(data).id);

test("an editor is not offered the people", async () => {
  await renderForm({ level: "edit" });

  expect(screen.queryByRole("switch", { name: "Bring people" })).toBeNull();
});

test("an owner outside the account is not offered the people", async () => {
  await renderForm({}, { isOwnerOutside: true });

  await screen.findByText(/No messages, files or people/);
  expect(screen.queryByRole("switch", { name: "Bring people" })).toBeNull();
});

test.each([
  [1, true],
  [2, false],
])(
  "with %i people, keepOwnAssignments is %s and nobody is included",
  async (peopleCount, keepOwnAssignments) => {
    const { server } = await renderForm({ peopleCount });
    server.onPost(ROUTE).networkError();

    await pressCreate();

    expect(JSON.parse(server.history.post[0].data)).toMatchObject({
      keepOwnAssignments,
      includePeople: false,
    });
  },
);

test("a Chat session has no start date", async () => {
  await renderForm({ type: "chat" });

  expect(screen.queryByText("Start date")).toBeNull();
});

test("a retry repeats the id", async () => {
  const { server } = await renderForm();
  server.onPost(ROUTE).networkError();
  await pressCreate();

  await pressCreate();

  const [firstId, secondId] = listSentIds(server);
  expect(secondId).toBe(firstId);
});

test("a retry with another name has another id", async () => {
  const { server } = await renderForm();
  server.onPost(ROUTE).networkError();
  await pressCreate();
  fireEvent.changeText(screen.getByLabelText("Name"), "Summit 2028");

  await pressCreate();

  expect(new Set(listSentIds(server)).size).toBe(2);
});

test("a rejected start date shows its error", async () => {
  const { server } = await renderForm();
  const fieldErrors = { startDate: ["Choose an earlier date."] };
  server.onPost(ROUTE).reply(422, { code: "invalid", message: "Invalid", fieldErrors });

  await pressCreate();

  expect(await screen.findByText("Choose an earlier date.")).toBeOnTheScreen();
});
