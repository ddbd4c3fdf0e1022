import {createNanoEvents} from 'nanoevents';

import {createPacer, type Job} from '@/model/async/pacer';
import {partOf} from '@/model/async/partOf';
import {readKmz} from '@/model/customMaps/readKmz';
import {readMbtiles} from '@/model/customMaps/readMbtiles';
import {readOverlays} from '@/model/customMaps/readOverlays';
import type {CustomMap} from '@/model/customMaps/types';
import {UserError} from '@/model/errors/UserError';
import type {LeftOut} from '@/model/formats/collector';
import {exportedFile, exportItems} from '@/model/formats/exportItems';
import {kindOfFile} from '@/model/formats/fileKind';
import {checkFileSize} from '@/model/formats/limits';
import {findLosses} from '@/model/formats/losses';
import {removeUnfinishedImports, saveImport} from '@/model/formats/saveImport';
import {selectItems, type Selection} from '@/model/formats/selectItems';
import {streamOf} from '@/model/formats/streams';
import type {ExportChoice, Format} from '@/model/formats/types';
import type {Bounds} from '@/model/geo/types';
import type {ItemKind} from '@/model/records/types';
import {customMaps} from '@/runtime/customMaps';
import {showError} from '@/runtime/notices';
import {records} from '@/runtime/records';
import {watchOpenedDocuments} from '@/services/documents/openedDocuments';
import {pickDocument} from '@/services/documents/pickDocument';
import type {PickedDocument} from '@/services/documents/types';
import {drawing} from '@/services/drawing/drawing';
import {newId} from '@/services/ids/newId';
import {sharing} from '@/services/sharing/sharing';
import {store} from '@/store';
import {changeStatus} from '@/store/statusSlice';
import {i18n} from '@/translations/i18n';

export type ImportRequest = {
  document: PickedDocument;
  folderId: string | null;
  /** Another app sent it, and Android may send it again at a later launch. */
  needsConsent?: boolean;
};

export type Imported = {
  counts: Partial<Record<ItemKind, number>>;
  /** Of the folder that a file of many items was given. */
  folderName?: string;
  map?: CustomMap;
  /** Why a KMZ's pictures were left out, when its placemarks were not. */
  mapFault?: UserError;
  bounds?: Bounds;
  leftOut?: LeftOut;
};

const events = createNanoEvents<{request: (request: ImportRequest) => void}>();

/** The one import dialog listens, since a result can replace the button. */
export const onImportRequest = (listener: (request: ImportRequest) => void) =>
  events.on('request', listener);

export const chooseFileToImport = async (folderId: string | null) => {
  const document = await pickDocument();
  if (document) events.emit('request', {document, folderId});
};

/** Takes the files that other apps open, and clears up after a killed import. */
export const startTransfer = () => {
  removeUnfinishedImports(records, Date.now()).catch(showError);
  return watchOpenedDocuments(
    () => i18n.t('transfer.import.unnamed'),
    opened =>
      opened.then(
        document =>
          events.emit('request', {
            document,
            folderId: null,
            needsConsent: true,
          }),
        () => showError(new UserError('transfer.errors.unreadable')),
      ),
  );
};

const importOverlays = async (kmz: PickedDocument, job: Job) => {
  const pace = createPacer(job);
  const overlays = await readOverlays(kmz, () => pace());
  if (overlays.length === 0) return undefined;
  return customMaps.add(newId(), readKmz(kmz.name, overlays, drawing, pace));
};

/** A KMZ may hold a map, placemarks or both. */
const importArchive = async (
  zip: PickedDocument,
  saveItems: (job: Job) => Promise<Imported>,
  job: Job,
): Promise<Imported> => {
  let mapFault: UserError | undefined;
  const map = await importOverlays(zip, partOf(job, 0, 0.9)).catch(error => {
    if (!(error instanceof UserError)) throw error;
    return void (mapFault = error);
  });
  try {
    const saved = await saveItems(map ? partOf(job, 0.9, 1) : job);
    const leftOut =
      map || mapFault
        ? saved.leftOut && {...saved.leftOut, pictures: []}
        : saved.leftOut;
    return {
      ...saved,
      leftOut,
      map,
      mapFault,
      bounds: map?.bounds ?? saved.bounds,
    };
  } catch (error) {
    const isOnlyMap =
      error instanceof UserError &&
      error.key === 'transfer.errors.only_pictures';
    if (isOnlyMap && map) return {counts: {}, map, bounds: map.bounds};
    if (map) await customMaps.remove(map.id);
    throw (isOnlyMap && mapFault) || error;
  }
};

/** Saves all of the file or none of it. */
export const importDocument = async (
  {document, folderId}: ImportRequest,
  job: Job,
): Promise<Imported> => {
  const saveItems = (part: Job) => {
    const destination = {folderId, newId, now: Date.now()};
    store.dispatch(changeStatus({isImporting: true}));
    return saveImport(records, document, destination, part).finally(() =>
      store.dispatch(changeStatus({isImporting: false})),
    );
  };
  try {
    checkFileSize(document.size);
    const kind = await kindOfFile(streamOf(document));
    if (kind === 'zip') return await importArchive(document, saveItems, job);
    if (kind !== 'mbtiles') return await saveItems(job);
    const read = readMbtiles(
      document.name,
      document.openSqlite,
      createPacer(job),
    );
    const map = await customMaps.add(newId(), read);
    return {counts: {}, map, bounds: map.bounds};
  } finally {
    document.release();
  }
};

export const loadForExport = async (ids: string[] | undefined, job: Job) => {
  const selection = await selectItems(records, ids);
  const lossesIn = await findLosses(selection, await records.photos(), job);
  // GPX suits walks, but would strip a survey of its areas and attributes.
  const isSurvey =
    !selection.heads.some(({kind}) => kind === 'track' || kind === 'route') &&
    lossesIn({format: 'gpx', isZip: false}).some(
      loss => loss === 'shapes' || loss === 'properties',
    );
  const firstFormat: Format = isSurvey ? 'geojson' : 'gpx';
  return {selection, lossesIn, firstFormat};
};

export const shareItems = (
  selection: Selection,
  choice: ExportChoice,
  job: Job,
) => {
  const {name, mimeType} = exportedFile(choice);
  return sharing.shareStream(name, mimeType, sink =>
    exportItems(selection, choice, sink, job),
  );
};
