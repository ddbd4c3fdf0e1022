import PQueue from 'p-queue';

import type {UserError} from '@/model/errors/UserError';
import {
  createLiveLine,
  type LinePiece,
  type LiveLine,
} from '@/model/recording/liveLine';
import {createRecorder, type Recorder} from '@/model/recording/recorder';
import {isAccurate, type Fix} from '@/model/recording/types';
import {newItemBase} from '@/model/records/newItem';
import type {Track, TrackPoint} from '@/model/records/types';
import {createGapMarker, type GapMarker} from '@/model/trip/gaps';
import type {Recording, SharedState} from '@/model/trip/state';
import type {TripPorts} from '@/model/trip/types';

type OpenTrack = Pick<
  Recording,
  'trackId' | 'state' | 'isSimulated' | 'keptAt' | 'saveError'
> & {
  recorder: Recorder;
  line: LiveLine;
  gaps: GapMarker;
  points: TrackPoint[];
  /** Held while the database is busy or failing, and written with the next. */
  unsaved: TrackPoint[];
};

type Batch = {fixes: readonly Fix[]; receivedAt: number};

const NO_PIECES: LinePiece[] = [];

const shownOf = (open: OpenTrack): Recording => {
  const {recorder, trackId, state, isSimulated, keptAt, saveError} = open;
  const {distanceM, ascentM, durationMs} = recorder.stats();
  return {
    trackId,
    state,
    isSimulated,
    keptAt,
    saveError,
    distanceM,
    ascentM,
    durationMs,
  };
};

/** Keeps the open track: each fix is on disk before anything shows it. */
export const createRecording = (ports: TripPorts, shared: SharedState) => {
  const {clock, records, heldPoints, words, log} = ports;
  const queue = new PQueue({concurrency: 1});
  let open: OpenTrack | undefined;
  let hasLooked = false;
  /** Fixes that come during a write share the next, so a slow disk builds no backlog. */
  let waiting:
    | {batches: Batch[]; areSimulated: boolean; written: Promise<void>}
    | undefined;

  const show = () => shared.change({recording: open ? shownOf(open) : null});

  const newTrack = (id: string, isSimulated: boolean): Track => {
    const now = clock.now();
    return {
      ...newItemBase(id, words.trackName(now, isSimulated), now),
      ...(isSimulated && {isSimulated}),
      kind: 'track',
      state: 'recording',
      points: [],
    };
  };

  /** Damage to the database can cost the track its row, but its points are all here. */
  const storeAgainIfGone = async (
    it: OpenTrack,
    state: Track['state'],
    error: unknown,
  ) => {
    if ((error as UserError).key !== 'common.errors.gone') throw error;
    const track = newTrack(it.trackId, it.isSimulated);
    await records.apply({items: [{...track, state, points: it.points}]});
  };

  const save = async (it: OpenTrack, state: Track['state']) => {
    const {distanceM} = it.recorder.stats();
    // Finishing is a second write, and its failure must not store these twice.
    const next = state === 'done' ? it.state : state;
    await records
      .extendTrack(it.trackId, it.unsaved, {state: next, distanceM})
      .catch(error => storeAgainIfGone(it, next, error));
    it.unsaved = [];
    heldPoints.release();
    it.state = next;
    it.saveError = null;
    if (state === 'done') {
      await records.extendTrack(it.trackId, [], {state, distanceM});
    }
  };

  const saveOrHold = async (it: OpenTrack) => {
    if (!records.isChanging()) {
      await save(it, it.state).catch(error => {
        if (!it.saveError) log.addError(error);
        it.saveError = words.describeError(error);
      });
    }
    if (it.unsaved.length > 0) heldPoints.hold(it.trackId, it.unsaved);
  };

  const take = async (track: Track) => {
    const unsaved = heldPoints.recover(track);
    const points = track.points.concat(unsaved);
    open = {
      trackId: track.id,
      state: track.state === 'paused' ? 'paused' : 'recording',
      isSimulated: !!track.isSimulated,
      keptAt: null,
      saveError: null,
      recorder: await createRecorder(points),
      line: createLiveLine(points),
      gaps: createGapMarker(
        gap => log.add({kind: 'gap', ...gap}),
        points.at(-1),
      ),
      points,
      unsaved,
    };
    open.gaps.suspect(open.state === 'paused' ? 'pause' : 'restart');
    if (unsaved.length > 0) await saveOrHold(open);
  };

  const finish = async () => {
    if (!open) return undefined;
    await save(open, 'done');
    const {trackId, points} = open;
    open = undefined;
    show();
    if (points.length > 0) return trackId;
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
    const kept = batches.flatMap(({fixes, receivedAt}) => {
      if (!fixes.some(isAccurate)) it.gaps.suspect('poorSignal');
      return it.recorder.take(fixes, receivedAt).map(it.gaps.mark);
    });
    if (kept.length === 0) return;
    for (const point of kept) {
      it.points.push(point);
      it.unsaved.push(point);
    }
    it.keptAt = clock.now();
    it.line.add(kept);
    await saveOrHold(it).finally(show);
  };

  const changeState = (state: OpenTrack['state']) =>
    inTurn(async () => {
      if (!open || open.state === state) return;
      await save(open, state);
      open.recorder.breakLine();
      open.gaps.suspect('pause');
      open.keptAt = null;
      show();
    });

  return {
    restore: () => inTurn(async () => {}),

    start: (isSimulated: boolean) =>
      inTurn(async () => {
        if (open) return;
        const track = newTrack(ports.newId(), isSimulated);
        await records.apply({items: [track]});
        await take(track);
        show();
        heldPoints.reserveRoom();
      }),

    noteLocationOff: () => open?.gaps.suspect('locationOff'),

    pause: () => changeState('paused'),
    resume: () => changeState('recording'),

    /** Gives the saved track's id. One with no points is dropped. */
    stop: () => inTurn(finish),

    /** Resolves once the kept fixes are on disk. */
    addFixes: (fixes: readonly Fix[], areSimulated: boolean) => {
      const batch = {fixes, receivedAt: clock.now()};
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

    /** Of the open track, or else of the saved one. */
    async pointsOf(id: string): Promise<readonly TrackPoint[] | undefined> {
      await inTurn(async () => {});
      if (open?.trackId === id) return open.points;
      const track = await records.get(id);
      return track?.kind === 'track' ? track.points : undefined;
    },

    linePieces: (): LinePiece[] => open?.line.pieces() ?? NO_PIECES,
  };
};

export type TripRecording = ReturnType<typeof createRecording>;
