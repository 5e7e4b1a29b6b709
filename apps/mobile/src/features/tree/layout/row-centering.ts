import { type Block, type Edge, getPortX, type Port } from './blocks';
import { calculateMean } from './geometry';
import { combineTargets, positionRow, type Target } from './row-positioning';

const CENTERING_PASS_COUNT = 16;
const WEAK_WEIGHT = 0.001;

/**
 * Holds `parent` above the midpoint of `firstChild` and `lastChild`. An alignment that cannot be met
 * pushes the rows further apart on every pass, so a block has only one, for all of its marriages.
 */
interface Alignment {
  parent: Port;
  firstChild: Port;
  lastChild: Port;
  childBlocks: Block[];
  weight: number;
}

/** A married child with two sets of parents can be positioned far from their siblings, and is then left out. */
function createAlignment(block: Block, childRow: Block[]): Alignment | null {
  const edges = block.outPorts.flatMap((port) => port.edges);

  function isWithSiblings({ target: { block: child } }: Edge): boolean {
    if (child.inEdges.length === 1) return true;
    const index = childRow.indexOf(child);
    return edges.some(({ target }) =>
      [childRow[index - 1], childRow[index + 1]].includes(target.block),
    );
  }

  const groupedEdges = edges.filter(isWithSiblings);
  const children = (groupedEdges.length > 0 ? groupedEdges : edges)
    .map(({ target }) => target)
    .sort((first, second) => getPortX(first) - getPortX(second));
  const [firstChild, lastChild] = [children[0], children.at(-1)];
  if (!firstChild || !lastChild) return null;

  return {
    parent: { block, offsetX: calculateMean(block.outPorts.map(({ offsetX }) => offsetX)) },
    firstChild,
    lastChild,
    childBlocks: children.map((child) => child.block),
    weight: groupedEdges.length > 0 ? 1 : WEAK_WEIGHT,
  };
}

/** The distance by which the children are to the right of their parents. */
function getOffsetX({ parent, firstChild, lastChild }: Alignment): number {
  return (getPortX(firstChild) + getPortX(lastChild)) / 2 - getPortX(parent);
}

/** Sets `centerX` so that parents are centered above their children, keeping the order of each row. */
export function centerRows(rows: Block[][]): void {
  const alignmentsByParent = new Map<Block, Alignment>();
  const alignmentsByChild = new Map<Block, Alignment[]>();
  for (const block of rows.flat()) {
    const alignment = createAlignment(block, rows[block.rank + 1] ?? []);
    if (!alignment) continue;
    alignmentsByParent.set(block, alignment);
    for (const child of alignment.childBlocks) {
      alignmentsByChild.set(child, [...(alignmentsByChild.get(child) ?? []), alignment]);
    }
  }

  function getTargetAboveChildren(block: Block): Target | null {
    const alignment = alignmentsByParent.get(block);
    return alignment
      ? { x: block.centerX + getOffsetX(alignment), weight: alignment.weight }
      : null;
  }

  function getTargetBelowParents(block: Block): Target | null {
    return combineTargets(
      (alignmentsByChild.get(block) ?? []).map((alignment) => ({
        x: block.centerX - getOffsetX(alignment),
        weight: alignment.weight,
      })),
    );
  }

  const rowsBottomUp = [...rows].reverse();
  for (let pass = 0; pass < CENTERING_PASS_COUNT; pass++) {
    rowsBottomUp.forEach((row) => positionRow(row, getTargetAboveChildren));
    rows.forEach((row) => positionRow(row, getTargetBelowParents));
  }
}
