import type {Track, TrackPoint} from '@/model/records/types';
import {loadState, saveState} from '@/persistence/savedState';

// Points that the database refused wait in the settings' file, in pages so that
// a fix costs the same however long the fault lasts.

const PAGE_POINTS = 100;
/** About eight hours of walking. */
const ROOM_BYTES = 2 ** 20;
const NOTHING_HELD = {trackId: '', first: 0, count: 0};

const pageName = (page: number) => `unsavedPoints.${page}`;
const pagesOf = (count: number) =>
  Array.from({length: Math.ceil(count / PAGE_POINTS)}, (_, page) => page);
const loadHeld = () => loadState('unsavedPoints', NOTHING_HELD);

/** The file never shrinks, so once grown it takes points on a full disk too. */
export const reserveRoomForPoints = () => {
  if (loadState('unsavedPoints.room', {isKept: false}).isKept) return;
  saveState('unsavedPoints.room', {filler: ' '.repeat(ROOM_BYTES)});
  saveState('unsavedPoints.room', {isKept: true});
};

/** `points` only grows between releases, and follows the track's `first` stored ones. */
export const holdPoints = (
  trackId: string,
  first: number,
  points: readonly TrackPoint[],
) => {
  const held = loadHeld();
  const count =
    held.trackId === trackId && held.first === first ? held.count : 0;
  const changed = pagesOf(points.length).slice(Math.floor(count / PAGE_POINTS));
  for (const page of changed) {
    const from = page * PAGE_POINTS;
    saveState(pageName(page), {points: points.slice(from, from + PAGE_POINTS)});
  }
  saveState('unsavedPoints', {trackId, first, count: points.length});
};

/** Those that the track lacks: the app may die between a write and the release. */
export const heldPoints = (track: Track): TrackPoint[] => {
  const {trackId, first, count} = loadHeld();
  if (trackId !== track.id || first !== track.points.length) return [];
  return pagesOf(count).flatMap(
    page => loadState(pageName(page), {points: []}).points,
  );
};

export const releasePoints = () => {
  const {count} = loadHeld();
  if (count === 0) return;
  saveState('unsavedPoints', NOTHING_HELD);
  for (const page of pagesOf(count)) saveState(pageName(page), {});
};
