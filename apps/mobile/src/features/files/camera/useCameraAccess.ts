import { useServices } from "../../../platform/services";
import { confirmAction } from "../../../ui/overlays/confirmAction";

/** Returns a function that requests the camera. A denial shows a link to Settings. */
export function useCameraAccess(): () => Promise<boolean> {
  const { media, links } = useServices();

  return async () => {
    if ((await media.requestCameraPermission()) === "granted") return true;
    const isConfirmed = await confirmAction({
      title: "Camera access is off",
      message: "Threadwork uses the camera only when you take a photo. Turn it on in Settings.",
      confirmLabel: "Open Settings",
      cancelLabel: "Not now",
    });
    if (isConfirmed) await links.openSettings();
    return false;
  };
}
