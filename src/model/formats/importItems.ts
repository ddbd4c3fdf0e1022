import {createPacer, type Job} from '@/model/async/pacer';
import {UserError} from '@/model/errors/UserError';
import {
  collectItems,
  type Collector,
  type Destination,
} from '@/model/formats/collector';
import {faultAt} from '@/model/formats/faults';
import {formatOfName, kindOfFile} from '@/model/formats/fileKind';
import {readGdb} from '@/model/formats/gdb/readGdb';
import {readGeoJson} from '@/model/formats/geojson/readGeoJson';
import {readGpx} from '@/model/formats/gpx/readGpx';
import {checkSize} from '@/model/formats/limits';
import {stageOf} from '@/model/formats/stage';
import type {NamedFile, Pace} from '@/model/formats/types';
import {readZip} from '@/model/formats/zip';

const READERS = {gpx: readGpx, gdb: readGdb, geojson: readGeoJson};

const readFile = async (file: NamedFile, collector: Collector, pace: Pace) => {
  if (file.bytes.length === 0) throw new UserError('transfer.errors.empty');
  const kind = await kindOfFile(file);
  if (kind === 'kmz' || kind === 'mbtiles') {
    throw new UserError('transfer.errors.is_map');
  }
  if (!kind || kind === 'zip') throw new UserError('transfer.errors.format');
  return READERS[kind](file.bytes, collector, pace);
};

/** Directories become folders. Files in no format of ours are passed over. */
const readArchive = async (
  bytes: Uint8Array,
  collector: Collector,
  pace: Pace,
) => {
  const entries = await readZip(bytes, stageOf(pace, 0, 2));
  // Empty folders export as directories alone, but other files are no import.
  const files = entries.filter(({name}) => !name.endsWith('/'));
  if (files.length > 0 && !files.some(({name}) => formatOfName(name))) {
    throw new UserError('transfer.errors.format');
  }
  const reading = stageOf(pace, 1, 2);
  for (const [index, file] of entries.entries()) {
    const directory = file.name.replace(/[^/]*$/, '');
    try {
      if (file.name === directory) collector.within(directory);
      if (!formatOfName(file.name)) continue;
      await readFile(
        file,
        collector.within(directory),
        stageOf(reading, index, entries.length),
      );
    } catch (error) {
      throw faultAt(error, {entry: file.name});
    }
  }
};

/** Reads a whole file into items, folders first, or throws a `UserError`. */
export const importItems = async (
  file: NamedFile,
  destination: Destination,
  job?: Job,
) => {
  checkSize(file.bytes.length);
  const {collector, items} = collectItems(destination);
  const pace = createPacer(job);
  await ((await kindOfFile(file)) === 'zip'
    ? readArchive(file.bytes, collector, pace)
    : readFile(file, collector, pace));
  return items();
};
