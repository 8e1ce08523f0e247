import { fireEvent, render, screen } from "@testing-library/react-native";
import { TextInput } from "react-native";
import { useReanimatedKeyboardAnimation } from "react-native-keyboard-controller";

import { createTestClient } from "../../../../test/createTestClient";
import { renderInScreen } from "../../../../test/renderApp";
import { FormScreen } from "../../../ui/FormScreen";
import { KeyboardSpacer } from "./KeyboardSpacer";

jest.mock("../../../ui/useBottomInset", () => ({ useBottomInset: () => 34 }));
// The real hook applies a changed style outside React's props.
jest.mock("react-native-reanimated", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-reanimated"),
  useAnimatedStyle: (createStyle) => createStyle(),
}));

test.each([
  [0, 34],
  [336, 336],
])("a keyboard of %i pt leaves %i pt under the composer", (keyboardHeight, expectedHeight) => {
  useReanimatedKeyboardAnimation.mockReturnValue({ height: { value: -keyboardHeight } });

  render(<KeyboardSpacer />);

  expect(screen.getByTestId("keyboard-spacer")).toHaveStyle({ height: expectedHeight });
});

test.each([
  [["Comment", "Description"], 34],
  [["Description", "Comment"], 336],
])("focusing %j leaves %i pt under a form's footer", async (labels, expectedHeight) => {
  useReanimatedKeyboardAnimation.mockReturnValue({ height: { value: -336 } });
  const footer = (
    <>
      <TextInput accessibilityLabel="Comment" accessibilityHint="In the footer" />
      <KeyboardSpacer />
    </>
  );
  await renderInScreen(
    <FormScreen footer={footer}>
      <TextInput accessibilityLabel="Description" accessibilityHint="In the content" />
    </FormScreen>,
    await createTestClient(),
  );

  for (const label of labels) fireEvent(screen.getByLabelText(label), "focus");

  expect(screen.getByTestId("keyboard-spacer")).toHaveStyle({ height: expectedHeight });
});
