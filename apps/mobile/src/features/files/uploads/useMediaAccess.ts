import { useServices } from "../../../platform/services";
import type { LocalFile } from "../../../platform/types";
import { confirmAction } from "../../../ui/overlays/confirmAction";

const DENIAL_TEXTS = {
  camera: {
    title: "Camera access is off",
    message: "Threadwork uses the camera only when you take a photo. Turn it on in Settings.",
  },
  photos: {
    title: "Photo access is off",
    message: "Threadwork uses your library only for the photos you choose. Turn it on in Settings.",
  },
};

/** The photo library and the camera. A denied permission shows a link to Settings. */
export function useMediaAccess() {
  const { media, links } = useServices();

  async function showPermissionDenied(permission: keyof typeof DENIAL_TEXTS) {
    const options = { confirmLabel: "Open Settings", cancelLabel: "Not now" };
    if (await confirmAction({ ...DENIAL_TEXTS[permission], ...options })) {
      await links.openSettings();
    }
  }

  /** Resolves to an empty array on cancellation or denial. */
  async function pickPhotos(limit: number): Promise<LocalFile[]> {
    const result = await media.pickPhotos({ limit });
    if (result.status === "picked") return result.files;
    await showPermissionDenied("photos");
    return [];
  }

  async function requestCamera(): Promise<boolean> {
    if ((await media.requestCameraPermission()) === "granted") return true;
    await showPermissionDenied("camera");
    return false;
  }

  return { pickPhotos, requestCamera };
}
