import {createPacer, type Job} from '@/model/async/pacer';
import {distanceM, wrapDegrees} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';
import type {TrackPoint} from '@/model/records/types';

/** 4 km/h, for a plan that has no times of its own. */
const WALKING_MS_A_METRE = 900;
const PHOTO_REACH_MS = 60_000;

type Place = LatLon & Partial<TrackPoint>;

/** At least two places, with times that never fall. */
export type Timeline = {
  places: Place[];
  times: number[];
  /** False where the times are those of an imagined walk, from 0. */
  isTimed: boolean;
  /** What playback leaves out of the breaks between segments, in order. */
  skips: {from: number; to: number}[];
};

export type TimedPhoto = {uri: string; takenAt?: number};
export type MatchedPhoto = Required<TimedPhoto> & {
  place: LatLon;
  elapsedMs: number;
};

/** A break keeps its two ends, where a photo can still match. */
const skipsOf = (places: Place[], times: number[]) => {
  const skips: Timeline['skips'] = [];
  for (let at = 1; at < places.length; at++) {
    if (places[at].segment === places[at - 1].segment) continue;
    const from = times[at - 1] + PHOTO_REACH_MS;
    const to = times[at] - PHOTO_REACH_MS;
    if (to > from) skips.push({from, to});
  }
  return skips;
};

export const timelineOf = async (
  points: readonly Place[],
  job?: Job,
): Promise<Timeline | undefined> => {
  if (points.length < 2) return;
  const pace = createPacer(job);
  const timed = points.filter(point => point.time !== undefined);
  const timeOf = (point: Place) => point.time ?? 0;
  if (timed.some((point, at) => at && timeOf(point) < timeOf(timed[at - 1]))) {
    timed.sort((a, b) => timeOf(a) - timeOf(b));
  }
  const stamps = timed.map(timeOf);
  if (stamps[stamps.length - 1] > stamps[0]) {
    const skips = skipsOf(timed, stamps);
    return {places: timed, times: stamps, isTimed: true, skips};
  }

  const times = [0];
  for (let at = 1; at < points.length; at++) {
    const [from, to] = [points[at - 1], points[at]];
    const stepM = from.segment === to.segment ? distanceM(from, to) : 0;
    times.push(times[at - 1] + stepM * WALKING_MS_A_METRE);
    if (at % 1000 === 0) await pace();
  }
  return {places: points.slice(), times, isTimed: false, skips: []};
};

export const spanOf = ({times}: Timeline) => ({
  from: times[0],
  to: times[times.length - 1],
});

/** The track's time once playback has run this long. */
export const timeAfter = ({times, skips}: Timeline, elapsedMs: number) =>
  skips.reduce(
    (time, {from, to}) => (time > from ? time + to - from : time),
    times[0] + elapsedMs,
  );

/** How long playback runs until a time that it does not skip. */
export const elapsedUntil = ({times, skips}: Timeline, time: number) =>
  skips.reduce(
    (elapsedMs, {from, to}) =>
      time >= to ? elapsedMs - (to - from) : elapsedMs,
    time - times[0],
  );

/** The index of the first place of the step that `time` falls in. */
const stepAt = ({times}: Timeline, time: number) => {
  let [low, high] = [0, times.length - 2];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (times[middle] <= time) low = middle;
    else high = middle - 1;
  }
  return low;
};

/** Between two segments it waits at the end of the first. */
export const placeAt = (timeline: Timeline, time: number) => {
  const step = stepAt(timeline, time);
  const [from, to] = timeline.places.slice(step, step + 2);
  const [start, end] = timeline.times.slice(step, step + 2);
  const isMoving = from.segment === to.segment && time > start;
  const share = time >= end ? 1 : isMoving ? (time - start) / (end - start) : 0;
  return {
    lat: from.lat + share * (to.lat - from.lat),
    lon: wrapDegrees(from.lon + share * wrapDegrees(to.lon - from.lon)),
    ele:
      from.ele === undefined || to.ele === undefined
        ? undefined
        : from.ele + share * (to.ele - from.ele),
  };
};

/** The library's photos, and the attached ones that were not picked from among them. */
export const withoutCopies = (
  library: TimedPhoto[],
  attached: TimedPhoto[],
) => {
  // EXIF, which times the copies, counts whole seconds.
  const secondOf = ({takenAt = NaN}: TimedPhoto) => Math.floor(takenAt / 1000);
  const seconds = new Set(library.map(secondOf));
  return library.concat(
    attached.filter(photo => !seconds.has(secondOf(photo))),
  );
};

/** Those taken during the track, at most 60 s from one of its points. */
export const matchPhotos = (timeline: Timeline, photos: TimedPhoto[]) => {
  const {from, to} = spanOf(timeline);
  return photos
    .flatMap(({uri, takenAt}): MatchedPhoto[] => {
      if (!timeline.isTimed || takenAt === undefined) return [];
      if (takenAt < from || takenAt > to) return [];
      const step = stepAt(timeline, takenAt);
      const isNear = timeline.times
        .slice(step, step + 2)
        .some(time => Math.abs(time - takenAt) <= PHOTO_REACH_MS);
      if (!isNear) return [];
      const elapsedMs = elapsedUntil(timeline, takenAt);
      return [{uri, takenAt, elapsedMs, place: placeAt(timeline, takenAt)}];
    })
    .sort((a, b) => a.takenAt - b.takenAt);
};

/** How many were taken during the track, but while it was paused or had no fix. */
export const countInPauses = (timeline: Timeline, photos: TimedPhoto[]) => {
  const {from, to} = spanOf(timeline);
  const during = photos.filter(
    ({takenAt = NaN}) => timeline.isTimed && takenAt >= from && takenAt <= to,
  );
  return during.length - matchPhotos(timeline, during).length;
};

const SHOWN_ON_SCREEN_MS = 4000;
const SHOWN_ON_TRACK_MS = 60_000;
const SHOWN_AT_ONCE = 3;

/** A photo appears at its time, and stays long enough to be seen at any speed. */
export const photosAt = (
  photos: MatchedPhoto[],
  elapsedMs: number,
  speed: number,
) => {
  const stayMs = Math.max(SHOWN_ON_TRACK_MS, SHOWN_ON_SCREEN_MS * speed);
  return photos
    .filter(({elapsedMs: at}) => at <= elapsedMs && elapsedMs - at <= stayMs)
    .slice(-SHOWN_AT_ONCE);
};
