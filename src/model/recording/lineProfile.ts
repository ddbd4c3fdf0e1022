import {forEachPaced} from '@/model/async/forEachPaced';
import type {Job} from '@/model/async/pacer';
import type {ElevationService} from '@/model/elevation/types';
import {wrapDegrees} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';
import {createClimbMeter, type Climb} from '@/model/recording/climb';
import {firstBeyond} from '@/model/recording/firstBeyond';
import {EXACT_STEP} from '@/model/recording/motion';
import {
  createOdometer,
  type LinePoint,
  type TrackStats,
} from '@/model/recording/trackStats';

/** Sums run from the line's start. An unknown height or speed is NaN. */
export type ProfileSample = LatLon &
  Climb & {alongM: number; elapsedMs: number; eleM: number; speedMs: number};

export type LineProfile = {
  stats: TrackStats;
  samples: ProfileSample[];
  /** `missing`: the line has none, and the terrain's are not all to be had. */
  heights: 'own' | 'terrain' | 'missing';
  /** A plan whose points are so far apart that hills lie unseen between them. */
  isSparse: boolean;
};

const MOST_SAMPLES = 500;
const SPARSE_STEP_M = 100;
const SPEED_SPAN_MS = 15_000;
const FINEST_SPACING_M = 10;
/** A tile of zoom 0 is this wide; about 30 samples share each tile that is read. */
const WORLD_M = 40_000_000;
const SAMPLES_PER_TILE = 30;
const FINEST_ZOOM = 14;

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

/** The line's figures and a graph's worth of samples, from its own points alone. */
export const measureLine = async (
  points: readonly LinePoint[],
  job?: Job,
): Promise<LineProfile> => {
  const odometer = createOdometer();
  const every = Math.ceil(points.length / MOST_SAMPLES);
  const samples: ProfileSample[] = [];
  let withHeight = 0;
  let alongM = 0;
  const visit = (point: LinePoint, index: number) => {
    odometer.add(point);
    // Some programs write 0 for every height that they lack.
    if (point.ele) withHeight++;
    const isInner =
      index < points.length - 1 &&
      points[index + 1].segment === point.segment &&
      points[index - 1]?.segment === point.segment;
    if (isInner && index % every !== 0) return;
    const {distanceM, durationMs, ascentM, descentM} = odometer.stats();
    alongM = Math.max(alongM, distanceM);
    samples.push({
      lat: point.lat,
      lon: point.lon,
      alongM,
      elapsedMs: durationMs,
      ascentM,
      descentM,
      eleM: point.ele ?? NaN,
      speedMs: NaN,
    });
  };
  await forEachPaced(points, visit, job);
  const stats = odometer.stats();
  return {
    stats,
    isSparse:
      stats.durationMs === 0 &&
      stats.distanceM > SPARSE_STEP_M * (points.length - 1),
    samples: withSpeeds(samples),
    heights: withHeight > points.length / 2 ? 'own' : 'missing',
  };
};

const wantsTerrain = ({heights, isSparse}: LineProfile) =>
  heights === 'missing' || (heights === 'own' && isSparse);

/** Gives a line with no heights, or few, those of the ground, between its points too. */
export const withTerrainHeights = async (
  profile: LineProfile,
  elevation: Pick<ElevationService, 'sample'>,
  job?: Job,
): Promise<LineProfile> => {
  const {stats, samples: sparse} = profile;
  if (!wantsTerrain(profile) || sparse.length === 0) return profile;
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

  const climb = createClimbMeter();
  const samples = dense.map((sample, index) => {
    const {eleM} = ground[index];
    climb.add(eleM, EXACT_STEP);
    return {...sample, ...climb.total(), eleM};
  });
  return {
    ...profile,
    stats: {...stats, ...climb.total()},
    samples,
    heights: 'terrain',
  };
};
