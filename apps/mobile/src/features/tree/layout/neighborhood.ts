import { buildKinshipNodes, type KinshipNode, type LayoutInput, listNeighbors } from './kinship';

export const MAX_LAYOUT_PERSONS = 300;

export interface Neighborhood {
  persons: LayoutInput['persons'];
  /** For each selected person, the number of direct relatives who were left out. */
  hiddenRelativeCounts: Map<string, number>;
}

/** Searches breadth-first from the first start node, and from the next when it runs out of relatives. */
function selectNearestNodes(startNodes: KinshipNode[]): Set<KinshipNode> {
  const selected = new Set<KinshipNode>();
  for (const start of startNodes) {
    if (selected.has(start)) continue;
    const queue = new Set([start]);
    for (const node of queue) {
      // Partners enter together, so that children stay connected to both parents.
      for (const member of [node, ...node.partners.keys()]) {
        selected.add(member);
        if (selected.size === MAX_LAYOUT_PERSONS) return selected;
      }
      listNeighbors(node).forEach((neighbor) => queue.add(neighbor));
    }
  }
  return selected;
}

/** Selects up to `MAX_LAYOUT_PERSONS`, the nearest relatives of `focusPersonId` first. */
export function selectNeighborhood(input: LayoutInput, focusPersonId: string | null): Neighborhood {
  if (input.persons.length <= MAX_LAYOUT_PERSONS) {
    return { persons: input.persons, hiddenRelativeCounts: new Map() };
  }

  const nodes = buildKinshipNodes(input);
  const startNodes = [...nodes.filter(({ id }) => id === focusPersonId), ...nodes];
  const selected = selectNearestNodes(startNodes);

  function countHiddenRelatives(node: KinshipNode): number {
    return listNeighbors(node).filter((neighbor) => !selected.has(neighbor)).length;
  }

  const persons = nodes.filter((node) => selected.has(node));
  return {
    persons,
    hiddenRelativeCounts: new Map(persons.map((node) => [node.id, countHiddenRelatives(node)])),
  };
}
