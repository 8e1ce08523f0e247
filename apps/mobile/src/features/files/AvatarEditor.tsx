import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import Trash from "lucide-react-native/icons/trash-2";
import { ActivityIndicator, View } from "react-native";

import { useClient, useIsOffline, useMe } from "../../client/hooks/useClient";
import { deleteAvatar } from "../../client/mutations/avatar";
import { useServices } from "../../platform/services";
import { createStyles } from "../../theme/createStyles";
import { useTheme } from "../../theme/ThemeProvider";
import { Icon } from "../../ui/Icon";
import { confirmAction } from "../../ui/overlays/confirmAction";
import { showActionSheet } from "../../ui/overlays/showActionSheet";
import { showError } from "../../ui/overlays/showError";
import { Touchable } from "../../ui/Touchable";
import { UserAvatar } from "../people/UserAvatar";
import { useAvatarUpload } from "./avatar/useAvatarUpload";
import { useCameraAccess } from "./camera/useCameraAccess";

const AVATAR_SIZE = 88;
const BADGE_SIZE = 32;

/** The user's avatar, with actions to change and remove it. */
export function AvatarEditor() {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const client = useClient();
  const me = useMe();
  const isOffline = useIsOffline();
  const { media } = useServices();
  const requestCamera = useCameraAccess();
  const upload = useMutation({ mutationFn: useAvatarUpload() });
  const removal = useMutation({
    mutationFn: () => deleteAvatar(client),
    onError: showError,
  });
  const isSaving = upload.isPending || removal.isPending;

  async function choosePhoto() {
    const [photo] = await media.pickPhotos({ limit: 1 });
    if (photo) upload.mutate(photo);
  }

  async function openCamera() {
    if (await requestCamera()) navigation.navigate("AvatarCamera");
  }

  async function removePhoto() {
    const isConfirmed = await confirmAction({
      title: "Remove your photo?",
      message: "People will see your initials instead.",
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate();
  }

  function showPhotoActions() {
    showActionSheet({
      title: "Profile photo",
      actions: [
        { label: "Choose a photo", icon: Images, onPress: () => choosePhoto().catch(showError) },
        { label: "Take a photo", icon: Camera, onPress: () => openCamera().catch(showError) },
        me.avatarUrl !== null && {
          label: "Remove photo",
          icon: Trash,
          isDestructive: true,
          onPress: removePhoto,
        },
      ],
    });
  }

  return (
    <Touchable
      role="button"
      aria-label="Change photo"
      aria-busy={isSaving}
      disabled={isOffline || isSaving}
      onPress={showPhotoActions}
      style={styles.button}
    >
      <UserAvatar userId={me.id} size={AVATAR_SIZE} />
      {!isOffline && (
        <View style={styles.badge}>
          {isSaving ? (
            <ActivityIndicator size="small" color={colors.onPrimary} />
          ) : (
            <Icon icon={Camera} size={15} color="onPrimary" />
          )}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  button: { width: AVATAR_SIZE, height: AVATAR_SIZE },
  badge: {
    position: "absolute",
    right: -6,
    bottom: -6,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
}));
