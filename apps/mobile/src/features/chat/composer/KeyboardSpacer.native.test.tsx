import { render, screen } from "@testing-library/react-native";
import { useReanimatedKeyboardAnimation } from "react-native-keyboard-controller";

import { KeyboardSpacer } from "./KeyboardSpacer";

jest.mock("../../../ui/useBottomInset", () => ({ useBottomInset: () => 34 }));

test.each([
  [0, 34],
  [336, 336],
])("a keyboard of %i pt leaves %i pt under the composer", (keyboardHeight, expectedHeight) => {
  useReanimatedKeyboardAnimation.mockReturnValue({ height: { value: -keyboardHeight } });

  render(<KeyboardSpacer />);

  expect(screen.getByTestId("keyboard-spacer")).toHaveStyle({ height: expectedHeight });
});
