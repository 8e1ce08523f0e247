import { createContext, use, useEffect, useState, type ReactNode } from "react";

/** Longer than the interval of a double tap, and shorter than reading a control and aiming at it. */
export const TAP_GUARD_DURATION_MS = 500;

export const IsTapBlockedContext = createContext(false);

interface TapGuardProps {
  /** Must change whenever the controls move, or start to act on something else. */
  layoutKey: string;
  children: ReactNode;
}

/**
 * Disables the controls inside it, without dimming them, for TAP_GUARD_DURATION_MS after it mounts
 * or `layoutKey` changes: a tap in that interval was aimed at what was there before. Use it around
 * controls that write without a confirmation.
 */
export function TapGuard({ layoutKey, children }: TapGuardProps) {
  const [stableKey, setStableKey] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setStableKey(layoutKey), TAP_GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [layoutKey]);
  return <IsTapBlockedContext value={stableKey !== layoutKey}>{children}</IsTapBlockedContext>;
}

export function useIsTapBlocked(): boolean {
  return use(IsTapBlockedContext);
}
