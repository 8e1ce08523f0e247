import type { LinkedItemKind } from "../../client/items";
import { copyToClipboard } from "../../ui/copyToClipboard";

export interface LinkTarget {
  sessionId: string;
  item?: { kind: LinkedItemKind; id: string };
}

/** The address of the server's page that opens `target` in the app. */
export function buildShareUrl(serverUrl: string, { sessionId, item }: LinkTarget): string {
  return `${serverUrl}/s/${sessionId}${item ? `?${item.kind}=${item.id}` : ""}`;
}

export async function copyLink(serverUrl: string, target: LinkTarget) {
  await copyToClipboard(buildShareUrl(serverUrl, target), "Link copied");
}
