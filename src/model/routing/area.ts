import {createPacer} from '@/model/async/pacer';
import {
  latOfMercator,
  lonOfMercator,
  mercatorX,
  mercatorY,
} from '@/model/geo/mercator';
import {wrapDegrees} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';
import type {Network} from '@/model/routing/network';
import {
  unitMOf,
  type HeightAt,
  type NetworkTiles,
} from '@/model/routing/networkTiles';
import {footOn, type Node} from '@/model/routing/segments';
import {EXTENT, WAY_ZOOM} from '@/model/routing/ways';
import type {TileRequest} from '@/model/tiles/types';

const WORLD = EXTENT * 2 ** WAY_ZOOM;
const NODES_PER_PAUSE = 1024;

/** In tile units from the world's north-west. It runs on past the antimeridian. */
export type WorldPoint = {x: number; y: number};

export const worldPointOf = ({lat, lon}: LatLon, near = lon): WorldPoint => ({
  x: mercatorX(near + wrapDegrees(lon - near)) * WORLD,
  y: mercatorY(lat) * WORLD,
});

const rounded = (degrees: number) => Math.round(degrees * 1e6) / 1e6;

export const placeOfWorld = ({x, y}: WorldPoint): LatLon => ({
  lat: rounded(latOfMercator(y / WORLD)),
  lon: rounded(wrapDegrees(lonOfMercator(x / WORLD))),
});

/** A tile's network, placed in the world. */
export type AreaTile = Network & {
  left: number;
  top: number;
  unitM: number;
  heightAt?: HeightAt;
};

/** The place on a link that is nearest to somewhere. */
export type Foot = WorldPoint & {
  tile: AreaTile;
  from: Node;
  to: Node;
  offM: number;
};

/** The tiles that one search has read. */
export const createArea = (
  source: NetworkTiles,
  wantsHeights: boolean,
  request: TileRequest,
) => {
  const opened = new Map<string, AreaTile | undefined>();
  const pace = createPacer(request);

  const tileAt = async (column: number, row: number) => {
    const key = `${column}/${row}`;
    if (opened.has(key)) return opened.get(key);
    const network = await source.networkAt(column, row, request);
    const hasWays = wantsHeights && !!network?.nodes.length;
    const tile = network && {
      ...network,
      left: column * EXTENT,
      top: row * EXTENT,
      unitM: unitMOf(row),
      heightAt: hasWays
        ? await source.heightsAt(column, row, request)
        : undefined,
    };
    opened.set(key, tile);
    return tile;
  };

  const addFeet = async (
    tile: AreaTile,
    at: WorldPoint,
    reachM: number,
    feet: Foot[],
  ) => {
    const {nodes, left, top, unitM} = tile;
    const [x, y] = [at.x - left, at.y - top];
    const reach = reachM / unitM;
    const look = (from: Node) => {
      for (let each = 0; each < from.links.length; each++) {
        const {to} = from.links[each];
        const isAside =
          (from.x < x - reach && to.x < x - reach) ||
          (from.x > x + reach && to.x > x + reach);
        if (to.index < from.index || isAside) continue;
        const {share, off} = footOn(from, to, x, y);
        if (off > reach) continue;
        feet.push({
          x: left + from.x + (to.x - from.x) * share,
          y: top + from.y + (to.y - from.y) * share,
          tile,
          from,
          to,
          offM: off * unitM,
        });
      }
    };
    for (let first = 0; first < nodes.length; first += NODES_PER_PAUSE) {
      nodes.slice(first, first + NODES_PER_PAUSE).forEach(look);
      await pace();
    }
  };

  return {
    tileAt,
    pace,
    tileCount: () => opened.size,
    lacksTiles: () => [...opened.values()].includes(undefined),

    /** On each link within reach, nearest first. */
    async feetNear(at: WorldPoint, reachM: number) {
      const reach = reachM / unitMOf(Math.floor(at.y / EXTENT));
      const span = (units: number) =>
        new Set(
          [-reach, 0, reach].map(step => Math.floor((units + step) / EXTENT)),
        );
      const feet: Foot[] = [];
      for (const row of span(at.y)) {
        for (const column of span(at.x)) {
          const tile = await tileAt(column, row);
          if (tile) await addFeet(tile, at, reachM, feet);
        }
      }
      return feet.sort((a, b) => a.offM - b.offM);
    },
  };
};

export type Area = ReturnType<typeof createArea>;
