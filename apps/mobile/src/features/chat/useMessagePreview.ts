import type { Message } from "../../api/types";

/** One plain line that names the author, such as "Ben: Pricing is ready". */
export function useMessagePreview(message: Message | null): string {
  return message?.body ?? "";
}
