import {VectorTileFeature} from '@mapbox/vector-tile';
import {PbfReader} from 'pbf';

import {DEFAULT_EXTENT, LAYER} from '@/model/trails/mergeLayers';

const FIELDS_PER_PAUSE = 200;

type Value = string | number | boolean;

/** By their field numbers in the Mapbox Vector Tile format, from 1. */
const VALUE_READERS: ((reader: PbfReader) => Value)[] = [
  reader => reader.readString(),
  reader => reader.readFloat(),
  reader => reader.readDouble(),
  reader => reader.readVarint(true),
  reader => reader.readVarint(),
  reader => reader.readSVarint(),
  reader => reader.readBoolean(),
];

const readValue = (reader: PbfReader) => {
  const end = reader.readVarint() + reader.pos;
  const value = VALUE_READERS[(reader.readVarint() >> 3) - 1](reader);
  reader.pos = end;
  return value;
};

/**
 * The library's own `VectorTileLayer` decodes every text in one go, which for a
 * city's shops holds Hermes for longer than a frame can wait.
 */
export const openLayer = async (
  encoded: Uint8Array,
  pace: () => Promise<void>,
) => {
  const reader = new PbfReader(encoded);
  const starts: number[] = [];
  const keys: string[] = [];
  const values: Value[] = [];
  let extent = DEFAULT_EXTENT;
  for (let count = 0, field; (field = reader.nextField()); count++) {
    if (count % FIELDS_PER_PAUSE === 0) await pace();
    if (field === LAYER.feature) starts.push(reader.pos);
    else if (field === LAYER.key) keys.push(reader.readString());
    else if (field === LAYER.value) values.push(readValue(reader));
    else if (field === LAYER.extent) extent = reader.readVarint();
  }
  return {
    length: starts.length,
    feature: (at: number) => {
      reader.pos = starts[at];
      const end = reader.readVarint() + reader.pos;
      return new VectorTileFeature(reader, end, extent, keys, values);
    },
  };
};
