import { fireEvent, render, screen } from "@testing-library/react-native";

import { ReorderableList } from "./ReorderableList";
import { Text } from "./Text";

test("the move down accessibility action swaps a row with the next one", () => {
  const onReorder = jest.fn();
  render(
    <ReorderableList
      items={["Design", "Build", "Ship"]}
      getKey={String}
      getLabel={String}
      renderItem={(item) => <Text>{item}</Text>}
      onReorder={onReorder}
    />,
  );

  fireEvent(screen.getByRole("button", { name: "Reorder Design" }), "accessibilityAction", {
    nativeEvent: { actionName: "moveDown" },
  });

  expect(onReorder).toHaveBeenCalledWith(["Build", "Design", "Ship"], { fromIndex: 0, toIndex: 1 });
});
