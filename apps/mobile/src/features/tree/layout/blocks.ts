import { NODE_WIDTH, PARTNER_GAP } from './geometry';
import { type KinshipNode, listComponents } from './kinship';

const MEMBER_PITCH = NODE_WIDTH + PARTNER_GAP;

/** Partners who stay side by side in one row. A block without members is a waypoint of a long edge. */
export interface Block {
  members: KinshipNode[];
  rank: number;
  centerX: number;
  /** -1 mirrors the members. */
  direction: 1 | -1;
  inEdges: Edge[];
  outPorts: SourcePort[];
}

export interface Port {
  block: Block;
  /** The distance from `block.centerX` before mirroring. */
  offsetX: number;
}

/** The point from which all children of one parent, or of one pair of parents, descend. */
export interface SourcePort extends Port {
  edges: Edge[];
}

export interface Edge {
  source: SourcePort;
  target: Port;
  /** Orders siblings. */
  birthYear: number;
}

export interface Partnership {
  /** The gap beside `far` that faces `near`. */
  port: SourcePort;
  near: Port;
  far: Port;
  isFormer: boolean;
}

export function createBlock(members: KinshipNode[], rank = 0): Block {
  return { members, rank, centerX: 0, direction: 1, inEdges: [], outPorts: [] };
}

export function getBlockWidth({ members }: Block): number {
  return Math.max(0, members.length * MEMBER_PITCH - PARTNER_GAP);
}

export function getPortX({ block, offsetX }: Port): number {
  return block.centerX + block.direction * offsetX;
}

export function getMemberPort(block: Block, member: KinshipNode): Port {
  const index = block.members.indexOf(member);
  return { block, offsetX: (index - (block.members.length - 1) / 2) * MEMBER_PITCH };
}

export function addEdge(source: SourcePort, target: Port, birthYear: number): void {
  const edge = { source, target, birthYear };
  if (source.edges.length === 0) source.block.outPorts.push(source);
  source.edges.push(edge);
  target.block.inEdges.push(edge);
}

function countFormerPartners({ partners }: KinshipNode): number {
  return [...partners.values()].filter(({ isFormer }) => isFormer).length;
}

/**
 * Walks depth-first from an end of the chain of partners, so that most partners are adjacent. The walk
 * starts at a former partner, and a current partner comes before further former ones.
 */
function orderPartners(members: KinshipNode[]): KinshipNode[] {
  const ordered = new Set<KinshipNode>();
  function visitMember(member: KinshipNode): void {
    if (ordered.has(member)) return;
    ordered.add(member);
    [...member.partners]
      .sort(([, first], [, second]) => Number(first.isFormer) - Number(second.isFormer))
      .forEach(([partner]) => visitMember(partner));
  }

  [...members]
    .sort(
      (first, second) =>
        first.partners.size - second.partners.size ||
        countFormerPartners(second) - countFormerPartners(first),
    )
    .forEach(visitMember);
  return [...ordered];
}

/** Adds the edges to the children of `block`, and returns its partnerships. */
function connectBlock(block: Block, blocksByMember: Map<KinshipNode, Block>): Partnership[] {
  const { members } = block;
  const pairedParents = new Map<KinshipNode, Set<KinshipNode>>();
  const partnerships: Partnership[] = [];

  function addChildEdge(source: SourcePort, child: KinshipNode): void {
    const childBlock = blocksByMember.get(child);
    if (childBlock)
      addEdge(source, getMemberPort(childBlock, child), child.birthYear ?? Number.MAX_SAFE_INTEGER);
  }

  members.forEach((member, memberIndex) => {
    const near = getMemberPort(block, member);
    for (const [partner, { isFormer }] of member.partners) {
      if (members.indexOf(partner) < memberIndex) continue;
      const far = getMemberPort(block, partner);
      const port = { block, offsetX: far.offsetX - MEMBER_PITCH / 2, edges: [] };
      partnerships.push({ port, near, far, isFormer });
      for (const child of member.children.filter(({ parents }) => parents.includes(partner))) {
        addChildEdge(port, child);
        pairedParents.set(child, new Set(pairedParents.get(child)).add(member).add(partner));
      }
    }
    const singleParentPort = { ...near, edges: [] };
    member.children
      .filter((child) => !pairedParents.get(child)?.has(member))
      .forEach((child) => addChildEdge(singleParentPort, child));
  });
  return partnerships;
}

/** Groups one connected set of relatives into blocks, with an edge from parents to each child. */
export function buildBlocks(nodes: KinshipNode[]): {
  blocks: Block[];
  partnerships: Partnership[];
} {
  const blocks = listComponents(nodes, (node) => node.partners.keys()).map((members) =>
    createBlock(orderPartners(members)),
  );
  const blocksByMember = new Map(
    blocks.flatMap((block) => block.members.map((member) => [member, block] as const)),
  );
  const partnerships = blocks.flatMap((block) => connectBlock(block, blocksByMember));
  return { blocks, partnerships };
}
