import {VectorTileLayer} from '@mapbox/vector-tile';
import {PbfReader, PbfWriter} from 'pbf';

// Field numbers of the Mapbox Vector Tile format.
const TILE_LAYER = 3;
export const LAYER = {
  name: 1,
  feature: 2,
  key: 3,
  value: 4,
  extent: 5,
  version: 15,
};
const FEATURE = {tags: 2, type: 3, geometry: 4};
export const DEFAULT_EXTENT = 4096;
const CLOSE_PATH = 7;
const FEATURES_AT_ONCE = 64;

type Pace = () => Promise<void>;

/** A layer's parts, still encoded. */
type Parts = {
  features: Uint8Array[];
  keys: Uint8Array[];
  values: Uint8Array[];
  extent: number;
};

const nameOf = (layer: Uint8Array) => {
  const reader = new PbfReader(layer);
  for (let field; (field = reader.nextField());) {
    if (field === LAYER.name) return reader.readString();
  }
  return '';
};

/** A tile's layers by name, still encoded. */
export const layersOf = (tile: Uint8Array) =>
  new PbfReader(tile).readFields((field, layers, reader) => {
    if (field !== TILE_LAYER) return;
    const layer = reader.readBytes();
    layers.set(nameOf(layer), layer);
  }, new Map<string, Uint8Array>());

const partsOf = (layer: Uint8Array = new Uint8Array()) =>
  new PbfReader(layer).readFields<Parts>(
    (field, parts, reader) => {
      if (field === LAYER.feature) parts.features.push(reader.readBytes());
      else if (field === LAYER.key) parts.keys.push(reader.readBytes());
      else if (field === LAYER.value) parts.values.push(reader.readBytes());
      else if (field === LAYER.extent) parts.extent = reader.readVarint();
    },
    {features: [], keys: [], values: [], extent: DEFAULT_EXTENT},
  );

const append = (writer: PbfWriter, bytes: Uint8Array) => {
  writer.realloc(bytes.length);
  writer.buf.set(bytes, writer.pos);
  writer.pos += bytes.length;
};

/** One tile's layer, and its square among the cells of the merged tile. */
type Piece = {
  layer: Uint8Array | undefined;
  column: number;
  row: number;
  cellsAcross: number;
  /** Which features to take, by their `class`. All, without it. */
  takes?: (featureClass: unknown) => boolean;
};

/** What a piece's features must add to their positions and table indexes. */
type Shift = {x: number; y: number; key: number; value: number; scale: number};

const writeEnlarged = (
  reader: PbfReader,
  end: number,
  scale: number,
  writer: PbfWriter,
) => {
  while (reader.pos < end) {
    const command = reader.readVarint();
    writer.writeVarint(command);
    if ((command & 7) === CLOSE_PATH) continue;
    for (let left = 2 * (command >> 3); left > 0; left--) {
      writer.writeSVarint(reader.readSVarint() * scale);
    }
  }
};

const writeFeature = (
  [feature, shift]: [Uint8Array, Shift],
  writer: PbfWriter,
) => {
  const reader = new PbfReader(feature);
  for (let field; (field = reader.nextField());) {
    if (field === FEATURE.type) {
      writer.writeVarintField(field, reader.readVarint());
    } else if (field === FEATURE.tags) {
      const tags = reader.readPackedVarint();
      for (let at = 0; at < tags.length; at += 2) {
        tags[at] += shift.key;
        tags[at + 1] += shift.value;
      }
      writer.writePackedVarint(field, tags);
    } else if (field === FEATURE.geometry) {
      const end = reader.readPackedEnd();
      writer.writeMessage(
        field,
        () => {
          if (shift.scale > 1)
            return writeEnlarged(reader, end, shift.scale, writer);
          // Each position is a step from the last, so only the first one moves.
          writer.writeVarint(reader.readVarint());
          writer.writeSVarint(reader.readSVarint() + shift.x);
          writer.writeSVarint(reader.readSVarint() + shift.y);
          append(writer, feature.subarray(reader.pos, end));
        },
        undefined,
      );
      reader.pos = end;
    }
  }
};

const mergedLayer = async (
  name: string,
  pieces: Piece[],
  cellsAcross: number,
  pace: Pace,
) => {
  const writer = new PbfWriter();
  writer.writeVarintField(LAYER.version, 2);
  writer.writeStringField(LAYER.name, name);
  let [key, value, side] = [0, 0, DEFAULT_EXTENT];
  for (const {layer, column, row, cellsAcross: scale, takes} of pieces) {
    if (!layer) continue;
    const {features, keys, values, extent} = partsOf(layer);
    const decoded =
      takes && new VectorTileLayer(new PbfReader(layer), layer.length);
    side = extent;
    const shift = {x: column * side, y: row * side, key, value, scale};
    for (let at = 0; at < features.length; at++) {
      if (at % FEATURES_AT_ONCE === 0) await pace();
      if (decoded && !takes(decoded.feature(at).properties.class)) continue;
      writer.writeMessage(LAYER.feature, writeFeature, [features[at], shift]);
    }
    for (const bytes of keys) writer.writeBytesField(LAYER.key, bytes);
    await pace();
    for (const bytes of values) writer.writeBytesField(LAYER.value, bytes);
    key += keys.length;
    value += values.length;
    await pace();
  }
  writer.writeVarintField(LAYER.extent, cellsAcross * side);
  return writer.finish();
};

/** One layer of a square of finer tiles, which run by rows from the north-west. */
const piecesOf = (finer: Uint8Array[], name: string): Piece[] => {
  const across = Math.sqrt(finer.length);
  return finer.map((tile, at) => ({
    layer: layersOf(tile).get(name),
    column: at % across,
    row: Math.floor(at / across),
    cellsAcross: 1,
  }));
};

const tileOf = (layers: Map<string, Uint8Array>) => {
  const writer = new PbfWriter();
  for (const layer of layers.values()) {
    writer.writeBytesField(TILE_LAYER, layer);
  }
  return writer.finish();
};

/**
 * A tile whose named layers are those of its four quarters. Nothing is decoded
 * but each feature's first position.
 */
export const withFinerLayers = async (
  tile: Uint8Array,
  quarters: Uint8Array[],
  names: string[],
  pace: Pace,
) => {
  const layers = layersOf(tile);
  for (const name of names) {
    const pieces = piecesOf(quarters, name);
    if (pieces.some(({layer}) => layer)) {
      layers.set(name, await mergedLayer(name, pieces, 2, pace));
    }
  }
  return tileOf(layers);
};

type FinerClasses = {
  layer: string;
  classes: unknown[];
  /** The finer tiles are all there, so the tile's own of these classes can go. */
  isWhole: boolean;
};

/** A tile with some classes of one layer added from a square of finer tiles. */
export const withFinerClasses = async (
  tile: Uint8Array,
  finer: Uint8Array[],
  {layer: name, classes, isWhole}: FinerClasses,
  pace: Pace,
) => {
  const isFiner = (featureClass: unknown) => classes.includes(featureClass);
  const pieces = piecesOf(finer, name).map(piece => ({
    ...piece,
    takes: isFiner,
  }));
  if (!pieces.some(({layer}) => layer)) return tile;
  const layers = layersOf(tile);
  const cellsAcross = Math.sqrt(finer.length);
  const own: Piece = {
    layer: layers.get(name),
    column: 0,
    row: 0,
    cellsAcross,
    takes: isWhole ? featureClass => !isFiner(featureClass) : undefined,
  };
  layers.set(
    name,
    await mergedLayer(name, [own, ...pieces], cellsAcross, pace),
  );
  return tileOf(layers);
};
