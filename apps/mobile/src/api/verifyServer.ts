import { parseServerUrl } from "../lib/serverUrl";
import { isUnreachable } from "./errors";
import { createApi } from "./http";

/** Resolves to the origin of a running server. Rejects with a message for the user. */
export async function verifyServer(text: string): Promise<string> {
  const serverUrl = parseServerUrl(text);
  if (!serverUrl) throw new Error("Enter an address such as threadwork.example.com.");
  const health = await createApi({ serverUrl })
    .get("/health")
    .catch((error: unknown) => {
      // A request that the OS blocks fails like one to a server that is down.
      if (isUnreachable(error) && serverUrl.startsWith("http:")) {
        throw new Error(`Can't connect to ${serverUrl}. Phones need an https:// address.`);
      }
    });
  if (health?.status !== "ok") {
    throw new Error(`No Threadwork server answered at ${serverUrl}. Check the address.`);
  }
  return serverUrl;
}
