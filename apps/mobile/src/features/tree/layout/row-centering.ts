import { type Block, type Edge, getPortX, type Port, type SourcePort } from './blocks';
import { combineTargets, placeRow, type Target } from './row-placement';

const CENTERING_PASS_COUNT = 16;
const WEAK_WEIGHT = 0.001;

/** Holds `parent` above the midpoint of `firstChild` and `lastChild`. */
interface Alignment {
  parent: SourcePort;
  firstChild: Port;
  lastChild: Port;
  childBlocks: Block[];
  weight: number;
}

/**
 * A married child with two sets of parents can stand far from their siblings. Such a child is left
 * out, because an alignment that cannot be met would push the rows further apart on every pass.
 */
function createAlignment(parent: SourcePort, childRow: Block[]): Alignment[] {
  function isWithSiblings({ target: { block } }: Edge): boolean {
    if (block.inEdges.length === 1) return true;
    const index = childRow.indexOf(block);
    return parent.edges.some(({ target }) =>
      [childRow[index - 1], childRow[index + 1]].includes(target.block),
    );
  }

  const groupedEdges = parent.edges.filter(isWithSiblings);
  const children = (groupedEdges.length > 0 ? groupedEdges : parent.edges)
    .map(({ target }) => target)
    .sort((first, second) => getPortX(first) - getPortX(second));
  const [firstChild, lastChild] = [children[0], children.at(-1)];
  if (!firstChild || !lastChild) return [];

  const childBlocks = children.map(({ block }) => block);
  return [
    {
      parent,
      firstChild,
      lastChild,
      childBlocks,
      weight: groupedEdges.length > 0 ? 1 : WEAK_WEIGHT,
    },
  ];
}

/** `sign` is 1 to move a parent block to its children, and -1 to move a child block to its parents. */
function getTarget(block: Block, alignments: Alignment[] = [], sign: 1 | -1): Target | null {
  return combineTargets(
    alignments.map(({ parent, firstChild, lastChild, weight }) => {
      const offsetX = (getPortX(firstChild) + getPortX(lastChild)) / 2 - getPortX(parent);
      return { x: block.centerX + sign * offsetX, weight };
    }),
  );
}

/** Sets `centerX` so that parents are centered above their children, keeping the order of each row. */
export function centerRows(rows: Block[][]): void {
  const alignmentsBelow = new Map<Block, Alignment[]>();
  const alignmentsAbove = new Map<Block, Alignment[]>();
  for (const block of rows.flat()) {
    const alignments = block.outPorts.flatMap((port) =>
      createAlignment(port, rows[block.rank + 1] ?? []),
    );
    alignmentsBelow.set(block, alignments);
    for (const alignment of alignments) {
      for (const childBlock of alignment.childBlocks) {
        alignmentsAbove.set(childBlock, [...(alignmentsAbove.get(childBlock) ?? []), alignment]);
      }
    }
  }

  const rowsBottomUp = [...rows].reverse();
  for (let pass = 0; pass < CENTERING_PASS_COUNT; pass++) {
    rowsBottomUp.forEach((row) =>
      placeRow(row, (block) => getTarget(block, alignmentsBelow.get(block), 1)),
    );
    rows.forEach((row) =>
      placeRow(row, (block) => getTarget(block, alignmentsAbove.get(block), -1)),
    );
  }
}
