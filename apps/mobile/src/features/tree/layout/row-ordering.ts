import { type Block, type Edge, getPortX } from './blocks';
import { calculateMean } from './geometry';
import { combineTargets, positionRow, type Target } from './row-positioning';

const ORDERING_PASS_COUNT = 4;
const FOLLOWER_WEIGHT = 0.001;

/** True when the edge is its parents' only connection, so they can follow the child anywhere. */
function hasFollowingParents({ source }: Edge): boolean {
  const { inEdges, outPorts } = source.block;
  return inEdges.length === 0 && outPorts.length === 1 && source.edges.length === 1;
}

function getParentsTarget({ inEdges }: Block): Target | null {
  return combineTargets(
    inEdges.map((edge) => ({
      x: getPortX(edge.source),
      weight: hasFollowingParents(edge) ? FOLLOWER_WEIGHT : 1,
    })),
  );
}

function getChildrenTarget({ outPorts }: Block): Target | null {
  return combineTargets(
    outPorts.flatMap(({ edges }) =>
      edges.map(({ target }) => ({ x: getPortX(target), weight: 1 })),
    ),
  );
}

/** Mirrors the block when that puts each partner on the side of their own parents. */
function orientBlock(block: Block): void {
  const parentsX = calculateMean(block.inEdges.map(({ source }) => getPortX(source)));
  const agreement = block.inEdges.reduce(
    (sum, { source, target }) => sum + (getPortX(source) - parentsX) * target.offsetX,
    0,
  );
  if (Math.abs(agreement) > 1) block.direction = agreement > 0 ? 1 : -1;
}

/** Sorts by target, then by birth. A block without a target keeps its index. */
function orderRow(row: Block[], getTarget: (block: Block) => Target | null): void {
  const attachedBlocks = row
    .flatMap((block) => {
      const target = getTarget(block);
      return target ? [{ block, x: target.x, birthYear: block.inEdges[0]?.birthYear ?? 0 }] : [];
    })
    .sort((first, second) => first.x - second.x || first.birthYear - second.birthYear)
    .map(({ block }) => block);
  row.forEach((block, index) => {
    if (getTarget(block)) row[index] = attachedBlocks.shift() ?? block;
  });
  positionRow(row, getTarget);
}

/** Sorts each row in place by the barycenter heuristic, which avoids most crossings. */
export function orderRows(rows: Block[][]): void {
  const rowsBottomUp = [...rows].reverse();
  rows.forEach((row) => positionRow(row, () => ({ x: 0, weight: 1 })));

  for (let pass = 0; pass < ORDERING_PASS_COUNT; pass++) {
    rowsBottomUp.forEach((row) => orderRow(row, getChildrenTarget));
    for (const row of rows) {
      row.forEach(orientBlock);
      orderRow(row, getParentsTarget);
    }
  }
}
