import {createPacer, type Job} from '@/model/async/pacer';
import {arrange, type Arrangement, type Entry} from '@/model/formats/arrange';
import {writeGdb} from '@/model/formats/gdb/writeGdb';
import {writeGeoJson} from '@/model/formats/geojson/writeGeoJson';
import {writeGpx} from '@/model/formats/gpx/writeGpx';
import {safeFileName} from '@/model/formats/names';
import {stageOf} from '@/model/formats/stage';
import type {ExportChoice, NamedFile, Pace} from '@/model/formats/types';
import {writeZip} from '@/model/formats/zip';
import type {Item} from '@/model/records/types';

const WRITERS = {gpx: writeGpx, gdb: writeGdb, geojson: writeGeoJson};

const MEDIA_TYPES = {
  gpx: 'application/gpx+xml',
  gdb: 'application/octet-stream',
  geojson: 'application/geo+json',
  zip: 'application/zip',
};

/** A directory for each folder, holding one file with that folder's items. */
const writeDirectories = async (
  {folders, entries}: Arrangement,
  {name, format}: ExportChoice,
  pace: Pace,
) => {
  const contents = new Map<string, Entry[]>();
  for (const {item, extras} of entries) {
    const {folder = '', ...rest} = extras;
    if (!contents.has(folder)) contents.set(folder, []);
    contents.get(folder)?.push({item, extras: rest});
  }
  const files: NamedFile[] = folders.map(({path}) => ({
    name: `${path}/`,
    bytes: new Uint8Array(0),
  }));
  for (const [index, [path, held]] of [...contents].entries()) {
    const stem = path ? `${path}/${path.split('/').pop()}` : safeFileName(name);
    const bytes = await WRITERS[format](
      {folders: [], entries: held},
      stageOf(pace, index, contents.size),
    );
    files.push({name: `${stem}.${format}`, bytes});
  }
  return writeZip(files, pace);
};

export const exportItems = async (
  items: Item[],
  choice: ExportChoice,
  job?: Job,
) => {
  const pace = createPacer(job);
  const extension = choice.isZip ? 'zip' : choice.format;
  return {
    name: `${safeFileName(choice.name)}.${extension}`,
    mimeType: MEDIA_TYPES[extension],
    bytes: choice.isZip
      ? await writeDirectories(arrange(items), choice, pace)
      : await WRITERS[choice.format](arrange(items), pace),
  };
};
