import { fireEvent, render, screen } from "@testing-library/react-native";

import { QuickTaskField } from "./QuickTaskField";

const TEXT = "Call Ben by Friday";

function renderField() {
  const onIgnorePhrase = jest.fn();
  render(
    <QuickTaskField
      text={TEXT}
      phrases={[{ kind: "due", startIndex: 9, endIndex: TEXT.length }]}
      onIgnorePhrase={onIgnorePhrase}
    />,
  );
  return onIgnorePhrase;
}

function moveCaret(index) {
  const nativeEvent = { selection: { start: index, end: index } };
  fireEvent(screen.getByLabelText("Task"), "selectionChange", { nativeEvent });
}

test.each([
  ["in the phrase undoes it", 12, 1],
  ["before the phrase keeps it", 3, 0],
  ["at the end of the text keeps it", TEXT.length, 0],
])("a tap %s", (_name, caretIndex, expectedCallCount) => {
  const onIgnorePhrase = renderField();

  fireEvent(screen.getByLabelText("Task"), "touchStart");
  moveCaret(caretIndex);

  expect(onIgnorePhrase).toHaveBeenCalledTimes(expectedCallCount);
});

test("a caret that typing moves through the phrase keeps it", () => {
  const onIgnorePhrase = renderField();

  moveCaret(12);

  expect(onIgnorePhrase).not.toHaveBeenCalled();
});
