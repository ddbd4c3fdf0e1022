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

/** What a quarter's features must add to their positions and table indexes. */
type Shift = {x: number; y: number; key: number; value: number};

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
      // Each position is a step from the last, so only the first one moves.
      writer.writeMessage(
        field,
        () => {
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
  quarters: (Uint8Array | undefined)[],
  pace: Pace,
) => {
  const writer = new PbfWriter();
  writer.writeVarintField(LAYER.version, 2);
  writer.writeStringField(LAYER.name, name);
  let [key, value, side] = [0, 0, DEFAULT_EXTENT];
  for (const [quarter, layer] of quarters.entries()) {
    const {features, keys, values, extent} = partsOf(layer);
    if (layer) side = extent;
    const [x, y] = [(quarter & 1) * side, (quarter >> 1) * side];
    const shift = {x, y, key, value};
    for (let at = 0; at < features.length; at++) {
      if (at % FEATURES_AT_ONCE === 0) await pace();
      writer.writeMessage(LAYER.feature, writeFeature, [features[at], shift]);
    }
    for (const bytes of keys) writer.writeBytesField(LAYER.key, bytes);
    await pace();
    for (const bytes of values) writer.writeBytesField(LAYER.value, bytes);
    key += keys.length;
    value += values.length;
    await pace();
  }
  writer.writeVarintField(LAYER.extent, 2 * side);
  return writer.finish();
};

/**
 * A tile whose named layers are those of its four quarters, which run by rows
 * from the north-west. Nothing is decoded but each feature's first position.
 */
export const withFinerLayers = async (
  tile: Uint8Array,
  quarters: Uint8Array[],
  names: string[],
  pace: Pace,
) => {
  const layers = layersOf(tile);
  const finer = quarters.map(layersOf);
  for (const name of names) {
    const parts = finer.map(each => each.get(name));
    if (parts.some(Boolean)) {
      layers.set(name, await mergedLayer(name, parts, pace));
    }
  }
  const writer = new PbfWriter();
  for (const layer of layers.values()) {
    writer.writeBytesField(TILE_LAYER, layer);
  }
  return writer.finish();
};
