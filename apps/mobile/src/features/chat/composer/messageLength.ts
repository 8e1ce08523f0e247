import { LIMITS } from "../../../api/generated/limits";
import { formatMentionToken, replaceMentions } from "../../../lib/mentionTokens";
import { getLengthError } from "../../../lib/text";

/** Counts as the server does: each of the first LIMITS.messageMentions tokens is one character. */
export function getMessageLengthError(body: string): string | undefined {
  let tokenCount = 0;
  const countedText = replaceMentions(body, (userId) =>
    ++tokenCount <= LIMITS.messageMentions ? "@" : formatMentionToken(userId),
  );
  return getLengthError(countedText, LIMITS.messageBody);
}
