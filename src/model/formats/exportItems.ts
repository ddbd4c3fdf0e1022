import {createPacer, type Job} from '@/model/async/pacer';
import {arrange, type Contents, type Entry} from '@/model/formats/arrange';
import type {FolderExtras} from '@/model/formats/extras';
import {writeGdb} from '@/model/formats/gdb/writeGdb';
import {writeGeoJson} from '@/model/formats/geojson/writeGeoJson';
import {writeGpx} from '@/model/formats/gpx/writeGpx';
import {checkItemCount, checkPointCount} from '@/model/formats/limits';
import {safeFileName} from '@/model/formats/names';
import {writeFile, type Output} from '@/model/formats/output';
import {pointCountOf} from '@/model/formats/pointCount';
import type {ItemHead, Selection} from '@/model/formats/selectItems';
import type {ExportChoice, Sink} from '@/model/formats/types';
import {createZipWriter, FOLDER_LIST_NAME} from '@/model/formats/zip/writeZip';

/** Each gives the number of items that it wrote, since it may split some. */
const WRITERS = {gpx: writeGpx, gdb: writeGdb, geojson: writeGeoJson};

const MEDIA_TYPES = {
  gpx: 'application/gpx+xml',
  gdb: 'application/octet-stream',
  geojson: 'application/geo+json',
  zip: 'application/zip',
};

export const exportedFile = ({name, format, isZip}: ExportChoice) => {
  const extension = isZip ? 'zip' : format;
  return {
    name: `${safeFileName(name)}.${extension}`,
    mimeType: MEDIA_TYPES[extension],
  };
};

const byFolder = (entries: Entry<ItemHead>[]) => {
  const groups = new Map<string, Entry<ItemHead>[]>();
  for (const {item, extras} of entries) {
    const {folder = '', ...rest} = extras;
    if (!groups.has(folder)) groups.set(folder, []);
    groups.get(folder)?.push({item, extras: rest});
  }
  return groups;
};

/**
 * Streams the file into `sink`. It throws rather than finish a file that the
 * app would refuse to import, and the caller then discards what it has.
 */
export const exportItems = async (
  {heads, readEach}: Selection,
  {name, format, isZip}: ExportChoice,
  sink: Sink,
  job?: Job,
) => {
  const pacer = createPacer(job);
  const {folders, entries} = await arrange(heads, pacer);
  const begun = new Set<string>();
  const pace = () => pacer(begun.size / (entries.length + 1));
  let count = folders.length;

  const writeItems = async (
    out: Output,
    held: Entry<ItemHead>[],
    listed: FolderExtras[],
  ) => {
    const extrasOf = new Map(held.map(({item, extras}) => [item.id, extras]));
    const each: Contents['each'] = (kinds, take) =>
      readEach(
        held.filter(e => kinds.includes(e.item.kind)).map(e => e.item.id),
        async item => {
          if (item.kind === 'folder') return;
          checkPointCount(pointCountOf(item));
          const isSimulated =
            (item.kind === 'track' && item.isSimulated) || undefined;
          await take({item, extras: {...extrasOf.get(item.id), isSimulated}});
          begun.add(item.id);
          await out.pace();
        },
      );
    const written = await WRITERS[format](
      {folders: listed, isAmongFolders: folders.length > 0, each},
      out,
    );
    checkItemCount((count += written));
  };

  await writeFile(sink, pace, async out => {
    if (!isZip) return writeItems(out, entries, folders);
    const zip = createZipWriter(out);
    const add = (path: string, write: (file: Output) => Promise<void>) =>
      zip.add(path, entry => writeFile(entry, pace, write));
    for (const {path} of folders) await zip.add(path);
    if (folders.length > 0) {
      await add(FOLDER_LIST_NAME, async f => f.write(JSON.stringify(folders)));
    }
    for (const [path, held] of byFolder(entries)) {
      const stem = path
        ? `${path}/${path.split('/').pop()}`
        : safeFileName(name);
      await add(`${stem}.${format}`, file => writeItems(file, held, []));
    }
    zip.end();
  });
};
