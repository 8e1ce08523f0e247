import type { Message } from "../../../api/types";
import { executeInOrder, usePendingVariables } from "../../../client/hooks/mutations";
import { useClient } from "../../../client/hooks/useClient";
import { playHaptic } from "../../../platform/haptics";
import { showError } from "../../../ui/overlays/showError";
import { applyReactionChange, hasReacted, type ReactionChange } from "./reactionChanges";

const MUTATION_KEY = ["reaction"];

/** The reactions to `message`, with the user's pending changes applied. */
export function useReactions(message: Message) {
  const { api, content, queryClient, userId } = useClient();
  const reactions = usePendingVariables<ReactionChange>(MUTATION_KEY)
    .filter(({ messageId }) => messageId === message.id)
    .reduce((current, change) => applyReactionChange(current, change, userId), message.reactions);

  function hasOwnReaction(emoji: string): boolean {
    return hasReacted(reactions, emoji, userId);
  }

  function toggleReaction(emoji: string) {
    playHaptic("selection");
    const path = { messageId: message.id, emoji };
    const isAdded = !hasOwnReaction(emoji);
    const sendRequest = isAdded ? api.put : api.delete;
    executeInOrder(queryClient, {
      mutationKey: MUTATION_KEY,
      scopeId: message.id,
      variables: { ...path, isAdded } satisfies ReactionChange,
      async mutationFn() {
        const saved = await sendRequest("/messages/{messageId}/reactions/{emoji}", { path });
        content.mergeItem("message", saved);
      },
    }).catch(showError);
  }

  return { reactions, hasOwnReaction, toggleReaction };
}
