import {throwIfCancelled} from '@/model/async/cancellation';
import {overlaps} from '@/model/geo/bounds';
import {TILE_CELLS, tileBounds} from '@/model/geo/mercator';
import type {TileId} from '@/model/geo/types';
import type {PaintedTile, PaintOptions, Picture} from '@/model/pictures/types';
import {shownPicture} from '@/model/scene/hatch';
import type {PaintedSource} from '@/model/scene/types';

/** 0 m in Terrain-RGB. */
const LEVEL: Picture = {
  kind: 'shaded',
  width: TILE_CELLS,
  height: TILE_CELLS,
  sksl: 'half4 main(float2 at) { return half4(float3(1, 134, 160) / 255, 1); }',
  uniforms: {},
  inputs: [],
};

/**
 * Paints a tile and hands it to `draw`. One that fails is hatched and counts
 * as incomplete, since a gap would show its blurred parent as if it were right.
 */
export const drawTile = async <Drawn>(
  {type, painter}: PaintedSource,
  tile: TileId,
  options: PaintOptions,
  draw: (picture: Picture, isOpaque: boolean) => Promise<Drawn>,
) => {
  const finish = async (painted: PaintedTile) => {
    throwIfCancelled(options.signal);
    const isHeights = type === 'raster-dem';
    const picture = isHeights
      ? (painted.picture ?? LEVEL)
      : shownPicture(painted);
    const isOpaque = !isHeights && painter.isOpaque && !!painted.picture;
    return {
      drawn: await draw(picture, isOpaque),
      isComplete: painted.state === 'complete' && !painted.isProvisional,
    };
  };
  if (painter.bounds && !overlaps(painter.bounds, tileBounds(tile))) {
    return finish({picture: null, state: 'complete'});
  }
  try {
    return await finish(await painter.paint(tile, options));
  } catch (error) {
    throwIfCancelled(options.signal);
    console.warn(`${painter.id} could not be drawn`, error);
    return finish({picture: null, state: 'missing'});
  }
};
