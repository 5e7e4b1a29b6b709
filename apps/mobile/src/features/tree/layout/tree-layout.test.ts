import type { RelationFields } from '@oftentold/contracts';
import fc from 'fast-check';
import { createSyntheticTree } from '../../../../../server/test/synthetic-tree';
import { listConnectorShapes } from './connector-shapes';
import { areIntersecting, NODE_HEIGHT, NODE_WIDTH } from './geometry';
import { layOutTree, type TreeLayout } from './tree-layout';

function createSpouseRelation(
  fromPersonId: string,
  toPersonId: string,
  isFormer = false,
): RelationFields {
  return { fromPersonId, toPersonId, kind: 'spouse', isFormer };
}

function createParentRelations(childId: string, ...parentIds: string[]): RelationFields[] {
  return parentIds.map((fromPersonId) => ({
    fromPersonId,
    toPersonId: childId,
    kind: 'parent',
    isFormer: false,
  }));
}

function layOutRelations(relations: RelationFields[], birthYears: Record<string, number> = {}) {
  const ids = new Set(
    relations.flatMap(({ fromPersonId, toPersonId }) => [fromPersonId, toPersonId]),
  );
  const persons = [...ids].map((id) => ({ id, birthYear: birthYears[id] ?? null }));
  return layOutTree({ persons, relations }, null);
}

function getCenter(layout: TreeLayout, personId: string) {
  const { x, y } = layout.nodes.find((node) => node.personId === personId)!;
  return { x: x + NODE_WIDTH / 2, y: y + NODE_HEIGHT / 2 };
}

function findPersonAt(layout: TreeLayout, point: { x: number; y: number }) {
  return layout.nodes.find((node) => areIntersecting(node, { ...point, width: 1, height: 1 }))
    ?.personId;
}

/** Follows the line from a child up to a partner line, and returns the persons at its two ends. */
function traceParents(layout: TreeLayout, childId: string) {
  const { points } = layout.connectors.find(
    ({ kind, points }) => kind === 'child' && findPersonAt(layout, points.at(-1)!) === childId,
  )!;
  const origin = { ...points[0], width: 1, height: 1 };
  const partnerLine = layout.connectors.find(
    (connector) =>
      connector.kind !== 'child' &&
      listConnectorShapes([{ kind: 'partner', points: connector.points.slice(-2) }]).some((shape) =>
        areIntersecting(shape, origin),
      ),
  )!;
  return [partnerLine.points[0], partnerLine.points.at(-1)!]
    .map((point) => findPersonAt(layout, point))
    .sort();
}

function countOverlaps({ nodes }: TreeLayout) {
  return nodes.flatMap((node, index) =>
    nodes.slice(index + 1).filter((other) => areIntersecting(node, other)),
  ).length;
}

// A parent has the lower index, so ancestry has no cycle. Marriages are arbitrary.
const familyArbitrary = fc.integer({ min: 1, max: 30 }).chain((personCount) => {
  const indexArbitrary = fc.nat(personCount - 1);
  const pairArbitrary = fc
    .tuple(indexArbitrary, indexArbitrary, fc.constantFrom('parent', 'spouse'))
    .map(([first, second, kind]) => ({
      fromPersonId: `p${Math.min(first, second)}`,
      toPersonId: `p${Math.max(first, second)}`,
      kind,
      isFormer: false,
    }));
  return fc
    .uniqueArray(pairArbitrary, {
      maxLength: 45,
      size: 'max',
      selector: (pair) => JSON.stringify(pair),
    })
    .map((pairs) => ({
      persons: Array.from({ length: personCount }, (_, index) => ({
        id: `p${index}`,
        birthYear: null,
      })),
      relations: pairs.filter(({ fromPersonId, toPersonId }) => fromPersonId !== toPersonId),
    }));
});

describe('layOutTree', () => {
  it('centers an only child below the couple', () => {
    const layout = layOutRelations([
      createSpouseRelation('ada', 'ben'),
      ...createParentRelations('rosa', 'ada', 'ben'),
    ]);

    expect(getCenter(layout, 'rosa').x).toBe(
      (getCenter(layout, 'ada').x + getCenter(layout, 'ben').x) / 2,
    );
  });

  it('orders siblings by birth year', () => {
    const relations = ['youngest', 'eldest', 'middle'].flatMap((id) =>
      createParentRelations(id, 'ada'),
    );

    const layout = layOutRelations(relations, { eldest: 1960, middle: 1962, youngest: 1964 });

    const siblingIds = layout.nodes
      .slice(1)
      .sort((first, second) => first.x - second.x)
      .map(({ personId }) => personId);
    expect(siblingIds).toEqual(['eldest', 'middle', 'youngest']);
  });

  it("positions each partner's parents on that partner's side", () => {
    const layout = layOutRelations([
      createSpouseRelation('rosa', 'tomas'),
      ...createParentRelations('tomas', 'eva', 'rui'),
      ...createParentRelations('rosa', 'ada', 'ben'),
    ]);

    const getSide = (first: string, second: string) =>
      Math.sign(getCenter(layout, first).x - getCenter(layout, second).x);
    expect(getSide('ada', 'eva')).toBe(getSide('rosa', 'tomas'));
  });

  it.each([
    ['karl', ['greta', 'otto']],
    ['nina', ['irene', 'otto']],
    ['peter', ['maud', 'otto']],
  ])(
    'connects half-sibling %s to the right one of three marriages',
    (childId, expectedParentIds) => {
      const layout = layOutRelations([
        createSpouseRelation('otto', 'greta', true),
        createSpouseRelation('otto', 'irene', true),
        createSpouseRelation('otto', 'maud'),
        ...createParentRelations('karl', 'otto', 'greta'),
        ...createParentRelations('nina', 'otto', 'irene'),
        ...createParentRelations('peter', 'otto', 'maud'),
      ]);

      expect(traceParents(layout, childId)).toEqual(expectedParentIds);
    },
  );

  it('keeps the current spouse adjacent when there are two former ones', () => {
    const layout = layOutRelations([
      createSpouseRelation('otto', 'greta', true),
      createSpouseRelation('otto', 'irene', true),
      createSpouseRelation('otto', 'maud'),
    ]);

    const personIds = layout.nodes
      .sort((first, second) => first.x - second.x)
      .map(({ personId }) => personId);
    expect(personIds).toEqual(['greta', 'otto', 'maud', 'irene']);
  });

  it('joins unmarried parents of one child', () => {
    const layout = layOutRelations(createParentRelations('rosa', 'ada', 'ben'));

    expect(traceParents(layout, 'rosa')).toEqual(['ada', 'ben']);
  });

  it('positions a widow between the two brothers whom she married', () => {
    const layout = layOutRelations([
      ...createParentRelations('ben', 'eva'),
      ...createParentRelations('rui', 'eva'),
      createSpouseRelation('ada', 'ben', true),
      createSpouseRelation('ada', 'rui'),
    ]);

    expect(getCenter(layout, 'ada').x).toBe(
      (getCenter(layout, 'ben').x + getCenter(layout, 'rui').x) / 2,
    );
  });

  it('positions every person exactly once', () => {
    fc.assert(
      fc.property(familyArbitrary, (family) => {
        const positionedIds = layOutTree(family, null).nodes.map(({ personId }) => personId);

        expect(positionedIds.sort()).toEqual(family.persons.map(({ id }) => id).sort());
      }),
    );
  });

  it('overlaps no nodes', () => {
    fc.assert(
      fc.property(familyArbitrary, (family) => {
        expect(countOverlaps(layOutTree(family, null))).toBe(0);
      }),
    );
  });

  it('draws only horizontal and vertical segments', () => {
    fc.assert(
      fc.property(familyArbitrary, (family) => {
        const diagonalPoints = layOutTree(family, null).connectors.flatMap(({ points }) =>
          points
            .slice(1)
            .filter(({ x, y }, index) => x !== points[index].x && y !== points[index].y),
        );

        expect(diagonalPoints).toEqual([]);
      }),
    );
  });
});

describe('layOutTree with more than MAX_LAYOUT_PERSONS', () => {
  const family = createSyntheticTree(1000);

  it('positions 300 persons, including the focused one', () => {
    const positionedIds = layOutTree(family, 'person-900').nodes.map(({ personId }) => personId);

    expect(positionedIds).toHaveLength(300);
    expect(positionedIds).toContain('person-900');
  });

  it('reveals the hidden relatives of a person who receives the focus', () => {
    const { hiddenRelativeCounts } = layOutTree(family, 'person-0');
    const [boundaryId] = [...hiddenRelativeCounts].find(([, count]) => count > 0)!;

    expect(layOutTree(family, boundaryId).hiddenRelativeCounts.get(boundaryId)).toBe(0);
  });
});
