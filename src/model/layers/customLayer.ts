import type {Bounds} from '@/model/geo/types';
import type {MapLayer} from '@/model/layers/types';

const PREFIX = 'custom-';

type ImportedMap = {
  id: string;
  name: string;
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
};

export const customLayerId = (mapId: string) => PREFIX + mapId;

/** The imported map behind a layer, if it is one. */
export const customMapId = (layerId: string) =>
  layerId.startsWith(PREFIX) ? layerId.slice(PREFIX.length) : undefined;

export const customLayer = (map: ImportedMap): MapLayer => ({
  id: customLayerId(map.id),
  name: {en: map.name, ja: map.name},
  category: 'custom',
  kind: 'raster',
  tileUrlTemplate: '',
  minZoom: map.minZoom,
  maxZoom: map.maxZoom,
  bounds: map.bounds,
  keeping: 'download',
  requiresUnlock: false,
  supports3d: true,
  isOverlay: true,
  attribution: '',
  credits: [],
});
