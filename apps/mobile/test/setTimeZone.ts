declare const setProcessTimeZone: (timeZone: string) => void;

/** Sets the IANA time zone until the current test ends. Every test starts in UTC. */
export function setTimeZone(timeZone: string): void {
  setProcessTimeZone(timeZone);
}
