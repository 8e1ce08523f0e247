import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { RecyclerList } from "./RecyclerList";

function NumberList({ numbers }) {
  return (
    <RecyclerList
      data={numbers}
      keyExtractor={String}
      renderItem={({ item }) => <Text>{`Row ${item}`}</Text>}
    />
  );
}

function findLayoutHandler(text) {
  let element = screen.getByText(text);
  while (!element.props.onLayout) element = element.parent;
  return element.props.onLayout;
}

test("a late layout event of a removed row is ignored", () => {
  render(<NumberList numbers={[1, 2, 3]} />);
  const onLayout = findLayoutHandler("Row 3");

  screen.rerender(<NumberList numbers={[1]} />);

  expect(() => onLayout({ nativeEvent: { layout: { width: 0, height: 0 } } })).not.toThrow();
});
