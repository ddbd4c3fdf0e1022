import type {Track, TrackPoint} from '@/model/records/types';
import type {HeldPoints} from '@/model/trip/types';
import {loadState, saveState} from '@/persistence/savedState';

// Points that a busy or failing database cannot take wait in the settings' file,
// in pages so that a fix costs the same however long that lasts.

const PAGE_POINTS = 100;
/** About eight hours of walking. */
const ROOM_BYTES = 2 ** 20;
const NOTHING_HELD = {trackId: '', count: 0};

const pageName = (page: number) => `unsavedPoints.${page}`;
const pagesOf = (count: number) =>
  Array.from({length: Math.ceil(count / PAGE_POINTS)}, (_, page) => page);
const loadHeld = () => loadState('unsavedPoints', NOTHING_HELD);

/** The file never shrinks, so once grown it takes points on a full disk too. */
const reserveRoom = () => {
  if (loadState('unsavedPoints.room', {isKept: false}).isKept) return;
  saveState('unsavedPoints.room', {filler: ' '.repeat(ROOM_BYTES)});
  saveState('unsavedPoints.room', {isKept: true});
};

const release = () => {
  const {count} = loadHeld();
  if (count === 0) return;
  saveState('unsavedPoints', NOTHING_HELD);
  for (const page of pagesOf(count)) saveState(pageName(page), {});
};

const hold = (trackId: string, points: readonly TrackPoint[]) => {
  const firstChanged = Math.floor(loadHeld().count / PAGE_POINTS);
  for (const page of pagesOf(points.length).slice(firstChanged)) {
    const from = page * PAGE_POINTS;
    saveState(pageName(page), {points: points.slice(from, from + PAGE_POINTS)});
  }
  saveState('unsavedPoints', {trackId, count: points.length});
};

const recover = (track: Track): TrackPoint[] => {
  const {trackId, count} = loadHeld();
  const held: TrackPoint[] = pagesOf(trackId === track.id ? count : 0).flatMap(
    page => loadState(pageName(page), {points: []}).points,
  );
  // The app may have died between their write and their release.
  const [first] = held;
  if (first && !track.points.some(({time}) => time === first.time)) return held;
  release();
  return [];
};

export const heldPoints: HeldPoints = {reserveRoom, hold, release, recover};
