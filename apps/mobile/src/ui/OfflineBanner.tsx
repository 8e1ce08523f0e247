import CloudOff from "lucide-react-native/icons/cloud-off";

import { useIsOffline } from "../client/hooks/useClient";
import { Banner } from "./Banner";

export function OfflineBanner({ detail = "Editing is paused." }: { detail?: string }) {
  return useIsOffline() ? <Banner icon={CloudOff} message={`You're offline. ${detail}`} /> : null;
}
