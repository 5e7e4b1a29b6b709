import { addEdge, type Block, createBlock, type Edge } from './blocks';

function listOutEdges(block: Block): Edge[] {
  return block.outPorts.flatMap((port) => port.edges);
}

function removeEdge(edge: Edge): void {
  const { source, target } = edge;
  source.edges = source.edges.filter((other) => other !== edge);
  source.block.outPorts = source.block.outPorts.filter((port) => port.edges.length > 0);
  target.block.inEdges = target.block.inEdges.filter((other) => other !== edge);
}

/**
 * Sorts parents before children. A marriage across generations can make a block its own ancestor:
 * the edge that closes such a cycle is removed and returned in `backEdges`.
 */
function sortTopologically(blocks: Block[]): { sortedBlocks: Block[]; backEdges: Edge[] } {
  const finished = new Set<Block>();
  const ancestors = new Set<Block>();
  const backEdges: Edge[] = [];

  function visitBlock(block: Block): void {
    if (finished.has(block)) return;
    ancestors.add(block);
    for (const edge of listOutEdges(block)) {
      if (ancestors.has(edge.target.block)) backEdges.push(edge);
      else visitBlock(edge.target.block);
    }
    ancestors.delete(block);
    finished.add(block);
  }

  blocks.forEach(visitBlock);
  backEdges.forEach(removeEdge);
  return { sortedBlocks: [...finished].reverse(), backEdges };
}

/** Ranks each block one above its children and one below its parents, in depth-first order. */
function assignRelativeRanks(blocks: Block[]): Block[] {
  const visited = new Set<Block>();
  function visitBlock(block: Block, rank: number): void {
    if (visited.has(block)) return;
    visited.add(block);
    block.rank = rank;
    listOutEdges(block).forEach(({ target }) => visitBlock(target.block, rank + 1));
    block.inEdges.forEach(({ source }) => visitBlock(source.block, rank - 1));
  }
  blocks.forEach((block) => visitBlock(block, 0));
  return [...visited];
}

/** Replaces an edge that skips rows with a chain of waypoints, which keep a path free of nodes. */
function splitLongEdge(edge: Edge): Block[] {
  const waypointCount = edge.target.block.rank - edge.source.block.rank - 1;
  if (waypointCount === 0) return [];

  removeEdge(edge);
  let source = edge.source;
  const waypoints = Array.from({ length: waypointCount }, (_, index) =>
    createBlock([], edge.source.block.rank + index + 1),
  );
  for (const block of waypoints) {
    addEdge(source, { block, offsetX: 0 }, edge.birthYear);
    source = { block, offsetX: 0, edges: [] };
  }
  addEdge(source, edge.target, edge.birthYear);
  return waypoints;
}

/** Assigns `rank` from 0, and returns one row per rank. Every remaining edge joins adjacent rows. */
export function assignRanks(blocks: Block[]): { rows: Block[][]; backEdges: Edge[] } {
  const traversedBlocks = assignRelativeRanks(blocks);
  const { sortedBlocks, backEdges } = sortTopologically(traversedBlocks);
  for (const block of sortedBlocks) {
    block.rank = Math.max(block.rank, ...block.inEdges.map(({ source }) => source.block.rank + 1));
  }

  const allBlocks = traversedBlocks.flatMap((block) => [
    block,
    ...listOutEdges(block).flatMap(splitLongEdge),
  ]);
  const ranks = [...new Set(allBlocks.map(({ rank }) => rank))].sort(
    (first, second) => first - second,
  );
  const rows = ranks.map((rank) => allBlocks.filter((block) => block.rank === rank));
  rows.forEach((row, rank) => row.forEach((block) => (block.rank = rank)));
  return { rows, backEdges };
}
