import { useServices } from "../../platform/services";
import { showToast } from "../../ui/overlays/showToast";
import { openAppLink } from "./openAppLink";

/** Returns a function that opens `url`: a Threadwork link in the app, and any other outside it. */
export function useOpenLink(): (url: string) => void {
  const { links } = useServices();

  async function openLink(url: string) {
    try {
      if (!openAppLink(url)) await links.openUrl(url);
    } catch {
      showToast({ tone: "danger", message: "No app on this phone can open that link." });
    }
  }

  return (url) => void openLink(url);
}
