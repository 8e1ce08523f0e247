export interface LineSections {
  /** The leading lines that both texts have. */
  prefix: string[];
  difference: string[];
  /** The trailing lines that both texts have. */
  suffix: string[];
}

function countCommonPrefix(first: string[], second: string[]): number {
  const index = first.findIndex((line, lineIndex) => line !== second[lineIndex]);
  return index === -1 ? first.length : index;
}

/** Splits the lines of `text` at the first and the last line that differ from `otherText`. */
export function splitLines(text: string, otherText: string): LineSections {
  const lines = text.split("\n");
  const otherLines = otherText.split("\n");
  const startIndex = countCommonPrefix(lines, otherLines);
  const suffixCount = countCommonPrefix(
    lines.slice(startIndex).reverse(),
    otherLines.slice(startIndex).reverse(),
  );
  const endIndex = lines.length - suffixCount;
  return {
    prefix: lines.slice(0, startIndex),
    difference: lines.slice(startIndex, endIndex),
    suffix: lines.slice(endIndex),
  };
}

/** Every line of both texts, with their common leading and trailing lines only once. */
export function combineLines(firstText: string, secondText: string): string {
  const { prefix, difference, suffix } = splitLines(firstText, secondText);
  const secondDifference = splitLines(secondText, firstText).difference;
  return [...prefix, ...difference, ...secondDifference, ...suffix].join("\n");
}
