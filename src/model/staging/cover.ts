import {tileKey, wrapColumn} from '@/model/geo/mercator';
import {RADIANS} from '@/model/geo/sphere';
import type {TileId} from '@/model/geo/types';
import {
  EYE_DISTANCE,
  footprintOf,
  groundAt,
  worldSize,
  type Size,
  type WorldPoint,
} from '@/model/scene/camera';
import {tileZoomOf} from '@/model/scene/rasterScene';
import {makerOf} from '@/model/scene/style';
import type {Camera, TiledSource} from '@/model/scene/types';

type View = Camera & Size;

/** Lower ranks are wanted sooner. */
export type StagedTile = {tile: TileId; rank: number};

/** Screen points around the view that a pan can show before new tiles come. */
const MARGIN = 128;

/** For a convex, clockwise polygon. */
const touches = (polygon: WorldPoint[], x: number, y: number, side: number) =>
  polygon.some(([px]) => px >= x) &&
  polygon.some(([px]) => px <= x + side) &&
  polygon.some(([, py]) => py >= y) &&
  polygon.some(([, py]) => py <= y + side) &&
  polygon.every(([ax, ay], i) => {
    const [bx, by] = polygon[(i + 1) % polygon.length];
    const innermostX = by > ay ? x : x + side;
    const innermostY = bx > ax ? y + side : y;
    return (bx - ax) * (innermostY - ay) >= (by - ay) * (innermostX - ax);
  });

/** Tiles of every zoom under a polygon, as deep as `isSplit` goes. */
const descend = (
  polygon: WorldPoint[],
  isSplit: (tile: TileId) => boolean,
): TileId[] => {
  const visit = ({z, x, y}: TileId): TileId[] => {
    const side = 2 ** -z;
    if (!touches(polygon, x * side, y * side, side)) return [];
    const children = isSplit({z, x, y}) ? [0, 1, 2, 3] : [];
    return [
      {z, x: wrapColumn(x, z), y},
      ...children.flatMap(child =>
        visit({z: z + 1, x: 2 * x + (child & 1), y: 2 * y + (child >> 1)}),
      ),
    ];
  };
  return [-1, 0, 1].flatMap(x => visit({z: 0, x, y: 0}));
};

const levelTiles = (view: View, z: number, margin: number) => {
  const size = {
    width: view.width + 2 * margin,
    height: view.height + 2 * margin,
  };
  const polygon = footprintOf({...view, ...size, pitch: 0});
  return descend(polygon, tile => tile.z < z).filter(tile => tile.z === z);
};

/** Rings that grow coarser from the eye out to the horizon. */
const tiltedTiles = (
  view: View,
  finest: number,
  zoomOf: (zoom: number) => number,
) => {
  const reach = EYE_DISTANCE * view.height;
  const tilt = view.pitch * RADIANS;
  const [eyeX, eyeY] = groundAt(view, 0, -reach * Math.sin(tilt));
  // Ground below the centre's height is seen farther, and ground above nearer.
  const [farLeft, farRight, nearRight, nearLeft] = footprintOf({
    ...view,
    width: view.width + 2 * MARGIN,
  }).map(([x, y], corner): WorldPoint => {
    const stretch = corner < 2 ? 3 : 1;
    return [eyeX + (x - eyeX) * stretch, eyeY + (y - eyeY) * stretch];
  });
  const behind = [nearRight, nearLeft].map(([x, y]): WorldPoint => [
    x + eyeX - (nearRight[0] + nearLeft[0]) / 2,
    y + eyeY - (nearRight[1] + nearLeft[1]) / 2,
  ]);
  const near =
    tilt > Math.atan(0.5 / EYE_DISTANCE) ? behind : [nearRight, nearLeft];
  return descend([farLeft, farRight, ...near], ({z, x, y}) => {
    const gap = (eye: number, cell: number) =>
      Math.max(0, Math.abs(eye * 2 ** z - cell - 0.5) - 0.5) / 2 ** z;
    const away = Math.hypot(gap(eyeX, x), gap(eyeY, y)) * worldSize(view.zoom);
    const range = Math.hypot(away, reach * Math.cos(tilt));
    return z < Math.min(finest, zoomOf(view.zoom - Math.log2(range / reach)));
  });
};

/** The files that must exist for a view, since the engine never asks twice. */
export const coverOf = (view: View, source: TiledSource): StagedTile[] => {
  const {minZoom, maxZoom} = makerOf(source);
  // Vector tiles are twice as wide as pictures, and are never shown reduced.
  const zoomOf = source.type === 'vector' ? Math.floor : tileZoomOf;
  const z = Math.min(maxZoom, zoomOf(view.zoom));
  const batches: TileId[][] = [];
  if (view.pitch > 0 || source.type === 'raster-dem') {
    const tiles = tiltedTiles(view, Math.min(maxZoom, z + 1), zoomOf);
    for (let level = z - 6; level <= z + 1; level++) {
      batches.push(tiles.filter(tile => tile.z === level));
    }
  } else if (source.type === 'vector') {
    batches.push(
      levelTiles(view, z, 0),
      levelTiles(view, z, MARGIN),
      levelTiles(view, z - 2, MARGIN),
    );
  } else if (source.isViewOnly) {
    batches.push(levelTiles(view, z, 0));
  } else {
    batches.push(
      levelTiles(view, z - 3, 0),
      levelTiles(view, z, 0),
      levelTiles(view, z, MARGIN),
      levelTiles(view, z - 1, MARGIN),
      levelTiles(view, z - 3, 8 * MARGIN),
    );
  }
  const cover = new Map<string, StagedTile>();
  batches.forEach((tiles, rank) => {
    for (const tile of tiles) {
      const key = tileKey(tile);
      if (tile.z >= minZoom && !cover.has(key)) cover.set(key, {tile, rank});
    }
  });
  return [...cover.values()];
};
