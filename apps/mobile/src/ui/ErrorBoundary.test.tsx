import { fireEvent, render, screen } from "@testing-library/react-native";

import { ErrorBoundary } from "./ErrorBoundary";
import { Text } from "./Text";

test("Retry renders the failed subtree again", () => {
  jest.spyOn(console, "error").mockImplementation();
  const Content = jest.fn(() => {
    throw new Error("render failed");
  });
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  Content.mockImplementation(() => <Text>Recovered</Text>);

  fireEvent.press(screen.getByRole("button", { name: "Retry" }));

  expect(screen.getByText("Recovered")).toBeOnTheScreen();
});
