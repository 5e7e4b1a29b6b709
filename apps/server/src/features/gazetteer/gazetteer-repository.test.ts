import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { connectGazetteerDatabase } from '../../../test/gazetteer-database';
import { calculateDistanceKm } from './coordinates';
import { findGazetteerLocation, searchGazetteer } from './gazetteer-repository';

let database;
beforeAll(async () => {
  database = await connectGazetteerDatabase();
});
afterAll(() => database.destroy());

describe('searchGazetteer', () => {
  it.each([
    ['lisb', { name: 'Lisbon', kind: 'town', countryCode: 'PT' }],
    ['SAO PAU', { name: 'São Paulo', kind: 'town' }],
    ['Łódź', { name: 'Łódź', kind: 'town' }],
    ['Gaillimh', { name: 'Galway', kind: 'town' }],
    ['Antwerp', { name: 'Antwerp', countryCode: 'BE' }],
    ['Rajkot', { name: 'Rajkot' }],
    ['Offaly', { name: 'County Offaly', kind: 'region' }],
    ['Bombay', { name: 'Mumbai' }],
    ['saint lou', { name: 'St. Louis' }],
    ['Paris, Tex', { name: 'Paris', regionName: 'Texas' }],
    ['Portugal', { name: 'Portugal', kind: 'country' }],
    ['Tuscany', { name: 'Tuscany', kind: 'region' }],
  ])('ranks the expected location first for "%s"', async (text, expectedLocation) => {
    const [location] = await searchGazetteer(database, text);

    expect(location).toMatchObject(expectedLocation);
  });

  it.each(['%', '_', "'", ' '])('returns nothing for "%s"', async (text) => {
    expect(await searchGazetteer(database, text)).toEqual([]);
  });
});

describe('findGazetteerLocation', () => {
  it('returns null for an unknown id', async () => {
    expect(await findGazetteerLocation(database, 'town:0')).toBeNull();
  });

  it('gives a country that spans the antimeridian a label point on its land', async () => {
    const fiji = await findGazetteerLocation(database, 'country:FJ');

    expect(calculateDistanceKm(fiji, { lat: -17.8, lng: 178 })).toBeLessThan(300);
  });
});
