import { buildBlocks, getMemberPort, getPortX } from './blocks';
import {
  type Connector,
  getRowTop,
  measureRows,
  routeBackEdge,
  routeEdge,
  routePartnership,
} from './connectors';
import {
  BLOCK_GAP,
  getBounds,
  areIntersecting,
  NODE_HEIGHT,
  NODE_WIDTH,
  type Point,
  type Rectangle,
  type Size,
} from './geometry';
import {
  buildKinshipNodes,
  type KinshipNode,
  type LayoutInput,
  listComponents,
  listNeighbors,
} from './kinship';
import { selectNeighborhood } from './neighborhood';
import { assignRanks } from './ranks';
import { centerRows } from './row-centering';
import { orderRows } from './row-ordering';

const COMPONENT_ROW_GAP = 48;

interface LayoutNode extends Rectangle {
  personId: string;
}

interface Drawing extends Size {
  nodes: LayoutNode[];
  connectors: Connector[];
}

export interface TreeLayout extends Drawing {
  hiddenRelativeCounts: Map<string, number>;
}

function translateDrawing(drawing: Drawing, offset: Point): Drawing {
  function translatePoint<Item extends Point>(item: Item): Item {
    return { ...item, x: Math.round(item.x + offset.x), y: Math.round(item.y + offset.y) };
  }
  return {
    ...drawing,
    nodes: drawing.nodes.map(translatePoint),
    connectors: drawing.connectors.map(({ kind, points }) => ({
      kind,
      points: points.map(translatePoint),
    })),
  };
}

/** Draws one connected set of relatives as a layered graph, with its top left corner at the origin. */
function drawComponent(relatives: KinshipNode[]): Drawing {
  const { blocks, partnerships } = buildBlocks(relatives);
  const { rows, backEdges } = assignRanks(blocks);
  orderRows(rows);
  centerRows(rows);
  const metrics = measureRows(rows);

  const nodes = rows.flat().flatMap((block) =>
    block.members.map((member) => ({
      personId: member.id,
      x: getPortX(getMemberPort(block, member)) - NODE_WIDTH / 2,
      y: getRowTop(metrics, block),
      width: NODE_WIDTH,
      height: NODE_HEIGHT,
    })),
  );
  const connectors = [
    ...partnerships.map((partnership) => routePartnership(metrics, partnership)),
    ...rows.flat().flatMap(({ inEdges }) => inEdges.map((edge) => routeEdge(metrics, edge))),
    ...backEdges.map((edge) => routeBackEdge(metrics, edge)),
  ];
  const { x, y, width, height } = getBounds([
    ...nodes.flatMap((node) => [node, { x: node.x + NODE_WIDTH, y: node.y + NODE_HEIGHT }]),
    ...connectors.flatMap(({ points }) => points),
  ]);
  return translateDrawing(
    { nodes, connectors, width: Math.round(width), height },
    { x: -x, y: -y },
  );
}

/** Arranges unconnected drawings in centered rows, the largest first. */
function packDrawings(drawings: Drawing[]): Drawing {
  const gridWidth = Math.ceil(Math.sqrt(drawings.length)) * (NODE_WIDTH + BLOCK_GAP);
  const maxWidth = Math.max(gridWidth, ...drawings.map(({ width }) => width));
  const measureWidth = (row: Drawing[]): number =>
    row.reduce((sum, { width }) => sum + width + BLOCK_GAP, -BLOCK_GAP);

  const rows: Drawing[][] = [];
  for (const drawing of [...drawings].sort(
    (first, second) => second.nodes.length - first.nodes.length,
  )) {
    const row = rows.at(-1);
    if (row && measureWidth([...row, drawing]) <= maxWidth) row.push(drawing);
    else rows.push([drawing]);
  }

  const packed: Drawing = {
    nodes: [],
    connectors: [],
    width: Math.max(0, ...rows.map(measureWidth)),
    height: 0,
  };
  for (const row of rows) {
    const y = packed.height === 0 ? 0 : packed.height + COMPONENT_ROW_GAP;
    let x = (packed.width - measureWidth(row)) / 2;
    for (const drawing of row) {
      const { nodes, connectors } = translateDrawing(drawing, { x, y });
      packed.nodes.push(...nodes);
      packed.connectors.push(...connectors);
      packed.height = Math.max(packed.height, y + drawing.height);
      x += drawing.width + BLOCK_GAP;
    }
  }
  return packed;
}

/** `focusPersonId` affects the result only when the family exceeds `MAX_LAYOUT_PERSONS`. */
export function layOutTree(input: LayoutInput, focusPersonId: string | null): TreeLayout {
  const { persons, hiddenRelativeCounts } = selectNeighborhood(input, focusPersonId);
  const nodes = buildKinshipNodes({ persons, relations: input.relations });
  const drawings = listComponents(nodes, listNeighbors).map(drawComponent);
  return { ...packDrawings(drawings), hiddenRelativeCounts };
}

export function selectIntersecting<Item extends Rectangle>(items: Item[], area: Rectangle): Item[] {
  return items.filter((item) => areIntersecting(item, area));
}
