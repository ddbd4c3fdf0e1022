import {readFileSync} from 'node:fs';

import fc from 'fast-check';
import {strToU8, zipSync} from 'fflate';

import {placesOf} from '@/model/records/geometry';
import {leftOutOf, ofKind, read, refusalOf} from '@testing/formats';
import {describeShared, sharedPath} from '@testing/sharedData';

const kml = (body: string) =>
  `<kml><Document><name>File</name>${body}</Document></kml>`;
const mark = (body: string) => `<Placemark>${body}</Placemark>`;
const spot = (at = '139,35') =>
  `<Point><coordinates>${at}</coordinates></Point>`;
const line = (at: string, mode = '') =>
  `<LineString><coordinates>${at}</coordinates>${mode && `<altitudeMode>${mode}</altitudeMode>`}</LineString>`;
const pointsOf = async (body: string) =>
  ofKind(await read(kml(mark(body))), 'track')[0].points;

it('keeps folders apart whatever their names, with notes and visibility', async () => {
  const folder = (body: string) => `<Folder>${body}<name>a/b</name></Folder>`;
  const [first, inner, second, hut, top] = await read(
    kml(
      folder(`<visibility>0</visibility>${folder(mark(spot()))}`) +
        folder('<description>Day 2</description>') +
        mark(spot()),
    ),
  );
  expect([first, inner, second, hut, top]).toMatchObject([
    {name: 'a/b', folderId: null, isVisible: false},
    {name: 'a/b', folderId: first.id, isVisible: true},
    {name: 'a/b', folderId: null, note: 'Day 2'},
    {kind: 'point', folderId: inner.id},
    {kind: 'point', folderId: null},
  ]);
});

it.each([
  ['', [undefined, 12]],
  ['clampToGround', [undefined, 12]],
  ['absolute', [0, 12]],
  ['relativeToGround', [undefined, undefined]],
])('takes heights in the mode %p as %p', async (mode, heights) => {
  const points = await pointsOf(line('1,2,0 3,4,12', mode));
  expect(points.map(point => point.ele)).toEqual(heights);
});

it('reads a long line however it is spaced', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(',', ', ', ' , '),
      fc.constantFrom(' ', '\r\n\t', '   '),
      fc.nat(40),
      async (comma, gap, shift) => {
        const places = Array.from({length: 1500}, (_, at) => [
          at / 64,
          -at / 32,
        ]);
        const text = places.map(place => place.join(comma)).join(gap);
        const points = await pointsOf(line(' '.repeat(shift) + text));
        expect(points.map(({lon, lat}) => `${lon} ${lat}`)).toEqual(
          places.map(place => place.join(' ')),
        );
      },
    ),
    {numRuns: 30},
  ));

it('gives a track its times and segments, past a moment with no fix', async () => {
  const when = (minute: number) =>
    `<when>2025-05-03T09:0${minute}:00+09:00</when>`;
  const coord = (text: string) => `<gx:coord>${text}</gx:coord>`;
  const time = (minute: number) => Date.UTC(2025, 4, 3, 0, minute);
  expect(
    await pointsOf(`<gx:MultiTrack><altitudeMode>absolute</altitudeMode>
      <gx:Track>${[0, 1, 2].map(when).join('')}${['1 2 0', '', '3 4 5'].map(coord).join('')}</gx:Track>
      <gx:Track>${when(5)}${coord('-180.5 6 7')}</gx:Track></gx:MultiTrack>`),
  ).toEqual([
    {lon: 1, lat: 2, ele: 0, segment: 0, time: time(0)},
    {lon: 3, lat: 4, ele: 5, segment: 0, time: time(2)},
    {lon: 179.5, lat: 6, ele: 7, segment: 1, time: time(5)},
  ]);
});

it('finds a style that is mapped and defined later, and reads notes as text', async () => {
  const [track] = await read(
    kml(`${mark(`<styleUrl>#map</styleUrl>${line('1,2 3,4')}
      <description><![CDATA[<b>Steep</b> &amp; wet<br>Rope]]></description>
      <ExtendedData><Data name="grade"><value>T3</value></Data></ExtendedData>`)}
    <StyleMap id="map"><Pair><key>normal</key><styleUrl>#a</styleUrl></Pair>
      <Pair><key>highlight</key><styleUrl>#b</styleUrl></Pair></StyleMap>
    <Style id="a"><LineStyle><color>80ff8000</color><width>4</width></LineStyle></Style>`),
  );
  expect(track).toMatchObject({
    note: 'Steep & wet\nRope',
    properties: {grade: 'T3'},
    style: {color: '#0080ff', opacity: 0.5, width: 4},
  });
});

it('reads a KMZ, also inside a zip, and takes no folder from its pictures', async () => {
  const kmz = zipSync({
    'doc.kml': strToU8(kml(mark(spot()))),
    images: {'icon.png': Uint8Array.of(1)},
  });
  expect(await read(kmz)).toMatchObject([{kind: 'point'}]);
  expect((await leftOutOf(kmz)).files).toEqual([]);
  expect(await read(zipSync({'2026/a.kmz': kmz}))).toMatchObject([
    {name: '2026'},
    {kind: 'point'},
  ]);
});

it('names the links and pictures that it leaves out', async () => {
  const link =
    '<NetworkLink><Link><href>https://example.invalid/a</href></Link></NetworkLink>';
  const picture =
    '<GroundOverlay><Icon><href>a.png</href></Icon></GroundOverlay>';
  expect(await leftOutOf(kml(link + picture + mark(spot())))).toMatchObject({
    links: ['https://example.invalid/a'],
    pictures: ['a.png'],
  });
  expect(await refusalOf(kml(link))).toContain(
    'never fetched. Export the data',
  );
  expect(await refusalOf(kml(picture))).toContain('as a KMZ');
});

it.each([
  [spot('35,139'), 'Latitude 139'],
  [spot('139,5,35,6'), '“139,5,35,6” is not a position'],
  [line('139 35'), '“139” is not a position'],
  [
    '<Track><when>2025-05-03</when><coord>1 2</coord><coord>1 2</coord></Track>',
    'one time for each',
  ],
])('names the line and cause of fault %#', async (body, message) => {
  const refusal = await refusalOf(kml(`\n${mark(body)}`));
  expect(refusal).toContain(message);
  expect(refusal).toContain('Line 2');
});

describeShared()('real files', () => {
  it.each(
    Object.entries({
      'extended_data.kml': 1,
      'gxmultitrack.kml': 28,
      'gxtrack.kml': 7,
      'multigeometry.kml': 4,
      'polygon.kml': 10,
      'style_url.kml': 19,
      'placemarks.kmz': 4,
    }),
  )('%s has the %i positions that GDAL counts', async (name, count) => {
    const items = await read(readFileSync(sharedPath('files/kml', name)));
    expect(items.flatMap(placesOf).flatMap(path => path.places)).toHaveLength(
      count,
    );
  });
});
