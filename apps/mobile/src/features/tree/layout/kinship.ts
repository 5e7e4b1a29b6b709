import type { Person, RelationFields } from '@oftentold/contracts';

export interface LayoutInput {
  persons: Pick<Person, 'id' | 'birthYear'>[];
  relations: RelationFields[];
}

/** A person with direct references to their relatives. */
export interface KinshipNode {
  id: string;
  birthYear: number | null;
  parents: KinshipNode[];
  children: KinshipNode[];
  /** Spouses, former spouses and the other parent of each child. */
  partners: Map<KinshipNode, { isFormer: boolean }>;
}

function linkPartners(first: KinshipNode, second: KinshipNode, isFormer: boolean): void {
  first.partners.set(second, { isFormer });
  second.partners.set(first, { isFormer });
}

/** Ignores a relation with an end that is not in `persons`. The result keeps the order of `persons`. */
export function buildKinshipNodes({ persons, relations }: LayoutInput): KinshipNode[] {
  const nodes = persons.map(({ id, birthYear }): KinshipNode => ({
    id,
    birthYear,
    parents: [],
    children: [],
    partners: new Map(),
  }));
  const nodesById = new Map(nodes.map((node) => [node.id, node]));

  for (const { fromPersonId, toPersonId, kind, isFormer } of relations) {
    const source = nodesById.get(fromPersonId);
    const target = nodesById.get(toPersonId);
    if (!source || !target) continue;
    if (kind === 'spouse') {
      linkPartners(source, target, isFormer);
    } else {
      source.children.push(target);
      target.parents.push(source);
    }
  }

  for (const { parents } of nodes) {
    const [first, second] = parents;
    if (first && second && parents.length === 2 && !first.partners.has(second)) {
      linkPartners(first, second, false);
    }
  }
  return nodes;
}

export function listNeighbors(node: KinshipNode): KinshipNode[] {
  return [...node.partners.keys(), ...node.parents, ...node.children];
}

/** Splits `nodes` into the sets that `getNeighbors` connects, each in breadth-first order. */
export function listComponents(
  nodes: KinshipNode[],
  getNeighbors: (node: KinshipNode) => Iterable<KinshipNode>,
): KinshipNode[][] {
  const visited = new Set<KinshipNode>();
  return nodes.flatMap((start) => {
    if (visited.has(start)) return [];
    // Iterating a Set also visits the entries that are added during the iteration.
    const component = new Set([start]);
    for (const node of component) {
      visited.add(node);
      for (const neighbor of getNeighbors(node)) component.add(neighbor);
    }
    return [[...component]];
  });
}
