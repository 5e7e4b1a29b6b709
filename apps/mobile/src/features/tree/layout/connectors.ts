import { type Block, type Edge, getPortX, type Partnership, type SourcePort } from './blocks';
import { NODE_HEIGHT, NODE_WIDTH, type Point } from './geometry';

const LANE_MARGIN = 26;
const LANE_SPACING = 10;
const BRIDGE_HEIGHT = 12;
const BRIDGE_INSET = 26;
/** A smaller horizontal step is drawn as a straight line. */
const MIN_STEP_WIDTH = 12;

/** A line of horizontal and vertical segments. Its ends lie under nodes or on other connectors. */
export interface Connector {
  kind: 'child' | 'partner' | 'former_partner';
  points: Point[];
}

interface RowMetrics {
  rowTops: number[];
  /** The y of the horizontal line that joins the children of each port. */
  laneYs: Map<SourcePort, number>;
}

/** Gives overlapping sibling lines of one row different lanes, in an order that avoids crossings. */
function assignLanes(row: Block[]): { port: SourcePort; laneIndex: number }[] {
  const spans = row
    .flatMap((block) => block.outPorts)
    .map((port) => {
      const portX = getPortX(port);
      const xValues = [portX, ...port.edges.map(({ target }) => getPortX(target))];
      const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
      const isTwoSided = left < portX && portX < right;
      const sortKey = right > portX ? -portX : portX;
      return { port, left, right, isTwoSided, sortKey, laneIndex: 0 };
    })
    .sort(
      (first, second) =>
        Number(first.isTwoSided) - Number(second.isTwoSided) || first.sortKey - second.sortKey,
    );

  spans.forEach((span, index) => {
    const overlappingSpans = spans
      .slice(0, index)
      .filter(
        ({ left, right }) =>
          left < span.right + MIN_STEP_WIDTH && span.left < right + MIN_STEP_WIDTH,
      );
    span.laneIndex = Math.max(0, ...overlappingSpans.map(({ laneIndex }) => laneIndex + 1));
  });
  return spans;
}

export function measureRows(rows: Block[][]): RowMetrics {
  const metrics: RowMetrics = { rowTops: [], laneYs: new Map() };
  let rowTop = 0;
  for (const row of rows) {
    const firstLaneY = rowTop + NODE_HEIGHT + LANE_MARGIN;
    let lastLaneY = firstLaneY;
    for (const { port, laneIndex } of assignLanes(row)) {
      const laneY = firstLaneY + laneIndex * LANE_SPACING;
      metrics.laneYs.set(port, laneY);
      lastLaneY = Math.max(lastLaneY, laneY);
    }
    metrics.rowTops.push(rowTop);
    rowTop = lastLaneY + LANE_MARGIN;
  }
  return metrics;
}

export function getRowTop({ rowTops }: RowMetrics, { rank }: Block): number {
  return rowTops[rank] ?? 0;
}

function getRowMiddle(metrics: RowMetrics, block: Block): number {
  return getRowTop(metrics, block) + NODE_HEIGHT / 2;
}

function getLaneY(metrics: RowMetrics, port: SourcePort): number {
  return metrics.laneYs.get(port) ?? getRowTop(metrics, port.block) + NODE_HEIGHT + LANE_MARGIN / 2;
}

/** Partners with someone between them are joined by a bridge above the row. */
export function routePartnership(metrics: RowMetrics, partnership: Partnership): Connector {
  const { port, near, far, isFormer } = partnership;
  const kind = isFormer ? 'former_partner' : 'partner';
  const y = getRowMiddle(metrics, port.block);
  const end = { x: getPortX(far), y };
  const skippedCount = Math.floor((port.offsetX - near.offsetX) / NODE_WIDTH);
  if (skippedCount === 0) return { kind, points: [{ x: getPortX(near), y }, end] };

  const startX = getPortX(near) + port.block.direction * BRIDGE_INSET;
  const bridgeY = getRowTop(metrics, port.block) - BRIDGE_HEIGHT;
  const gapX = getPortX(port);
  return {
    kind,
    points: [
      { x: startX, y },
      { x: startX, y: bridgeY },
      { x: gapX, y: bridgeY },
      { x: gapX, y },
      end,
    ],
  };
}

export function routeEdge(metrics: RowMetrics, { source, target }: Edge): Connector {
  const start = { x: getPortX(source), y: getRowMiddle(metrics, source.block) };
  const end = { x: getPortX(target), y: getRowMiddle(metrics, target.block) };
  const minStepWidth = target.block.members.length > 0 ? MIN_STEP_WIDTH : 1;
  if (Math.abs(end.x - start.x) < minStepWidth) {
    return { kind: 'child', points: [start, { ...end, x: start.x }] };
  }
  const laneY = getLaneY(metrics, source);
  return { kind: 'child', points: [start, { ...start, y: laneY }, { ...end, y: laneY }, end] };
}

/** Leads to a child who is not below the parents: down, up along the child's side, and in from above. */
export function routeBackEdge(metrics: RowMetrics, { source, target }: Edge): Connector {
  const [sourceX, targetX] = [getPortX(source), getPortX(target)];
  const sideX = targetX + NODE_WIDTH / 2 + MIN_STEP_WIDTH / 2;
  const laneY = getLaneY(metrics, source);
  const topY = getRowTop(metrics, target.block) - BRIDGE_HEIGHT * 1.5;
  return {
    kind: 'child',
    points: [
      { x: sourceX, y: getRowMiddle(metrics, source.block) },
      { x: sourceX, y: laneY },
      { x: sideX, y: laneY },
      { x: sideX, y: topY },
      { x: targetX, y: topY },
      { x: targetX, y: getRowMiddle(metrics, target.block) },
    ],
  };
}
