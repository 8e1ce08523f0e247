import type { Message } from "../../../api/types";
import { executeInOrder, usePendingVariables } from "../../../client/hooks/mutations";
import { useClient } from "../../../client/hooks/useClient";
import { addReaction, removeReaction } from "../../../client/mutations/messages";
import { playHaptic } from "../../../platform/haptics";
import { showError } from "../../../ui/overlays/showError";
import { applyReactionChange, hasReacted, type ReactionChange } from "./reactionChanges";

const MUTATION_KEY = ["reaction"];

/** The reactions to `message`, with the user's pending changes applied. */
export function useReactions(message: Message) {
  const client = useClient();
  const { queryClient, userId } = client;
  const reactions = usePendingVariables<ReactionChange>(MUTATION_KEY)
    .filter(({ messageId }) => messageId === message.id)
    .reduce((current, change) => applyReactionChange(current, change, userId), message.reactions);

  function hasOwnReaction(emoji: string): boolean {
    return hasReacted(reactions, emoji, userId);
  }

  function toggleReaction(emoji: string) {
    playHaptic("selection");
    const isAdded = !hasOwnReaction(emoji);
    const saveReaction = isAdded ? addReaction : removeReaction;
    executeInOrder(queryClient, {
      mutationKey: MUTATION_KEY,
      scopeId: message.id,
      variables: { messageId: message.id, emoji, isAdded } satisfies ReactionChange,
      mutationFn: () => saveReaction(client, message.id, emoji),
    }).catch(showError);
  }

  return { reactions, hasOwnReaction, toggleReaction };
}
