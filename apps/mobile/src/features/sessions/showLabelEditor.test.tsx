import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createTestClient } from "../../../test/createTestClient";
import { ACCOUNT_ID, buildItem } from "../../../test/factories";
import { mockEditableItem } from "../../../test/mockEditableItem";
import { mockLostCreateResponse } from "../../../test/mockLostCreateResponse";
import { renderInScreen } from "../../../test/renderApp";
import { showLabelEditor } from "./showLabelEditor";

async function openEditor(label?) {
  const context = await createTestClient();
  await renderInScreen(null, context);
  await act(async () => void showLabelEditor(ACCOUNT_ID, label));
  return context;
}

async function submitName(name, buttonName) {
  fireEvent.changeText(screen.getByLabelText("Label name"), name);
  await act(async () => fireEvent.press(screen.getByRole("button", { name: buttonName })));
}

function waitForClosing() {
  return waitFor(() => expect(screen.queryByLabelText("Label name")).toBeNull());
}

test("a label whose create response was lost is stored once, with the name of the retry", async () => {
  const { server } = await openEditor();
  const storedLabels = mockLostCreateResponse(server);
  await submitName("Cleints", "Create label");
  await screen.findByText(/Can't reach the server/);

  await submitName("Clients", "Create label");

  await waitForClosing();
  expect([...storedLabels.values()]).toMatchObject([{ name: "Clients" }]);
});

test("a rename keeps the colour that another user has set meanwhile", async () => {
  const label = buildItem({ accountId: ACCOUNT_ID, name: "Cleints", color: "#1264a3" });
  const { server } = await openEditor(label);
  const stored = mockEditableItem(server, `/labels/${label.id}`, label);
  stored.applyPatch({ color: "#e01e5a" });

  await submitName("Clients", "Save label");

  await waitForClosing();
  expect(stored.getItem()).toMatchObject({ name: "Clients", color: "#e01e5a" });
});
