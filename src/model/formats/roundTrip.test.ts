import fc from 'fast-check';
import {unzipSync} from 'fflate';

import {UserError} from '@/model/errors/UserError';
import {findLosses} from '@/model/formats/losses';
import {selectionOf} from '@/model/formats/selectItems';
import {FORMATS} from '@/model/formats/types';
import type {Item} from '@/model/records/types';
import {ofKind, read, refusalOf, write} from '@testing/formats';
import {aFolder, aPoint, aRoute, aShape, aTrack, walkOf} from '@testing/items';

const maybe = <Value>(value: fc.Arbitrary<Value>) =>
  fc.option(value, {nil: undefined});
const between = (most: number) =>
  fc
    .double({min: -most, max: most, noNaN: true})
    .map(value => +value.toFixed(9) + 0);
const text = fc
  .array(
    fc.constantFrom(
      ...'a山🏔 <>&"\'/\\.\r\n=',
      ']]>',
      '&amp;',
      '{{x}}',
      '$t(x)',
    ),
    {maxLength: 6},
  )
  .map(parts => parts.join('').trim());
const label = text.map(value => value || undefined);
const place = {
  lat: between(90),
  lon: between(179.9),
  ele: maybe(between(9000)),
  time: maybe(fc.integer({min: -2e12, max: 4e12})),
};
const style = fc.record({
  color: fc.constantFrom('#123456', '#ff0000'),
  width: fc.nat(9),
});

const anyItem = fc.oneof(
  fc.constant(aFolder('')),
  fc.record({...place, symbol: label}).map(fields => aPoint('', fields)),
  fc
    .tuple(
      fc.array(fc.record({...place, name: label, note: label, symbol: label}), {
        maxLength: 4,
      }),
      style,
    )
    .map(([points, style]) => aRoute('', {points, style})),
  fc
    .array(
      fc.array(
        fc.record({
          ...place,
          name: label,
          speedMs: maybe(fc.nat(9)),
          accuracyM: maybe(fc.nat(30)),
          heartBpm: maybe(fc.nat(200)),
          hdop: maybe(between(9)),
          powerW: maybe(fc.nat(400)),
        }),
        {minLength: 1, maxLength: 3},
      ),
      {maxLength: 3},
    )
    .map(segments =>
      aTrack('', {
        points: segments.flatMap((points, segment) =>
          points.map(point => ({...point, segment})),
        ),
      }),
    ),
);

const anyTree = fc
  .array(
    fc.tuple(
      anyItem,
      fc.nat(),
      fc.record({name: text, note: text, isVisible: fc.boolean()}),
    ),
    {maxLength: 10},
  )
  .map(rows => {
    const parents: (string | null)[] = [null];
    return rows.map(([item, pick, fields], sort): Item => {
      const folderId = parents[pick % parents.length];
      if (item.kind === 'folder') parents.push(`${sort}`);
      return {...item, ...fields, id: `${sort}`, folderId, sort};
    });
  });

/** The tree without what an import gives afresh. */
const treeOf = (items: Item[], parent: string | null = null): unknown[] =>
  items
    .filter(item => item.folderId === parent)
    .sort((a, b) => a.sort - b.sort)
    .map(item => ({
      ...item,
      ...{id: 0, folderId: 0, sort: 0, properties: 0},
      style: {...('style' in item ? item.style : {})},
      contents: treeOf(items, item.id),
    }));

it.each(['gpx', 'geojson'] as const)('%s keeps a whole tree', format =>
  fc.assert(
    fc.asyncProperty(anyTree, async items => {
      expect(treeOf(await read(await write(items, format)))).toEqual(
        treeOf(items),
      );
    }),
  ),
);

it.each(['gpx', 'geojson'] as const)('a zip of %s keeps a whole tree', format =>
  fc.assert(
    fc.asyncProperty(anyTree, async items => {
      const again = await read(await write(items, format, true));
      expect(treeOf(again)).toEqual(treeOf(items));
    }),
    {numRuns: 40},
  ),
);

it('GDB keeps every position to a centimetre, with its height and second', () =>
  fc.assert(
    fc.asyncProperty(anyTree, async tree => {
      const items = tree.map(item => ({...item, folderId: null}));
      const [sent, found] = [items, await read(await write(items, 'gdb'))].map(
        all => [
          ...ofKind(all, 'point'),
          ...ofKind(all, 'route').flatMap(route => route.points),
          ...ofKind(all, 'track').flatMap(track => track.points),
        ],
      );
      expect(found).toMatchObject(
        sent.map(({lat, lon, ele, time = 0}) => ({
          lat: expect.closeTo(lat, 7),
          lon: expect.closeTo(lon, 7),
          ele,
          time: time < 1000 ? undefined : time - (time % 1000),
        })),
      );
    }),
  ));

const bends = walkOf(4).map(({lat, lon}, at) => ({
  lat,
  lon,
  isShape: at % 3 > 0 || undefined,
}));
const SAMPLE = [
  aFolder('山'),
  aFolder('../empty', {folderId: '山'}),
  aPoint('頂上', {folderId: '山', ele: 599}),
  aRoute('道', {points: bends}),
  aTrack('歩き', {
    points: walkOf(4).map((p, at) => ({...p, segment: at >> 1})),
  }),
  aShape('池', {
    type: 'Polygon',
    coordinates: [
      [
        [0, 0],
        [1, 0],
        [1, 1],
        [0, 0],
      ],
    ],
  }),
];

it.each(FORMATS)('%s keeps a route’s bends', async format => {
  const [route] = ofKind(await read(await write(SAMPLE, format)), 'route');
  expect(route.points.map(point => point.isShape)).toEqual(
    bends.map(point => point.isShape),
  );
});

it('gives back the fields that only other programs use, also by way of GeoJSON', async () => {
  const fields = [
    '<link href="https://example.invalid/?a=&quot;"/><type>hiking</type>',
    '<kashmir3d:line_style>15</kashmir3d:line_style><kashmir3d:icon>901001</kashmir3d:icon>',
    '<sym>Summit</sym><extensions><kashmir3d:icon>903001</kashmir3d:icon></extensions>',
  ];
  const items = await read(`<gpx><rte>${fields[0]}
    <extensions><line_color>000080</line_color>${fields[1]}</extensions>
    <rtept lat="1" lon="2">${fields[2]}</rtept></rte></gpx>`);
  const gpx = `${await write(await read(await write(items, 'geojson')), 'gpx')}`;
  for (const field of fields) expect(gpx).toContain(field);
});

it('says what a format cannot hold, and only that', async () => {
  const lossesIn = await findLosses(selectionOf(SAMPLE), [
    {id: 'p', pointId: '頂上', path: ''},
  ]);
  expect(lossesIn({format: 'geojson', isZip: false})).toEqual(['photos']);
  expect(lossesIn({format: 'gpx', isZip: false})).toEqual(['shapes', 'photos']);
  expect(lossesIn({format: 'gdb', isZip: false})).toEqual([
    'folders',
    'shapes',
    'segments',
    'names',
    'photos',
  ]);
  expect(lossesIn({format: 'gdb', isZip: true})).not.toContain('folders');
});

describe.each([...FORMATS, 'zip'] as const)('a damaged %s file', kind => {
  const sample = () =>
    write(SAMPLE, kind === 'zip' ? 'gpx' : kind, kind === 'zip');

  it('is refused wherever it is cut short', async () => {
    const bytes = await sample();
    for (let length = 0; length < bytes.length - 1; length += 7) {
      await expect(
        read(bytes.subarray(0, length), `cut.${kind}`),
      ).rejects.toThrow(UserError);
    }
  });

  it('is read or refused, whatever bytes change', async () => {
    const bytes = await sample();
    const change = fc.tuple(fc.nat(bytes.length - 1), fc.nat(255));
    await fc.assert(
      fc.asyncProperty(
        fc.array(change, {minLength: 1, maxLength: 3}),
        async changes => {
          const changed = Buffer.from(bytes);
          for (const [at, value] of changes) changed[at] = value;
          const outcome = await read(changed, `changed.${kind}`).catch(
            error => error,
          );
          if (!Array.isArray(outcome))
            expect(outcome).toBeInstanceOf(UserError);
        },
      ),
      {numRuns: 400},
    );
  });
});

it('tells whoever brings Kashmir 3D’s own GDB to export GPX', async () => {
  expect(await refusalOf('\x01\x02 other', 'walk.GDB')).toContain('export GPX');
});

it('a zip has a directory for each folder, and reads back as folders', async () => {
  const bytes = await write(SAMPLE, 'gdb', true);
  expect(Object.keys(unzipSync(bytes)).sort()).toEqual([
    'out.gdb',
    'terrain-map-folders.txt',
    '山/',
    '山/_empty/',
    '山/山.gdb',
  ]);
  const items = await read(bytes);
  const [folder] = ofKind(items, 'folder');
  expect(items.filter(item => item.folderId === folder.id)).toMatchObject([
    {name: '../empty'},
    {name: '頂上'},
  ]);
});
