import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createTestClient } from "../../../test/createTestClient";
import { buildItem, buildSession, SESSION_ID } from "../../../test/factories";
import { mockLostCreateResponse } from "../../../test/mockLostCreateResponse";
import { renderInScreen, renderRoute } from "../../../test/renderApp";
// Loads every screen before the first test's timeout starts.
import "../../navigation/RootStack";
import { ChecklistMessageCard } from "./ChecklistMessageCard";
import { ChecklistScreen } from "./ChecklistScreen";
import { useToggleErrors } from "./useToggleErrors";

function buildChecklist(itemCount) {
  const items = Array.from({ length: itemCount }, (_, order) => ({
    id: `item-${order}`,
    text: `Step ${order + 1}`,
    done: false,
    order,
  }));
  return buildItem({ title: "Launch day", items });
}

async function renderWithChecklist(element, checklist, level) {
  const testClient = await createTestClient({ sessions: [buildSession({ level })] });
  testClient.server.onGet(`/checklists/${checklist.id}`).reply(200, checklist);
  await renderInScreen(element, testClient);
  await screen.findByRole("checkbox", { name: "Step 1" });
  return testClient;
}

function CardWithErrors({ itemId }) {
  useToggleErrors();
  return <ChecklistMessageCard sessionId={SESSION_ID} itemId={itemId} />;
}

function renderCard(checklist, level = "comment") {
  return renderWithChecklist(<CardWithErrors itemId={checklist.id} />, checklist, level);
}

function renderEditor(checklist, level = "edit") {
  const route = { params: { sessionId: SESSION_ID, checklistId: checklist.id } };
  return renderWithChecklist(<ChecklistScreen route={route} />, checklist, level);
}

function listItemTexts() {
  return screen.getAllByPlaceholderText("List item").map((input) => input.props.value);
}

async function startToggle() {
  const { server } = await renderCard(buildChecklist(1));
  let sendResponse;
  const response = new Promise((resolve) => (sendResponse = resolve));
  server.onPatch().reply(() => response);
  fireEvent.press(screen.getByRole("checkbox"));
  return { sendResponse };
}

test("a toggle shows before the response arrives", async () => {
  await startToggle();

  await waitFor(() => expect(screen.getByRole("checkbox")).toBeChecked());
});

test("a rejected toggle reverts with the server's message", async () => {
  const { sendResponse } = await startToggle();
  await screen.findByRole("checkbox", { checked: true });

  await act(async () => sendResponse([403, { code: "archived", message: "It is archived." }]));

  await screen.findByText(/^Couldn't tick “.?Step 1.?”\. It is archived\.$/);
  await waitFor(() => expect(screen.getByRole("checkbox")).not.toBeChecked());
});

test("a reader cannot toggle an item", async () => {
  await renderCard(buildChecklist(1), "read");

  expect(screen.getByRole("checkbox")).toBeDisabled();
});

test("the card truncates a long checklist", async () => {
  await renderCard(buildChecklist(10));

  expect(screen.getAllByRole("checkbox")).toHaveLength(4);
});

test("an expanded card shows every item", async () => {
  await renderCard(buildChecklist(10));

  fireEvent.press(screen.getByRole("button", { name: "Show 6 more" }));

  expect(screen.getAllByRole("checkbox")).toHaveLength(10);
});

test("a commenter can toggle an item on the checklist's screen", async () => {
  await renderEditor(buildChecklist(1), "comment");

  expect(screen.getByRole("checkbox")).toBeEnabled();
});

test("a commenter cannot edit a checklist", async () => {
  await renderEditor(buildChecklist(1), "comment");

  expect(screen.queryByRole("button", { name: /^(Save|Add item)$/ })).toBeNull();
});

test("Enter adds an item after the current one", async () => {
  await renderEditor(buildChecklist(2));

  fireEvent(screen.getByLabelText("Item 1"), "submitEditing");

  expect(listItemTexts()).toEqual(["Step 1", "", "Step 2"]);
});

test("pasting several lines makes several items", async () => {
  await renderEditor(buildChecklist(2));

  fireEvent.changeText(screen.getByLabelText("Item 1"), "- Milk\n- Eggs");

  expect(listItemTexts()).toEqual(["Milk", "Eggs", "Step 2"]);
});

test("an item checked after a lost create response is stored as done", async () => {
  const testClient = await createTestClient();
  const storedChecklists = mockLostCreateResponse(testClient.server);
  await renderRoute("Checklist", { sessionId: SESSION_ID }, testClient);
  fireEvent.changeText(screen.getByLabelText("Title"), "Groceries");
  fireEvent.changeText(screen.getByPlaceholderText("List item"), "Milk");
  await act(async () => fireEvent.press(screen.getByText("Save")));
  await screen.findByText(/Can't reach the server/);

  fireEvent.press(screen.getByRole("checkbox"));
  await act(async () => fireEvent.press(screen.getByText("Save")));

  await waitFor(() =>
    expect([...storedChecklists.values()]).toMatchObject([
      { items: [{ text: "Milk", done: true }] },
    ]),
  );
});
