import {existsSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

import type {Folder, Item, Photo} from '@/model/records/types';
import type {Palette} from '@/model/relief/types';

/** With `FREEZE=1`, a file that is missing is written by today's code. */
export const readFrozen = async (
  name: string,
  write?: () => Promise<Uint8Array>,
) => {
  const path = join(__dirname, 'frozen', name);
  if (write && process.env.FREEZE && !existsSync(path)) {
    writeFileSync(path, await write());
  }
  return new Uint8Array(readFileSync(path));
};

const START = Date.UTC(2027, 0, 2);

const base = (id: string, sort: number): Omit<Folder, 'kind'> => ({
  id,
  folderId: null,
  name: id,
  note: '',
  sort,
  isVisible: true,
  createdAt: START,
});

/** Long enough for two rows of the database and two lines of an archive. */
const zigzag = Array.from({length: 260}, (_, at) => ({
  lat: (356_200 + at) / 1e4,
  lon: (1_392_400 + (at % 20)) / 1e4,
}));

const square = (size: number) =>
  [0, 1, 3, 2, 0].map(corner => [(corner & 1) * size, (corner >> 1) * size]);

const items: Item[] = [
  {...base('trips', 0), kind: 'folder', name: '山行 🗻'},
  {...base('old', 0), kind: 'folder', folderId: 'trips', isVisible: false},
  {
    ...base('hut', 1),
    ...zigzag[0],
    kind: 'point',
    name: 'タカオ hut',
    note: 'Water\nhere',
    ele: 599.15,
    time: START,
    symbol: 'Lodge',
    style: {color: '#028843'},
  },
  {
    ...base('plan', 2),
    kind: 'route',
    style: {width: 4, isDashed: true, opacity: 0.5},
    points: [
      {...zigzag[0], name: 'Start', ele: 200},
      {...zigzag[15], isShape: true},
      {...zigzag[40], time: START},
    ],
  },
  {
    ...base('survey', 3),
    kind: 'shape',
    source: 'imported',
    style: {fillColor: '#c05621', fillOpacity: 0.25},
    properties: {lot: 7, owners: ['A', null]},
    geometry: {
      type: 'GeometryCollection',
      geometries: [
        {type: 'Point', coordinates: [1, 2, 3]},
        {type: 'Polygon', coordinates: [square(2), square(1)]},
        {type: 'LineString', coordinates: zigzag.map(p => [p.lon, p.lat])},
      ],
    },
  },
  {
    ...base('walk', 4),
    kind: 'track',
    folderId: 'trips',
    state: 'done',
    points: zigzag.map((place, at) => ({
      ...place,
      segment: at < 100 ? 0 : 1,
      ele: 400 + at / 4,
      time: START + at * 10_000,
      speedMs: 1.25,
      accuracyM: 5,
    })),
  },
  {
    ...base('open', 5),
    kind: 'track',
    folderId: 'old',
    state: 'paused',
    isSimulated: true,
    points: [{...zigzag[0], segment: 0, time: START}],
  },
];

const photos: Photo[] = [
  {id: 'door', pointId: 'hut', path: 'door.jpg', takenAt: START},
  {id: 'view', pointId: 'hut', path: 'view.png'},
];

const palettes: Palette[] = [
  {
    id: 'terraces',
    name: 'Terraces',
    isBanded: true,
    stops: [
      {eleM: -0.01, color: '#00344d'},
      {eleM: 35.5, color: '#ffffff'},
    ],
  },
];

/** What every frozen database and archive holds, in today's types. */
export const FROZEN_RECORDS = {items, photos, palettes};
