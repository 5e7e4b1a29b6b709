import { type Block, getBlockWidth } from './blocks';
import { BLOCK_GAP } from './geometry';

/** The weight of a block without a target, so that its neighbors determine its position. */
const FREE_BLOCK_WEIGHT = 1e-6;

/** A block's preferred `x`, and the `weight` of its distance from it. */
export interface Target {
  x: number;
  weight: number;
}

/** Adjacent blocks that touch, and therefore move together. */
interface Cluster extends Target {
  blockCount: number;
}

export function combineTargets(targets: Target[]): Target | null {
  if (targets.length === 0) return null;
  const weight = targets.reduce((sum, target) => sum + target.weight, 0);
  return { weight, x: targets.reduce((sum, target) => sum + target.x * target.weight, 0) / weight };
}

/**
 * Sets `centerX` as close to each target as the order and the gaps allow, in the least-squares sense
 * (pool-adjacent-violators). A block with a null target keeps its position unless it is pushed.
 */
export function positionRow(row: Block[], getTarget: (block: Block) => Target | null): void {
  const clusters: Cluster[] = [];
  const packedCenters: number[] = [];
  let packedWidth = 0;

  for (const block of row) {
    const packedCenter = packedWidth + getBlockWidth(block) / 2;
    packedCenters.push(packedCenter);
    packedWidth += getBlockWidth(block) + BLOCK_GAP;
    const { x, weight } = getTarget(block) ?? { x: block.centerX, weight: FREE_BLOCK_WEIGHT };
    const cluster = { x: x - packedCenter, weight, blockCount: 1 };

    let previous = clusters.at(-1);
    while (previous && previous.x > cluster.x) {
      cluster.weight += previous.weight;
      cluster.x += ((previous.x - cluster.x) * previous.weight) / cluster.weight;
      cluster.blockCount += previous.blockCount;
      clusters.pop();
      previous = clusters.at(-1);
    }
    clusters.push(cluster);
  }

  const shifts: number[] = [];
  for (const { x, blockCount } of clusters) {
    for (let count = 0; count < blockCount; count++) shifts.push(x);
  }
  row.forEach(
    (block, index) => (block.centerX = (packedCenters[index] ?? 0) + (shifts[index] ?? 0)),
  );
}
