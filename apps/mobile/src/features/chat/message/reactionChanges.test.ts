import { applyReactionChange } from "./reactionChanges";

const buildHearts = (...userIds) => [{ emoji: "❤️", userIds }];

test.each([
  ["adds the first reaction", [], "❤️", true, buildHearts("me")],
  ["joins the same emoji without U+FE0F", buildHearts("ben"), "❤", true, buildHearts("ben", "me")],
  ["counts a confirmed reaction once", buildHearts("me"), "❤️", true, buildHearts("me")],
  ["keeps other people's reactions", buildHearts("me", "ben"), "❤️", false, buildHearts("ben")],
  ["removes an emoji with its last user", buildHearts("me"), "❤️", false, []],
])("a change %s", (_, reactions, emoji, isAdded, expected) => {
  expect(applyReactionChange(reactions, { emoji, isAdded }, "me")).toEqual(expected);
});
