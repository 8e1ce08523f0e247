import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createTestClient } from "../../../../test/createTestClient";
import { buildSession, buildTask, SESSION_ID } from "../../../../test/factories";
import { mockLostCreateResponse } from "../../../../test/mockLostCreateResponse";
import { renderInScreen } from "../../../../test/renderApp";
import { waitForTapGuard } from "../../../../test/waitForTapGuard";
import { dismissAllOverlays, presentOverlay } from "../../../ui/overlays/overlayStore";
import { QuickAddSheet } from "./QuickAddSheet";

const OTHER_SESSION = buildSession({ id: "00000000-0000-4000-8000-00000000000c", name: "Hiring" });

async function pressText(text) {
  const element = await screen.findByText(text);
  await act(async () => fireEvent.press(element));
}

function openSheet(onAdded) {
  return act(async () => {
    dismissAllOverlays();
    void presentOverlay({ label: "New task" }, () => (
      <QuickAddSheet initialSessionId={SESSION_ID} onAdded={onAdded} />
    ));
  });
}

async function addTask(context, text) {
  const onAdded = jest.fn();
  await renderInScreen(null, context);
  await openSheet(onAdded);
  fireEvent.changeText(await screen.findByLabelText("Task"), text);
  await pressText("Add task");
  return onAdded;
}

async function addTaskAndLoseResponse(text) {
  const context = await createTestClient({ sessions: [buildSession(), OTHER_SESSION] });
  const storedTasks = mockLostCreateResponse(context.server, buildTask);
  const onAdded = await addTask(context, text);
  await screen.findByText(/Can't reach the server/);
  return { storedTasks, onAdded };
}

async function retryAdding(onAdded) {
  await pressText("Add task");
  await waitFor(() => expect(onAdded).toHaveBeenCalled());
}

async function selectOtherSession() {
  await pressText("Q3 Launch");
  await pressText(OTHER_SESSION.name);
}

test("a retry with a changed time stores one task, due at that time", async () => {
  const { storedTasks, onAdded } = await addTaskAndLoseResponse("Call Ben tomorrow 3pm");

  fireEvent.changeText(screen.getByLabelText("Task"), "Call Ben tomorrow 4pm");
  await retryAdding(onAdded);

  const dueHours = [...storedTasks.values()].map(({ dueAt }) => new Date(dueAt).getHours());
  expect(dueHours).toEqual([16]);
});

test("a retry in another session leaves one task, in that session", async () => {
  const { storedTasks, onAdded } = await addTaskAndLoseResponse("Call Ben");

  await selectOtherSession();
  await retryAdding(onAdded);

  expect([...storedTasks.values()]).toMatchObject([{ sessionId: OTHER_SESSION.id }]);
});

test("a retry in another session succeeds when the first attempt was never stored", async () => {
  const { storedTasks, onAdded } = await addTaskAndLoseResponse("Call Ben");
  storedTasks.clear();

  await selectOtherSession();
  await retryAdding(onAdded);

  expect([...storedTasks.values()]).toMatchObject([{ sessionId: OTHER_SESSION.id }]);
});

test("a retry with a changed time in a reopened sheet stores one task", async () => {
  const { storedTasks, onAdded } = await addTaskAndLoseResponse("Call Ben tomorrow 3pm");

  await openSheet(onAdded);
  fireEvent.changeText(screen.getByLabelText("Task"), "Call Ben tomorrow 4pm");
  await retryAdding(onAdded);

  const dueHours = [...storedTasks.values()].map(({ dueAt }) => new Date(dueAt).getHours());
  expect(dueHours).toEqual([16]);
});

test("another title in a reopened sheet does not overwrite the first task", async () => {
  const { storedTasks, onAdded } = await addTaskAndLoseResponse("Call Ben");

  await openSheet(onAdded);
  fireEvent.changeText(screen.getByLabelText("Task"), "Book flights");
  await retryAdding(onAdded);

  expect([...storedTasks.values()].map(({ title }) => title)).toEqual(["Call Ben", "Book flights"]);
});

test("text that is typed after clearing the field is a new task", async () => {
  const { storedTasks, onAdded } = await addTaskAndLoseResponse("Call Ben");

  fireEvent.changeText(screen.getByLabelText("Task"), "");
  fireEvent.changeText(screen.getByLabelText("Task"), "Book flights");
  await retryAdding(onAdded);

  expect([...storedTasks.values()].map(({ title }) => title)).toEqual(["Call Ben", "Book flights"]);
});

test("a retry creates the task again when another user has deleted it", async () => {
  const { storedTasks, onAdded } = await addTaskAndLoseResponse("Call Ben");
  storedTasks.clear();

  await retryAdding(onAdded);

  expect([...storedTasks.values()]).toMatchObject([{ title: "Call Ben" }]);
});

describe("after another user has renamed the task of a lost response", () => {
  async function addTaskAndRename() {
    const { storedTasks, onAdded } = await addTaskAndLoseResponse("Call Ben tomorrow 3pm");
    const [task] = storedTasks.values();
    storedTasks.set(task.id, { ...task, title: "Call Ben's office" });
    return { getStoredTask: () => storedTasks.get(task.id), onAdded };
  }

  test("a retry with a changed time keeps their title", async () => {
    const { getStoredTask, onAdded } = await addTaskAndRename();

    fireEvent.changeText(screen.getByLabelText("Task"), "Call Ben tomorrow 4pm");
    await retryAdding(onAdded);

    const { title, dueAt } = getStoredTask();
    expect([title, new Date(dueAt).getHours()]).toEqual(["Call Ben's office", 16]);
  });

  test.each([
    ["Keep mine", "Email Ben"],
    ["Keep Ben’s", "Call Ben's office"],
  ])("a retry with another title asks, and %s stores %j", async (choice, expectedTitle) => {
    const { getStoredTask, onAdded } = await addTaskAndRename();
    fireEvent.changeText(screen.getByLabelText("Task"), "Email Ben tomorrow 3pm");
    await pressText("Add task");
    await screen.findByText("Ben changed the title too");
    await waitForTapGuard();

    await pressText(choice);

    await waitFor(() => expect(onAdded).toHaveBeenCalled());
    expect(getStoredTask().title).toBe(expectedTitle);
  });
});

describe("during a slow request", () => {
  async function addTaskSlowly() {
    const context = await createTestClient();
    let sendResponse;
    context.server
      .onPost()
      .reply(() => new Promise((resolve) => (sendResponse = () => resolve([201, buildTask()]))));
    const onAdded = await addTask(context, "Call Ben");
    await waitFor(() => expect(sendResponse).toBeDefined());
    return { onAdded, sendResponse };
  }

  test("the field takes no text, which the closing sheet would discard", async () => {
    await addTaskSlowly();

    await waitFor(() => expect(screen.getByLabelText("Task")).toHaveProp("readOnly", true));
  });

  test("text that is typed in a reopened sheet is kept", async () => {
    const { onAdded, sendResponse } = await addTaskSlowly();
    await openSheet(jest.fn());
    fireEvent.changeText(screen.getByLabelText("Task"), "Book flights");

    await act(async () => sendResponse());

    await waitFor(() => expect(onAdded).toHaveBeenCalled());
    expect(screen.getByLabelText("Task")).toHaveDisplayValue("Book flights");
  });
});
