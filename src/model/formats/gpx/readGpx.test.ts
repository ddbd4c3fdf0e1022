import {importItems} from '@/model/formats/importItems';
import {
  destination,
  leftOutOf,
  ofKind,
  read,
  refusalOf,
  write,
} from '@testing/formats';

const gpx = (body: string) => `<gpx>${body}</gpx>`;
const named = (name: string) =>
  gpx(`<wpt lat="35" lon="139"><name>${name}</name></wpt>`);
const declared = (encoding: string) =>
  `<?xml version="1.0" encoding="${encoding}"?>\n`;
const trackOf = async (...bodies: string[]) => {
  const points = bodies.map(body => `<trkpt lat="1" lon="2">${body}</trkpt>`);
  const items = await read(
    gpx(`<trk><trkseg>${points.join('')}</trkseg></trk>`),
  );
  return ofKind(items, 'track')[0].points;
};

const SHIFT_JIS_YAMA = '\x8e\x52';

it.each([
  ['blanks first', Buffer.from(`\r\n \t${declared('UTF-8')}${named('山')}`)],
  [
    'a mark that contradicts the declaration',
    Buffer.from(`\ufeff${declared('Shift_JIS')}${named('山')}`),
  ],
  ['UTF-16', Buffer.from(`\ufeff${named('山')}`, 'utf16le')],
  [
    'UTF-16 with its bytes swapped',
    Buffer.from(`\ufeff${named('山')}`, 'utf16le').swap16(),
  ],
  [
    'UTF-8 that calls itself UTF-16',
    Buffer.from(declared('utf-16') + named('山')),
  ],
  [
    'Shift_JIS',
    Buffer.from(declared('Shift_JIS') + named(SHIFT_JIS_YAMA), 'latin1'),
  ],
  ['prefixes', Buffer.from(named('山').replace(/<(\/?)/g, '<$1g:'))],
  ['CDATA', Buffer.from(named('<![CDATA[山]]>'))],
  ['a character reference', Buffer.from(named('\n  &#x5C71;\n'))],
])('reads a file with %s', async (_, bytes) => {
  expect(await read(bytes)).toMatchObject([{name: '山', lat: 35, lon: 139}]);
});

it('keeps characters that straddle the pieces of a long file', async () => {
  const name = '山🏔'.repeat(20_000);
  expect((await read(named(name)))[0].name).toBe(name);
});

it('reads times in any zone, and takes none as UTC', async () => {
  const times = [
    'T09:00:00+09:00',
    'T09:00:00+0900',
    'T05:30:00+05:30',
    'T00:00:00',
    ' 00:00:00.0000000Z',
    'T00:00Z',
  ];
  const points = await trackOf(
    ...times.map(time => `<time>2024-02-29${time}</time>`),
  );
  expect(points.map(point => point.time)).toEqual(
    times.map(() => Date.UTC(2024, 1, 29)),
  );
});

it('leaves a height unknown rather than 0', async () => {
  const heights = ['NaN', '', ' ', '-inf', '1e25', '0', '-3.5'];
  const points = await trackOf(...heights.map(ele => `<ele>${ele}</ele>`));
  expect(points.map(point => point.ele)).toEqual([...Array(5), 0, -3.5]);
});

it('takes nothing inside extensions for the point’s own', async () => {
  const [point] = await read(
    gpx(`<wpt lat="1" lon="2"><name>Hut</name><link><name>Site</name></link>
      <extensions><name>x</name><time>soon</time></extensions></wpt>`),
  );
  expect(point.name).toBe('Hut');
  expect(point).not.toHaveProperty('time');
});

it('keeps segments apart and a Garmin route’s bends', async () => {
  const point = (tag: string, lat: number, body = '') =>
    `<${tag} lat="${lat}" lon="0">${body}</${tag}>`;
  const bends = `<extensions><x:RoutePointExtension>${point('x:rpt', 2)}</x:RoutePointExtension></extensions>`;
  const items = await read(
    gpx(`<rte>${point('rtept', 1, bends)}${point('rtept', 3)}</rte>
      <trk><trkseg>${point('trkpt', 1)}</trkseg><trkseg/><trkseg>${point('trkpt', 2)}</trkseg></trk>`),
  );
  expect(items).toMatchObject([
    {points: [{lat: 1}, {lat: 2, isShape: true}, {lat: 3}]},
    {points: [{segment: 0}, {segment: 1}]},
  ]);
});

it('reads Kashmir 3D’s style, whose colour is BBGGRR, and its notes', async () => {
  const [track] = await read(
    gpx(`<trk><cmt>雨</cmt><extensions><k:line_color>ff8000</k:line_color>
      <k:line_size>3</k:line_size><k:line_style>13</k:line_style></extensions></trk>`),
  );
  expect(track).toMatchObject({
    note: '雨',
    style: {color: '#0080ff', width: 3, isDashed: true},
  });
});

it.each([
  [
    '<gpx>\n <wpt lat="x" lon="1"/></gpx>',
    'Line 2, column 2: “x” is not a number',
  ],
  ['\n\n <gpx><wpt lat="1"/></gpx>', 'Line 3, column 7: This point has no lat'],
  [gpx('<wpt lat="139" lon="35"/>'), 'Line 1, column 6: Latitude 139'],
  [
    gpx('<wpt lat="1" lon="2">\n<ele>1,234</ele></wpt>'),
    'Line 2, column 1: “1,234” is not',
  ],
  [
    gpx('<wpt lat="1" lon="2"><time>01/02/2024</time></wpt>'),
    '“01/02/2024” is not a time',
  ],
  [
    gpx('<wpt lat="1" lon="2"><time>2023-02-29T00:00Z</time></wpt>'),
    'is not a time',
  ],
  [
    gpx('\n<trk><name>A & B</name>\n<desc>;</desc></trk>'),
    'Line 2, column 14: An ampersand',
  ],
  [gpx('\n<link href="?a&b"/>\n'), 'Line 2, column 15: An ampersand'],
  [gpx(`\n<a>&${'<b/>\n'.repeat(9000)}</a>`), 'Line 2, column 4: An ampersand'],
  [gpx('<trk>\n</rte>'), 'Line 2, column 1: This closing tag'],
  [
    '<gpx>\n<trk><name><![CDATA[A & B',
    'Line 2, column 26: The file ends too early',
  ],
  [
    `<!DOCTYPE gpx [<!ENTITY a "b">]>\n${named('&a;')}`,
    'Line 2, column 36: This entity',
  ],
  [declared('ebcdic') + gpx(''), 'The encoding “ebcdic” is unknown'],
  [
    Buffer.from(`\n${named(SHIFT_JIS_YAMA)}`, 'latin1'),
    'Line 2, column 36: The text here is not valid UTF-8',
  ],
  ['<html></html>', 'The file holds <html>'],
  ['', 'The file is empty'],
])('names the place and cause of fault %#', async (content, message) => {
  expect(await refusalOf(content)).toContain(message);
});

it('reports progress, and stops when cancelled', async () => {
  const bytes = Buffer.from(
    gpx(`<trk>${'<trkpt lat="1" lon="2"/>'.repeat(1e6)}</trk>`),
  );
  const run = new AbortController();
  const onProgress = jest.fn(() => run.abort());
  await expect(
    importItems({name: 'long.gpx', bytes}, destination, {
      signal: run.signal,
      onProgress,
    }),
  ).rejects.toThrow('Cancelled');
  expect(onProgress).toHaveBeenCalledTimes(1);
});

it('gives sensor readings back, and names the values that it does not keep', async () => {
  const file =
    gpx(`<trk><trkpt lat="1" lon="2"><hdop>4.5</hdop><fix>3d</fix><extensions>
    <osmand:speed>1.3</osmand:speed><power>210</power><x:all><x:steps>9</x:steps></x:all>
    <t:TrackPointExtension><t:atemp>-1</t:atemp><t:hr>131</t:hr><t:cad>0</t:cad><t:wtemp>cold</t:wtemp>
    </t:TrackPointExtension></extensions></trkpt></trk>`);
  const again = await read(await write(await read(file), 'geojson'));
  expect(`${await write(again, 'gpx')}`).toContain(
    '<hdop>4.5</hdop><extensions><gpxtpx:TrackPointExtension><gpxtpx:atemp>-1</gpxtpx:atemp>' +
      '<gpxtpx:hr>131</gpxtpx:hr><gpxtpx:cad>0</gpxtpx:cad><gpxtpx:speed>1.3</gpxtpx:speed>' +
      '</gpxtpx:TrackPointExtension><pwr:PowerInWatts>210</pwr:PowerInWatts>',
  );
  expect((await leftOutOf(file)).values).toEqual(['fix', 'steps', 'wtemp']);
});

it('takes a longitude past the antimeridian, but not one past a whole turn', async () => {
  const at = (lon: number) => gpx(`<wpt lat="66" lon="${lon}"/>`);
  expect(await read(at(-180.02))).toMatchObject([{lon: 179.98}]);
  expect(await read(at(237.5))).toMatchObject([{lon: -122.5}]);
  expect(await refusalOf(at(13945.5))).toContain('Longitude 13945.5');
});
