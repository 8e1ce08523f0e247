import { useCredentialsStore } from "../../platform/credentialsStore";
import { isSameServer, parseAppLink } from "./appLink";
import { setPendingLink } from "./pendingLinkStore";

/** Opens `url` in the app. Returns false when `url` is not a Threadwork link. */
export function openAppLink(url: string): boolean {
  const link = parseAppLink(url);
  if (!link) return false;
  const { serverUrl } = useCredentialsStore.getState();
  const isCurrentServer = serverUrl && link.serverUrl && isSameServer(serverUrl, link.serverUrl);
  // Any website can have a /s/<id> path. Another Threadwork server's page reopens the app itself.
  if (/^\s*https?:/i.test(url) && !isCurrentServer) return false;
  setPendingLink(link);
  return true;
}
