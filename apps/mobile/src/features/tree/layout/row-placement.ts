import { type Block, getBlockWidth } from './blocks';
import { BLOCK_GAP } from './geometry';

/** Lets a block without a target be pushed aside almost freely. */
const FREE_BLOCK_WEIGHT = 0.001;

interface Cluster {
  entries: { block: Block; offsetX: number }[];
  weight: number;
  originX: number;
}

/**
 * Sets `centerX` as close to `getTargetX` as the order and the gaps allow, in the least-squares sense
 * (pool-adjacent-violators). A block with a null target keeps its position unless it is pushed.
 */
export function placeRow(row: Block[], getTargetX: (block: Block) => number | null): void {
  const clusters: Cluster[] = [];
  let packedWidth = 0;

  for (const block of row) {
    const offsetX = packedWidth + getBlockWidth(block) / 2;
    packedWidth += getBlockWidth(block) + BLOCK_GAP;
    const targetX = getTargetX(block);
    let cluster: Cluster = {
      entries: [{ block, offsetX }],
      weight: targetX === null ? FREE_BLOCK_WEIGHT : 1,
      originX: (targetX ?? block.centerX) - offsetX,
    };

    let previous = clusters.at(-1);
    while (previous && previous.originX > cluster.originX) {
      const weight = previous.weight + cluster.weight;
      const originX =
        (previous.originX * previous.weight + cluster.originX * cluster.weight) / weight;
      cluster = { entries: previous.entries.concat(cluster.entries), weight, originX };
      clusters.pop();
      previous = clusters.at(-1);
    }
    clusters.push(cluster);
  }

  for (const { entries, originX } of clusters) {
    for (const { block, offsetX } of entries) block.centerX = originX + offsetX;
  }
}
