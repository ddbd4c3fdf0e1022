import {distanceM, travel} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';
import {findPlaces} from '@/model/search/findPlaces';
import {indexTile} from '@/model/search/indexTile';
import type {NameIndex} from '@/model/search/NameIndex';
import {placeOfFeature} from '@/model/search/tilePlaces';
import {
  createNameIndex,
  NAME_MIGRATIONS,
} from '@/persistence/search/createNameIndex';
import {openMemoryDatabase} from '@testing/memoryDatabase';

const HOME = {lat: 47, lon: 11};
const east = (km: number) => travel(HOME, 90, km * 1000);

const feature = (layer: string, tags: any, at: LatLon = HOME) => ({
  ...placeOfFeature(layer, tags, at),
  tags,
  isLine: false,
});
const peak = (name: string, at?: LatLon, tags = {}) =>
  feature('mountain_peak', {class: 'peak', name, ...tags}, at);
const shop = (name: string, at?: LatLon) => feature('poi', {name}, at);

const add = (index: NameIndex, z: number, places: any[]) =>
  indexTile(
    index,
    {tile: {z, x: 0, y: 0}, storedAt: 0, isDownloaded: true},
    places,
  );

const indexOf = async (places: any[]) => {
  const index = createNameIndex(openMemoryDatabase(NAME_MIGRATIONS));
  await add(index, 14, places);
  return index;
};

describe('spellings', () => {
  let index: NameIndex;
  beforeAll(async () => {
    index = await indexOf([
      peak('高尾山', HOME, {
        'name:en': 'Mount Takao',
        'name:ja_kana': 'たかおさん',
      }),
      peak('陣馬山', HOME, {'name:ja-Hira': 'じんばさん'}),
      peak('富士山<剣ヶ峯>', HOME, {'name:ja-Latn': 'Fuji-san'}),
      peak('Hohe Wand / Hochwand'),
      peak('Futterkopf'),
      peak('Partenkirchner Dreitorspitze Westgipfel'),
      peak('Partenkirchner Dreitorspitze Mittelgipfel'),
      feature('poi', {name: '高尾', subclass: 'station', 'name:en': 'Takao'}),
      feature('poi', {name: 'Neue Magdeburger Hütte', subclass: 'alpine_hut'}),
      feature('poi', {name: 'Pfeishütte', subclass: 'alpine_hut'}),
      shop('Jimbaran 100% "Grill"'),
    ]);
  });
  const names = async (typed: string) =>
    (await findPlaces(index, typed, HOME)).map(({name}) => name);

  test.each([
    ['たかお', ['高尾山', '高尾']],
    ['高尾', ['高尾', '高尾山']],
    ['尾山', ['高尾山']],
    ['Mt. Takao', ['高尾山']],
    ['Takaoyama', ['高尾山', '高尾']],
    ['高尾駅', ['高尾']],
    ['takao station', ['高尾']],
    ['Mount Jinba', ['陣馬山']],
    ['jimba', ['陣馬山', 'Jimbaran 100% "Grill"']],
    ['Huzisan', ['富士山<剣ヶ峯>']],
    ['剣が峰', ['富士山<剣ヶ峯>']],
    ['hochwand', ['Hohe Wand / Hochwand']],
    ['magdeb', ['Neue Magdeburger Hütte']],
    ['Hütte neue', ['Neue Magdeburger Hütte']],
    ['Pfeis Huette', ['Pfeishütte']],
    [
      'partenkirchner dreitorspitze w',
      ['Partenkirchner Dreitorspitze Westgipfel'],
    ],
    ['100% "g', ['Jimbaran 100% "Grill"']],
  ])('%s', async (typed, found) => expect(await names(typed)).toEqual(found));

  test('the end of a compound is a word, and German is not read as romaji', async () => {
    expect((await names('hutte')).sort()).toEqual([
      'Neue Magdeburger Hütte',
      'Pfeishütte',
    ]);
  });

  test.each([
    '',
    ' ',
    '%',
    '_',
    "'; DROP TABLE places --",
    '\ud800',
    'Zugspitze',
  ])('finds nothing for %p', async typed =>
    expect(await names(typed)).toEqual([]),
  );
});

test('a lift is listed apart from its station, and after it', async () => {
  const tags = {class: 'aerialway', name: 'Seegrube'};
  const index = await indexOf([
    feature('transportation_name', tags),
    feature('poi', tags),
  ]);
  const found = await findPlaces(index, 'seegrube', HOME);
  expect(found.map(({kind}) => kind)).toEqual(['lift', 'cableway']);
});

test('the nearer and the more prominent come first', async () => {
  const index = await indexOf([
    shop('Rotwand Sport', east(1)),
    peak('Rotwandspitze', east(200), {ele: 2000}),
    peak('Rotwandkopf', east(10), {ele: 1000}),
    peak('Rotwandhorn', east(10), {ele: 3000}),
  ]);
  const found = await findPlaces(index, 'rotw', HOME);
  expect(found.map(({name}) => name)).toEqual([
    'Rotwandhorn',
    'Rotwandkopf',
    'Rotwand Sport',
    'Rotwandspitze',
  ]);
});

test('a common word finds what is near among a thousand far away', async () => {
  const far = Array.from({length: 1000}, (_, at) => east(500 + at));
  const index = await indexOf([
    ...far.flatMap(at => [peak('Rotwand', at), shop('Spar', at)]),
    peak('Rotwandzinne', east(20)),
    shop('Spar', east(2)),
  ]);
  expect((await findPlaces(index, 'rot', HOME))[0].name).toBe('Rotwandzinne');
  const [nearest] = await findPlaces(index, 'spar', HOME);
  expect(distanceM(nearest, HOME)).toBeCloseTo(2000);
});

test('nearness reaches across the antimeridian', async () => {
  const index = await indexOf([
    peak('Uluigalau', {lat: -16.8, lon: 178}),
    peak('Uluigalau', {lat: -16.8, lon: -179.97}),
  ]);
  const [first] = await findPlaces(index, 'ulu', {lat: -16.8, lon: 179.98});
  expect(first.lon).toBe(-179.97);
});

test.each([
  [9, 14],
  [14, 9],
])(
  'a peak read at z%i and z%i is one, with the finer position',
  async (...zooms) => {
    const exact = {lat: 47.0031, lon: 11.0021};
    const atZoom = {
      9: peak('高尾山', {lat: 47.0032, lon: 11.0022}, {ele: 599}),
      14: peak('高尾山', exact, {'name:en': 'Mount Takao'}),
    };
    const index = await indexOf([]);
    for (const z of zooms) await add(index, z, [atZoom[z as 9 | 14]]);
    for (const typed of ['高尾', 'takao']) {
      expect(await findPlaces(index, typed)).toMatchObject([
        {...exact, eleM: 599, names: {en: 'Mount Takao'}},
      ]);
    }
  },
);
