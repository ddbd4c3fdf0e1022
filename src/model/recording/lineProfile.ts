import {forEachPaced} from '@/model/async/forEachPaced';
import type {Job} from '@/model/async/pacer';
import type {ElevationService} from '@/model/elevation/types';
import {wrapDegrees} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';
import {addToTally, createTally, type Climb} from '@/model/recording/climb';
import {firstBeyond} from '@/model/recording/firstBeyond';
import {createOdometer, type TrackStats} from '@/model/recording/trackStats';
import type {LinePoint} from '@/model/recording/types';
import type {Route, Track} from '@/model/records/types';

/** Sums run from the line's start. An unknown height or speed is NaN. */
export type ProfileSample = LatLon &
  Climb & {alongM: number; elapsedMs: number; eleM: number; speedMs: number};

export type LineProfile = {
  stats: TrackStats;
  samples: ProfileSample[];
  /** `missing`: the line has too few, and the terrain's are not all to be had. */
  heights: 'own' | 'terrain' | 'missing';
};

const MOST_SAMPLES = 500;
const SPARSE_STEP_M = 100;
const SPEED_SPAN_MS = 15_000;
const FINEST_SPACING_M = 10;
/** A tile of zoom 0 is this wide; about 30 samples share each tile that is read. */
const WORLD_M = 40_000_000;
const SAMPLES_PER_TILE = 30;
const FINEST_ZOOM = 14;
/** A line beside its true path dips into each gully by about this much. */
const TERRAIN_REVERSAL_M = 5;

const mix = (a: ProfileSample, b: ProfileSample, share: number) => {
  const part = (key: keyof ProfileSample) => a[key] + (b[key] - a[key]) * share;
  return {
    lat: part('lat'),
    lon: wrapDegrees(a.lon + wrapDegrees(b.lon - a.lon) * share),
    alongM: part('alongM'),
    elapsedMs: part('elapsedMs'),
    ascentM: part('ascentM'),
    descentM: part('descentM'),
    eleM: part('eleM'),
    speedMs: part('speedMs'),
  };
};

/** The sample at a distance or a time along a profile that is not empty. */
export const sampleAt = (
  samples: readonly ProfileSample[],
  key: 'alongM' | 'elapsedMs',
  value: number,
): ProfileSample => {
  const next = firstBeyond(samples, key, value);
  if (next === 0 || next === samples.length) {
    return samples[Math.max(next - 1, 0)];
  }
  const [a, b] = [samples[next - 1], samples[next]];
  return mix(a, b, (value - a[key]) / (b[key] - a[key]));
};

const withSpeeds = (samples: ProfileSample[]) =>
  samples.map(sample => {
    const [from, to] = [-SPEED_SPAN_MS, SPEED_SPAN_MS].map(offset =>
      sampleAt(samples, 'elapsedMs', sample.elapsedMs + offset),
    );
    const seconds = (to.elapsedMs - from.elapsedMs) / 1000;
    return {...sample, speedMs: (to.alongM - from.alongM) / (seconds || NaN)};
  });

/**
 * A line's heights can jump and stay there. The level at which most samples lie
 * is taken for the true one, and a sample with no height gets its neighbour's.
 */
const levelHeights = (samples: ProfileSample[], shiftsM: number[]) => {
  const shiftM = [...shiftsM].sort((a, b) => a - b)[shiftsM.length >> 1];
  let eleM = samples.find(sample => !Number.isNaN(sample.eleM))?.eleM ?? NaN;
  for (const sample of samples) {
    if (!Number.isNaN(sample.eleM)) eleM = sample.eleM;
    sample.eleM = eleM + shiftM;
  }
};

/** A route's times tell when its points were made, not when they were passed. */
export const pointsToMeasure = (line: Track | Route): readonly LinePoint[] =>
  line.kind === 'route' && line.points.some(({time}) => time !== undefined)
    ? line.points.map(({lat, lon, ele}) => ({lat, lon, ele}))
    : line.points;

/** The line's figures and a graph's worth of samples, from its own points alone. */
export const measureLine = async (
  points: readonly LinePoint[],
  job?: Job,
): Promise<LineProfile> => {
  const every = Math.ceil(points.length / MOST_SAMPLES);
  const samples: ProfileSample[] = [];
  let lineStart = 0;
  let shiftsM: number[] = [];
  let unsampled: LinePoint | undefined;
  let [count, withHeight, alongM, heightM, shiftedM] = [0, 0, 0, NaN, 0];

  const sample = ({lat, lon}: LinePoint) => {
    const {distanceM, durationMs, ascentM, descentM} = odometer.stats();
    alongM = Math.max(alongM, distanceM);
    samples.push({
      lat,
      lon,
      alongM,
      elapsedMs: durationMs,
      ascentM,
      descentM,
      eleM: heightM,
      speedMs: NaN,
    });
    shiftsM.push(shiftedM);
    unsampled = undefined;
  };
  const endLine = () => {
    if (unsampled) sample(unsampled);
    levelHeights(samples.slice(lineStart), shiftsM);
    lineStart = samples.length;
    shiftsM = [];
    heightM = NaN;
  };
  const odometer = createOdometer({
    onBreak: endLine,
    onPoint(point, eleM, shiftM) {
      if (eleM !== undefined) {
        withHeight++;
        heightM = eleM;
      }
      shiftedM = shiftM;
      if (count++ % every === 0 || samples.length === lineStart) sample(point);
      else unsampled = point;
    },
  });
  await forEachPaced(points, odometer.add, job);
  odometer.finish();
  endLine();

  const stats = odometer.stats();
  // Hills lie unseen between the points of a sparse plan.
  const isSparse =
    stats.durationMs === 0 && stats.distanceM > SPARSE_STEP_M * (count - 1);
  return {
    stats,
    samples: withSpeeds(samples),
    heights: withHeight > count / 2 && !isSparse ? 'own' : 'missing',
  };
};

/** Gives a line with no heights, or few, those of the ground, between its points too. */
export const withTerrainHeights = async (
  profile: LineProfile,
  elevation: Pick<ElevationService, 'sample'>,
  job?: Job,
): Promise<LineProfile> => {
  const {stats, samples: sparse} = profile;
  if (profile.heights !== 'missing' || sparse.length === 0) return profile;
  const spacingM = Math.max(FINEST_SPACING_M, stats.distanceM / MOST_SAMPLES);
  const dense = sparse.flatMap((sample, index) => {
    const next = sparse[index + 1] ?? sample;
    const length = Math.round((next.alongM - sample.alongM) / spacingM) || 1;
    return Array.from({length}, (_, part) => mix(sample, next, part / length));
  });
  const zoom = Math.round(Math.log2(WORLD_M / (spacingM * SAMPLES_PER_TILE)));
  const ground = await elevation.sample(dense, {
    ...job,
    maxZoom: Math.min(zoom, FINEST_ZOOM),
  });

  if (ground.some(({eleM}) => Number.isNaN(eleM))) return profile;

  const tally = createTally();
  const samples = dense.map((sample, index) => {
    const {eleM} = ground[index];
    addToTally(tally, eleM, TERRAIN_REVERSAL_M);
    return {...sample, ascentM: tally.ascentM, descentM: tally.descentM, eleM};
  });
  return {
    ...profile,
    stats: {...stats, ascentM: tally.ascentM, descentM: tally.descentM},
    samples,
    heights: 'terrain',
  };
};
