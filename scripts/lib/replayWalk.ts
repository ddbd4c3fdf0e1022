import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';

import {Mesh} from '@/model/elevation/types';
import {UserError} from '@/model/errors/UserError';
import {importItems} from '@/model/formats/importItems';
import type {GuidanceEvent} from '@/model/guidance/types';
import {
  measureLine,
  pointsToMeasure,
  withTerrainHeights,
} from '@/model/recording/lineProfile';
import type {Fix} from '@/model/recording/types';
import type {Item, Route, Track} from '@/model/records/types';
import {createTrip} from '@/model/trip/trip';
import type {ReceiverEvents, TripPorts} from '@/model/trip/types';
import {createReplayClock} from '@scripts/lib/replayClock';
import {createReplayRecords} from '@scripts/lib/replayRecords';

const THRESHOLD_M = 50;

const OFFLINE: TripPorts['elevation'] = {
  sample: async places =>
    places.map(() => ({eleM: NaN, mesh: Mesh.unknown, spacingM: NaN})),
};

export const readFixes = (path: string): Fix[] => {
  const [header, ...rows] = readFileSync(path, 'utf8').trim().split(/\r?\n/);
  const columns = header.split(',').map(name => name.trim());
  return rows.map((row, index) => {
    const cells = row.split(',');
    const text = (name: string) => cells[columns.indexOf(name)]?.trim();
    const number = (name: string) => (text(name) ? +text(name) : undefined);
    const fix = {
      time: Date.parse(text('time')),
      lat: number('lat') ?? NaN,
      lon: number('lon') ?? NaN,
      ele: number('ele'),
      accuracyM: number('accuracyM') ?? NaN,
      speedMs: number('speedMs'),
    };
    if (Object.values(fix).some(Number.isNaN)) {
      throw new Error(`${path}, line ${index + 2}, is no fix`);
    }
    return fix;
  });
};

export const readItems = (path: string) =>
  importItems(
    {name: path, bytes: readFileSync(path)},
    {folderId: null, newId: randomUUID, now: Date.now()},
  );

/** The first track or route that has points. */
export const firstLine = (items: readonly Item[]) => {
  const line = items.find(
    (item): item is Track | Route =>
      (item.kind === 'track' || item.kind === 'route') &&
      item.points.length > 0,
  );
  if (!line) throw new UserError('guidance.errors.empty');
  return line;
};

/** What the line's screen shows with no heights stored. */
export const offlineFigures = async (line: Track | Route) => {
  const {stats, heights} = await withTerrainHeights(
    await measureLine(pointsToMeasure(line)),
    OFFLINE,
  );
  return heights === 'missing'
    ? {...stats, ascentM: null, descentM: null}
    : stats;
};

/** Records the fixes one by one on the app's own trip, which follows the first line of `plan`. */
export const replayWalk = async (fixes: readonly Fix[], plan?: Item[]) => {
  const {clock, advanceTo} = createReplayClock(fixes[0]?.time ?? 0);
  const events: (GuidanceEvent & {fix: number})[] = [];
  const remainingM: number[] = [];
  const errors: unknown[] = [];
  let receiver: ReceiverEvents | undefined;
  const ignore = async () => {};

  const trip = createTrip({
    clock,
    receiver: {
      listen: listener => void (receiver = listener),
      readAccess: async () => ({
        permission: 'always',
        isPrecise: true,
        hasGps: true,
      }),
      ask: ignore,
      use: ignore,
    },
    records: createReplayRecords(plan ?? []),
    elevation: OFFLINE,
    mapPlacesAlong: async () => [],
    router: {findLeg: async () => ({kind: 'notStored'})},
    heldPoints: {
      reserveRoom: ignore,
      hold: ignore,
      release: ignore,
      recover: () => [],
    },
    savedNavigation: {load: () => ({}), save: ignore},
    newId: randomUUID,
    offTrackThresholdM: () => THRESHOLD_M,
    words: {
      trackName: () => 'Replay',
      wayBackName: () => '',
      describeError: String,
    },
    announcer: {
      announce: async news => {
        events.push(...news.map(event => ({fix: remainingM.length, ...event})));
      },
      warnOfNoSignal: ignore,
    },
    log: {add: ignore, addError: ignore},
    onNotice: ignore,
    onError: error => errors.push(error),
  });

  await trip.open();
  await trip.startRecording();
  if (plan) await trip.navigate(firstLine(plan).id);
  for (const fix of fixes) {
    await advanceTo(fix.time);
    await receiver?.onFixes([fix]);
    remainingM.push(trip.state().guidance?.remainingM ?? 0);
  }
  if (errors.length > 0) throw errors[0];
  const {
    distanceM = 0,
    ascentM = 0,
    durationMs = 0,
  } = trip.state().recording ?? {};
  return {distanceM, ascentM, durationMs, ...(plan && {remainingM, events})};
};
