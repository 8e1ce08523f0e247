import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { waitForTapGuard } from "../../test/waitForTapGuard";
import { Button } from "./Button";
import { TapGuard } from "./TapGuard";
import { UiProvider } from "./UiProvider";

function renderGuardedButton() {
  const onPress = jest.fn();
  const buildElement = (layoutKey) => (
    <TapGuard layoutKey={layoutKey}>
      <Button label="Approve" onPress={onPress} />
    </TapGuard>
  );
  render(buildElement("first"), { wrapper: UiProvider });
  return { onPress, setLayoutKey: (layoutKey) => screen.rerender(buildElement(layoutKey)) };
}

test("a control that has just appeared ignores a tap", () => {
  const { onPress } = renderGuardedButton();

  fireEvent.press(screen.getByText("Approve"));

  expect(onPress).not.toHaveBeenCalled();
});

test("a control that moved 400 ms ago ignores a tap", async () => {
  const { onPress, setLayoutKey } = renderGuardedButton();
  await waitForTapGuard();
  setLayoutKey("second");
  act(() => jest.advanceTimersByTime(400));

  fireEvent.press(screen.getByText("Approve"));

  expect(onPress).not.toHaveBeenCalled();
});

test("a control that has not moved accepts consecutive taps", async () => {
  const { onPress, setLayoutKey } = renderGuardedButton();
  await waitForTapGuard();

  fireEvent.press(screen.getByText("Approve"));
  setLayoutKey("first");
  fireEvent.press(screen.getByText("Approve"));

  expect(onPress).toHaveBeenCalledTimes(2);
});
