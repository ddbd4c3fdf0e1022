import {contourUniforms} from '@/model/contours/contourInk';
import {
  Mesh,
  type CellWindow,
  type ElevationService,
  type HeightGrid,
} from '@/model/elevation/types';
import {
  growWindow,
  windowAtZoom,
  windowOfTile,
} from '@/model/elevation/windows';
import {overlaps} from '@/model/geo/bounds';
import {
  ancestorAt,
  cellSizeM,
  TILE_CELLS,
  tileBounds,
} from '@/model/geo/mercator';
import type {TileId} from '@/model/geo/types';
import type {PaintOptions, TilePainter} from '@/model/pictures/types';
import {
  MARGIN_CELLS,
  PATCH_CELLS,
  type Ground,
  type ReliefView,
} from '@/model/relief/ground';
import {
  reliefPicture,
  withMap,
  type MapPart,
} from '@/model/relief/reliefPicture';
import type {TerrainLook} from '@/model/relief/types';

const MAX_ZOOM = 20;
const LAND_MESHES = Object.values(Mesh).filter(mesh => mesh > Mesh.sea);

/** `includes` runs natively, where a loop over the cells would not on Hermes. */
const hasLandIn = ({meshes}: HeightGrid) =>
  meshes[0] > Mesh.sea || LAND_MESHES.some(mesh => meshes.includes(mesh));

/** The whole patches of zoom `z` that hold a tile, with their margin. */
const groundWindow = (tile: TileId, z: number): CellWindow => {
  const patches = windowAtZoom(windowOfTile(tile), z - Math.log2(PATCH_CELLS));
  return growWindow(windowAtZoom(patches, z), MARGIN_CELLS);
};

/** Heights at one cell a pixel, or at the data's own zoom where that is coarser. */
const readHeights = async (
  elevation: ElevationService,
  tile: TileId,
  {scale, signal}: PaintOptions,
) => {
  const {z, x, y} = tile;
  const parts =
    scale === 1
      ? [tile]
      : [0, 1, 2, 3].map(i => ({
          z: z + 1,
          x: 2 * x + (i & 1),
          y: 2 * y + (i >> 1),
        }));
  const zooms = await Promise.all(
    parts.map(part => elevation.dataZoom(part, {signal})),
  );
  const read = (zoom: number) =>
    elevation.grid(groundWindow(tile, zoom), {signal});
  const grid = await read(Math.max(...zooms));
  // Shading a stand-in after it is enlarged would bring out its cells.
  return grid.dataZoom < grid.window.z
    ? {...(await read(grid.dataZoom)), state: grid.state}
    : grid;
};

const groundOf = ({packed, window}: HeightGrid): Ground => {
  const rowRad = (2 * Math.PI) / (TILE_CELLS * 2 ** window.z);
  return {
    packed,
    cellM: cellSizeM(0, window.z),
    northingRad: Math.PI - window.top * rowRad,
    rowRad,
  };
};

const viewOf = (
  tile: TileId,
  window: CellWindow,
  {scale}: PaintOptions,
): ReliefView => {
  const cells = TILE_CELLS * 2 ** (window.z - tile.z);
  const sidePx = TILE_CELLS * scale;
  return {
    left: tile.x * cells - window.left,
    top: tile.y * cells - window.top,
    cellsPerPx: cells / sidePx,
    widthPx: sidePx,
    heightPx: sidePx,
  };
};

const readMap = async (
  map: TilePainter | null,
  tile: TileId,
  options: PaintOptions,
): Promise<{part?: MapPart; isComplete: boolean}> => {
  if (
    !map ||
    tile.z < map.minZoom ||
    (map.bounds && !overlaps(map.bounds, tileBounds(tile)))
  ) {
    return {isComplete: true};
  }
  const source = ancestorAt(tile, Math.min(tile.z, map.maxZoom));
  const {picture, state} = await map.paint(source, options);
  const size = 2 ** (source.z - tile.z);
  const place = {
    left: tile.x * size - source.x,
    top: tile.y * size - source.y,
    size,
  };
  return {
    part: picture && state !== 'missing' ? {picture, ...place} : undefined,
    isComplete: state === 'complete',
  };
};

/** `map` is multiplied over the relief; where it has no tile the terrain draws alone. */
export const createTerrainPainter = (
  elevation: ElevationService,
  look: TerrainLook,
  map: TilePainter | null,
): TilePainter => ({
  id: JSON.stringify([
    'terrain',
    look.style,
    look.detail,
    look.lightTurnDeg ?? 0,
    look.contoursFromZoom,
    look.palette?.stops,
    look.palette?.isBanded,
    map?.id,
  ]),
  minZoom: 0,
  maxZoom: MAX_ZOOM,
  isOpaque: true,
  paint: async (tile, options) => {
    const [grid, over] = await Promise.all([
      readHeights(elevation, tile, options),
      readMap(map, tile, options),
    ]);
    const hasLand = hasLandIn(grid);
    const isSeaKnown =
      grid.state !== 'missing' || !grid.meshes.includes(Mesh.unknown);
    const hasContours =
      tile.z >= (look.contoursFromZoom ?? Infinity) && grid.state !== 'missing';
    const relief =
      hasLand || isSeaKnown || over.part
        ? reliefPicture(
            groundOf(grid),
            viewOf(tile, grid.window, options),
            look,
            {
              contours: hasContours
                ? contourUniforms(tile.z, options.scale)
                : undefined,
              hasLand,
              hasWater:
                grid.meshes.includes(Mesh.sea) ||
                grid.meshes.includes(Mesh.unknown),
              isSeaKnown,
            },
          )
        : null;
    const picture =
      relief && over.part ? withMap(relief, over.part, relief.width) : relief;

    // A stored map is never hatched for want of the heights under it.
    if (grid.state === 'missing' && !over.part) {
      return {picture, state: 'missing'};
    }
    const isComplete = grid.state === 'complete' && over.isComplete;
    return {picture, state: isComplete ? 'complete' : 'standIn'};
  },
});
