import {utf8fromString} from '@exodus/bytes/utf8.js';

import type {Contents} from '@/model/formats/arrange';
import {nearestGarminColour} from '@/model/formats/garminColours';
import {fieldWriter, type FieldWriter} from '@/model/formats/gdb/fields';
import {
  DEFAULT_ICON,
  GDB_SIGNATURE,
  HELPER_CLASS,
  ICONS,
  USER_CLASS,
  VERSION_3,
} from '@/model/formats/gdb/layout';
import {legsOf} from '@/model/formats/legs';
import {checkItemSize} from '@/model/formats/limits';
import {uniqueNamer} from '@/model/formats/names';
import {
  CONTROL_CHARACTERS,
  inBatches,
  type Output,
} from '@/model/formats/output';
import type {LinePoint, Pace} from '@/model/formats/types';
import {eachOfKind} from '@/model/formats/withoutShapes';
import {boundsOf} from '@/model/geo/bounds';
import {segmentsOf} from '@/model/records/geometry';
import type {
  ItemStyle,
  Route,
  RoutePoint,
  Track,
  TrackPoint,
} from '@/model/records/types';

const repeat = (byte: number, count: number) => Array<number>(count).fill(byte);

const SUBCLASS = [...repeat(0, 4), ...repeat(255, 12), 0, 0, ...repeat(255, 4)];
const ENTRY_FILLER = [0, 3, 0, 0, 0, ...repeat(255, 4), ...repeat(0, 10)];
const ENTRY_END = [...repeat(255, 8), 0, 0];
const MAPSOURCE_6_5 = [605 % 256, 605 >> 8];

type Identity = {name: string; waypointClass: number};

const colourNumber = (style?: ItemStyle) =>
  style?.color ? nearestGarminColour(style.color) + 1 : 0;

const writeHeader = (out: FieldWriter) => {
  out.raw(utf8fromString(GDB_SIGNATURE));
  const endVersion = out.record('D');
  out.raw([VERSION_3, 0]);
  endVersion();
  // Readers expect the version, builder and build time of a MapSource.
  const endProgram = out.record('A');
  out.raw(MAPSOURCE_6_5);
  ['OfflineTerrainMap', 'Jan 06 2027', '12:00:00'].forEach(out.text);
  endProgram();
  out.text('MapSource');
};

const writeIdentity = (out: FieldWriter, {name, waypointClass}: Identity) => {
  out.text(name);
  out.i32(waypointClass);
  out.text(''); // country
  out.raw(SUBCLASS);
};

const writeWaypoint = (out: FieldWriter, id: Identity, point: LinePoint) => {
  const end = out.record('W');
  writeIdentity(out, id);
  out.place(point);
  out.measure(point.ele);
  out.text(point.note ?? '');
  out.measure(); // proximity
  out.i32(1); // show the name
  out.i32(0); // colour
  out.i32(ICONS.get(point.symbol ?? '') ?? DEFAULT_ICON);
  out.zeros(19); // address, depth, directions, links, categories, temperature
  out.time(point.time);
  out.zeros(6); // telephone, country, postcode
  end();
};

const writeBox = (out: FieldWriter, path: RoutePoint[]) => {
  out.raw([path.length > 0 ? 0 : 1]);
  if (path.length === 0) return;
  const {north, east, south, west} = boundsOf(path);
  out.place({lat: north, lon: east});
  out.measure();
  out.place({lat: south, lon: west});
  out.measure();
};

const writeRoute = async (
  out: FieldWriter,
  route: Route,
  legs: {id: Identity; points: RoutePoint[]}[],
  pace: Pace,
) => {
  const end = out.record('R');
  out.text(route.name);
  out.zeros(1); // not named automatically
  writeBox(out, route.points);
  out.i32(legs.length);
  for (const [at, {id, points}] of legs.entries()) {
    const path = legs[at + 1] ? [...points, legs[at + 1].points[0]] : [];
    writeIdentity(out, id);
    out.raw(ENTRY_FILLER);
    out.i32(path.length);
    for (const vertex of path) {
      out.place(vertex);
      out.measure(vertex.ele);
    }
    writeBox(out, path);
    out.raw(ENTRY_END);
    await pace();
  }
  out.i32(0); // links
  out.i32(colourNumber(route.style));
  out.zeros(1); // not routed automatically
  out.text(route.note);
  end();
};

const writeTrack = async (
  out: FieldWriter,
  track: Track,
  points: TrackPoint[],
  pace: Pace,
) => {
  const end = out.record('T');
  out.text(track.name);
  out.raw([track.isVisible ? 1 : 0]);
  out.i32(colourNumber(track.style));
  out.i32(points.length);
  await inBatches(points, pace, batch => {
    for (const point of batch) {
      out.place(point);
      out.measure(point.ele);
      out.time(point.time);
      out.zeros(2); // depth, temperature
    }
  });
  out.i32(0); // links
  end();
};

/** Points that agree in all of this are one waypoint. */
export const waypointKey = ({name, lat, lon, ele, time}: RoutePoint) =>
  [name, lat, lon, ele, time].join('\n');

/** Writes version 3, the first that holds Japanese. */
export const writeGdb = async (contents: Contents, file: Output) => {
  const {pace} = file;
  const out = fieldWriter();
  let count = 0;
  // A record starts with its length, so only whole records are handed on.
  const handOn = () => {
    const bytes = out.take();
    checkItemSize(bytes.length);
    file.put(bytes);
  };
  writeHeader(out);

  // Routes refer to waypoints by name, so a repeated name would move a point.
  const unique = uniqueNamer();
  const written = new Map<string, Identity>();
  const addWaypoint = (point: LinePoint, waypointClass: number) => {
    const name = point.name?.replace(CONTROL_CHARACTERS, '').trim();
    const id = {name: unique(name || 'WPT'), waypointClass};
    writeWaypoint(out, id, point);
    written.set(waypointKey(point), id);
    return id;
  };
  await eachOfKind(contents, 'point', pace, async ({item}) => {
    addWaypoint(item, USER_CLASS);
    count++;
    handOn();
  });

  const legsWithWaypoints = async (route: Route) => {
    const legs = [];
    for (const leg of legsOf(route.points)) {
      const id =
        written.get(waypointKey(leg[0])) ?? addWaypoint(leg[0], HELPER_CLASS);
      legs.push({id, points: leg});
      handOn();
      await pace();
    }
    return legs;
  };
  // Every waypoint comes before the first route.
  await eachOfKind(contents, 'route', pace, async ({item}) => {
    await legsWithWaypoints(item);
  });
  await eachOfKind(contents, 'route', pace, async ({item}) => {
    await writeRoute(out, item, await legsWithWaypoints(item), pace);
    count++;
    handOn();
  });

  await eachOfKind(contents, 'track', pace, async ({item}) => {
    // One track would join the segments with lines that were never walked.
    const segments = item.points.length > 0 ? segmentsOf(item.points) : [[]];
    for (const segment of segments) await writeTrack(out, item, segment, pace);
    count += segments.length;
    handOn();
  });

  const end = out.record('V');
  out.raw([0, 1]);
  end();
  handOn();
  return count;
};
