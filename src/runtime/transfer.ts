import {createNanoEvents} from 'nanoevents';

import {createPacer, type Job} from '@/model/async/pacer';
import {partOf} from '@/model/async/partOf';
import {readKmz} from '@/model/customMaps/readKmz';
import {readMbtiles} from '@/model/customMaps/readMbtiles';
import type {CustomMap} from '@/model/customMaps/types';
import {countPlacemarks} from '@/model/formats/countPlacemarks';
import {exportItems} from '@/model/formats/exportItems';
import {kindOfFile} from '@/model/formats/fileKind';
import {importItems} from '@/model/formats/importItems';
import {checkSize} from '@/model/formats/limits';
import {findLosses} from '@/model/formats/losses';
import type {ExportChoice, Format, NamedFile} from '@/model/formats/types';
import type {Bounds} from '@/model/geo/types';
import {unionOf} from '@/model/geo/union';
import type {Item, ItemKind} from '@/model/records/types';
import {customMaps} from '@/runtime/customMaps';
import {records} from '@/runtime/records';
import {openSqliteFile} from '@/services/documents/openSqliteFile';
import {pickDocument} from '@/services/documents/pickDocument';
import type {PickedDocument} from '@/services/documents/types';
import {drawing} from '@/services/drawing/drawing';
import {newId} from '@/services/ids/newId';
import {sharing} from '@/services/sharing/sharing';

export type ImportRequest = {document: PickedDocument; folderId: string | null};

export type Imported = {
  counts: Partial<Record<ItemKind, number>>;
  map?: CustomMap;
  bounds?: Bounds;
  /** What the file holds and the app does not read. */
  skipped?: {files?: string[]; placemarks?: number};
};

const events = createNanoEvents<{request: (request: ImportRequest) => void}>();

/** The one import dialog listens, since a result can replace the button. */
export const onImportRequest = (listener: (request: ImportRequest) => void) =>
  events.on('request', listener);

export const chooseFileToImport = async (folderId: string | null) => {
  const document = await pickDocument();
  if (document) events.emit('request', {document, folderId});
};

const importRecords = async (
  file: NamedFile,
  folderId: string | null,
  job: Job,
): Promise<Imported> => {
  const destination = {folderId, newId, now: Date.now()};
  const files: string[] = [];
  const items = await importItems(file, destination, {
    ...partOf(job, 0, 0.5),
    onSkip: name => files.push(name),
  });
  if (items.length === 0) return {counts: {}, skipped: {files}};
  await records.apply({items}, partOf(job, 0.5, 1));

  const counts: Imported['counts'] = {};
  for (const {kind} of items) counts[kind] = (counts[kind] ?? 0) + 1;
  const saved = await records.list({ids: items.map(item => item.id)});
  const boxes = saved.flatMap(item => item.bounds ?? []);
  const bounds = boxes.length > 0 ? unionOf(boxes) : undefined;
  return {counts, bounds, skipped: {files}};
};

const importMap = async (
  file: NamedFile,
  kind: 'kmz' | 'mbtiles',
  job: Job,
): Promise<Imported> => {
  const pace = createPacer(job);
  const isKmz = kind === 'kmz';
  const placemarks = isKmz
    ? await countPlacemarks(file.bytes, () => pace())
    : 0;
  const map = await customMaps.add(
    newId(),
    isKmz
      ? readKmz(file, drawing, pace)
      : readMbtiles(file, openSqliteFile, pace),
  );
  return {counts: {}, map, bounds: map.bounds, skipped: {placemarks}};
};

/** Saves all of the file or none of it. */
export const importDocument = async (
  {document, folderId}: ImportRequest,
  job: Job,
): Promise<Imported> => {
  try {
    checkSize(document.size);
    const file = {name: document.name, bytes: await document.read()};
    const kind = await kindOfFile(file);
    return await (kind === 'kmz' || kind === 'mbtiles'
      ? importMap(file, kind, job)
      : importRecords(file, folderId, job));
  } finally {
    document.release();
  }
};

export const loadForExport = async (ids: string[] | undefined, job: Job) => {
  const items = await records.getTrees(ids, partOf(job, 0, 0.5));
  const lossesIn = await findLosses(
    items,
    await records.photos(),
    partOf(job, 0.5, 1),
  );
  // GPX suits walks, but would strip a survey of its areas and attributes.
  const isSurvey =
    !items.some(({kind}) => kind === 'track' || kind === 'route') &&
    lossesIn({format: 'gpx', isZip: false}).some(
      loss => loss === 'shapes' || loss === 'properties',
    );
  const firstFormat: Format = isSurvey ? 'geojson' : 'gpx';
  return {items, lossesIn, firstFormat};
};

export const shareItems = async (
  items: Item[],
  choice: ExportChoice,
  job: Job,
) => {
  const {name, mimeType, bytes} = await exportItems(items, choice, job);
  await sharing.shareFile(name, mimeType, bytes);
};
