import fc from 'fast-check';

import { createGazetteer } from '@/domain/search/gazetteer';
import type { GazetteerEntry } from '@/domain/search/types';
import { createPostcodeDistricts } from '@/scripts/gazetteer/postcodeDistricts';
import {
  createGazetteerSearch,
  GAZETTEER_DATASET,
  MAX_RESULT_COUNT,
  POSTCODES_DATASET,
} from '@/services/gazetteerSearch';
import { createParkData } from '@/services/parkData';
import { createFakeParkFiles } from '@/test/fakes/fakeParkFiles';
import { createPoint } from '@/test/support/coordinates';

const POINT = createPoint(0, 0);

function createEntry(
  name: string,
  description: string,
  rankCost: number,
  ...alternativeNames: string[]
): GazetteerEntry {
  return { place: { id: name, name, kind: 'landmark', description, point: POINT }, alternativeNames, rankCost };
}

const GAZETTEER = createGazetteer([
  createEntry('Castle Hill', 'Hill near Bakewell', 2),
  createEntry('Castleton', 'Village in the Peak District', 0.5),
  createEntry('Edale', 'Village in the Peak District', 0.5),
  createEntry('Hope', 'Village in the Peak District', 0.5),
  createEntry('Hopedale', 'Village in the Peak District', 0.5),
  createEntry('Holme', 'Village in the Peak District', 0.5),
  createEntry('Hulme', 'Village in the Peak District', 0.5),
  createEntry('Ashford in the Water', 'Village in the Peak District', 0.5),
  createEntry('Mam Tor', 'Ethel near Edale', 0.5),
  createEntry("Lord's Seat", 'Ethel near Edale', 0.5, 'Rushup Edge'),
  createEntry('The Roaches', 'Ethel near Meerbrook', 0.5),
  createEntry('Dovedale', 'Valley near Ilam', 2),
  createEntry('St Bertram’s Well', 'Place near Ilam', 2),
  createEntry('Derbyshire Bridge', 'Place near Buxton', 2),
  createEntry('Little Moor', 'Place near Langsett · SK 182 999', 2),
  createEntry('Dog & Partridge', 'Pub in Thorpe', 2),
  createEntry('Nags Head', 'Pub in Belper', 2),
  createEntry('The Old Nags Head', 'Pub in Edale', 2),
  ...Array.from({ length: 30 }, (_, index) => createEntry(`Quarry ${index}`, 'Place', 2)),
]);

const POSTCODES = ['S33 7ZA', 'S33 7ZB', 'S33 8WN', 'S33 0AA', 'S3 7AA'].map((code) => ({ code, point: POINT }));

const FILES = {
  [GAZETTEER_DATASET.fileName]: GAZETTEER,
  [POSTCODES_DATASET.fileName]: createPostcodeDistricts(POSTCODES, []),
};

async function searchNames(text: string, files: Record<string, unknown> = FILES): Promise<string[]> {
  const places = await createGazetteerSearch(createParkData(createFakeParkFiles(files))).search(text);

  return places.map((place) => place.name);
}

describe('names', () => {
  it.each([
    ['the first letters', 'eda', 'Edale'],
    ['a later word', 'water', 'Ashford in the Water'],
    ['an unfinished stop word', 'ashford in t', 'Ashford in the Water'],
    ['no apostrophe', 'lords seat', "Lord's Seat"],
    ['an alternative name', 'rushup', "Lord's Seat"],
    ['a missing space', 'mamtor', 'Mam Tor'],
    ['an added space', 'dove dale', 'Dovedale'],
    ['a missing article', 'roaches', 'The Roaches'],
    ['an added article', 'the dog and partridge', 'Dog & Partridge'],
    ['"saint" in full', 'saint bertrams well', 'St Bertram’s Well'],
    ['a county after the name', 'Castleton Derbyshire UK', 'Castleton'],
    ['a county in the name', 'derbyshire bridge', 'Derbyshire Bridge'],
    ['an address after a comma', 'Edale, High Peak, Derby', 'Edale'],
    ['one unknown word after the name', 'mam tor summit', 'Mam Tor'],
    ['the village that tells two pubs apart', 'nags head edale', 'The Old Nags Head'],
    ['a kind and a village', 'pubs in thorpe', 'Dog & Partridge'],
    ['swapped letters', 'edlae', 'Edale'],
    ['a wrong first letter', 'kastleton', 'Castleton'],
    ['two typos in a long name', 'casletun', 'Castleton'],
    ['a typo in an unfinished name', 'ashfrod in', 'Ashford in the Water'],
  ])('finds a place by %s', async (_, text, expectedName) => {
    expect((await searchNames(text))[0]).toBe(expectedName);
  });

  it('lists an exact match before a longer name', async () => {
    expect(await searchNames('hope')).toEqual(['Hope', 'Hopedale']);
  });

  it('orders equal matches by rankCost', async () => {
    expect(await searchNames('cast')).toEqual(['Castleton', 'Castle Hill']);
  });

  it('considers no typo when a name matches as typed', async () => {
    expect(await searchNames('holme')).toEqual(['Holme']);
  });

  it('limits the number of results', async () => {
    expect(await searchNames('quarry')).toHaveLength(MAX_RESULT_COUNT);
  });
});

describe('postcodes and grid references', () => {
  it.each([
    ['s337za', ['S33 7ZA']],
    [' S33  7ZA ', ['S33 7ZA']],
    ['s33 oaa', ['S33 0AA']],
    ['Edale, Hope Valley S33 7ZA', ['S33 7ZA']],
    ['S33', ['S33']],
    ['S33 7', ['S33 7ZA', 'S33 7ZB']],
    ['s37', ['S3 7AA']],
    ['SK 999 999', []],
    ['S33 9ZZ', []],
    ['sk 123 856', ['SK 123 856']],
    ['TQ 300 800', []],
  ])('answers %j with %j', async (text, expectedNames) => {
    expect(await searchNames(text)).toEqual(expectedNames);
  });
});

describe('unusual input', () => {
  it.each(['', '   ', ',', '.*', '⛰️', 'constructor', '__proto__', 'zzz qqq'])('finds nothing for %j', async (text) => {
    expect(await searchNames(text)).toEqual([]);
  });

  it('reads only the start of a megabyte of text', async () => {
    expect(await searchNames(`Dovedale, ${'x '.repeat(500_000)} S33 7ZA`)).toEqual(['Dovedale']);
  });

  it('answers any text without an error', async () => {
    await fc.assert(
      fc.asyncProperty(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), async (text) => {
        expect((await searchNames(text)).length).toBeLessThanOrEqual(MAX_RESULT_COUNT);
      }),
      { seed: 1 },
    );
  });
});

describe('loading', () => {
  it('reads no postcodes for a name', async () => {
    expect(await searchNames('edale', { [GAZETTEER_DATASET.fileName]: GAZETTEER })).toEqual(['Edale']);
  });

  it('rejects when the gazetteer cannot be read', async () => {
    await expect(searchNames('edale', {})).rejects.toThrow(GAZETTEER_DATASET.fileName);
  });
});
