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

export type ImportJob = Job & {
  /** Takes the name of each file in an archive that is in no format of ours. */
  onSkip?: (name: string) => void;
};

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

/** Directories become folders. */
const readArchive = async (
  bytes: Uint8Array,
  collector: Collector,
  pace: Pace,
  onSkip: ImportJob['onSkip'],
) => {
  const skipped: string[] = [];
  const entries = await readZip(bytes, stageOf(pace, 0, 2), name => {
    const isWanted = /[/\\]$/.test(name) || !!formatOfName(name);
    if (!isWanted) skipped.push(name);
    return isWanted;
  });
  // Empty folders export as directories alone, but other files are no import.
  if (skipped.length > 0 && !entries.some(({name}) => formatOfName(name))) {
    throw new UserError('transfer.errors.format');
  }
  for (const name of skipped) onSkip?.(name);
  const reading = stageOf(pace, 1, 2);
  for (const [index, file] of entries.entries()) {
    const directory = file.name.replace(/[^/]*$/, '');
    try {
      const inside = collector.within(directory);
      if (file.name === directory) continue;
      await readFile(file, inside, stageOf(reading, index, entries.length));
    } catch (error) {
      throw faultAt(error, {entry: file.name});
    }
  }
};

/** Reads a whole file into items, folders first, or throws a `UserError`. */
export const importItems = async (
  file: NamedFile,
  destination: Destination,
  job?: ImportJob,
) => {
  checkSize(file.bytes.length);
  const {collector, items} = collectItems(destination);
  const pace = createPacer(job);
  await ((await kindOfFile(file)) === 'zip'
    ? readArchive(file.bytes, collector, pace, job?.onSkip)
    : readFile(file, collector, pace));
  return items();
};
