/** "Ana", "Ana and Ben" or "Ana, Ben and Dana". Hermes has no Intl.ListFormat. */
export function joinWithAnd(phrases: readonly string[]): string {
  return phrases.length > 1
    ? `${phrases.slice(0, -1).join(", ")} and ${phrases.at(-1)}`
    : phrases.join("");
}
