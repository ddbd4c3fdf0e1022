import type {DownloadPlan, HeightDetail} from '@/model/downloads/types';
import {sourcesIn} from '@/model/elevation/sources';
import {centreOf} from '@/model/geo/bounds';
import {cellSizeM} from '@/model/geo/mercator';
import type {Bounds} from '@/model/geo/types';
import {catalogueLayer, TRAIL_MAP, TRAILS_ID} from '@/model/layers/catalogue';
import {STAND_IN_ZOOMS} from '@/model/layers/layerPainter';
import type {MapLayer} from '@/model/layers/types';

/** The scale of a 1:25,000 sheet. A light download never stops short of it. */
const WALKING_MAP_ZOOM = 16;
/** Walking heights stop at the last zoom whose cells are at least this wide. */
const WALKING_CELL_M = 3;
/** The last zoom of the 5 m surveys. */
const WALKING_HEIGHT_ZOOM = 15;

export type Contents = Pick<DownloadPlan, 'layerIds' | 'detail' | 'heights'>;

export const WALKING_DETAIL = {detail: 'light', heights: 'walking'} as const;
/** The least that is never hatched. */
export const LEAST_DETAIL = {detail: 'light', heights: 'coarse'} as const;

/**
 * The maps that were chosen, besides the trails. Whatever a saved plan says,
 * only layers whose terms allow it are fetched.
 */
export const layersOf = ({layerIds}: Pick<Contents, 'layerIds'>) =>
  layerIds.flatMap(id => {
    const layer = catalogueLayer(id);
    return layer?.keeping === 'download' && id !== TRAILS_ID ? [layer] : [];
  });

/** Every download holds the trails. */
export const layersWithTrails = (contents: Pick<Contents, 'layerIds'>) => [
  TRAIL_MAP,
  ...layersOf(contents),
];

export const zoomRange = (first: number, last: number) =>
  Array.from({length: last - first + 1}, (_, at) => first + at);

export const mapZoomsOf = (
  {minZoom, maxZoom}: MapLayer,
  {detail}: Pick<Contents, 'detail'>,
) => {
  const lightZoom = Math.max(WALKING_MAP_ZOOM, maxZoom - STAND_IN_ZOOMS);
  const last = detail === 'full' ? maxZoom : Math.min(maxZoom, lightZoom);
  return zoomRange(minZoom, last);
};

/** The last zoom of heights that a download stores in an area. */
export const lastHeightZoom = (box: Bounds, heights: HeightDetail) => {
  const sources = sourcesIn(box);
  if (heights === 'full') return sources[0].maxZoom;
  // From here on, heights are enlarged without limit and never hatched.
  const coarseZoom = Math.max(
    ...sources.map(source => (source.isPartial ? 0 : source.fullZoom)),
  );
  if (heights === 'coarse') return coarseZoom;
  const worldCellM = cellSizeM(centreOf(box).lat, 0);
  const walkingZoom = Math.floor(Math.log2(worldCellM / WALKING_CELL_M));
  return Math.max(coarseZoom, Math.min(WALKING_HEIGHT_ZOOM, walkingZoom));
};
