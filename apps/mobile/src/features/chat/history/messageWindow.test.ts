import { buildMessage } from "../../../../test/factories";
import { createContent, mergeItems } from "../../../client/content";
import { findCachedAnchor, selectWindow } from "./messageWindow";

const createMessage = (sequence) =>
  buildMessage({ id: `id-${sequence}`, sequence, revision: sequence });

test.each([
  ["non-contiguous older messages", [2, 7, 8, 9], { anchorSequence: 9 }, [7, 8, 9]],
  ["a gap at the newest end", [11, 7, 8, 9], { anchorSequence: 9 }, [7, 8, 9, 11]],
  [
    "history apart from the latest",
    [3, 4, 5, 9],
    { anchorSequence: 4, maxSequence: 24 },
    [3, 4, 5],
  ],
  ["messages above maxSequence", [3, 4, 5, 6], { anchorSequence: 4, maxSequence: 5 }, [3, 4, 5]],
  ["the first messages of a new session", [1, 2], { anchorSequence: 0 }, [1, 2]],
  ["imported comments", [-2, -1, 1], { anchorSequence: 0 }, [1]],
])("the window of a cache with %s", (_name, sequences, bounds, expected) => {
  const messages = selectWindow(sequences.map(createMessage), bounds);

  expect(messages.map((message) => message.sequence)).toEqual(expected);
});

test.each([
  ["is current", [8, 9], 9, 9],
  ["is behind the Session List", [8, 9], 20, 9],
  ["has a message beyond a gap", [8, 9, 12], 12, 9],
  ["has only non-contiguous messages", [2, 5], 9, undefined],
])(
  "the anchor of a cache synced to revision 9 that %s",
  (_name, sequences, lastSequence, expected) => {
    const content = mergeItems(createContent(9), { messages: sequences.map(createMessage) });

    expect(findCachedAnchor(content, createMessage(lastSequence))).toBe(expected);
  },
);
