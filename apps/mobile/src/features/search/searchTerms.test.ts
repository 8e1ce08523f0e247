import { parseTerms, selectMatchedDetails } from "./searchTerms";

test.each([
  ["Venue  CONTRACT venue", ["venue", "contract"]],
  ['lisbon " venue  contract "', ["lisbon", "venue contract"]],
  ["“venue contract”", ["venue contract"]],
  ["‘venue contract’ lisbon", ["venue contract", "lisbon"]],
  ["„venue contract“", ["venue contract"]],
  ['"venue contr', ["venue", "contr"]],
  ["Ann's and Ben's", ["ann's", "and", "ben's"]],
  ['""', []],
])("%s has the terms %j", (query, expected) => {
  expect(parseTerms(query)).toEqual(expected);
});

test("the matched details are the first with each term that the title lacks", () => {
  const details = ["Pack bags", "Passport", "Charger", "Spare charger"].map((text) => ({ text }));

  expect(selectMatchedDetails("Packing", details, "charger pack passport")).toEqual([
    { text: "Passport" },
    { text: "Charger" },
  ]);
});
