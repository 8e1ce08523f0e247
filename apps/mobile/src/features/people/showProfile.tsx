import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { StyleSheet, View } from "react-native";

import { useClient } from "../../client/hooks/useClient";
import { useUser } from "../../client/hooks/useUser";
import { openDirectSession } from "../../client/mutations/directSessions";
import { createOpenChatAction } from "../../lib/sessionNavigation";
import { spacing } from "../../theme/tokens";
import { Button } from "../../ui/Button";
import { dismissAllOverlays, presentOverlay } from "../../ui/overlays/overlayStore";
import { SheetBody } from "../../ui/overlays/SheetBody";
import { showError } from "../../ui/overlays/showError";
import { Text } from "../../ui/Text";
import { UserAvatar } from "./UserAvatar";

const AVATAR_SIZE = 88;

interface ProfileSheetProps {
  userId: string;
  closeAndRun: (action: () => void) => void;
}

function ProfileSheet({ userId, closeAndRun }: ProfileSheetProps) {
  const client = useClient();
  const navigation = useNavigation();
  const user = useUser(userId);
  const isSelf = userId === client.userId;

  function showChat(sessionId: string) {
    // The profile may have been opened from another sheet, such as the list of reactions.
    dismissAllOverlays();
    navigation.dispatch((state) => createOpenChatAction(state, { sessionId }));
  }

  const opening = useMutation({
    mutationFn: () => openDirectSession(client, userId),
    onSuccess: ({ id }) => closeAndRun(() => showChat(id)),
    onError: showError,
  });

  return (
    <SheetBody isPadded>
      <View style={styles.identity}>
        <UserAvatar userId={userId} size={AVATAR_SIZE} />
        <View style={styles.texts}>
          <Text role="heading" variant="title" align="center" selectable>
            {user?.displayName}
          </Text>
          <Text color="muted" align="center">
            {isSelf ? "This is you." : "Messages stay between the two of you."}
          </Text>
        </View>
      </View>
      {!isSelf && (
        <Button
          label="Message"
          icon={MessageCircle}
          isLoading={opening.isPending}
          onPress={() => opening.mutate()}
        />
      )}
    </SheetBody>
  );
}

/** Opens the sheet with a user's name and avatar, from which a direct session starts. */
export function showProfile(userId: string): void {
  void presentOverlay<() => void>({ label: "Profile" }, (close) => (
    <ProfileSheet userId={userId} closeAndRun={close} />
  )).then((action) => action?.());
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", gap: spacing.md, paddingVertical: spacing.sm },
  texts: { alignSelf: "stretch", gap: spacing.xs },
});
