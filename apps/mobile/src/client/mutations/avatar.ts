import type { Me } from "../../api/types";
import type { LocalFile } from "../../platform/types";
import type { Client } from "../createClient";

/** `uploadId` identifies the copy of `photo` that is saved for the duration of the request. */
export async function uploadAvatar(
  { uploadFiles, sendSavedFile, setMe }: Client,
  uploadId: string,
  photo: LocalFile,
): Promise<void> {
  try {
    await uploadFiles.saveFile(uploadId, photo);
    const request = { id: uploadId, path: "/me/avatar", method: "PUT", mime: photo.mime } as const;
    setMe(await sendSavedFile<Me>(request));
  } finally {
    await uploadFiles.removeFile(uploadId);
  }
}

export async function deleteAvatar({ api, setMe }: Client): Promise<void> {
  setMe(await api.delete("/me/avatar"));
}
