import { type Block, type Edge, getPortX, type SourcePort } from './blocks';
import { calculateMean } from './geometry';
import { placeRow } from './row-placement';

const ORDERING_PASS_COUNT = 4;
const CENTERING_PASS_COUNT = 24;

function calculateMeanOrNull(values: number[]): number | null {
  return values.length === 0 ? null : calculateMean(values);
}

function getParentsX({ inEdges }: Block): number | null {
  return calculateMeanOrNull(inEdges.map(({ source }) => getPortX(source)));
}

function getChildrenX({ outPorts }: Block): number | null {
  return calculateMeanOrNull(outPorts.map(getSiblingsCenterX));
}

function getSiblingsCenterX({ edges }: SourcePort): number {
  const xValues = edges.map(({ target }) => getPortX(target));
  return (Math.min(...xValues) + Math.max(...xValues)) / 2;
}

/** The distance by which the children of `port` are to the right of it. */
function getSiblingsOffset(port: SourcePort): number {
  return getSiblingsCenterX(port) - getPortX(port);
}

/** Mirrors the block when that puts each partner on the side of their own parents. */
function orientBlock(block: Block): void {
  const parentsX = getParentsX(block) ?? 0;
  const getAgreement = ({ source, target }: Edge): number =>
    (getPortX(source) - parentsX) * target.offsetX;
  const agreement = block.inEdges.reduce((sum, edge) => sum + getAgreement(edge), 0);
  if (Math.abs(agreement) > 1) block.direction = agreement > 0 ? 1 : -1;
}

/** Sorts by `getTargetX`, then by birth. Blocks without a target are merged in by position. */
function orderRow(row: Block[], getTargetX: (block: Block) => number | null): void {
  const attachedBlocks = row
    .flatMap((block) => {
      const targetX = getTargetX(block);
      return targetX === null
        ? []
        : [{ block, targetX, birthYear: block.inEdges[0]?.birthYear ?? 0 }];
    })
    .sort((first, second) => first.targetX - second.targetX || first.birthYear - second.birthYear)
    .map(({ block }) => block);
  placeRow(attachedBlocks, getTargetX);
  row.sort((first, second) => first.centerX - second.centerX);
  placeRow(row, () => null);
}

function centerAboveChildren(row: Block[]): void {
  placeRow(row, ({ centerX, outPorts }) =>
    outPorts.length === 0 ? null : centerX + calculateMean(outPorts.map(getSiblingsOffset)),
  );
}

function centerBelowParents(row: Block[]): void {
  placeRow(row, ({ centerX, inEdges }) =>
    inEdges.length === 0
      ? null
      : centerX - calculateMean(inEdges.map(({ source }) => getSiblingsOffset(source))),
  );
}

/**
 * Orders each row by the barycenter heuristic to avoid crossings, then sets `centerX` so that parents
 * are centered above their children. The pass counts are constant, which bounds the running time.
 */
export function arrangeRows(rows: Block[][]): void {
  const rowsBottomUp = [...rows].reverse();
  rows.forEach((row) => placeRow(row, () => 0));

  for (let pass = 0; pass < ORDERING_PASS_COUNT; pass++) {
    rowsBottomUp.forEach((row) => orderRow(row, getChildrenX));
    for (const row of rows) {
      row.forEach(orientBlock);
      orderRow(row, getParentsX);
    }
  }

  for (let pass = 0; pass < CENTERING_PASS_COUNT; pass++) {
    rowsBottomUp.forEach(centerAboveChildren);
    rows.forEach(centerBelowParents);
  }
}
