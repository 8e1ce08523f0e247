import { normalizeValues } from "./sessionForm";

const VALUES = { name: "Q3 Launch", type: "full", description: "Pricing", labelIds: ["a", "b"] };

test("a label deleted while the form was open is dropped", () => {
  expect(normalizeValues(VALUES, [{ id: "b" }]).labelIds).toEqual(["b"]);
});

test("the selected labels are kept when the account's labels did not load", () => {
  expect(normalizeValues(VALUES, undefined).labelIds).toEqual(["a", "b"]);
});
