import { parseLines } from "./parseLines";

test.each([
  ["Milk\nEggs", ["Milk", "Eggs"]],
  ["Milk\r\n\r\n  Eggs  ", ["Milk", "Eggs"]],
  ["- Milk\n* Eggs\n• Tea", ["Milk", "Eggs", "Tea"]],
  ["1. Milk\n2) Eggs", ["Milk", "Eggs"]],
  ["-5 °C\n1.5 kg of flour", ["-5 °C", "1.5 kg of flour"]],
  ["Milk\n", ["Milk", ""]],
  ["\n", [""]],
])("%j gives the items %j", (text, expectedTexts) => {
  expect(parseLines(text).map((line) => line.text)).toEqual(expectedTexts);
});

test("Markdown checkboxes keep their state", () => {
  expect(parseLines("- [x] Milk\n- [ ] Eggs")).toEqual([
    { text: "Milk", done: true },
    { text: "Eggs", done: false },
  ]);
});
