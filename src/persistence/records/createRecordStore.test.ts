import type {Geometry} from 'geojson';

import type {Track} from '@/model/records/types';
import {createRecordStore} from '@/persistence/records/createRecordStore';
import {RECORD_MIGRATIONS} from '@/persistence/records/migrations';
import {removeDiscardedFiles} from '@/persistence/records/removeDiscardedFiles';
import {createDatabase} from '@/services/database/createDatabase';
import {
  aFolder,
  aPoint,
  aRoute,
  aShape,
  aTrack,
  openMemoryRecords,
  walkOf,
} from '@testing/items';
import {
  openMemoryConnection,
  openMemoryDatabase,
} from '@testing/memoryDatabase';

const WORLD = {west: -180, south: -85, east: 180, north: 85};
const RECORDING = {state: 'recording', distanceM: 12} as const;
const idsOf = (items: {id: string}[]) => items.map(item => item.id);
const square = (size: number) =>
  [0, 1, 3, 2, 0].map(corner => [(corner & 1) * size, (corner >> 1) * size]);

const MIXED: Geometry = {
  type: 'GeometryCollection',
  geometries: [
    {type: 'Point', coordinates: [1, 2, 3]},
    {type: 'Point', coordinates: []},
    {type: 'MultiPolygon', coordinates: [[square(2), square(1)], [square(3)]]},
    {type: 'LineString', coordinates: walkOf(700).map(p => [p.lon, p.lat])},
  ],
};

describe('items', () => {
  it('gives back exactly what it was given, folders first', async () => {
    const records = openMemoryRecords();
    const items = [
      aFolder('outer'),
      aFolder('inner', {folderId: 'outer', name: "高尾山'); DROP TABLE items"}),
      aPoint('point', {ele: 0, symbol: 'Flag', properties: {a: [null]}}),
      aTrack('track', {points: walkOf(6000), isSimulated: true}),
      aRoute('route', {style: {color: '#ff0000'}, isVisible: false}),
      aShape('mixed', MIXED),
      {...aShape('nowhere', null), folderId: 'inner'},
    ];
    await records.apply({items});
    expect(await records.getTrees()).toStrictEqual(items);
    expect(idsOf(await records.getTrees(['inner', 'outer']))).toEqual([
      'outer',
      'inner',
      'nowhere',
    ]);
  });

  it('finds names across case, width and kana, with no wildcards', async () => {
    const records = openMemoryRecords();
    await records.apply({
      items: ['ＦＵＪＩ', 'タカオ', '5%'].map(n => aPoint(n)),
    });
    const find = async (nameContains: string) =>
      idsOf(await records.list({nameContains}));
    expect(await find('fuj')).toEqual(['ＦＵＪＩ']);
    expect(await find('たか')).toEqual(['タカオ']);
    expect(await find('%')).toEqual(['5%']);
  });

  it('keeps the contents of a folder and the photos of a point that are replaced', async () => {
    const records = openMemoryRecords();
    const items = [aFolder('f'), aPoint('p', {folderId: 'f'})];
    await records.apply({items, photos: [{id: 'a', pointId: 'p', path: 'a'}]});
    await records.apply({items: [aFolder('f')]});
    await records.apply({items: [items[1]]});
    expect(await records.countInside('f')).toBe(1);
    expect(await records.photos('p')).toEqual([
      {id: 'a', pointId: 'p', path: 'a'},
    ]);
  });

  it.each([
    ['a', 'into_itself'],
    ['b', 'into_itself'],
    ['missing', 'folder_gone'],
    ['p', 'folder_gone'],
  ])('refuses to move a folder into %s', async (folderId, reason) => {
    const records = openMemoryRecords();
    const items = [aFolder('a'), aFolder('b', {folderId: 'a'}), aPoint('p')];
    await records.apply({items});
    await expect(
      records.apply({items: [aPoint('new')], edits: [{id: 'a', folderId}]}),
    ).rejects.toThrow(reason);
    expect(await records.getTrees()).toEqual(items);
    expect(await records.revision()).toBe(1);
  });

  it('saves nothing of a change cancelled while it is being written', async () => {
    const cancel = new AbortController();
    const connection = await openMemoryConnection();
    const run: typeof connection.run = (sql, values) => {
      if (sql.includes('INTO chunks')) cancel.abort();
      return connection.run(sql, values);
    };
    const records = createRecordStore(
      createDatabase(async () => ({...connection, run}), RECORD_MIGRATIONS),
    );
    await expect(
      records.apply({items: [aTrack('t')]}, {signal: cancel.signal}),
    ).rejects.toThrow('Cancelled');
    expect(await records.list()).toEqual([]);
  });

  it('removes the files of photos that went with their folder', async () => {
    const database = openMemoryDatabase(RECORD_MIGRATIONS);
    const records = createRecordStore(database);
    await records.apply({
      items: [aFolder('f'), aPoint('p', {folderId: 'f'}), aPoint('q')],
      photos: [
        {id: '1', pointId: 'p', path: 'gone.jpg'},
        {id: '2', pointId: 'p', path: 'shared.jpg'},
        {id: '3', pointId: 'q', path: 'shared.jpg'},
      ],
    });
    await records.apply({remove: ['f']});
    const remove = jest.fn(async () => {});
    await removeDiscardedFiles(database, {remove});
    await removeDiscardedFiles(database, {remove});
    expect(remove.mock.calls).toEqual([['gone.jpg']]);
  });
});

describe('an open track', () => {
  const start = async () => {
    const records = openMemoryRecords();
    const track = aTrack('t', {folderId: 'f', state: 'recording', points: []});
    await records.apply({items: [aFolder('f'), track]});
    return records;
  };

  it('grows in steps of any size, and is drawn once it is done', async () => {
    const records = await start();
    const points = walkOf(900);
    for (const [from, to] of [0, 1, 249, 250, 251, 800].map((at, n, cuts) => [
      at,
      cuts[n + 1],
    ])) {
      await records.extendTrack('t', points.slice(from, to), RECORDING);
    }
    expect(await records.revision()).toBe(1);
    expect(await records.outlines(WORLD, 5)).toEqual([]);

    await records.extendTrack('t', [], {state: 'done', distanceM: 34});
    expect(((await records.get('t')) as Track).points).toEqual(points);
    expect(await records.list({kinds: ['track']})).toMatchObject([
      {
        state: 'done',
        distanceM: 34,
        startedAt: points[0].time,
        endedAt: points[899].time,
      },
    ]);
    expect(idsOf(await records.outlines(WORLD, 5))).toEqual(['t']);
  });

  it('outlives its folder, and can be renamed but not replaced or removed', async () => {
    const records = await start();
    expect(await records.countInside('f')).toBe(0);
    await records.apply({remove: ['f'], edits: [{id: 't', name: 'Ridge'}]});
    for (const change of [{remove: ['t']}, {items: [aTrack('t')]}]) {
      await expect(records.apply(change)).rejects.toThrow('still_recording');
    }
    await records.extendTrack('t', walkOf(1), RECORDING);
    expect(await records.getTrees()).toMatchObject([
      {name: 'Ridge', folderId: null, points: walkOf(1)},
    ]);
  });
});

it('says when a change is under way, until it is saved or refused', async () => {
  const records = openMemoryRecords();
  const saved = records.apply({items: [aTrack('walk')]});
  expect(records.isChanging()).toBe(true);
  await saved;
  await expect(
    records.apply({items: [aTrack('lost', {folderId: 'gone'})]}),
  ).rejects.toThrow();
  expect(records.isChanging()).toBe(false);
});
