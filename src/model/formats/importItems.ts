import {utf8toStringLoose} from '@exodus/bytes/utf8.js';

import {createPacer, type Job} from '@/model/async/pacer';
import {UserError} from '@/model/errors/UserError';
import {
  collectItems,
  type Collector,
  type Destination,
} from '@/model/formats/collector';
import {readFolderExtras} from '@/model/formats/extras';
import {faultAt} from '@/model/formats/faults';
import {formatOfName, isKmlName, kindOfFile} from '@/model/formats/fileKind';
import {readGdb} from '@/model/formats/gdb/readGdb';
import {readGeoJson} from '@/model/formats/geojson/readGeoJson';
import {gpxRule} from '@/model/formats/gpx/readGpx';
import {kmlRule} from '@/model/formats/kml/readKml';
import {checkFileSize, checkUnpackedSize} from '@/model/formats/limits';
import {extensionOf} from '@/model/formats/names';
import {inMemory, readWhole, streamOf} from '@/model/formats/streams';
import type {
  FileStream,
  NamedFile,
  Pace,
  SeekableFile,
} from '@/model/formats/types';
import {readXml} from '@/model/formats/xml/readXml';
import {listZip} from '@/model/formats/zip/readZip';
import {FOLDER_LIST_NAME} from '@/model/formats/zip/writeZip';
import type {Item} from '@/model/records/types';

/** Items are handed over each time that this much more has been read. */
const BATCH_BYTES = 4e6;

/** The pacer for a file of this size, read between two shares of the work. */
type PaceFor = (bytes: number, from: number, to: number) => Pace;

const readFile = async (file: FileStream, collector: Collector, pace: Pace) => {
  if (file.size === 0) throw new UserError('transfer.errors.empty');
  switch (await kindOfFile(file)) {
    case 'gdb':
      return readGdb(file, collector, pace);
    case 'geojson':
      return readGeoJson(file, collector, pace);
    case 'xml': {
      const roots = {gpx: gpxRule(collector), kml: kmlRule(collector)};
      return readXml(file, roots, pace);
    }
    case 'mbtiles':
      throw new UserError('transfer.errors.is_map');
    default:
      throw new UserError('transfer.errors.format');
  }
};

const isKmzName = (name: string) => extensionOf(name) === 'kmz';
const directoryOf = (name: string) => name.replace(/[^/]*$/, '');
const isDirectory = (name: string) => name === directoryOf(name);
const isFolderList = (name: string) =>
  name === directoryOf(name) + FOLDER_LIST_NAME;

/** Directories become folders, except a KMZ's, which hold its pictures. */
const readArchive = async (
  zip: SeekableFile,
  collector: Collector,
  paceFor: PaceFor,
  mayHoldKmz = true,
) => {
  const quietly = () => paceFor(0, 0, 0)();
  const files = await listZip(zip, quietly);
  const isData = (name: string) =>
    !!formatOfName(name) || isKmlName(name) || (mayHoldKmz && isKmzName(name));
  const isKmz =
    (isKmzName(zip.name) || files.some(({name}) => name === 'doc.kml')) &&
    files.every(({name}) => isKmlName(name) || !isData(name));
  const isWanted = (name: string) =>
    isData(name) || (!isKmz && (isDirectory(name) || isFolderList(name)));
  const wanted = files.filter(({name}) => isWanted(name));
  // Empty folders export as directories alone, but other files are no import.
  if (wanted.length < files.length && !files.some(({name}) => isData(name))) {
    throw new UserError('transfer.errors.format');
  }
  for (const {name} of isKmz ? [] : files) {
    if (!isWanted(name)) collector.leaveOut('files', name);
  }
  const total = wanted.reduce((sum, {size}) => sum + size, 0);
  checkUnpackedSize(total, zip.size);

  let done = 0;
  for (const file of wanted) {
    const {name, size} = file;
    const [from, to] = [done, (done += size)].map(at => at / (total || 1));
    try {
      const inside = collector.within(isKmz ? '' : directoryOf(name));
      if (isDirectory(name)) continue;
      if (isFolderList(name)) {
        const {bytes} = await readWhole(file, quietly);
        inside.describeFolders(readFolderExtras(utf8toStringLoose(bytes)));
      } else if (isKmzName(name)) {
        const kmz = inMemory(await readWhole(file, quietly));
        await readArchive(
          kmz,
          inside,
          bytes => paceFor(bytes, from, to),
          false,
        );
      } else await readFile(file, inside, paceFor(size, from, to));
    } catch (error) {
      throw faultAt(error, {entry: name});
    }
  }
};

/**
 * Hands `keep` a file's items in batches, or throws a `UserError`. A folder
 * comes before its contents, and again whenever the file says more about it.
 */
export const streamItems = async (
  file: SeekableFile,
  destination: Destination,
  keep: (items: Item[], isLast: boolean) => Promise<void>,
  job?: Job,
) => {
  checkFileSize(file.size);
  const {collector, hasItems, takeItems, leftOut} = collectItems(destination);
  const pace = createPacer(job);
  let unkeptBytes = 0;
  const paceFor: PaceFor = (bytes, from, to) => {
    let reached = 0;
    return async share => {
      if (share === undefined) return pace();
      unkeptBytes += Math.max(0, share - reached) * bytes;
      reached = share;
      if (unkeptBytes > BATCH_BYTES) {
        unkeptBytes = 0;
        const items = takeItems();
        if (items.length > 0) await keep(items, false);
      }
      return pace(from + (to - from) * share);
    };
  };

  await ((await kindOfFile(streamOf(file))) === 'zip'
    ? readArchive(file, collector, paceFor)
    : readFile(streamOf(file), collector, paceFor(file.size, 0, 1)));
  const {links, pictures} = leftOut();
  if (!hasItems() && pictures.length > 0) {
    throw new UserError('transfer.errors.only_pictures');
  }
  if (!hasItems() && links.length > 0) {
    throw new UserError('transfer.errors.network_link', {value: links[0]});
  }
  await keep(takeItems(), true);
  return leftOut();
};

/** All of a file's items, for a file that is small enough to hold. */
export const importItems = async (
  file: NamedFile,
  destination: Destination,
  job?: Job,
) => {
  const items = new Set<Item>();
  const keep = async (batch: Item[]) => batch.forEach(item => items.add(item));
  await streamItems(inMemory(file), destination, keep, job);
  return [...items];
};
