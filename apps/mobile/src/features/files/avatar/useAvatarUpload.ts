import { randomUUID } from "expo-crypto";

import { ApiError } from "../../../api/errors";
import { LIMITS } from "../../../api/generated/limits";
import type { Me } from "../../../api/types";
import { useClient } from "../../../client/hooks/useClient";
import { useServices } from "../../../platform/services";
import type { LocalFile } from "../../../platform/types";
import { showToast } from "../../../ui/overlays/showToast";
import { getRefusalMessage, preparePhoto } from "../uploads/prepareFile";
import { sendSavedFile } from "../uploads/sendSavedFile";

/** Returns a function that makes a photo the user's avatar, or shows why not and gives false. */
export function useAvatarUpload(): (photo: LocalFile) => Promise<boolean> {
  const client = useClient();
  const { media, uploads } = useServices();

  return async (photo) => {
    const id = randomUUID();
    try {
      const prepared = await preparePhoto(media, photo, LIMITS.avatarBytes);
      await uploads.saveFile(id, prepared);
      const request = { id, path: "/me/avatar", method: "PUT", mime: prepared.mime } as const;
      client.setMe(await sendSavedFile<Me>(client, uploads, request));
      return true;
    } catch (error) {
      const message = error instanceof ApiError ? error.message : getRefusalMessage(error, photo);
      showToast({ tone: "danger", message });
      return false;
    } finally {
      await uploads.removeFile(id);
    }
  };
}
