import type {PDFPage} from 'pdf-lib/cjs/index.js';

import type {Job} from '@/model/async/pacer';
import {createPacer} from '@/model/async/pacer';
import {ancestorAt, tileKey, tilesIn} from '@/model/geo/mercator';
import type {TileId} from '@/model/geo/types';
import type {
  Drawing,
  PaintedTile,
  Picture,
  Pixels,
} from '@/model/pictures/types';
import type {MapSheet} from '@/model/printing/sheet';
import {drawTile} from '@/model/scene/drawTile';
import type {PaintedSource, Scene} from '@/model/scene/types';

/** The worst state of any picture on the page, or else a gap in the trail map. */
export type Coverage = PaintedTile['state'] | 'noTrails';

const TILE_PX = 512;
const TILES_AT_ONCE = 4;
/** Viewers leave a hairline between pictures that merely touch. */
const OVERLAP_POINTS = 0.1;

const PAPER: Pixels = {
  kind: 'pixels',
  width: 1,
  height: 1,
  rgba: Uint8Array.of(255, 255, 255, 255),
};

const LAYER_SKSL = `
uniform shader under;
uniform shader layer;
uniform float2 origin;
uniform float share;
uniform float opacity;
half4 main(float2 at) {
  float4 above = layer.eval(origin + at * share) * opacity;
  return half4(above + under.eval(at) * (1.0 - above.a));
}`;

const worstOf = (states: Coverage[]): Coverage =>
  (['missing', 'standIn'] as const).find(state => states.includes(state)) ??
  'complete';

const rastersOf = ({layers, sources}: Scene, tileZoom: number) =>
  layers.flatMap(layer => {
    const source = sources[layer.source];
    return layer.type === 'raster' &&
      source.type === 'raster' &&
      source.painter.minZoom <= tileZoom
      ? [{source, opacity: Number(layer.paint?.['raster-opacity'] ?? 1)}]
      : [];
  });

/** Paints as the map does, so a tile that is missing or fails is hatched. */
const paint = async (
  {type, painter}: PaintedSource,
  tile: TileId,
  drawing: Drawing,
  signal?: AbortSignal,
) => {
  let told: Coverage | undefined;
  const listening: typeof painter.paint = async (...request) => {
    const painted = await painter.paint(...request);
    told = painted.state;
    // A sheet is drawn once, so a 404 stands.
    return {...painted, isProvisional: false};
  };
  const {drawn, isComplete} = await drawTile(
    {type, painter: {...painter, paint: listening}},
    tile,
    {scale: 2, signal},
    picture => drawing.toPixels(picture),
  );
  const lack = told === 'standIn' ? told : 'missing';
  return {pixels: drawn, state: isComplete ? 'complete' : lack} as const;
};

/** Puts the scene's raster layers on the page, a blended JPEG for each tile. */
export const printPictures = async (
  page: PDFPage,
  sheet: MapSheet,
  scene: Scene,
  drawing: Drawing,
  job: Job,
) => {
  const {tileZoom, tileSize} = sheet;
  const rasters = rastersOf(scene, tileZoom);
  const tiles = tilesIn(sheet.viewport.bounds, tileZoom);
  const pace = createPacer(job);

  const blend = async (tile: TileId) => {
    let picture: Picture = PAPER;
    const states: Coverage[] = [];
    for (const {source, opacity} of rasters) {
      const held = ancestorAt(tile, Math.min(tile.z, source.painter.maxZoom));
      const {pixels, state} = await paint(source, held, drawing, job.signal);
      const parts = 2 ** (tile.z - held.z);
      const side = pixels.width / parts;
      states.push(state);
      picture = {
        kind: 'shaded',
        width: TILE_PX,
        height: TILE_PX,
        sksl: LAYER_SKSL,
        uniforms: {
          origin: [(tile.x % parts) * side, (tile.y % parts) * side],
          share: side / TILE_PX,
          opacity,
        },
        inputs: [
          {picture, filter: 'nearest'},
          {picture: pixels, filter: 'linear'},
        ],
      };
    }
    const jpeg = await drawing.toFile(picture, 'jpeg');
    return {tile, jpeg, state: worstOf(states)};
  };

  const blended = new Map<string, Awaited<ReturnType<typeof blend>>>();
  const blendAll = async (wanted: TileId[]) => {
    for (let at = 0; at < wanted.length; at += TILES_AT_ONCE) {
      const batch = wanted.slice(at, at + TILES_AT_ONCE);
      for (const done of await Promise.all(batch.map(blend))) {
        blended.set(tileKey(done.tile), done);
      }
      await pace(blended.size / (tiles.length + 1));
    }
  };
  await blendAll(tiles);
  // Painters do not wait for a slow tile, which may have come by now.
  await blendAll(
    tiles.filter(tile => blended.get(tileKey(tile))?.state === 'standIn'),
  );

  for (const {tile, jpeg} of blended.values()) {
    const count = 2 ** tile.z;
    const {x, y} = sheet.placeWorld(tile.x / count, (tile.y + 1) / count);
    // The library reads a view's whole buffer, whatever the view's range.
    page.drawImage(await page.doc.embedJpg(new Uint8Array(jpeg)), {
      x,
      y: y - OVERLAP_POINTS,
      width: tileSize.width + OVERLAP_POINTS,
      height: tileSize.height + OVERLAP_POINTS,
    });
  }
  return worstOf([...blended.values()].map(({state}) => state));
};
