import {ancestorAt} from '@/model/geo/mercator';
import type {TileId} from '@/model/geo/types';
import type {PaintedTile, TilePainter} from '@/model/pictures/types';
import type {TileSet, TileSource} from '@/model/tiles/types';

export type FallbackPorts = {
  source: TileSource;
  /** Whether a download holds any of the tile's ground. */
  isStored: (tile: TileId) => boolean;
  hasSignal: () => boolean;
  /** Told of each tile painted, so that the map can say what it has left out. */
  report: (setId: string, tile: TileId, isLeftOut: boolean) => void;
};

const NOTHING: PaintedTile = {picture: null, state: 'standIn'};

/**
 * Keeps a map that is not stored from hatching a download. A base gives way to
 * `substitute`, and an overlay, which has none, is left out.
 */
export const withFallback = (
  {source, isStored, hasSignal, report}: FallbackPorts,
  set: TileSet,
  painter: TilePainter,
  substitute?: TilePainter,
): TilePainter => {
  // With a signal, the hatch still marks where a base map has nothing.
  const isOutOfReach = async (tile: TileId) => {
    if (!hasSignal()) return true;
    const file = ancestorAt(tile, Math.min(tile.z, set.maxZoom));
    const {status} = await source.get(set, file, {storedOnly: true});
    return status === 'unreachable';
  };

  return {
    ...painter,
    id: [painter.id, substitute?.id].join(' or '),
    paint: async (tile, options) => {
      const own = await painter.paint(tile, options);
      const mayGiveWay =
        own.state === 'missing' && isStored(tile) && (await isOutOfReach(tile));
      const other = mayGiveWay
        ? ((await substitute?.paint(tile, options)) ?? NOTHING)
        : own;
      const isLeftOut = mayGiveWay && other.state !== 'missing';
      report(set.id, tile, isLeftOut);
      return isLeftOut ? {picture: other.picture, state: 'standIn'} : own;
    },
  };
};

/** A map drawn into the terrain never hatches it, so its gaps are only reported. */
export const withGapReports = (
  {isStored, hasSignal, report}: FallbackPorts,
  set: TileSet,
  painter: TilePainter,
): TilePainter => ({
  ...painter,
  paint: async (tile, options) => {
    const own = await painter.paint(tile, options);
    const isGap =
      !own.picture && own.state !== 'complete' && !own.isProvisional;
    report(set.id, tile, isGap && !hasSignal() && isStored(tile));
    return own;
  },
});
