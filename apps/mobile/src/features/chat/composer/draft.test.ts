import fc from "fast-check";

import { listMentionIds } from "../../../lib/mentionTokens";
import {
  applyTextChange,
  findMentionQuery,
  insertMention,
  parseDraft,
  serializeDraft,
  suggestPeople,
} from "./draft";

const PEOPLE = ["Ann", "Ann", "Ann Lee", "Gaël Roux", "Joanna"].map((displayName, index) => ({
  id: `00000000-0000-4000-8000-00000000000${index}`,
  displayName,
}));
const [ann, otherAnn, annLee] = PEOPLE;

const toToken = (person) => `<@${person.id}>`;
const createDraft = (body) =>
  parseDraft(body, (id) => PEOPLE.find((person) => person.id === id).displayName);

function pickPerson(text, cursor, person) {
  const draft = createDraft(text);
  return insertMention(draft, findMentionQuery(draft, cursor), person);
}

function replaceText(draft, start, end, replacement, selection = { start, end }) {
  const text = draft.text.slice(0, start) + replacement + draft.text.slice(end);
  return applyTextChange(draft, text, selection).draft;
}

test.each([
  ["gael", ["Gaël Roux"]],
  ["ROUX", ["Gaël Roux"]],
  ["ann l", ["Ann Lee"]],
  ["ann", ["Ann", "Ann", "Ann Lee", "Joanna"]],
])("@%s suggests %j", (query, expected) => {
  expect(suggestPeople(PEOPLE, query).map((person) => person.displayName)).toEqual(expected);
});

test.each([
  ["@", ""],
  ["Line one\n(@ga", "ga"],
  ["你好＠张", "张"],
  ["ann@example", undefined],
  ["meet @ 5", undefined],
  [`${toToken(ann)} L`, undefined],
])("the query at the end of %j is %j", (body, expected) => {
  const draft = createDraft(body);

  expect(findMentionQuery(draft, draft.text.length)?.text).toBe(expected);
});

test.each([
  ["the second of two people with one name", otherAnn],
  ["Ann Lee and not Ann", annLee],
])("picking %s mentions only that person", (_name, person) => {
  const { draft } = pickPerson("@Ann", 4, person);

  expect(listMentionIds(serializeDraft(draft))).toEqual([person.id]);
});

test("picking in the middle of the text leaves the cursor after one space", () => {
  const { draft, cursor } = pickPerson("Ask @le today", 7, annLee);

  expect([draft.text.slice(0, cursor), draft.text.slice(cursor)]).toEqual([
    "Ask @Ann Lee ",
    "today",
  ]);
});

test("editing inside a mention turns it into text", () => {
  const draft = replaceText(createDraft(`Hi ${toToken(annLee)}`), 7, 11, "");

  expect(serializeDraft(draft)).toBe("Hi @Ann");
});

test("deleting the first of two identical names keeps the second person", () => {
  const draft = replaceText(createDraft(`${toToken(ann)} ${toToken(otherAnn)} `), 0, 5, "");

  expect(serializeDraft(draft)).toBe(`${toToken(otherAnn)} `);
});

test("typing @ before a mention keeps it when the selection is reported first", () => {
  const draft = replaceText(createDraft(toToken(ann)), 0, 0, "@", { start: 1, end: 1 });

  expect(serializeDraft(draft)).toBe(`@${toToken(ann)}`);
});

describe("for any body", () => {
  const OPTIONS = { seed: 1, numRuns: 500 };
  const plainPart = fc.constantFrom("@", "A", "n", " ", "\n", "😀");
  const parts = fc.array(fc.oneof(plainPart, fc.constantFrom(...PEOPLE.map(toToken))));

  test("inserting or deleting between mentions changes the body at the same position", () => {
    const edit = fc.oneof(
      fc.string({ unit: plainPart }).map((inserted) => ({ inserted, deleted: [] })),
      parts.map((deleted) => ({ inserted: "", deleted })),
    );
    fc.assert(
      fc.property(parts, edit, parts, (before, { inserted, deleted }, after) => {
        const start = createDraft(before.join("")).text.length;
        const end = start + createDraft(deleted.join("")).text.length;
        const draft = createDraft([...before, ...deleted, ...after].join(""));

        const body = serializeDraft(replaceText(draft, start, end, inserted));

        expect(body).toBe([...before, inserted, ...after].join(""));
      }),
      OPTIONS,
    );
  });

  test("the saved body shows exactly what was typed after any edit", () => {
    fc.assert(
      fc.property(
        parts,
        fc.nat(40),
        fc.nat(8),
        fc.string({ unit: plainPart }),
        (body, start, length, inserted) => {
          const draft = createDraft(body.join(""));
          const expected = draft.text.slice(0, start) + inserted + draft.text.slice(start + length);

          const edited = replaceText(draft, start, start + length, inserted);

          expect(createDraft(serializeDraft(edited)).text).toBe(expected);
        },
      ),
      OPTIONS,
    );
  });
});
