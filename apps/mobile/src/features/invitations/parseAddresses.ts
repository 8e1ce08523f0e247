const ADDRESS_PATTERN = /^[a-z0-9._+'&-]+@[^\s@.]+(\.[^\s@.]+)+$/;
const DOMAIN_PATTERN = /\w\.[a-z]{2,}$/i;
const QUOTED_NAME_PATTERN = /["“][^"”<>]*["”](?=\s*<)/g;
// Outlook writes "Silva, Ana <ana@example.com>".
const SURNAME_PATTERN = /(^|[,;\n])[^,;\n@.<>]+,(?=[^,;\n@<>]+<)/g;
// A keyboard can add a space after punctuation: "ana. silva@example.com".
const SPLIT_ADDRESS_PATTERN = /^[^\s@]+[._] +[^\s@<]+@\S+$/;

export interface ParsedAddresses {
  /** In lowercase, without duplicates. */
  emails: string[];
  /** The entries that are neither an address nor the name beside one. */
  invalidEntries: string[];
}

/** The words of `entry` that are meant as addresses, or all of it if there are none. */
function listCandidates(entry: string): string[] {
  if (SPLIT_ADDRESS_PATTERN.test(entry)) return [entry];
  const words = entry
    .split(/[\s<>()[\]"“”|]+|mailto:/i)
    .map((word) => word.replace(/^'+|['.:]+$/g, "").replaceAll("’", "'"));
  // Without brackets, "ana.example.com" is more likely a mistyped address than a name.
  const hasBrackets = entry.includes("<");
  const candidates = words.filter(
    (word) => word.includes("@") || (!hasBrackets && DOMAIN_PATTERN.test(word)),
  );
  return candidates.length > 0 ? candidates : [entry];
}

/** Reads addresses as they are typed, or pasted from a mail header or a spreadsheet. */
export function parseAddresses(text: string): ParsedAddresses {
  const candidates = text
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .replace(QUOTED_NAME_PATTERN, "")
    .replace(SURNAME_PATTERN, "$1")
    .split(/[,;\n\r、،]/)
    .map((entry) => entry.trim())
    .filter(Boolean)
    .flatMap(listCandidates);
  const isAddress = (candidate: string) => ADDRESS_PATTERN.test(candidate.toLowerCase());
  return {
    emails: [...new Set(candidates.filter(isAddress).map((email) => email.toLowerCase()))],
    invalidEntries: candidates.filter((candidate) => !isAddress(candidate)),
  };
}
