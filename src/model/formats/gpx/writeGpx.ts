import type {Contents, Entry} from '@/model/formats/arrange';
import {
  GARMIN_COLOURS,
  nearestGarminColour,
} from '@/model/formats/garminColours';
import {carriedBy} from '@/model/formats/gpx/carried';
import {
  KASHMIR_DASHED,
  KASHMIR_SOLID,
  swapRedAndBlue,
} from '@/model/formats/gpx/kashmir';
import {CONTROL_CHARACTERS, type Output} from '@/model/formats/output';
import {
  fieldsInUse,
  GARMIN_READINGS,
  RECEIVER_READINGS,
  type Reading,
} from '@/model/formats/readings';
import type {LinePoint} from '@/model/formats/types';
import {formatTime} from '@/model/formats/values';
import {eachOfKind} from '@/model/formats/withoutShapes';
import type {LatLon} from '@/model/geo/types';
import {segmentsOf} from '@/model/records/geometry';
import type {Point, Route, Track} from '@/model/records/types';

const HEADER = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Offline Terrain Map"
 xmlns="http://www.topografix.com/GPX/1/1"
 xmlns:gpxx="http://www.garmin.com/xmlschemas/GpxExtensions/v3"
 xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2"
 xmlns:kashmir3d="http://www.kashmir3d.com/namespace/kashmir3d"
 xmlns:pwr="http://www.garmin.com/xmlschemas/PowerExtension/v1"
 xmlns:otm="urn:offline-terrain-map:gpx:1">
`;

/** XML's decimals have no exponent. */
const decimal = (value: number) =>
  value !== 0 && Math.abs(value) < 1e-6 ? value.toFixed(24) : String(value);

const wrap = (tag: string, markup: string) =>
  markup && `<${tag}>${markup}</${tag}>`;

const escaped = (value: string) =>
  value
    .replace(CONTROL_CHARACTERS, '')
    .replace(/[&<>\r]/g, character => `&#${character.charCodeAt(0)};`);

const text = (tag: string, value?: string) =>
  value ? wrap(tag, escaped(value)) : '';

const number = (tag: string, value?: number) =>
  value === undefined ? '' : wrap(tag, decimal(value));

const position = ({lat, lon}: LatLon) =>
  `lat="${decimal(lat)}" lon="${decimal(lon)}"`;

const measures = ({ele, time}: {ele?: number; time?: number}) =>
  number('ele', ele) +
  (time === undefined ? '' : wrap('time', formatTime(time)));

// Kashmir 3D shows `cmt`, and most other programs show `desc`.
const labels = (
  {name, note, symbol}: Pick<LinePoint, 'name' | 'note' | 'symbol'>,
  links: string[] = [],
) =>
  text('name', name) +
  text('cmt', note) +
  text('desc', note) +
  links
    .map(link => `<link href="${escaped(link).replaceAll('"', '&quot;')}"/>`)
    .join('') +
  text('sym', symbol);

const lineStyle = (line: Route | Track) => {
  const {color, width, isDashed} = line.style ?? {};
  if (!color) return '';
  const {name} = GARMIN_COLOURS[nearestGarminColour(color)];
  const garmin = wrap('gpxx:DisplayColor', name);
  const dashes = Math.max(
    KASHMIR_DASHED,
    Number(carriedBy(line).lineStyle) || 0,
  );
  return (
    (line.kind === 'track'
      ? wrap('gpxx:TrackExtension', garmin)
      : wrap(
          'gpxx:RouteExtension',
          wrap('gpxx:IsAutoNamed', 'false') + garmin,
        )) +
    wrap('kashmir3d:line_color', swapRedAndBlue(color.slice(1))) +
    number('kashmir3d:line_size', width && Math.ceil(width)) +
    number('kashmir3d:line_style', isDashed ? dashes : KASHMIR_SOLID)
  );
};

const heading = ({item, extras}: Entry<Point | Route | Track>) => {
  const {links, type, icon} = carriedBy(item);
  const own = JSON.stringify({...extras, style: item.style});
  const extensions =
    (item.kind === 'point' ? '' : lineStyle(item)) +
    text('kashmir3d:icon', icon) +
    text('otm:terrainMapItem', own);
  return (
    labels(item, links) + text('type', type) + wrap('extensions', extensions)
  );
};

const waypoint = (entry: Entry<Point>) =>
  `<wpt ${position(entry.item)}>${measures(entry.item)}${heading(entry)}</wpt>\n`;

const linePoint = (
  tag: string,
  point: LinePoint,
  extensions: string,
  fix = '',
) => {
  const body =
    measures(point) +
    (point.name || point.note || point.symbol ? labels(point) : '') +
    fix +
    wrap('extensions', extensions + text('kashmir3d:icon', point.icon));
  return `<${tag} ${position(point)}>${body}</${tag}>\n`;
};

/** A bend is a route point too, since few programs read any extension's shape. */
const routePoint = (point: LinePoint) =>
  linePoint(
    'rtept',
    point,
    point.isShape
      ? `<otm:terrainMapBend>${(point.branches ?? []).join(' ')}</otm:terrainMapBend>`
      : '',
  );

/** Writes the readings that a track has, without asking each point for the rest. */
const trackPointWriter = (fields: Set<string>) => {
  const writerOf = (readings: readonly Reading[], prefix = '') => {
    const used = readings.filter(({key}) => fields.has(key));
    if (used.length === 0) return () => '';
    return (point: LinePoint) =>
      used.reduce(
        (all, {key, tag}) => all + number(prefix + tag, point[key]),
        '',
      );
  };
  const garmin = writerOf(GARMIN_READINGS, 'gpxtpx:');
  const receiver = writerOf(RECEIVER_READINGS);
  return (point: LinePoint) =>
    linePoint(
      'trkpt',
      point,
      wrap('gpxtpx:TrackPointExtension', garmin(point)) +
        number('pwr:PowerInWatts', point.powerW) +
        number('otm:terrainMapAccuracy', point.accuracyM),
      receiver(point),
    );
};

export const writeGpx = async (contents: Contents, out: Output) => {
  const {write, writeEach, pace} = out;
  let count = 0;

  write(HEADER);
  await eachOfKind(contents, 'point', pace, async point => {
    write(waypoint(point));
    count++;
  });
  await eachOfKind(contents, 'route', pace, async route => {
    write(`<rte>${heading(route)}\n`);
    await writeEach(route.item.points, routePoint);
    write('</rte>\n');
    count++;
  });
  await eachOfKind(contents, 'track', pace, async track => {
    const {points} = track.item;
    const trackPoint = trackPointWriter(await fieldsInUse(points, pace));
    write(`<trk>${heading(track)}\n`);
    for (const segment of segmentsOf(points)) {
      write('<trkseg>\n');
      await writeEach(segment, trackPoint);
      write('</trkseg>\n');
    }
    write('</trk>\n');
    count++;
  });
  if (contents.folders.length > 0) {
    const list = text(
      'otm:terrainMapFolders',
      JSON.stringify(contents.folders),
    );
    write(`${wrap('extensions', list)}\n`);
  }
  write('</gpx>\n');
  return count;
};
