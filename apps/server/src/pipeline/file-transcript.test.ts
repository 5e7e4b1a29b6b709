import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createStoryInput, TEXT_FORMS } from '../../test/filing-fixtures';
import { connectGazetteerDatabase } from '../../test/gazetteer-database';
import { findGazetteerLocation } from '../features/gazetteer/gazetteer-repository';
import { createRuleExtractor } from './extraction/rule-extractor';
import { fileTranscript } from './file-transcript';
import { createGazetteerGeocoder } from './geocoding/gazetteer-geocoder';

const PORTLAND_MAINE_ID = 'town:4975802';

let database;
beforeAll(async () => {
  database = await connectGazetteerDatabase();
});
afterAll(() => database.destroy());

function fileStory(form, text, overrides = {}) {
  const stages = { extractor: createRuleExtractor(), geocoder: createGazetteerGeocoder(database) };
  return fileTranscript(stages, createStoryInput(form, text, overrides));
}

async function listPlaces(form, text, overrides = {}) {
  const { places } = await fileStory(form, text, overrides);
  return places.map(({ name, kind, regionName, countryCode }) =>
    [name, kind === 'town' && countryCode === 'US' ? regionName : countryCode].join(', '),
  );
}

async function createKnownPortland(residences) {
  return [{ ...(await findGazetteerLocation(database, PORTLAND_MAINE_ID)), residences }];
}

describe.each(TEXT_FORMS)('places in %s text', (form) => {
  it.each([
    ['Lisbon in 1962.', ['Lisbon, PT']],
    ['We sailed from Lisboa to Bombay.', ['Lisbon, PT', 'Mumbai, IN']],
    ['We married in Galway.', ['Galway, IE']],
    ['We stayed in Breslau.', ['Wrocław, PL']],
    ['I worked in St. Louis.', ['St. Louis, Missouri']],
    ['I worked in Reading for a year.', ['Reading, GB']],
    ['I taught in Ceylon.', ['Sri Lanka, LK']],
    ['We moved to Georgia.', ['Georgia, US']],
    ['We went to Rome, Naples and Bari.', ['Rome, IT', 'Naples, IT', 'Bari, IT']],
  ])('resolves "%s"', async (text, expectedPlaces) => {
    expect(await listPlaces(form, text)).toEqual(expectedPlaces);
  });

  it.each([
    'It was nothing like Chicago.',
    'I always wanted to go to Rome.',
    'Our house was on Oxford Street.',
    'Mr. Jackson was my boss.',
    'We were at home in the bath at Christmas.',
    'My cousin Georgia came to stay.',
    'I gave it to Dad.',
    'The other cook was from Portland, Oregon.',
    'Their boy is in Detroit now.',
    'We talked about going to Denver.',
    'We should have gone to Denver.',
    'Then I went to Kester.',
    'She made a Dundee cake.',
    'Dad supported Liverpool.',
    'I was offered a job in Toronto.',
    'We were going to move to Phoenix.',
    'My son is in Denver.',
    'I sent a letter to Bristol.',
  ])('finds no setting in "%s"', async (text) => {
    expect(await listPlaces(form, text)).toEqual([]);
  });

  it.each([
    ['the stated region', 'We lived in Paris, Texas.', ['Paris, Texas']],
    [
      'another town',
      'We were in Cambridge, near Boston.',
      ['Cambridge, Massachusetts', 'Boston, Massachusetts'],
    ],
    ['British words', 'Mum worked in Birmingham.', ['Birmingham, GB']],
    ['American words', 'Mom worked at a drugstore in Birmingham.', ['Birmingham, Alabama']],
  ])('chooses between homonyms by %s', async (_evidence, text, expectedPlaces) => {
    expect(await listPlaces(form, text)).toEqual(expectedPlaces);
  });

  it.each([
    ["another person's place", 'We were in Leeds and the manager lived in Bristol.'],
    ["a thing's destination", 'We were in Leeds and the wool went to Bristol.'],
    ['an earlier place', 'I had worked in Bristol and then we came to Leeds.'],
  ])('omits %s beside a clear setting', async (_kind, text) => {
    expect(await listPlaces(form, text)).toEqual(['Leeds, GB']);
  });

  it("keeps another person's place when there is no clear setting", async () => {
    expect(await listPlaces(form, 'The manager lived in Bristol.')).toEqual(['Bristol, GB']);
  });

  it('gives no place when the setting fits distant towns equally', async () => {
    expect(await listPlaces(form, 'We were in Penrith and he was in Paris.')).toEqual([]);
  });

  it.each([
    ['Well, it was all so hot in Bombay in 1962, you know.', 'Bombay, 1962'],
    ['Well, it was all so hot in Bombay when I was twelve.', 'Bombay in the 1950s'],
    ['Well, it was all so hot in Bombay, you know.', 'Memories of Bombay'],
    ['Well, it was all so hot in 1962, you know.', 'Memories of 1962'],
  ])('titles "%s", which has no event, by its setting', async (text, expectedTitle) => {
    expect((await fileStory(form, text)).title).toBe(expectedTitle);
  });

  it('prefers a recurring topic to the setting as a title', async () => {
    const text = 'It was in Leeds, and the mangle was heavy, and the mangle was loud, that mangle.';

    expect((await fileStory(form, text)).title).toBe('The mangle in Leeds');
  });

  it('prefers the homonym that the family knows', async () => {
    const knownPlaces = await createKnownPortland([]);

    expect(await listPlaces(form, 'We shopped in Portland.', { knownPlaces })).toEqual([
      'Portland, Maine',
    ]);
  });

  it('omits a country in which a town is named', async () => {
    expect(await listPlaces(form, 'I was in Tanzania, near Arusha.')).toEqual(['Arusha, TZ']);
  });

  it('omits a place that the teller denies', async () => {
    const sentences = ['Were you in Chicago?', 'No, we were in Detroit.'];

    expect(await listPlaces(form, sentences)).toEqual(['Detroit, Michigan']);
  });

  it('records the years of residence', async () => {
    const { places } = await fileStory(form, 'We lived in Leeds from 1956 to 1963.');

    expect(places[0].residence).toEqual({ yearFrom: 1956, yearTo: 1963 });
  });

  it('records no residence for a visit', async () => {
    const { places } = await fileStory(form, 'We went to Leeds in 1956.');

    expect(places[0].residence).toBeNull();
  });

  it("records no residence for someone else's home", async () => {
    const { places } = await fileStory(form, 'My aunt lived in Leeds.');

    expect(places[0].residence).toBeNull();
  });

  it('finds a place that the family positioned by hand', async () => {
    const farm = {
      name: 'Willow Farm',
      kind: 'town',
      gazetteerId: null,
      regionName: null,
      countryCode: null,
      lat: 54,
      lng: -1,
    };
    const knownPlaces = [{ ...farm, residences: [] }];

    const { places } = await fileStory(form, 'We had Christmas at Willow Farm.', { knownPlaces });

    expect(places).toEqual([{ ...farm, residence: null }]);
  });

  it('gives a title the capitals of its place', async () => {
    const { title } = await fileStory(
      form,
      'So then we moved to Little Rock because there was work.',
    );

    expect(title).toBe('Moving to Little Rock');
  });
});

describe('fileTranscript', () => {
  it('lists a home that the gazetteer lacks without coordinates', async () => {
    const { places } = await fileStory('written', 'We lived at Willow Farm.');

    expect(places).toMatchObject([{ name: 'Willow Farm', lat: null, lng: null }]);
  });

  it('gives no pin to a home whose name fits several distant villages equally', async () => {
    const { places } = await fileStory('written', 'We lived in Winnsboro.');

    expect(places).toMatchObject([{ name: 'Winnsboro', lat: null, lng: null }]);
  });

  it('reads an abbreviated state', async () => {
    expect(await listPlaces('written', 'We moved to Columbia, Tenn., that year.')).toEqual([
      'Columbia, Tennessee',
    ]);
  });

  it("takes the place from the user's title when the transcript has none", async () => {
    expect(await listPlaces('written', 'It rained.', { userTitle: 'A week in Porto' })).toEqual([
      'Porto, PT',
    ]);
  });

  it("prefers the transcript's place to the title's", async () => {
    expect(
      await listPlaces('written', 'We were in Leeds.', { userTitle: 'A week in Porto' }),
    ).toEqual(['Leeds, GB']);
  });

  it('dates an undated story from the only range of residence at its place', async () => {
    const knownPlaces = await createKnownPortland([{ yearFrom: 1956, yearTo: 1959 }]);

    const { date } = await fileStory('written', 'It snowed in Portland.', { knownPlaces });

    expect(date).toEqual({
      yearStart: 1956,
      yearEnd: 1959,
      isApproximate: true,
      evidence: 'Portland',
    });
  });

  it('leaves a story undated when the teller lived at its place twice', async () => {
    const knownPlaces = await createKnownPortland([
      { yearFrom: 1956, yearTo: 1959 },
      { yearFrom: 1980, yearTo: 1990 },
    ]);

    const { date } = await fileStory('written', 'It snowed in Portland.', { knownPlaces });

    expect(date).toBeNull();
  });
});
