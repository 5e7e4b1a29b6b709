import type { Location, PlanId } from '@oftentold/contracts';
import type { Locator, Page } from '@playwright/test';
import { detectGaps } from '../../apps/server/src/features/prompts/gap-detection';
import { addPerson, createFamily } from '../../apps/server/test/account-fixtures';
import { addStory, LISBON, PORTO } from '../../apps/server/test/story-fixtures';
import type { Backend } from './backend';

export function createTown(name: string, lat: number | null, lng: number | null): Location {
  const gazetteerId = lat === null ? null : name;
  return { name, kind: 'town', gazetteerId, regionName: null, countryCode: null, lat, lng };
}

const SINTRA = createTown('Sintra', 38.8, -9.38);
export const PARIS = createTown('Paris', 48.85, 2.35);
export const FARM = createTown('Quinta da Oliveira', null, null);

/** A family with one person, Ada, born in 1940. */
export async function createTellerFixture(
  backend: Backend,
  { plan }: { plan?: PlanId } = { plan: 'keepsake' },
) {
  const family = await createFamily(backend, { plan, name: 'The Costas' });
  const adaId = await addPerson(backend, family, { displayName: 'Ada', birthYear: 1940 });

  const fixture = {
    family,
    adaId,
    runGapDetection: () => detectGaps(backend.dependencies, family.familyId),
    addStoryAt: (title: string, yearStart: number | null, places: Location[] = []) =>
      addStory(backend, family, {
        tellerPersonId: adaId,
        title,
        yearStart,
        places,
        durationSec: 245,
      }),

    /** Adds a person whom one of Ada's stories names at the start of `sentence`. */
    async mentionPerson(sentence: string, fields: Parameters<typeof addPerson>[2]) {
      const personId = await addPerson(backend, family, fields);
      const storyId = await addStory(backend, family, {
        tellerPersonId: adaId,
        sentenceTexts: [sentence],
        mentionedPersonIds: [personId],
      });
      const nameSpans = JSON.stringify([
        { sentenceIndex: 0, startIndex: 0, endIndex: sentence.indexOf(' '), personId },
      ]);
      await backend.database
        .updateTable('stories')
        .set({ nameSpans })
        .where('id', '=', storyId)
        .execute();
      return personId;
    },

    async addResidence(placeName: string, yearFrom: number, yearTo: number) {
      const place = await backend.database
        .selectFrom('places')
        .select('id')
        .where('familyId', '=', family.familyId)
        .where('name', '=', placeName)
        .executeTakeFirstOrThrow();
      await backend.database
        .insertInto('personPlaces')
        .values({ personId: adaId, placeId: place.id, yearFrom, yearTo })
        .execute();
    },

    async addTravelStories() {
      await fixture.addStoryAt('The bakery on the corner', 1955, [PORTO]);
      await fixture.addStoryAt('One trunk and a sewing machine', 1972, [LISBON]);
      await fixture.addStoryAt('The night of the carnations', 1974, [LISBON]);
      await fixture.addStoryAt('A picnic in the rain', 1976, [SINTRA]);
      await fixture.addStoryAt('Rosa’s graduation', 1991, [PARIS]);
      await fixture.addResidence('Porto', 1940, 1957);
      await fixture.addResidence('Lisbon', 1972, 1989);
    },
  };
  return fixture;
}

export function getMapPin(page: Page, name: string): Locator {
  return page.frameLocator('iframe[title="Map"]').getByRole('button', { name });
}
