import type { Message } from "../../../api/types";

type Reaction = Message["reactions"][number];

export interface ReactionChange {
  messageId: string;
  emoji: string;
  isAdded: boolean;
}

/** Keyboards differ in whether they append U+FE0F to the same emoji. */
function isSameEmoji(first: string, second: string): boolean {
  return first.replaceAll("\ufe0f", "") === second.replaceAll("\ufe0f", "");
}

export function hasReacted(reactions: Reaction[], emoji: string, userId: string): boolean {
  return reactions.some(
    (reaction) => isSameEmoji(reaction.emoji, emoji) && reaction.userIds.includes(userId),
  );
}

/** Idempotent, because the change's event can arrive before its response. */
export function applyReactionChange(
  reactions: Reaction[],
  { emoji, isAdded }: ReactionChange,
  userId: string,
): Reaction[] {
  const isListed = reactions.some((reaction) => isSameEmoji(reaction.emoji, emoji));
  return (isListed ? reactions : [...reactions, { emoji, userIds: [] }])
    .map((reaction) => {
      if (!isSameEmoji(reaction.emoji, emoji)) return reaction;
      const otherIds = reaction.userIds.filter((id) => id !== userId);
      return { ...reaction, userIds: isAdded ? [...otherIds, userId] : otherIds };
    })
    .filter(({ userIds }) => userIds.length > 0);
}
