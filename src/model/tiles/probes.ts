import {sourcesIn} from '@/model/elevation/sources';
import {JAPAN} from '@/model/geo/japan';
import type {TileId} from '@/model/geo/types';
import {CATALOGUE} from '@/model/layers/catalogue';
import {hostOf} from '@/model/tiles/address';
import type {TileNeed, TileSet} from '@/model/tiles/types';

const PROBES: Record<string, TileId | undefined> = {
  dem5a_png: {z: 11, x: 1811, y: 809},
  dem_png: {z: 8, x: 229, y: 94},
  mapterhorn: {z: 5, x: 16, y: 11},
  openfreemap: {z: 7, x: 68, y: 45},
};

/** A tile that the set is known to have. */
export const probeOf = (set: TileSet) => set.probe ?? PROBES[set.id];

/** The tiles that a set's host is known to have, of any set. */
export const hostProbes = ({tileUrlTemplate}: TileSet): TileNeed[] =>
  [...sourcesIn(JAPAN).map(({set}) => set), ...CATALOGUE]
    .filter(set => hostOf(set.tileUrlTemplate) === hostOf(tileUrlTemplate))
    .flatMap(set => {
      const tile = probeOf(set);
      return tile ? [{set, tile}] : [];
    });
