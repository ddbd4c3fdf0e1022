import type {Arrangement, Entry} from '@/model/formats/arrange';
import {
  GARMIN_COLOURS,
  nearestGarminColour,
} from '@/model/formats/garminColours';
import {
  KASHMIR_DASHED,
  KASHMIR_SOLID,
  swapRedAndBlue,
} from '@/model/formats/gpx/kashmir';
import {legsOf} from '@/model/formats/legs';
import {CONTROL_CHARACTERS, createTextOutput} from '@/model/formats/output';
import type {Pace} from '@/model/formats/types';
import {formatTime} from '@/model/formats/values';
import {withoutShapes} from '@/model/formats/withoutShapes';
import type {LatLon} from '@/model/geo/types';
import {segmentsOf} from '@/model/records/geometry';
import type {
  ItemStyle,
  Point,
  Route,
  RoutePoint,
  Track,
  TrackPoint,
} from '@/model/records/types';

const HEADER = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Offline Terrain Map"
 xmlns="http://www.topografix.com/GPX/1/1"
 xmlns:gpxx="http://www.garmin.com/xmlschemas/GpxExtensions/v3"
 xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2"
 xmlns:kashmir3d="http://www.kashmir3d.com/namespace/kashmir3d"
 xmlns:otm="urn:offline-terrain-map:gpx:1">
`;

/** XML's decimals have no exponent. */
const decimal = (value: number) =>
  value !== 0 && Math.abs(value) < 1e-6 ? value.toFixed(24) : String(value);

const wrap = (tag: string, markup: string) =>
  markup && `<${tag}>${markup}</${tag}>`;

const text = (tag: string, value = '') =>
  wrap(
    tag,
    value
      .replace(CONTROL_CHARACTERS, '')
      .replace(/[&<>\r]/g, character => `&#${character.charCodeAt(0)};`),
  );

const number = (tag: string, value?: number) =>
  value === undefined ? '' : wrap(tag, decimal(value));

const position = ({lat, lon}: LatLon) =>
  `lat="${decimal(lat)}" lon="${decimal(lon)}"`;

const measures = ({ele, time}: {ele?: number; time?: number}) =>
  number('ele', ele) +
  (time === undefined ? '' : wrap('time', formatTime(time)));

// Kashmir 3D shows `cmt`, and most other programs show `desc`.
const labels = ({name, note}: {name: string; note: string}) =>
  text('name', name) + text('cmt', note) + text('desc', note);

const ownExtension = ({item, extras}: Entry) =>
  text('otm:terrainMapItem', JSON.stringify({...extras, style: item.style}));

const lineStyle = (
  {color, width, isDashed}: ItemStyle,
  garminTag: string,
  garminLead = '',
) => {
  if (!color) return '';
  const garminColour = GARMIN_COLOURS[nearestGarminColour(color)].name;
  return (
    wrap(garminTag, garminLead + wrap('gpxx:DisplayColor', garminColour)) +
    wrap('kashmir3d:line_color', swapRedAndBlue(color.slice(1))) +
    number('kashmir3d:line_size', width && Math.ceil(width)) +
    number('kashmir3d:line_style', isDashed ? KASHMIR_DASHED : KASHMIR_SOLID)
  );
};

const lineHeading = (entry: Entry<Route | Track>) => {
  const {kind, style = {}} = entry.item;
  const look =
    kind === 'track'
      ? lineStyle(style, 'gpxx:TrackExtension')
      : lineStyle(
          style,
          'gpxx:RouteExtension',
          wrap('gpxx:IsAutoNamed', 'false'),
        );
  return labels(entry.item) + wrap('extensions', look + ownExtension(entry));
};

const waypoint = (entry: Entry<Point>) => {
  const {item} = entry;
  const body =
    measures(item) +
    labels(item) +
    text('sym', item.symbol) +
    wrap('extensions', ownExtension(entry));
  return `<wpt ${position(item)}>${body}</wpt>\n`;
};

const routePoint = ([point, ...bends]: RoutePoint[]) => {
  const shape = bends.map(bend => `<gpxx:rpt ${position(bend)}/>`).join('\n');
  const body =
    measures(point) +
    text('name', point.name) +
    wrap('extensions', wrap('gpxx:RoutePointExtension', shape));
  return `<rtept ${position(point)}>${body}</rtept>\n`;
};

const trackPoint = (point: TrackPoint) => {
  const extensions =
    wrap('gpxtpx:TrackPointExtension', number('gpxtpx:speed', point.speedMs)) +
    number('otm:terrainMapAccuracy', point.accuracyM);
  const body = measures(point) + wrap('extensions', extensions);
  return `<trkpt ${position(point)}>${body}</trkpt>\n`;
};

export const writeGpx = async ({folders, entries}: Arrangement, pace: Pace) => {
  const {points, routes, tracks, count} = withoutShapes(entries);
  const {write, writeEach, bytes} = createTextOutput(pace);
  let done = points.length;

  write(HEADER);
  await writeEach(points, waypoint);
  for (const route of routes) {
    write(`<rte>${lineHeading(route)}\n`);
    await writeEach(legsOf(route.item.points), routePoint);
    write('</rte>\n');
    await pace(++done / count);
  }
  for (const track of tracks) {
    write(`<trk>${lineHeading(track)}\n`);
    for (const segment of segmentsOf(track.item.points)) {
      write('<trkseg>\n');
      await writeEach(segment, trackPoint);
      write('</trkseg>\n');
    }
    write('</trk>\n');
    await pace(++done / count);
  }
  if (folders.length > 0) {
    const list = text('otm:terrainMapFolders', JSON.stringify(folders));
    write(`${wrap('extensions', list)}\n`);
  }
  write('</gpx>\n');
  return bytes();
};
