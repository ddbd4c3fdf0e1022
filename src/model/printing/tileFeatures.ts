import {VectorTile, type VectorTileFeature} from '@mapbox/vector-tile';
import {PbfReader} from 'pbf';

import type {Job} from '@/model/async/pacer';
import {tilesIn} from '@/model/geo/mercator';
import type {MapSheet, PagePath, PagePoint} from '@/model/printing/sheet';
import type {StyledFeature} from '@/model/printing/styleValues';
import type {VectorSource} from '@/model/scene/types';

/** A feature whose place on the page is worked out only if it is drawn. */
export type PageFeature = StyledFeature & {
  paths: () => PagePath[] | Promise<PagePath[]>;
};

/** Features that are drawn together, and cut off at `edge`. */
export type FeatureGroup = {
  edge?: PagePoint[];
  count: number;
  feature: (index: number) => PageFeature;
};

const FORMS = ['Point', 'Point', 'LineString', 'Polygon'] as const;
const ROLES = ['points', 'points', 'line', 'ring'] as const;

const reachesFrame = ({frame}: MapSheet, points: PagePoint[]) =>
  points.some(({x}) => x >= frame.x) &&
  points.some(({x}) => x <= frame.x + frame.width) &&
  points.some(({y}) => y >= frame.y) &&
  points.some(({y}) => y <= frame.y + frame.height);

/** Reads the vector tiles under a sheet. Each layer has a group for each tile. */
export const readSheetTiles = async (
  source: VectorSource,
  sheet: MapSheet,
  {signal}: Job,
) => {
  const z = Math.min(source.maxZoom, Math.floor(sheet.viewport.zoom));
  const tiles = await Promise.all(
    tilesIn(sheet.viewport.bounds, z).map(async tile => ({
      corner: sheet.placeWorld(tile.x / 2 ** z, tile.y / 2 ** z),
      ...(await source.read(tile, {signal, isPatient: true})),
    })),
  );
  const [width, height] = [sheet.tileSize.width, sheet.tileSize.height].map(
    side => side * 2 ** (sheet.tileZoom - z),
  );

  const groupsOf = (layerName: string) =>
    tiles.flatMap(({corner, bytes}): FeatureGroup[] => {
      const layer = new VectorTile(new PbfReader(bytes)).layers[layerName];
      if (!layer) return [];
      const {extent} = layer;
      const place = ({x, y}: PagePoint) => ({
        x: corner.x + (x * width) / extent,
        y: corner.y - (y * height) / extent,
      });
      const pathsOf = (feature: VectorTileFeature) =>
        feature
          .loadGeometry()
          .map(line => ({role: ROLES[feature.type], points: line.map(place)}))
          .filter(({points}) => reachesFrame(sheet, points));
      return [
        {
          // A tile repeats a strip of its neighbours, which would tint twice.
          edge: [0, 1, 3, 2].map(n =>
            place({x: (n & 1) * extent, y: (n >> 1) * extent}),
          ),
          count: layer.length,
          feature: index => {
            const feature = layer.feature(index);
            return {
              form: FORMS[feature.type],
              properties: feature.properties,
              paths: () => pathsOf(feature),
            };
          },
        },
      ];
    });

  return {groupsOf, isComplete: tiles.every(({isComplete}) => isComplete)};
};
