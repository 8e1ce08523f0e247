import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";

import { buildPage, buildTask, buildUser, OTHER_USER_ID } from "../../../../test/factories";
import {
  chooseOption,
  enterText,
  listBodies,
  renderTaskScreen,
  typeText,
} from "../../../../test/renderTaskScreen";
import { waitForTapGuard } from "../../../../test/waitForTapGuard";
// Loads every screen before the first test's timeout starts.
import "../../../navigation/RootStack";

const TASK = buildTask({ title: "Launch" });
const TASK_PATH = `/tasks/${TASK.id}`;

test("a title is saved when it loses the focus, without a concurrent change", async () => {
  const { server, socket } = await renderTaskScreen({ task: TASK });
  typeText("Title", "My title");
  const update = { ...TASK, description: "Their text", priority: "critical", revision: 2 };
  await act(async () => socket.receive("task:update", update));
  await screen.findByLabelText("Priority: Critical");

  await act(async () => fireEvent(screen.getByLabelText("Title"), "blur"));

  expect(listBodies(server.history.patch)).toEqual([
    { title: "My title", previous: { title: "Launch" } },
  ]);
});

test("a blank title shows its error and is not sent", async () => {
  const { server } = await renderTaskScreen({ task: TASK });

  await enterText("Title", " ");

  expect(await screen.findByText("Give the task a title.")).toBeOnTheScreen();
  expect(server.history.patch).toEqual([]);
});

test("text whose save failed stays, and can be saved again", async () => {
  const { server, storedTask } = await renderTaskScreen({ task: TASK });
  server.onPatch(TASK_PATH).reply(500);
  await enterText("Description", "My text");
  server.onPatch(TASK_PATH).reply(({ data }) => storedTask.applyPatch(JSON.parse(data)));

  fireEvent.press(await screen.findByText("Save"));

  await waitFor(() => expect(storedTask.getItem().description).toBe("My text"));
});

test("leaving saves the text that is being typed", async () => {
  const { navigation, storedTask } = await renderTaskScreen({ task: TASK });
  typeText("Description", "My text");

  await act(async () => navigation.goBack());

  await waitFor(() => expect(screen.queryByLabelText("Description")).toBeNull());
  expect(storedTask.getItem().description).toBe("My text");
});

async function changeAppState(state) {
  AppState.currentState = state;
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([type, listener]) => type === "change" && listener(state)));
}

describe("when the app goes to the background", () => {
  afterEach(() => (AppState.currentState = "active"));

  test("the text that is being typed is saved", async () => {
    const { storedTask } = await renderTaskScreen({ task: TASK });
    typeText("Description", "My text");

    await changeAppState("background");

    await waitFor(() => expect(storedTask.getItem().description).toBe("My text"));
  });
});

test("leaving asks when the text cannot be saved", async () => {
  const { navigation, server } = await renderTaskScreen({ task: TASK });
  server.onPatch(TASK_PATH).reply(500);
  typeText("Description", "My text");

  await act(async () => navigation.goBack());

  expect(await screen.findByText("Discard changes?")).toBeOnTheScreen();
});

test("an unset property is chosen behind More, and saved at once", async () => {
  const { server } = await renderTaskScreen({ task: TASK });

  await chooseOption("More", "Priority", "High");

  expect(await screen.findByLabelText("Priority: High")).toBeOnTheScreen();
  await waitFor(() => expect(listBodies(server.history.patch)).toEqual([{ priority: "high" }]));
});

test("a rejected property returns to its stored value, with the server's message", async () => {
  const { server } = await renderTaskScreen({ task: TASK });
  server.onPatch(TASK_PATH).reply(422, { code: "invalid", message: "Not now" });

  await chooseOption("Status: Created", "Blocked");

  expect(await screen.findByText("Not now")).toBeOnTheScreen();
  expect(await screen.findByLabelText("Status: Created")).toBeOnTheScreen();
});

test("the approver picker says why a person at Read cannot be chosen", async () => {
  const { server, socket } = await renderTaskScreen({ task: TASK });
  const reader = buildUser({ level: "read" });
  server.onGet(`/sessions/${TASK.sessionId}/people`).reply(200, buildPage([reader]));
  await act(async () => socket.receive("user:update", reader));

  await chooseOption("More", "Ask for approval");

  await screen.findByText(/Approving needs Comment access/);
  await waitForTapGuard();
  expect(screen.getByRole("radio", { name: /^Ben/ })).toBeDisabled();
});

test("the only person in a session can invite an approver", async () => {
  const { server } = await renderTaskScreen({
    task: TASK,
    sessionFields: { peopleCount: 1, level: "owner" },
  });

  await chooseOption("More", "Ask for approval", "Invite someone…");

  expect(await screen.findByLabelText("Email addresses")).toBeOnTheScreen();
  expect(server.history.patch).toEqual([]);
});

test("Ask for approval is one request", async () => {
  const { server } = await renderTaskScreen({ task: TASK });

  await chooseOption("More", "Ask for approval", "Ben");

  await waitFor(() =>
    expect(listBodies(server.history.patch)).toEqual([
      { needsApproval: true, approverId: OTHER_USER_ID, status: "pending" },
    ]),
  );
});
