import {contourUniforms} from '@/model/contours/contourInk';
import {contourIntervalM} from '@/model/contours/levels';
import {
  Mesh,
  type CellWindow,
  type ElevationService,
  type HeightGrid,
  type HeightRequest,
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
  tileKey,
} from '@/model/geo/mercator';
import type {TileId} from '@/model/geo/types';
import type {
  PaintedTile,
  PaintOptions,
  Picture,
  TilePainter,
} from '@/model/pictures/types';
import {
  MARGIN_CELLS,
  PATCH_CELLS,
  type Ground,
  type ReliefView,
} from '@/model/relief/ground';
import type {KeepTile} from '@/model/relief/keepDrawnTiles';
import {
  reliefPicture,
  withMap,
  type MapPart,
} from '@/model/relief/reliefPicture';
import {reliefVersion} from '@/model/relief/specimens';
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
  scale: PaintOptions['scale'],
  request: HeightRequest,
): Promise<HeightGrid> => {
  const {z, x, y} = tile;
  const parts =
    scale === 1
      ? [tile]
      : [0, 1, 2, 3].map(i => ({
          z: z + 1,
          x: 2 * x + (i & 1),
          y: 2 * y + (i >> 1),
        }));
  const depths = await Promise.all(
    parts.map(part => elevation.dataZoom(part, request)),
  );
  const read = (zoom: number) =>
    elevation.grid(groundWindow(tile, zoom), request);
  const grid = await read(Math.max(...depths.map(({zoom}) => zoom)));
  const isStandIn =
    grid.state === 'complete' && depths.some(depth => depth.isStandIn);
  return {
    // Shading a stand-in after it is enlarged would bring out its cells.
    ...(grid.dataZoom < grid.window.z ? await read(grid.dataZoom) : grid),
    state: isStandIn ? 'standIn' : grid.state,
  };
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
): Promise<{part?: MapPart; isComplete: boolean; isProvisional?: boolean}> => {
  if (
    !map ||
    tile.z < map.minZoom ||
    (map.bounds && !overlaps(map.bounds, tileBounds(tile)))
  ) {
    return {isComplete: true};
  }
  const source = ancestorAt(tile, Math.min(tile.z, map.maxZoom));
  const {picture, state, isProvisional} = await map.paint(source, options);
  const size = 2 ** (source.z - tile.z);
  const place = {
    left: tile.x * size - source.x,
    top: tile.y * size - source.y,
    size,
  };
  return {
    part: picture && state !== 'missing' ? {picture, ...place} : undefined,
    isComplete: state === 'complete',
    isProvisional,
  };
};

const paintRelief = (
  grid: HeightGrid,
  tile: TileId,
  look: TerrainLook,
  options: PaintOptions,
): PaintedTile => {
  const {meshes, state} = grid;
  const hasLand = hasLandIn(grid);
  const hasUnknown = state === 'missing' && meshes.includes(Mesh.unknown);
  if (!hasLand && hasUnknown) return {picture: null, state};
  // Lines from an overview that stands in would mislead.
  const hasContours =
    tile.z >= (look.contoursFromZoom ?? Infinity) && state !== 'missing';
  const view = viewOf(tile, grid.window, options);
  const picture = reliefPicture(groundOf(grid), view, look, {
    contours: hasContours ? contourUniforms(tile.z, options.scale) : undefined,
    hasLand,
    hasWater: grid.hasHoles,
    isSeaKnown: !hasUnknown,
  });
  return {picture, state};
};

const PAPER: Picture = {
  kind: 'pixels',
  width: 1,
  height: 1,
  rgba: Uint8Array.of(230, 230, 232, 255),
};

const keepNothing: KeepTile = (_, paint) => paint();

/** `map` is multiplied over the relief; where it has no tile the terrain draws alone. */
export const createTerrainPainter = (
  elevation: ElevationService,
  look: TerrainLook,
  map: TilePainter | null,
  keep = keepNothing,
): TilePainter => {
  const {style, detail, palette, lightTurnDeg = 0, contoursFromZoom} = look;
  let version: string | undefined;

  const reliefOf = (tile: TileId, options: PaintOptions) => {
    const {scale, signal} = options;
    const lines =
      tile.z >= (contoursFromZoom ?? Infinity) ? contourIntervalM(tile.z) : 0;
    version ??= keep === keepNothing ? '' : reliefVersion(look);
    return keep(
      `${version}/${lines}/${scale}/${tileKey(tile)}`,
      async onFile => {
        const grid = await readHeights(elevation, tile, scale, {
          signal,
          onFile,
        });
        return paintRelief(grid, tile, look, options);
      },
    );
  };

  return {
    id: JSON.stringify([
      'terrain',
      style,
      detail,
      lightTurnDeg,
      contoursFromZoom,
      palette?.stops,
      palette?.isBanded,
      map?.id,
    ]),
    minZoom: 0,
    maxZoom: MAX_ZOOM,
    isOpaque: true,
    paint: async (tile, options) => {
      const [relief, {part, isComplete, isProvisional}] = await Promise.all([
        reliefOf(tile, options),
        readMap(map, tile, options),
      ]);
      // A stored map is never hatched for want of the heights under it.
      if (relief.state === 'missing' && !part) return relief;
      const sidePx = TILE_CELLS * options.scale;
      return {
        picture: part
          ? withMap(relief.picture ?? PAPER, part, sidePx)
          : relief.picture,
        state:
          relief.state === 'complete' && isComplete ? 'complete' : 'standIn',
        ...(isProvisional && {isProvisional}),
      };
    },
  };
};
