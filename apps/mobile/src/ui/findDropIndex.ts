/** Returns the index of a row dragged by `offset`. The index changes at each row's midpoint. */
export function findDropIndex(rowHeights: number[], fromIndex: number, offset: number): number {
  "worklet";
  const step = offset < 0 ? -1 : 1;
  let index = fromIndex;
  let remainingDistance = Math.abs(offset);
  let nextHeight = rowHeights[index + step];
  while (nextHeight !== undefined && remainingDistance > nextHeight / 2) {
    remainingDistance -= nextHeight;
    index += step;
    nextHeight = rowHeights[index + step];
  }
  return index;
}
