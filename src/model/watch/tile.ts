import {toBase64} from '@exodus/bytes/base64.js';
import {str as crc32} from 'crc-32';

import {TILE_CELLS, tileKey} from '@/model/geo/mercator';
import type {TileId} from '@/model/geo/types';
import type {Drawing, Picture, TilePainter} from '@/model/pictures/types';
import {drawTile} from '@/model/scene/drawTile';
import {pictureWidth} from '@/model/tiles/contents';
import type {WatchTile} from '@/model/watch/types';

const ON_WHITE = `
uniform shader tile;
uniform float scale;
half4 main(float2 at) {
  half4 colour = tile.eval(at * scale);
  return colour + (1 - colour.a);
}`;

/** Small and opaque, so that a JPEG can carry it over Bluetooth. */
const flattened = (picture: Picture): Picture => {
  const width =
    picture.kind === 'encoded' ? pictureWidth(picture.bytes) : picture.width;
  return {
    kind: 'shaded',
    width: TILE_CELLS,
    height: TILE_CELLS,
    sksl: ON_WHITE,
    uniforms: {scale: (width ?? TILE_CELLS) / TILE_CELLS},
    inputs: [{picture, filter: 'linear'}],
  };
};

/** A painter's id can hold a whole palette, too much to send with each poll. */
export const watchTileKey = (painter: TilePainter, tile: TileId) =>
  `${crc32(painter.id)}/${tileKey(tile)}`;

export const drawWatchTile = async (
  drawing: Drawing,
  painter: TilePainter,
  tile: TileId,
): Promise<WatchTile> => {
  const {drawn, isComplete} = await drawTile(
    {type: 'raster', painter},
    tile,
    {scale: 1},
    picture => drawing.toFile(flattened(picture), 'jpeg'),
  );
  const key = watchTileKey(painter, tile);
  return {key, jpegBase64: toBase64(drawn), isComplete};
};
