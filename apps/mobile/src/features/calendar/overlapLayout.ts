/** `end` is exclusive and greater than `start`. */
export interface Interval<Item> {
  item: Item;
  start: number;
  end: number;
}

/** One item, or several that did not fit. It covers `laneSpan` of `laneCount` parallel lanes. */
export interface Block<Item> {
  items: [Item, ...Item[]];
  start: number;
  end: number;
  lane: number;
  laneSpan: number;
  laneCount: number;
}

/** Splits intervals, sorted by start, into groups that are connected by overlaps. */
function listClusters<Item>(intervals: Interval<Item>[]): Interval<Item>[][] {
  const clusters: Interval<Item>[][] = [];
  let clusterEnd = -Infinity;
  for (const interval of intervals) {
    if (interval.start >= clusterEnd) clusters.push([]);
    clusters.at(-1)?.push(interval);
    clusterEnd = Math.max(clusterEnd, interval.end);
  }
  return clusters;
}

function layOutCluster<Item>(cluster: Interval<Item>[], maxLaneCount: number): Block<Item>[] {
  const lanes: Pick<Block<Item>, "items" | "start" | "end">[][] = [];
  for (const { item, start, end } of cluster) {
    const freeLane = lanes.find((lane) => lane.every((block) => block.end <= start));
    const overflowBlock = lanes[maxLaneCount - 1]?.at(-1);
    if (freeLane) {
      freeLane.push({ items: [item], start, end });
    } else if (overflowBlock) {
      overflowBlock.items.push(item);
      overflowBlock.end = Math.max(overflowBlock.end, end);
    } else {
      lanes.push([{ items: [item], start, end }]);
    }
  }

  const laneCount = lanes.length;
  return lanes.flatMap((blocks, lane) =>
    blocks.map((block) => {
      const occupiedLane = lanes.findIndex(
        (others, index) =>
          index > lane && others.some(({ start, end }) => start < block.end && end > block.start),
      );
      const laneSpan = (occupiedLane === -1 ? laneCount : occupiedLane) - lane;
      return { ...block, lane, laneSpan, laneCount };
    }),
  );
}

/**
 * Assigns overlapping intervals to different lanes, and widens each into the free lanes after it.
 * Intervals that would need more than `maxLaneCount` lanes share a block in the last lane.
 */
export function layOutIntervals<Item>(
  intervals: readonly Interval<Item>[],
  maxLaneCount: number,
): Block<Item>[] {
  const sorted = [...intervals].sort((a, b) => a.start - b.start || b.end - a.end);
  return listClusters(sorted).flatMap((cluster) => layOutCluster(cluster, maxLaneCount));
}
