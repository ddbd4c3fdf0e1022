import type {FeatureCollection} from 'geojson';

import {cellSizeM} from '@/model/geo/mercator';
import {CATALOGUE, STANDARD_MAP_ID, TRAILS_ID} from '@/model/layers/catalogue';
import {creditsFor} from '@/model/layers/credits';
import {customLayer} from '@/model/layers/customLayer';
import {resolveStack} from '@/model/layers/stack';
import {linesOf} from '@/model/recording/lineFeatures';
import type {Fix} from '@/model/recording/types';
import {ITEM_COLORS, styleOf} from '@/model/records/itemStyle';
import {FUJI} from '@/model/scene/camera';
import {drawWatchTile, watchTileKey} from '@/model/watch/tile';
import type {WatchMap} from '@/model/watch/types';
import {watchView, type Mark} from '@/model/watch/view';
import {basePainter} from '@/runtime/basePainter';
import {customMaps} from '@/runtime/customMaps';
import {records} from '@/runtime/records';
import {trip} from '@/runtime/trip';
import {drawing} from '@/services/drawing/drawing';
import type {AppState} from '@/store';
import {selectTerrainLook} from '@/store/terrainSlice';
import {colors} from '@/theme';

const CURRENT_FOR_MS = 30_000;
const LINE_WIDTH = 3;
const PLAN_WIDTH = 6;

export const isCurrent = (fix: Fix | null) =>
  !!fix && Date.now() - fix.time < CURRENT_FOR_MS;

const marksOf = ({features}: FeatureCollection, color: string, width: number) =>
  features.map(({geometry}): Mark => ({geometry, color, width}));

const tripMarks = () => [
  ...trip
    .walkedLine()
    .flatMap(({data}) => marksOf(data, colors.error, LINE_WIDTH))
    .reverse(),
  ...marksOf(linesOf(trip.plan()?.paths ?? []), ITEM_COLORS.blue, PLAN_WIDTH),
];

/** The phone's base map around the position, and a way to draw each tile. */
export const composeWatchMap = async (state: AppState, zoom: number) => {
  const {fix} = state.position;
  const layers = [...(await customMaps.list()).map(customLayer), ...CATALOGUE];
  // The watch shows pictures alone, and GSI's map is the one with paths in it.
  const {baseId, terrainMapId: chosenId} = state.layers;
  const terrainMapId = chosenId === TRAILS_ID ? STANDARD_MAP_ID : chosenId;
  const stack = resolveStack(
    {baseId, terrainMapId, overlays: []},
    new Map(layers.map(layer => [layer.id, layer])),
  );
  const painter = basePainter(stack, selectTerrainLook(state));
  const view = watchView(fix ?? state.map.camera ?? FUJI, zoom);
  const outlines = await records.outlines(view.bounds, view.mapZoom);
  const itemMarks = outlines.map(outline => ({
    ...outline,
    color: styleOf(outline).color,
    width: LINE_WIDTH,
  }));
  const tiles = view.tiles.map(({tile, x, y}) => ({
    key: watchTileKey(painter, tile),
    x,
    y,
  }));

  const map: WatchMap = {
    tiles,
    ...view.place([...tripMarks(), ...itemMarks]),
    position: fix && {
      accuracyCells: fix.accuracyM / cellSizeM(fix.lat, zoom),
      isCurrent: isCurrent(fix),
    },
    credit: creditsFor(view.bounds, stack.maps, !stack.base)
      .map(({text}) => text)
      .join(' '),
  };
  const drawTile = (at: number) =>
    drawWatchTile(drawing, painter, view.tiles[at].tile);
  return {map, drawTile};
};
