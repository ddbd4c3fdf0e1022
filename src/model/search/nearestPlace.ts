import {isCancellation} from '@/model/async/cancellation';
import type {Job} from '@/model/async/pacer';
import {bearingDeg, distanceM} from '@/model/geo/sphere';
import type {LatLon, TileId} from '@/model/geo/types';
import {OPEN_FREE_MAP} from '@/model/landmarks/sources';
import {readTilePlaces, type TilePlace} from '@/model/search/tilePlaces';
import type {FeatureKind, Place} from '@/model/search/types';
import {tilesAround} from '@/model/sight/tilesAround';
import type {TileSource} from '@/model/tiles/types';

/** Each ring is read only when the one before holds nothing. */
const RINGS = [
  {z: 14, radiusM: 1_500},
  {z: 11, radiusM: 10_000},
  {z: 9, radiusM: 40_000},
];

/** What a rescuer would find on any map: not a shop, a sign or a long river. */
const LANDMARKS: FeatureKind[] = [
  'peak',
  'saddle',
  'hut',
  'camp',
  'station',
  'lift',
  'castle',
  'lake',
  'city',
  'town',
  'village',
  'locality',
];

/** None where the tile is not stored, or is damaged. */
export const storedPlacesIn = async (
  tiles: TileSource,
  tile: TileId,
  job?: Job,
): Promise<TilePlace[]> => {
  const stored = await tiles.get(OPEN_FREE_MAP, tile, {
    signal: job?.signal,
    storedOnly: true,
  });
  if (stored.status !== 'found') return [];
  return readTilePlaces(stored.bytes, tile, job).catch(error =>
    isCancellation(error) ? Promise.reject(error) : [],
  );
};

/** The named features within a circle in the stored tiles of one zoom, nearest first. */
export const storedPlacesAround = async (
  tiles: TileSource,
  centre: LatLon,
  {z, radiusM}: {z: number; radiusM: number},
  job?: Job,
) => {
  const found: {place: TilePlace; awayM: number}[] = [];
  for (const tile of tilesAround(centre, radiusM, z)) {
    for (const place of await storedPlacesIn(tiles, tile, job)) {
      const awayM = distanceM(centre, place);
      if (awayM <= radiusM) found.push({place, awayM});
    }
  }
  return found.sort((a, b) => a.awayM - b.awayM).map(({place}) => place);
};

/** A position, told as so far and in such a direction from a place. */
export type Whereabouts = {place: Place; distanceM: number; bearingDeg: number};

/** The nearest summit, hut, station or settlement. It never waits on the network. */
export const nearestPlace = async (
  tiles: TileSource,
  position: LatLon,
  job?: Job,
): Promise<Whereabouts | undefined> => {
  for (const ring of RINGS) {
    const places = await storedPlacesAround(tiles, position, ring, job);
    const place = places.find(
      ({kind, isLine}) => !isLine && LANDMARKS.includes(kind),
    );
    if (place) {
      return {
        place,
        distanceM: distanceM(place, position),
        bearingDeg: bearingDeg(place, position),
      };
    }
  }
};
