import {findLosses} from '@/model/formats/losses';
import {selectionOf} from '@/model/formats/selectItems';
import {shownProperties} from '@/model/formats/shownProperties';
import {ofKind, read, refusalOf, write} from '@testing/formats';

const LINE = {
  type: 'LineString',
  coordinates: [
    [139, 35, 0],
    [139.1, 35, 40.5],
  ],
};
const SPOT = {type: 'Point', coordinates: [139, 35]};

const feature = (geometry: unknown, properties: unknown = {}) => ({
  type: 'Feature',
  properties,
  geometry,
});
const collection = (features: unknown[], members = {}) =>
  JSON.stringify({type: 'FeatureCollection', ...members, features}, null, 1);
const crs = (name: string) => ({crs: {type: 'name', properties: {name}}});
const featuresOf = async (items: Parameters<typeof write>[0]) =>
  JSON.parse(`${await write(items, 'geojson')}`).features;

it('takes nulls, heights, a byte-order mark and degrees by any name', async () => {
  const features = [
    feature(null, {name: 'No fix'}),
    feature({...SPOT, coordinates: ['139', '35', null]}, null),
    feature(LINE, {name: null, _color: null}),
  ];
  expect(
    await read(
      `\ufeff${collection(features, crs('urn:ogc:def:crs:EPSG::4612'))}`,
    ),
  ).toMatchObject([
    {kind: 'shape', name: 'No fix', geometry: null},
    {kind: 'point', name: '', lat: 35, lon: 139},
    {kind: 'shape', name: '', geometry: LINE, style: {}},
  ]);
});

it('takes Python’s NaN as no value, but not inside a text', async () => {
  const text = `{"type":"Feature","properties":{"name":"\\"NaN","depth":NaN,"most":-Infinity},
    "geometry":{"type":"Point","coordinates":[1,2,NaN]}}`;
  const [point] = await read(text);
  expect(point).toMatchObject({
    name: '"NaN',
    properties: {depth: null, most: null},
  });
  expect(point).not.toHaveProperty('ele');
});

it('closes an open ring', async () => {
  const ring = [
    [0, 0],
    [1, 0],
    [1, 1],
  ];
  const [shape] = await read(
    JSON.stringify({type: 'Polygon', coordinates: [ring]}),
  );
  expect(shape).toMatchObject({geometry: {coordinates: [[...ring, [0, 0]]]}});
});

it('makes a track of a line with times', async () => {
  const coordTimes = ['2025-05-03T08:00:00+09:00', null];
  const [track] = ofKind(
    await read(collection([feature(LINE, {coordTimes})])),
    'track',
  );
  expect(track.points.map(point => point.time)).toEqual([
    Date.UTC(2025, 4, 2, 23),
    undefined,
  ]);
});

it('reads times since 1970 and speeds in quotes, and drops no value unread', async () => {
  const time = Date.UTC(2025, 4, 3);
  const lineWith = (coordinateProperties: object) =>
    collection([feature(LINE, {coordinateProperties})]);
  expect(
    await read(lineWith({times: [time / 1000, time + 5], speeds: ['1.5', '']})),
  ).toMatchObject([{points: [{time, speedMs: 1.5}, {time: time + 5}]}]);
  expect(await refusalOf(lineWith({times: [time * 1e6]}))).toContain(
    'not a time',
  );
  expect(await refusalOf(lineWith({times: [], speeds: ['1,5']}))).toContain(
    'not a number',
  );
});

it('exports untouched features as they came', async () => {
  const features = [
    {
      ...feature(SPOT, {
        名称: '三角点',
        nested: {a: ['}', '\\"{', null]},
        time: 'noon',
      }),
      id: 7,
    },
    feature(LINE, {
      _html: '<b>x</b>',
      _color: 'red',
      _weight: '4',
      _fillColor: null,
    }),
  ];
  const items = await read(collection(features));
  expect(items).toMatchObject([
    {name: '三角点'},
    {name: '<b>x</b>', style: {color: '#ff0000', width: 4}},
  ]);
  expect(await featuresOf(items)).toEqual(features);
});

it('lists the attributes that are not shown as a name, note or style', async () => {
  const properties = {
    name: 'A',
    title: 'B',
    stroke: 'red',
    lot: {n: 1},
    x: null,
  };
  const [shape] = await read(
    collection([{...feature(LINE, properties), id: 7}]),
  );
  expect(shownProperties(shape.properties)).toEqual([
    {name: 'title', text: 'B'},
    {name: 'lot', text: '{"n":1}'},
    {name: 'ID', text: '7'},
  ]);
});

it('warns that GPX loses attributes only where there are some', async () => {
  const lossesOf = async (properties: object) => {
    const items = await read(collection([feature(SPOT, properties)]));
    return (await findLosses(selectionOf(items), []))({
      format: 'gpx',
      isZip: false,
    });
  };
  expect(await lossesOf({name: 'A', 'marker-color': 'red'})).toEqual([]);
  expect(await lossesOf({name: 'A', code: 7})).toEqual(['properties']);
});

it('writes edits over the properties that they came from, but never as markup', async () => {
  const [shape] = ofKind(
    await read(
      collection([
        feature(LINE, {_html: 'a', _color: '#F00', _dashArray: '3,6'}),
      ]),
    ),
    'shape',
  );
  const [{properties}] = await featuresOf([
    {...shape, name: '<i>', style: {color: '#0000ff'}},
  ]);
  expect(properties).toEqual({_html: 'a', name: '<i>', _color: '#0000ff'});
});

it.each([
  [
    collection([feature(SPOT)], crs('EPSG:6677')),
    'Feature 1: The coordinates are in EPSG:6677',
  ],
  [
    collection([feature(SPOT), feature({...LINE, type: 'Polygon'})]),
    'Feature 2: The coordinates are not nested as a Polygon',
  ],
  [collection([feature({...LINE, type: 'Point'})]), 'not nested as a Point'],
  [
    collection([feature({...SPOT, coordinates: [35, 139]})]),
    'Latitude 139 is outside',
  ],
  [
    collection([feature({...SPOT, coordinates: [181, 0]})]),
    'Longitude 181 is outside',
  ],
  [
    collection([feature({...SPOT, coordinates: ['139E', 35]})]),
    '“139E” is not a number',
  ],
  [
    collection([feature({type: 'Circle'})]),
    '“Circle” is not a GeoJSON geometry',
  ],
  [
    '{"features":[\n{"a":{}},\n{"a":1,}]}',
    'Line 3, column 8: This is not valid JSON',
  ],
  [
    '{"features":[\n{"a":{}}\n {"a":1}]}',
    'Line 3, column 2: This is not valid JSON',
  ],
  [
    '{"features":[\n{"a":{}},{"a":[1,',
    'Line 2, column 18: The file ends too early',
  ],
  ['{"name":"settings"}', 'no GeoJSON feature'],
])('names the place and cause of fault %#', async (content, message) => {
  expect(await refusalOf(content)).toContain(message);
});
