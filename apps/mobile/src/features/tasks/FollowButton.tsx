import Bell from "lucide-react-native/icons/bell";
import BellRing from "lucide-react-native/icons/bell-ring";

import type { Task } from "../../api/types";
import { useIsOffline } from "../../client/hooks/useClient";
import { useSessionValue } from "../../client/hooks/useSession";
import { IconButton } from "../../ui/IconButton";
import { showError } from "../../ui/overlays/showError";
import { showToast } from "../../ui/overlays/showToast";
import { useFollowing } from "./useFollowing";

export function FollowButton({ task }: { task: Task }) {
  const isOffline = useIsOffline();
  const isMuted = useSessionValue(task.sessionId, (session) => session?.notify === "none");
  const { isFollowing, mutation } = useFollowing(task);
  const followedMessage = isMuted
    ? "Following. Unmute this session to hear about comments and changes."
    : "Following. You'll hear about comments and changes.";

  function toggleFollowing() {
    const message = isFollowing ? "You no longer follow this task." : followedMessage;
    mutation.mutate(!isFollowing, { onSuccess: () => showToast({ message }), onError: showError });
  }

  return (
    <IconButton
      icon={isFollowing ? BellRing : Bell}
      label={isFollowing ? "Unfollow task" : "Follow task"}
      color={isFollowing ? "accent" : "text"}
      isDisabled={isFollowing === undefined || isOffline || mutation.isPending}
      onPress={toggleFollowing}
    />
  );
}
