import fc from "fast-check";

import { parseLines } from "./parseLines";

test.each([
  ["Milk\nEggs", ["Milk", "Eggs"]],
  ["Milk\r\n\r\n  Eggs  ", ["Milk", "Eggs"]],
  ["- Milk\n* Eggs\n• Tea", ["Milk", "Eggs", "Tea"]],
  ["1. Milk\n2) Eggs", ["Milk", "Eggs"]],
  ["-5 °C\n1.5 kg of flour", ["-5 °C", "1.5 kg of flour"]],
  ["Shopping:\n- Milk\n- 2 eggs", ["Shopping:", "Milk", "2 eggs"]],
  ["1. Bake\n   - Flour\n2. Serve", ["Bake", "Flour", "Serve"]],
  ["1. Milk\n1. Eggs", ["Milk", "Eggs"]],
  ["- 12. March: book venue\n- Pay", ["12. March: book venue", "Pay"]],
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

test.each([
  "Call Ann\n12. March: book venue\n+ 44 20 7946 0000\nPay",
  "12. March: book venue\n13. March: send invitations",
  "1. May: holiday\n12. May: launch",
  "1. April: rent\nPay",
  "+ 44 20 7946 0000\n+ 1 202 555 0100",
  "Check the fridge\n- 5 °C at most\nClose it",
  "[x]-axis label\nLegend",
])("%j is not a list and keeps every character", (text) => {
  expect(parseLines(text).map((line) => line.text)).toEqual(text.split("\n"));
});

test("a bulleted or numbered list gives back the items that it was made from", () => {
  const item = fc.constantFrom("Milk", "12. March", "+ 44 20 7946 0000", "- 5 °C", "2 eggs", "*");
  const formatMarker = fc.constantFrom(
    () => "-",
    () => "•",
    (index) => `${index + 1}.`,
  );
  fc.assert(
    fc.property(fc.array(item, { minLength: 2 }), formatMarker, (items, getMarker) => {
      const text = items.map((line, index) => `${getMarker(index)} ${line}`).join("\n");

      expect(parseLines(text).map((line) => line.text)).toEqual(items);
    }),
    { seed: 1 },
  );
});
