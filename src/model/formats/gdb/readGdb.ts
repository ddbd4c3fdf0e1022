import {TextDecoder} from '@exodus/bytes/encoding.js';

import {UserError} from '@/model/errors/UserError';
import type {Collector, Draft} from '@/model/formats/collector';
import {faultAt} from '@/model/formats/faults';
import {GARMIN_COLOURS} from '@/model/formats/garminColours';
import {createCodePageProbe} from '@/model/formats/gdb/codePage';
import {
  fieldReader,
  type FieldReader,
  type TextReader,
} from '@/model/formats/gdb/fields';
import {ICONS, USER_CLASS} from '@/model/formats/gdb/layout';
import {openRecords} from '@/model/formats/gdb/openRecords';
import {checkPointCount} from '@/model/formats/limits';
import type {FileStream, LinePoint, Pace} from '@/model/formats/types';
import type {TrackPoint} from '@/model/records/types';

const SUBCLASS_BYTES = 22;
const POINTS_PER_STEP = 256;

type Waypoint = ReturnType<typeof readWaypoint>['point'];

const skipTexts = (fields: FieldReader, count: number) => {
  for (let left = count; left > 0; left--) fields.text();
};

const skipLinks = (fields: FieldReader, isV3: boolean) =>
  skipTexts(fields, isV3 ? fields.count() : 1);

const skipBox = (fields: FieldReader) => {
  if (fields.u8() !== 0) return;
  for (let corner = 0; corner < 2; corner++) {
    fields.skip(8);
    fields.measure();
  }
};

/** What a waypoint and a route's entry both begin with. */
const readIdentity = (fields: FieldReader) => {
  const name = fields.text();
  const isUsers = fields.i32() === USER_CLASS;
  fields.text(); // country
  fields.skip(SUBCLASS_BYTES);
  return {name, isUsers};
};

const readStyle = (fields: FieldReader) => {
  const color = GARMIN_COLOURS[fields.i32() - 1]?.hex;
  return color ? {color} : undefined;
};

const readWaypoint = (fields: FieldReader, isV3: boolean) => {
  const {name, isUsers} = readIdentity(fields);
  const place = fields.place();
  const ele = fields.measure();
  const note = fields.text();
  fields.measure(); // proximity
  fields.skip(8); // display, colour
  const icon = fields.i32();
  skipTexts(fields, 3); // city, state, facility
  fields.skip(1);
  fields.measure(); // depth
  let flag = 0;
  if (isV3) {
    fields.text(); // street
    fields.skip(5);
  } else {
    fields.skip(2);
    flag = fields.u8();
    fields.skip(flag ? 2 : 3);
  }
  fields.text(); // turn instruction
  skipLinks(fields, isV3);
  fields.skip(2); // categories
  fields.measure(); // temperature
  if (flag) fields.skip(1);
  const symbol = [...ICONS].find(([, number]) => number === icon)?.[0];
  const time = fields.time();
  return {isUsers, point: {name, note, ...place, ele, time, symbol}};
};

const readRoute = async (
  fields: FieldReader,
  isV3: boolean,
  waypoints: Map<string, Waypoint>,
  pace: () => Promise<void>,
): Promise<Draft> => {
  const name = fields.text();
  fields.skip(1);
  skipBox(fields);
  const points: LinePoint[] = [];
  for (let left = fields.count(); left > 0; left--) {
    const entry = readIdentity(fields).name;
    if (fields.u8() !== 0) fields.skip(isV3 ? 16 : 8);
    fields.skip(18);
    const leg = Array.from({length: fields.count()}, () => ({
      ...fields.place(),
      ele: fields.measure(),
    }));
    skipBox(fields);
    fields.skip(isV3 ? 10 : 8);

    const waypoint = waypoints.get(entry);
    const start = leg.length > 0 ? leg[0] : waypoint;
    if (!start) {
      throw new UserError('transfer.errors.gdb_waypoint', {value: entry});
    }
    const {lat, lon, ele = waypoint?.ele} = start;
    const {time, note, symbol} = waypoint ?? {};
    points.push({
      lat,
      lon,
      ele,
      name: entry,
      time,
      note: note || undefined,
      symbol,
    });
    // A leg's last vertex is the next entry.
    for (const bend of leg.slice(1, -1)) points.push({...bend, isShape: true});
    await pace();
  }
  skipLinks(fields, isV3);
  if (!isV3) return {kind: 'route', name, note: '', points};
  const style = readStyle(fields);
  if (fields.u8() === 1) fields.skip(64); // auto-routing
  return {kind: 'route', name, note: fields.text(), style, points};
};

const readTrack = async (
  fields: FieldReader,
  pace: () => Promise<void>,
): Promise<Draft> => {
  const name = fields.text();
  fields.skip(1); // shown on Garmin's own map
  const style = readStyle(fields);
  const points: TrackPoint[] = [];
  for (let left = fields.count(); left > 0; left--) {
    const {lat, lon} = fields.place();
    const ele = fields.measure();
    checkPointCount(
      points.push({lat, lon, segment: 0, ele, time: fields.time()}),
    );
    fields.measure(); // depth
    fields.measure(); // temperature
    if (left % POINTS_PER_STEP === 0) await pace();
  }
  return {kind: 'track', state: 'done', name, note: '', style, points};
};

const readRecords = async (
  {isV3, next, where}: Awaited<ReturnType<typeof openRecords>>,
  decoder: TextReader,
  add: (draft: Draft) => void,
  pace: (byte: number) => Promise<void>,
) => {
  const waypoints = new Map<string, Waypoint>();
  const step = () => pace(where.byte);
  try {
    for (
      let record = await next();
      record.type !== 'V';
      record = await next()
    ) {
      const fields = fieldReader(record.body, decoder);
      if (record.type === 'W') {
        const {isUsers, point} = readWaypoint(fields, isV3);
        waypoints.set(point.name, point);
        if (isUsers) add({kind: 'point', ...point});
      } else if (record.type === 'R') {
        add(await readRoute(fields, isV3, waypoints, step));
      } else if (record.type === 'T') add(await readTrack(fields, step));
      await step();
    }
  } catch (error) {
    throw faultAt(error, where);
  }
};

/** Reads the GDB of MapSource and BaseCamp, versions 2 and 3. */
export const readGdb = async (
  file: FileStream,
  collector: Collector,
  pace: Pace,
) => {
  const records = await openRecords(file);
  const probe = createCodePageProbe();
  if (!records.isV3) {
    await readRecords(
      await openRecords(file),
      probe,
      () => {},
      () => pace(),
    );
  }
  const decoder = new TextDecoder(records.isV3 ? 'utf-8' : probe.encoding());
  await readRecords(records, decoder, collector.add, at =>
    pace(at / file.size),
  );
};
