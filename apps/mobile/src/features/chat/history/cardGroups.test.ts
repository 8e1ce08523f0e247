import { buildMessage } from "../../../../test/factories";
import { foldCardGroups } from "./cardGroups";

/** Six task cards with the ids "1" to "6". `changes` holds other fields by sequence. */
const createCards = (changes = {}) =>
  [1, 2, 3, 4, 5, 6].map((sequence) =>
    buildMessage({ id: String(sequence), sequence, kind: "task_card", ...changes[sequence] }),
  );
const foldCards = (cards, options = {}) =>
  foldCardGroups(cards, { shownIds: new Set(), ...options });
const listIds = (entries) => entries.map(({ message }) => message.id).join("");
const listTitles = (entries) => entries.flatMap(({ groupLine }) => groupLine?.title ?? []);

test("a group shows its first three cards and hides the others", () => {
  expect(foldCards(createCards()).map(({ groupLine }) => groupLine)).toEqual([
    { title: "Added 6 tasks", endSequence: 1 },
    { endSequence: 2 },
    { endSequence: 6, hiddenIds: ["4", "5", "6"] },
  ]);
});

test("the title counts each kind", () => {
  const cards = createCards({ 2: { kind: "event_card" }, 6: { kind: "checklist_card" } });

  expect(listTitles(foldCards(cards))).toEqual(["Added 4 tasks, 1 event and 1 checklist"]);
});

test.each([
  ["is pinned", { 5: { pinnedAt: "2027-03-01T09:00:00Z" } }, {}, "1235"],
  ["has a reaction", { 5: { reactions: [{ emoji: "👍", userIds: ["ben"] }] } }, {}, "1235"],
  ["has a reply", { 6: { kind: "text", replyTo: { id: "5" } } }, {}, "12356"],
  ["is linked", {}, { shownIds: new Set(["5"]) }, "1235"],
])("a card that %s stays shown", (_, changes, options, expectedIds) => {
  expect(listIds(foldCards(createCards(changes), options))).toBe(expectedIds);
});

test.each([
  ["the first unread card", {}, { firstUnreadId: "4" }, ["Added 3 tasks", "Added 3 tasks"]],
  ["another author's card", { 4: { authorId: "ben" } }, {}, ["Added 3 tasks"]],
  ["a deleted card", { 4: { deleted: true } }, {}, ["Added 3 tasks"]],
  ["a card hours later", { 6: { createdAt: "2099-01-01T00:00:00Z" } }, {}, ["Added 5 tasks"]],
])("%s ends a group", (_, changes, options, expectedTitles) => {
  expect(listTitles(foldCards(createCards(changes), options))).toEqual(expectedTitles);
});
