import type { Message } from "../../api/types";

/** Returns the action, or undefined when the user cannot create tasks in the session. */
export function useTurnIntoTask(_sessionId: string): ((message: Message) => void) | undefined {
  return undefined;
}
