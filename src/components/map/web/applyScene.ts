import type {FeatureCollection} from 'geojson';
import type {
  AddLayerObject,
  Map as Engine,
  GeoJSONSource,
  RasterTileSource,
  SourceSpecification,
} from 'maplibre-gl';

import type {ServedTiles} from '@/components/map/web/servedTiles';
import {makerOf, specificationOf, tileRangeOf} from '@/model/scene/style';
import type {Scene, SceneLayer, SceneSource} from '@/model/scene/types';

const isEqual = (a: unknown, b: unknown) =>
  a === b || JSON.stringify(a) === JSON.stringify(b);

/** What the engine cannot change once a source is added. */
const fixedPartOf = (source?: SceneSource) =>
  source && [source.type, source.type !== 'geojson' && tileRangeOf(source)];

/** New data costs a trip to the worker and a frame, even if there is none. */
const isSameData = (a: FeatureCollection, b: FeatureCollection) =>
  a === b || a.features.length + b.features.length === 0;

const applySource = (
  engine: Engine,
  tiles: ServedTiles,
  id: string,
  source: SceneSource,
  old?: SceneSource,
) => {
  if (!old) {
    const url = source.type === 'geojson' ? '' : tiles.serve(id, source);
    engine.addSource(id, specificationOf(source, url) as SourceSpecification);
  } else if (source.type === 'geojson') {
    if (old.type === 'geojson' && isSameData(old.data, source.data)) return;
    void engine.getSource<GeoJSONSource>(id)?.setData(source.data);
  } else if (old.type === 'geojson' || makerOf(old).id !== makerOf(source).id) {
    // Each old tile stays on screen until its successor is drawn.
    engine.getSource<RasterTileSource>(id)?.setTiles([tiles.serve(id, source)]);
  }
};

/** Changes only what differs, where the engine's own diff would copy all data. */
export const applyScene = (
  engine: Engine,
  tiles: ServedTiles,
  before: Scene,
  after: Scene,
) => {
  const keepsSource = (id: string) =>
    isEqual(fixedPartOf(before.sources[id]), fixedPartOf(after.sources[id]));
  const staying = after.layers.filter(layer =>
    before.layers.some(old => old.id === layer.id && isEqual(old, layer)),
  );
  const keepsLayer = (layer: SceneLayer) =>
    keepsSource(layer.source) && staying.some(({id}) => id === layer.id);

  if (before.terrain && !after.terrain) engine.setTerrain(null);
  for (const layer of before.layers) {
    if (!keepsLayer(layer)) engine.removeLayer(layer.id);
  }
  for (const id of Object.keys(before.sources)) {
    if (keepsSource(id)) continue;
    engine.removeSource(id);
    tiles.drop(id);
  }
  for (const [id, source] of Object.entries(after.sources)) {
    const old = keepsSource(id) ? before.sources[id] : undefined;
    applySource(engine, tiles, id, source, old);
  }
  for (const layer of after.layers) {
    if (!keepsLayer(layer)) engine.addLayer(layer as AddLayerObject);
  }
  const order = after.layers.map(({id}) => id);
  if (!isEqual(engine.getLayersOrder().slice(1), order)) {
    order.forEach(id => engine.moveLayer(id));
  }
  if (after.terrain && !isEqual(before.terrain, after.terrain)) {
    engine.setTerrain(after.terrain);
  }
};
