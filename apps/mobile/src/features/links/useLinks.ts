/** Holds each opened link or tapped push until a user is signed in. */
export function useLinkCapture(): void {}

/** Navigates to the held link, once. */
export function usePendingLink(): void {}
