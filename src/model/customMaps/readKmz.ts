import QuickLRU from 'quick-lru';

import {
  drawOverlay,
  reachOf,
  shrinkTiles,
  TILE_PX,
} from '@/model/customMaps/overlayPictures';
import type {Overlay} from '@/model/customMaps/readOverlays';
import {MAX_MAP_ZOOM, type MapReader} from '@/model/customMaps/types';
import {UserError} from '@/model/errors/UserError';
import {withoutExtension} from '@/model/formats/names';
import type {Pace} from '@/model/formats/types';
import {centreOf, overlaps} from '@/model/geo/bounds';
import {mercatorY, tileBounds} from '@/model/geo/mercator';
import {RADIANS} from '@/model/geo/sphere';
import type {TileId} from '@/model/geo/types';
import {unionOf} from '@/model/geo/union';
import type {Drawing, Picture, Pixels} from '@/model/pictures/types';

/** Coarser tiles span too much latitude for the shader's quadratic. */
const MIN_DETAIL_ZOOM = 4;
/** A picture shrinks by up to 15% rather than take four times the tiles. */
const ZOOM_SLACK = 0.2;
const MAX_TILES = 4096;

const detailZoomOf = ({box, width, height}: Overlay) => {
  const pixelsPerDegree = Math.max(
    width / (box.east - box.west),
    (height / (box.north - box.south)) * Math.cos(centreOf(box).lat * RADIANS),
  );
  return Math.ceil(Math.log2((pixelsPerDegree * 360) / TILE_PX) - ZOOM_SLACK);
};

const isOpaque = ({rgba}: Pixels) => {
  for (let at = 3; at < rgba.length; at += 4) if (rgba[at] < 255) return false;
  return true;
};

/** Redraws ground overlays as web tiles, so that they cost nothing to show. */
export const readKmz =
  (
    fileName: string,
    sheets: Overlay[],
    drawing: Drawing,
    pace: Pace,
  ): MapReader =>
  async keep => {
    const overlays = sheets.map(overlay => ({
      ...overlay,
      reach: reachOf(overlay),
    }));
    const finest = overlays.reduce(
      (zoom, overlay) => Math.max(zoom, detailZoomOf(overlay)),
      MIN_DETAIL_ZOOM,
    );
    const maxZoom = Math.min(MAX_MAP_ZOOM, finest);
    const tileCount = overlays.reduce(
      (sum, {reach: {west, east, south, north}}) =>
        sum +
        ((east - west) / 360) *
          (mercatorY(south) - mercatorY(north)) *
          4 ** maxZoom,
      0,
    );
    if (tileCount > MAX_TILES) throw new UserError('transfer.errors.kmz_large');

    const decoded = new QuickLRU<Uint8Array, Pixels>({maxSize: 3});
    const pixelsOf = async ({name, bytes}: Overlay) => {
      const pixels =
        decoded.get(bytes) ??
        (await drawing.toPixels({kind: 'encoded', bytes}).catch(() => {
          throw new UserError('transfer.errors.picture', {value: name});
        }));
      decoded.set(bytes, pixels);
      return pixels;
    };

    let drawn = 0;
    // Depth first, so that few tiles and pictures are in memory at a time.
    const draw = async (
      tile: TileId,
      candidates: typeof overlays,
    ): Promise<Pixels | undefined> => {
      const here = candidates.filter(o => overlaps(o.reach, tileBounds(tile)));
      if (here.length === 0) return undefined;
      let picture: Picture | undefined;
      if (tile.z === maxZoom) {
        for (const overlay of here) {
          picture = drawOverlay(
            tile,
            overlay,
            await pixelsOf(overlay),
            picture,
          );
        }
        drawn++;
      } else {
        const children = [];
        for (const at of [0, 1, 2, 3]) {
          const [x, y] = [tile.x * 2 + (at & 1), tile.y * 2 + (at >> 1)];
          children.push(await draw({z: tile.z + 1, x, y}, here));
        }
        if (children.some(Boolean)) picture = shrinkTiles(children);
      }
      if (!picture) return undefined;
      const pixels = await drawing.toPixels(picture);
      const format = isOpaque(pixels) ? 'jpeg' : 'png';
      await keep([{...tile, bytes: await drawing.toFile(pixels, format)}]);
      await pace(Math.min(0.99, drawn / (Math.sqrt(tileCount) + 1) ** 2));
      return pixels;
    };
    await draw({z: 0, x: 0, y: 0}, overlays);

    return {
      name: withoutExtension(fileName),
      bounds: unionOf(overlays.map(overlay => overlay.reach)),
      minZoom: 0,
      maxZoom,
    };
  };
