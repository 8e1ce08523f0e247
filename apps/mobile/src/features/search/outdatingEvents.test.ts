import { buildMessage, buildTask, OTHER_USER_ID } from "../../../test/factories";
import { createSearchPredicates } from "./outdatingEvents";

const HIT_ID = "hit";
const mention = { body: `Hi <@${OTHER_USER_ID}>`, mentions: [OTHER_USER_ID] };

test.each([
  ["a new match", "message:new", buildMessage({ body: "Call **ZOË**" }), true],
  ["a mention of the name", "message:new", buildMessage(mention), true],
  ["other text", "message:new", buildMessage({ body: "Lunch?" }), false],
  ["a match in the description", "task:update", buildTask({ description: "Ask Zoe" }), true],
  ["a hit that stops matching", "task:update", buildTask({ id: HIT_ID }), true],
  ["another task", "task:update", buildTask(), false],
  ["a deleted hit", "task:delete", { id: HIT_ID }, true],
  ["another deletion", "task:delete", { id: "other" }, false],
])("whether %s outdates the results", (_name, eventName, payload, expected) => {
  const predicates = createSearchPredicates({
    text: "zoe",
    sessionId: undefined,
    isHit: (id) => id === HIT_ID,
    getName: () => "Zoë Adler",
  });

  expect(predicates[eventName](payload)).toBe(expected);
});
