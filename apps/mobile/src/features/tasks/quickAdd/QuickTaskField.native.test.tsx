import { fireEvent, render, screen, within } from "@testing-library/react-native";
import { Text } from "react-native";

import { SpanInput } from "../../../platform/native/SpanInput";
import { ServicesProvider } from "../../../platform/services";
import { QuickTaskField } from "./QuickTaskField";

const TEXT = "Call Ben by Friday";

function renderField() {
  const onIgnorePhrase = jest.fn();
  render(
    <ServicesProvider value={{ SpanInput }}>
      <QuickTaskField
        text={TEXT}
        phrases={[{ kind: "due", startIndex: 9, endIndex: TEXT.length }]}
        onIgnorePhrase={onIgnorePhrase}
      />
    </ServicesProvider>,
  );
  return onIgnorePhrase;
}

function buildPastedField(suffix) {
  const phrases = Array.from({ length: 500 }, (_, index) => {
    const lineIndex = index * (TEXT.length + 1);
    return { kind: "due", startIndex: lineIndex + 9, endIndex: lineIndex + TEXT.length };
  });
  return (
    <ServicesProvider value={{ SpanInput }}>
      <QuickTaskField text={Array(500).fill(TEXT).join("\n") + suffix} phrases={phrases} />
    </ServicesProvider>
  );
}

function moveCaret(index) {
  const nativeEvent = { selection: { start: index, end: index } };
  fireEvent(screen.getByLabelText("Task"), "selectionChange", { nativeEvent });
}

test("the input itself holds the text, with the phrase as a span of its own", () => {
  renderField();

  const input = screen.getByLabelText("Task");
  expect(input).toHaveTextContent(TEXT);
  expect(within(input).getByTestId("due-phrase")).toHaveTextContent("by Friday");
});

test("a keystroke after a paste of 500 lines renders none of their phrases", () => {
  render(buildPastedField(""));
  const renderText = jest.spyOn(Text.prototype, "render");

  screen.rerender(buildPastedField(" x"));

  // The input's root text.
  expect(renderText).toHaveBeenCalledTimes(1);
});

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
