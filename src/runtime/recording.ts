import {format} from 'date-fns/format';
import PQueue from 'p-queue';

import {UserError} from '@/model/errors/UserError';
import {
  createLiveLine,
  type LinePiece,
  type LiveLine,
} from '@/model/recording/liveLine';
import {createRecorder, type Recorder} from '@/model/recording/recorder';
import type {Fix} from '@/model/recording/types';
import {newItemBase} from '@/model/records/newItem';
import type {Track, TrackPoint} from '@/model/records/types';
import {
  holdPoints,
  recoverPoints,
  releasePoints,
  reserveRoomForPoints,
} from '@/persistence/unsavedPoints';
import {records} from '@/runtime/records';
import {newId} from '@/services/ids/newId';
import {store} from '@/store';
import {showRecording, type Recording} from '@/store/recordingSlice';
import {describeError} from '@/translations/describeError';
import {i18n} from '@/translations/i18n';

type Open = Pick<
  Recording,
  'trackId' | 'state' | 'isSimulated' | 'keptAt' | 'saveError'
> & {
  recorder: Recorder;
  line: LiveLine;
  /** Held while the database is busy or failing, and written with the next. */
  unsaved: TrackPoint[];
};

type Batch = {fixes: readonly Fix[]; receivedAt: number};

const NO_PIECES: LinePiece[] = [];

let open: Open | undefined;
let hasLooked = false;
/** Fixes that come during a write share the next, so a slow disk builds no backlog. */
let waiting:
  {batches: Batch[]; areSimulated: boolean; written: Promise<void>} | undefined;
const queue = new PQueue({concurrency: 1});

const show = () => {
  if (!open) return void store.dispatch(showRecording(null));
  const {recorder, trackId, state, isSimulated, keptAt, saveError} = open;
  const {distanceM, ascentM, durationMs} = recorder.stats();
  store.dispatch(
    showRecording({
      trackId,
      state,
      isSimulated,
      keptAt,
      saveError,
      distanceM,
      ascentM,
      durationMs,
    }),
  );
};

const save = async (it: Open, state: Track['state']) => {
  const {distanceM} = it.recorder.stats();
  // Finishing is a second write, and its failure must not store these twice.
  const next = state === 'done' ? it.state : state;
  await records.extendTrack(it.trackId, it.unsaved, {state: next, distanceM});
  it.unsaved = [];
  releasePoints();
  it.state = next;
  it.saveError = null;
  if (state === 'done') {
    await records.extendTrack(it.trackId, [], {state, distanceM});
  }
};

const saveOrHold = async (it: Open) => {
  if (!records.isChanging()) {
    await save(it, it.state).catch(error => {
      it.saveError = describeError(error);
    });
  }
  if (it.unsaved.length > 0) holdPoints(it.trackId, it.unsaved);
};

const take = async (track: Track) => {
  const unsaved = recoverPoints(track);
  const points = track.points.concat(unsaved);
  open = {
    trackId: track.id,
    state: track.state === 'paused' ? 'paused' : 'recording',
    isSimulated: !!track.isSimulated,
    keptAt: null,
    saveError: null,
    recorder: await createRecorder(points),
    line: createLiveLine(points),
    unsaved,
  };
  if (unsaved.length > 0) await saveOrHold(open);
};

const finish = async () => {
  if (!open) return undefined;
  await save(open, 'done');
  const {trackId, line} = open;
  open = undefined;
  show();
  if (line.count() > 0) return trackId;
  await records.apply({remove: [trackId]});
  return undefined;
};

/** Goes on with the newest open track. A simulation does not outlive the app. */
const findOpenTrack = async () => {
  const summaries = await records.list({kinds: ['track'], isOpen: true});
  for (const {id} of summaries) {
    const track = await records.get(id);
    if (track?.kind !== 'track') continue;
    await finish();
    await take(track);
    if (track.isSimulated) await finish();
  }
  hasLooked = true;
  show();
};

/** One at a time, and never before an open track has been looked for. */
const inTurn = <Result>(work: () => Promise<Result>) => {
  waiting = undefined;
  return queue.add(
    async () => {
      if (!hasLooked) await findOpenTrack();
      return work();
    },
    {throwOnTimeout: true},
  );
};

const keep = async (batches: Batch[], areSimulated: boolean) => {
  const it = open;
  if (it?.state !== 'recording' || it.isSimulated !== areSimulated) return;
  const kept = batches.flatMap(({fixes, receivedAt}) =>
    it.recorder.take(fixes, receivedAt),
  );
  if (kept.length === 0) return;
  for (const point of kept) it.unsaved.push(point);
  it.keptAt = Date.now();
  it.line.add(kept);
  await saveOrHold(it).finally(show);
};

const changeState = (state: Open['state']) =>
  inTurn(async () => {
    if (!open || open.state === state) return;
    await save(open, state);
    open.recorder.breakLine();
    open.keptAt = null;
    show();
  });

export const recording = {
  restore: () => inTurn(async () => {}),

  start: () =>
    inTurn(async () => {
      if (open) return;
      const {simulation, permission} = store.getState().position;
      if (!simulation && permission === 'denied') {
        throw new UserError('recording.position.off_message');
      }
      const now = Date.now();
      const name = i18n.t(
        simulation ? 'recording.simulation.track_name' : 'recording.track_name',
        {when: format(now, 'yyyy-MM-dd HH:mm')},
      );
      const track: Track = {
        ...newItemBase(newId(), name, now),
        ...(simulation && {isSimulated: true}),
        kind: 'track',
        state: 'recording',
        points: [],
      };
      await records.apply({items: [track]});
      await take(track);
      show();
      reserveRoomForPoints();
    }),

  pause: () => changeState('paused'),
  resume: () => changeState('recording'),

  /** Gives the saved track's id. One with no points is dropped. */
  stop: () => inTurn(finish),

  /** Resolves once the kept fixes are on disk. */
  addFixes: (fixes: readonly Fix[], areSimulated: boolean) => {
    const batch = {fixes, receivedAt: Date.now()};
    if (waiting?.areSimulated === areSimulated) {
      waiting.batches.push(batch);
      return waiting.written;
    }
    const batches = [batch];
    const written = inTurn(() => {
      if (waiting?.batches === batches) waiting = undefined;
      return keep(batches, areSimulated);
    });
    // In an idle queue the work has begun already.
    if (queue.size > 0) waiting = {batches, areSimulated, written};
    return written;
  },

  linePieces: (): LinePiece[] => open?.line.pieces() ?? NO_PIECES,
};
