import { randomUUID } from "expo-crypto";

import { ApiError } from "../../../api/errors";
import { LIMITS } from "../../../api/generated/limits";
import { useClient } from "../../../client/hooks/useClient";
import { uploadAvatar } from "../../../client/mutations/avatar";
import { useServices } from "../../../platform/services";
import type { LocalFile } from "../../../platform/types";
import { showToast } from "../../../ui/overlays/showToast";
import { getFileErrorMessage, preparePhoto } from "../uploads/prepareFile";

/** Returns a function that uploads `photo` as the avatar, or shows the error and resolves to false. */
export function useAvatarUpload(): (photo: LocalFile) => Promise<boolean> {
  const client = useClient();
  const { media } = useServices();

  return async (photo) => {
    try {
      const prepared = await preparePhoto(media, photo, LIMITS.avatarBytes);
      await uploadAvatar(client, randomUUID(), prepared);
      return true;
    } catch (error) {
      const message = error instanceof ApiError ? error.message : getFileErrorMessage(error, photo);
      showToast({ tone: "danger", message });
      return false;
    }
  };
}
