import { createApi } from "../../api/http";

/** Reduces a typed address or a pasted session link to the server's origin. */
export function parseServerUrl(text: string): string | undefined {
  const address = text.trim();
  try {
    const url = new URL(address.includes("://") ? address : `https://${address}`);
    return ["https:", "http:"].includes(url.protocol) ? url.origin : undefined;
  } catch {
    return undefined;
  }
}

export function formatServerUrl(serverUrl: string): string {
  return serverUrl.replace("https://", "");
}

/** Resolves to the origin of a running server. Rejects with a message for the user. */
export async function verifyServer(text: string): Promise<string> {
  const serverUrl = parseServerUrl(text);
  if (!serverUrl) throw new Error("Enter an address such as threadwork.example.com.");
  const health = await createApi({ serverUrl })
    .get("/health")
    .catch(() => undefined);
  if (health?.status !== "ok") {
    throw new Error(`No Threadwork server answered at ${serverUrl}. Check the address.`);
  }
  return serverUrl;
}
