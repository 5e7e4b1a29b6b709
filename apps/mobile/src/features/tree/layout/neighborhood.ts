import {
  buildKinshipNodes,
  type KinshipNode,
  type LayoutInput,
  listComponents,
  listNeighbors,
} from './kinship';

export const MAX_LAYOUT_PERSONS = 300;

export interface Neighborhood {
  persons: LayoutInput['persons'];
  /** For each selected person, the number of direct relatives who were left out. */
  hiddenRelativeCounts: Map<string, number>;
}

/** Selects up to `MAX_LAYOUT_PERSONS`, the nearest relatives of `focusPersonId` first. */
export function selectNeighborhood(input: LayoutInput, focusPersonId: string | null): Neighborhood {
  if (input.persons.length <= MAX_LAYOUT_PERSONS) {
    return { persons: input.persons, hiddenRelativeCounts: new Map() };
  }

  const nodes = buildKinshipNodes(input);
  const startNodes = [...nodes.filter(({ id }) => id === focusPersonId), ...nodes];
  const nodesByDistance = listComponents(startNodes, listNeighbors).flat();
  // Partners enter together, so that children stay connected to both parents.
  const nodesWithPartners = new Set(
    nodesByDistance.flatMap((node) => [node, ...node.partners.keys()]),
  );
  const selected = new Set([...nodesWithPartners].slice(0, MAX_LAYOUT_PERSONS));

  function countHiddenRelatives(node: KinshipNode): number {
    return listNeighbors(node).filter((neighbor) => !selected.has(neighbor)).length;
  }

  const persons = nodes.filter((node) => selected.has(node));
  return {
    persons,
    hiddenRelativeCounts: new Map(persons.map((node) => [node.id, countHiddenRelatives(node)])),
  };
}
