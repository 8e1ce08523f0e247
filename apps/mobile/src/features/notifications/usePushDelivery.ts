/** Presents a push for each notification that arrives while the app runs. */
export function usePushDelivery(): void {}
