import type {Geometry, Position} from 'geojson';

import {UserError} from '@/model/errors/UserError';
import {badValue} from '@/model/formats/faults';
import {closeRing} from '@/model/formats/geojson/geometry';
import {checkPointCount} from '@/model/formats/limits';
import {
  checkLatitude,
  parseMeasure,
  parseNumber,
  parseTime,
  wrapLongitude,
} from '@/model/formats/values';
import type {XmlRule, XmlRules} from '@/model/formats/xml/readXml';

/** One geometry of a placemark. Only a `gx:Track` has times. */
export type KmlPart = {geometry: Geometry; times?: (number | undefined)[]};

const MAX_TUPLE_CHARACTERS = 1000;

const readPosition = (values: string[]): Position => {
  if (values.length < 2 || values.length > 3) {
    throw badValue('transfer.errors.kml_position', values.join(','));
  }
  const lon = wrapLongitude(parseNumber(values[0]));
  const lat = checkLatitude(parseNumber(values[1]));
  const ele = values[2] ? parseMeasure(values[2]) : undefined;
  return ele === undefined ? [lon, lat] : [lon, lat, ele];
};

/**
 * A height is above sea level only where the mode is absolute. Many programs
 * leave the mode out and still give real heights, but on the ground 0 is none.
 */
const settleHeights = (positions: Position[], mode: string) => {
  if (mode === 'absolute') return;
  const isRelative = mode.startsWith('relative');
  for (const position of positions) {
    if (isRelative || position[2] === 0) position.length = 2;
  }
};

/** Rules for each kind of geometry. `leaveOut` hears of a track's other lists. */
export const createGeometryRules = (leaveOut: (name: string) => void) => {
  let parts: KmlPart[] = [];
  let count = 0;
  let lines: Position[][];
  let times: (number | undefined)[];
  let unfinished = '';
  let [mode, groupMode] = ['', ''];

  const add = (position: Position) => {
    checkPointCount(++count);
    lines[lines.length - 1].push(position);
  };
  const readTuples = (piece: string) => {
    // People put blanks around commas, which Google Earth allows.
    const tuples = (unfinished + piece).replace(/\s*,\s*/g, ',').split(/\s+/);
    unfinished = tuples.pop()!;
    if (!unfinished && tuples.length > 0) unfinished = `${tuples.pop()} `;
    if (unfinished.length > MAX_TUPLE_CHARACTERS) {
      throw badValue('transfer.errors.kml_position', unfinished);
    }
    for (const tuple of tuples) if (tuple) add(readPosition(tuple.split(',')));
  };
  const coordinates: XmlRule = {
    open: () => lines.push([]),
    pieces: readTuples,
    close: () => {
      const last = unfinished.trim();
      unfinished = '';
      if (last) add(readPosition(last.split(',')));
    },
  };

  const rule = (children: XmlRules, build: () => KmlPart): XmlRule => ({
    open: () => ([lines, times, mode] = [[], [], groupMode]),
    children: {altitudeMode: {text: text => (mode = text)}, ...children},
    close: () => {
      lines = lines.filter(line => line.length > 0);
      for (const line of lines) settleHeights(line, mode);
      if (lines.length > 0) parts.push(build());
    },
  });
  const line = (): KmlPart => ({
    geometry: {type: 'LineString', coordinates: lines[0]},
  });
  const polygon = (): KmlPart => {
    lines.forEach(closeRing);
    return {geometry: {type: 'Polygon', coordinates: lines}};
  };
  const boundary = {children: {LinearRing: {children: {coordinates}}}};

  // An empty `coord` stands for a time at which there was no fix.
  let gaps = new Set<number>();
  const track = rule(
    {
      when: {text: text => checkPointCount(times.push(parseTime(text)))},
      ExtendedData: {
        children: {
          SchemaData: {
            children: {
              SimpleArrayData: {open: ({name = ''}) => leaveOut(name)},
            },
          },
        },
      },
      coord: {
        text: text => {
          lines[0] ??= [];
          if (text) add(readPosition(text.split(/[\s,]+/)));
          else gaps.add(lines[0].length + gaps.size);
        },
      },
    },
    () => {
      const kept = times.filter((_, at) => !gaps.has(at));
      if (times.length > 0 && kept.length !== lines[0].length) {
        throw new UserError('transfer.errors.kml_times');
      }
      return {...line(), times: kept};
    },
  );

  const rules: XmlRules = {
    Point: rule({coordinates}, () => ({
      geometry: {type: 'Point', coordinates: lines[0][0]},
    })),
    LineString: rule({coordinates}, line),
    LinearRing: rule({coordinates}, polygon),
    Polygon: rule(
      {outerBoundaryIs: boundary, innerBoundaryIs: boundary},
      polygon,
    ),
    Track: {
      ...track,
      open: attributes => {
        gaps = new Set();
        track.open?.(attributes);
      },
    },
  };
  rules.MultiGeometry = {children: rules};
  rules.MultiTrack = {
    children: {
      Track: rules.Track,
      altitudeMode: {text: text => (groupMode = text)},
    },
    close: () => (groupMode = ''),
  };
  return {
    rules,
    /** The parts read since the last call. */
    take: () => {
      const taken = parts;
      [parts, count] = [[], 0];
      return taken;
    },
  };
};
