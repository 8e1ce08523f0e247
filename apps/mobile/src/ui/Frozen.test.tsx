import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { Frozen } from "./Frozen";

const createElement = (text, isFrozen) => (
  <Frozen isFrozen={isFrozen}>
    <Text>{text}</Text>
  </Frozen>
);

test.each([
  [true, "Old"],
  [false, "New"],
])("after an update with isFrozen %s, it shows %j", (isFrozen, expectedText) => {
  render(createElement("Old", true));

  screen.rerender(createElement("New", isFrozen));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
