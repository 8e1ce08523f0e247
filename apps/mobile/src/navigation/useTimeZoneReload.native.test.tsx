import { act, fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import { AppState, Keyboard } from "react-native";

import { createTestClient } from "../../test/createTestClient";
import { createTestServices } from "../../test/createTestServices";
import { renderInScreen } from "../../test/renderApp";
import { Button } from "../ui/Button";
import { promptText } from "../ui/overlays/promptText";
import { useUnsavedChangesGuard } from "../ui/useUnsavedChangesGuard";
import { useTimeZoneReload } from "./useTimeZoneReload";

function Editor() {
  const [hasChanges, setHasChanges] = useState(false);
  useUnsavedChangesGuard(hasChanges);
  useTimeZoneReload();
  return <Button label={hasChanges ? "Save" : "Edit"} onPress={() => setHasChanges(!hasChanges)} />;
}

async function renderEditor({ hasStaleTimeZone }) {
  const { client } = await createTestClient();
  const services = createTestServices();
  services.runtime.hasStaleTimeZone.mockReturnValue(hasStaleTimeZone);
  await renderInScreen(<Editor />, { client, services });
  return services.runtime;
}

function waitForCheck() {
  return act(() => jest.advanceTimersByTimeAsync(3_000));
}

beforeEach(() => {
  AppState.currentState = "active";
  jest.spyOn(Keyboard, "isVisible").mockReturnValue(false);
});

test.each([
  [true, 1],
  [false, 0],
])("hasStaleTimeZone=%s reloads %i times", async (hasStaleTimeZone, expectedCount) => {
  const { reloadApp } = await renderEditor({ hasStaleTimeZone });

  await waitForCheck();

  expect(reloadApp).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  ["an editor has unsaved changes", () => fireEvent.press(screen.getByText("Edit"))],
  ["a sheet is open", () => act(() => void promptText({ title: "Rename", label: "Name" }))],
  ["the keyboard is open", () => Keyboard.isVisible.mockReturnValue(true)],
  ["the app is in the background", () => (AppState.currentState = "background")],
])("the reload waits while %s", async (_name, startActivity) => {
  const { reloadApp } = await renderEditor({ hasStaleTimeZone: true });
  startActivity();

  await waitForCheck();

  expect(reloadApp).not.toHaveBeenCalled();
});

test("a deferred reload runs once the changes are saved", async () => {
  const { reloadApp } = await renderEditor({ hasStaleTimeZone: true });
  fireEvent.press(screen.getByText("Edit"));
  await waitForCheck();

  fireEvent.press(screen.getByText("Save"));
  await waitForCheck();

  expect(reloadApp).toHaveBeenCalledTimes(1);
});
