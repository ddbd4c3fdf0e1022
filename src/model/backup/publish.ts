import {createPacer} from '@/model/async/pacer';
import {ENTRIES_A_PAGE} from '@/model/backup/entries';
import {fewAtOnce} from '@/model/backup/fewAtOnce';
import {digestOf} from '@/model/backup/remote';
import type {Upload} from '@/model/backup/sendFiles';
import type {Ledger} from '@/model/backup/types';

const REMEMBERED_STAMPS = 20;
const PACKED_PAGE_BYTES = ENTRIES_A_PAGE * 100;
/** The list grows with the whole backup, so it does not go with every change. */
const LIST_EVERY_MS = 86_400_000;

/** Sends the pages that changed, and then the archive that names every page. */
export const publish = async (upload: Upload, ledger: Ledger) => {
  const {ports, remote, signal} = upload;
  const {store} = ports;
  const stale = await store.stalePages();
  const isMoving = ledger.plainVersion !== null && ledger.version === null;
  if (stale.length === 0 && !ledger.isOutOfStep && !isMoving) return;
  upload.checkRoomFor(stale.length * PACKED_PAGE_BYTES);

  const pages = [...ledger.pages];
  await fewAtOnce(stale, async page => {
    const text = await store.readPage(page);
    const digest = text ? await digestOf(ports.cryptography, text) : null;
    if (digest) await remote.putPart(digest, text, signal);
    pages[page] = digest;
  });

  const named = {stamp: ports.newId(), sequence: ledger.sequence + 1, pages};
  // This fails if any page above came from a database that has been salvaged.
  await store.changeLedger({
    unansweredStamps: [...ledger.unansweredStamps, named.stamp].slice(
      -REMEMBERED_STAMPS,
    ),
  });
  const version = await remote.putArchive(
    {...named, savedAt: Date.now(), firstLaunchAt: ports.trial.firstLaunchAt()},
    ledger.version,
    signal,
  );
  await store.markPublished({
    ...named,
    version,
    unansweredStamps: [],
    isOutOfStep: false,
  });
  if (Math.abs(Date.now() - ledger.listedAt) < LIST_EVERY_MS) return;
  // Without the list, the server only keeps deleted files for longer.
  await listFilesInUse(upload, version, pages).catch(() => {});
};

const listFilesInUse = async (
  {ports: {store, server}, remote, signal}: Upload,
  version: string,
  pages: Ledger['pages'],
) => {
  const pace = createPacer({signal});
  const {parts, photoIds} = await store.filesInUse();
  const keys: string[] = [];
  for (const digest of [...pages, ...parts]) {
    if (digest) keys.push(await remote.partKey(digest));
    await pace();
  }
  for (const id of photoIds) {
    keys.push(await remote.photoKey(id));
    await pace();
  }
  // A list from a database that has been salvaged would name too little.
  await store.changeLedger({listedAt: Date.now()});
  await server.putPhotoList(remote.address, version, keys, signal);
};
