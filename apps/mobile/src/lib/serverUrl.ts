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
