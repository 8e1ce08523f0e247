import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { Text } from "../Text";
import { UiProvider } from "../UiProvider";
import { confirmAction } from "./confirmAction";
import { dismissAllOverlays } from "./overlayStore";
import { pickOption, pickOptions } from "./pickOption";
import { promptText } from "./promptText";
import { Sheet } from "./Sheet";
import { showActionSheet } from "./showActionSheet";
import { showToast } from "./showToast";

const PEOPLE = [
  { value: "ana", label: "Ana" },
  { value: "gael", label: "Gaël" },
];
const CONFIRMATION = {
  title: "Delete task?",
  message: "It can't be restored.",
  confirmLabel: "Delete",
};

/** Renders the host, calls `open` and returns its result. */
function openOverlay(open) {
  let result;
  render(
    <UiProvider>
      <Text>Screen</Text>
    </UiProvider>,
  );
  act(() => {
    result = open();
  });
  return result;
}

function pressControl(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
}

async function advanceTimers(durationMs = 500) {
  await act(async () => undefined);
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

test("an open sheet hides the screen from screen readers", () => {
  void openOverlay(() => confirmAction(CONFIRMATION));

  expect(screen.queryByText("Screen")).toBeNull();
});

test("an action does not run while the sheet is closing", async () => {
  const onPress = jest.fn();
  openOverlay(() => showActionSheet({ actions: [{ label: "Pin", onPress }] }));

  pressControl("Pin");
  await advanceTimers(0);

  expect(onPress).not.toHaveBeenCalled();
});

test("an action pressed twice runs once", async () => {
  const onPress = jest.fn();
  openOverlay(() => showActionSheet({ actions: [false, { label: "Pin", onPress }] }));

  pressControl("Pin");
  pressControl("Pin");
  await advanceTimers();

  expect(onPress).toHaveBeenCalledTimes(1);
});

test.each([
  ["Delete", true],
  ["Cancel", false],
  ["Close", false],
])("pressing %s resolves a confirmation with %s", async (name, expected) => {
  const result = openOverlay(() => confirmAction(CONFIRMATION));

  pressControl(name);
  await advanceTimers();

  expect(await result).toBe(expected);
});

test("dismissing all overlays cancels a pending confirmation", async () => {
  const result = openOverlay(() => confirmAction(CONFIRMATION));

  act(dismissAllOverlays);

  expect(await result).toBe(false);
});

test("searching a picker ignores accents", () => {
  void openOverlay(() => pickOption({ title: "Assignee", options: PEOPLE, isSearchable: true }));

  fireEvent.changeText(screen.getByLabelText("Search"), "gael");

  expect(screen.getByRole("radio")).toHaveTextContent("Gaël");
});

test("picking a null option differs from dismissing", async () => {
  const options = [{ value: null, label: "Nobody" }, ...PEOPLE];
  const result = openOverlay(() => pickOption({ title: "Assignee", options }));

  pressControl("Nobody", "radio");
  await advanceTimers();

  expect(await result).toBeNull();
});

test("a multi-select picker resolves with the checked values", async () => {
  const result = openOverlay(() =>
    pickOptions({ title: "Members", options: PEOPLE, selected: ["ana"] }),
  );

  pressControl("Ana", "checkbox");
  pressControl("Gaël", "checkbox");
  pressControl("Done");
  await advanceTimers();

  expect(await result).toEqual(["gael"]);
});

test("a prompt resolves with the trimmed text", async () => {
  const result = openOverlay(() =>
    promptText({ title: "Rename", label: "Name", initialValue: " Logos " }),
  );

  pressControl("Save");
  await advanceTimers();

  expect(await result).toBe("Logos");
});

test("a prompt takes no text during its request, which closing would discard", () => {
  const onSubmit = () => new Promise(() => {});
  void openOverlay(() =>
    promptText({ title: "Rename", label: "Name", initialValue: "Logos", onSubmit }),
  );

  pressControl("Save");

  expect(screen.getByLabelText("Name")).toHaveProp("readOnly", true);
});

test("a rejected prompt stays open with its text and the error", async () => {
  const onSubmit = jest.fn().mockRejectedValue(new Error("That name is taken."));
  void openOverlay(() =>
    promptText({ title: "Rename", label: "Name", initialValue: "Logos", onSubmit }),
  );

  pressControl("Save");
  await advanceTimers();

  expect(screen.getByRole("alert")).toHaveTextContent("That name is taken.");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Logos");
});

test("a closing Sheet keeps its last content", () => {
  render(<Sheet isOpen title="Pinned" onClose={jest.fn()} />, { wrapper: UiProvider });

  screen.rerender(<Sheet isOpen={false} title="Cleared" onClose={jest.fn()} />);

  expect(screen.getByText("Pinned")).toBeOnTheScreen();
});

test("a Sheet calls the latest onClosed", async () => {
  const onClosed = jest.fn();
  render(<Sheet isOpen onClose={jest.fn()} onClosed={jest.fn()} />, { wrapper: UiProvider });

  screen.rerender(<Sheet isOpen={false} onClose={jest.fn()} onClosed={onClosed} />);
  await advanceTimers();

  expect(onClosed).toHaveBeenCalledTimes(1);
});

test("pressing a toast's action runs it", () => {
  const onPress = jest.fn();
  openOverlay(() => showToast({ message: "Task completed", action: { label: "Undo", onPress } }));

  pressControl("Undo");

  expect(onPress).toHaveBeenCalledTimes(1);
});

test("a toast disappears after its timeout", async () => {
  openOverlay(() => showToast({ message: "Copied" }));

  await advanceTimers(3500);

  expect(screen.queryByRole("alert")).toBeNull();
});

describe("a toast with an action", () => {
  function showToastsAfterUndo(...toasts) {
    const action = { label: "Undo", onPress: jest.fn() };
    openOverlay(() => showToast({ message: "Deleted “Pricing”", action }));
    act(() => toasts.forEach(showToast));
  }

  test("does not delay an error", () => {
    showToastsAfterUndo({ message: "Not saved", tone: "danger" });

    expect(screen.getByRole("alert")).toHaveTextContent("Not saved");
  });

  test("returns after newer toasts without an action", async () => {
    showToastsAfterUndo({ message: "Copied" }, { message: "Moved" });

    await advanceTimers(3500);

    expect(screen.getByRole("alert")).toHaveTextContent("Deleted “Pricing”");
  });

  test("does not return after a newer toast with an action", async () => {
    showToastsAfterUndo({ message: "Task added", action: { label: "Open", onPress: jest.fn() } });

    await advanceTimers(7000);

    expect(screen.queryByRole("alert")).toBeNull();
  });
});
