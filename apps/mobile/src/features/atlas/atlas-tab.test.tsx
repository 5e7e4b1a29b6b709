import { ApiError, type Place } from '@oftentold/contracts';
import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { getResidences } from '../../../test/in-memory-server/atlas-handlers';
import { addPerson, addStory } from '../../../test/in-memory-server/seed';
import { pressButton, typeText } from '../../../test/interactions';
import { createSignedInApp } from '../../../test/render-app';

function createPlace(name: string, lat: number | null, lng: number | null): Place {
  const gazetteerId = lat === null ? null : name;
  return {
    id: randomUUID(),
    name,
    kind: 'town',
    gazetteerId,
    regionName: null,
    countryCode: null,
    lat,
    lng,
  };
}

function createAtlasApp() {
  const app = createSignedInApp({ plan: 'keepsake' });
  const ada = addPerson(app.state, app.familyId, { birthYear: 1940 });
  const addStoryAt = (title: string, yearStart: number, place: Place) =>
    addStory(app.state, app.familyId, {
      tellerPersonId: ada.id,
      title,
      yearStart,
      places: [place],
    });
  const lisbon = createPlace('Lisbon', 38.7, -9.1);
  const porto = createPlace('Porto', 41.1, -8.6);
  const lisbonStory = addStoryAt('The trunk', 1962, lisbon);
  addStoryAt('The bakery', 1948, porto);

  return {
    ...app,
    ada,
    lisbon,
    porto,
    lisbonStory,
    addStoryAt,
    map: app.services.map,
    openAtlas: () => app.launch(`/book/${ada.id}?tab=atlas`),
  };
}

async function reopenAtlasOffline() {
  const app = createAtlasApp();
  await app.openAtlas();
  await screen.findByLabelText('Map');
  await app.setOnline(false);
  await app.openAtlas();
}

describe('Atlas', () => {
  it('lists the places in chronological order', async () => {
    await createAtlasApp().openAtlas();

    const rows = await screen.findAllByRole('button', { name: /^(Lisbon|Porto),/ });

    expect(rows[0]).toHaveAccessibleName('Porto, 1948, 1 story');
    expect(rows[1]).toHaveAccessibleName('Lisbon, 1962, 1 story');
  });

  it('opens the map fitted to the places', async () => {
    const app = createAtlasApp();
    await app.openAtlas();

    await waitFor(() =>
      expect(app.map.getLastCommand('fit')?.positions).toEqual([
        { lat: 41.1, lng: -8.6 },
        { lat: 38.7, lng: -9.1 },
      ]),
    );
  });

  it('labels a pin with the years of residence', async () => {
    const app = createAtlasApp();
    getResidences(app.state).push({
      personId: app.ada.id,
      placeId: app.lisbon.id,
      yearFrom: 1958,
      yearTo: 1966,
    });
    await app.openAtlas();

    await waitFor(() =>
      expect(app.map.getLastCommand('render')?.pins[1]).toMatchObject({
        name: 'Lisbon',
        yearsLabel: '1958–1966',
      }),
    );
  });

  it('sends the pins again when the page reloads', async () => {
    const app = createAtlasApp();
    await app.openAtlas();
    await screen.findByLabelText('Map');
    app.map.clearCommands();

    act(() => app.map.sendEvent({ type: 'ready' }));

    expect(app.map.getLastCommand('render')?.pins).toHaveLength(2);
  });

  it('opens a story from a tapped pin', async () => {
    const app = createAtlasApp();
    await app.openAtlas();
    await screen.findByLabelText('Map');

    act(() => app.map.sendEvent({ type: 'select', placeIds: [app.lisbon.id] }));
    await pressButton(/The trunk/);

    expect(app.getPathname()).toBe(`/story/${app.lisbonStory.id}`);
  });

  it('offers a choice between places that overlap', async () => {
    const app = createAtlasApp();
    await app.openAtlas();
    await screen.findByLabelText('Map');

    act(() => app.map.sendEvent({ type: 'select', placeIds: [app.lisbon.id, app.porto.id] }));

    expect(screen.getByRole('heading', { name: '2 places' })).toBeOnTheScreen();
  });

  it('dims the pins outside the selected decade', async () => {
    const app = createAtlasApp();
    await app.openAtlas();

    await pressButton('1960s');

    expect(app.map.getLastCommand('render')?.pins).toMatchObject([
      { name: 'Porto', isDimmed: true },
      { name: 'Lisbon', isDimmed: false },
    ]);
  });

  it('offers no decade between two visits', async () => {
    const app = createAtlasApp();
    app.addStoryAt('The return', 1985, app.lisbon);
    await app.openAtlas();

    await screen.findByRole('button', { name: '1980s' });

    expect(screen.queryByRole('button', { name: '1970s' })).toBeNull();
  });

  it('opens on the cached list when offline', async () => {
    await reopenAtlasOffline();

    expect(await screen.findByRole('button', { name: /^Lisbon/ })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Map')).toBeNull();
  });

  it('shows the bundled map on request when offline', async () => {
    await reopenAtlasOffline();

    await pressButton('Show the map');

    expect(screen.getByLabelText('Map')).toBeOnTheScreen();
  });

  it('keeps the list when the map fails to load', async () => {
    const app = createAtlasApp();
    await app.openAtlas();
    await screen.findByLabelText('Map');

    act(() => app.map.failLoading());

    expect(screen.getByText('The map couldn’t be shown.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Lisbon/ })).toBeOnTheScreen();
  });

  it('shows an empty state without places', async () => {
    const app = createAtlasApp();
    app.state.stories.length = 0;
    await app.openAtlas();

    expect(await screen.findByText('No places yet')).toBeOnTheScreen();
  });

  it('offers a retry when loading fails', async () => {
    const app = createAtlasApp();
    app.server.handlers.getAtlas = () => {
      throw new ApiError('invalid_request', 'Simulated failure');
    };
    await app.openAtlas();

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

describe('years of residence', () => {
  async function submitYears(yearFrom: string, yearTo: string) {
    await createAtlasApp().openAtlas();
    await pressButton(/^Lisbon/);
    await pressButton('Add years lived here');
    await typeText('From', yearFrom);
    await typeText('Until', yearTo);
    await pressButton('Save');
  }

  it('saves a range with an unknown end', async () => {
    await submitYears('1958', '');

    expect(await screen.findByText('Lived here from 1958')).toBeOnTheScreen();
  });

  it('rejects a two-digit year', async () => {
    await submitYears('58', '');

    expect(await screen.findByText('Enter a year like 1958.')).toBeOnTheScreen();
  });

  it('rejects an end before the start', async () => {
    await submitYears('1958', '1950');

    expect(await screen.findByText('Enter a later year.')).toBeOnTheScreen();
  });
});

describe('position of a place', () => {
  it('saves the center of the map for a place without a pin', async () => {
    const app = createAtlasApp();
    const farm = createPlace('Quinta Velha', null, null);
    app.addStoryAt('The harvest', 1949, farm);
    await app.openAtlas();
    await pressButton(/^Quinta Velha.*Not on the map/);
    await pressButton('Put it on the map');
    await screen.findByText('Where is Quinta Velha?');

    act(() => app.map.sendEvent({ type: 'move', center: { lat: 40.2, lng: -7.5 } }));
    await pressButton('Put the pin here');

    expect(
      await screen.findByRole('button', { name: 'Quinta Velha, 1949, 1 story' }),
    ).toBeOnTheScreen();
    expect(farm).toMatchObject({ lat: 40.2, lng: -7.5 });
  });

  it('is not offered for a gazetteer place', async () => {
    await createAtlasApp().openAtlas();

    await pressButton(/^Lisbon/);

    expect(screen.queryByRole('button', { name: 'Move the pin' })).toBeNull();
  });
});
