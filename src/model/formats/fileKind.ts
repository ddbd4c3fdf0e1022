import {GDB_SIGNATURE} from '@/model/formats/gdb/layout';
import {extensionOf} from '@/model/formats/names';
import {openingText} from '@/model/formats/text';
import type {Format, NamedFile} from '@/model/formats/types';
import {listZip} from '@/model/formats/zip';

const FORMATS_BY_EXTENSION = new Map<string, Format>([
  ['gpx', 'gpx'],
  ['gdb', 'gdb'],
  ['geojson', 'geojson'],
  ['json', 'geojson'],
]);

export const formatOfName = (name: string) =>
  FORMATS_BY_EXTENSION.get(extensionOf(name));

/** Contents count before the name, since mail and browsers rename files. */
export const kindOfFile = async ({name, bytes}: NamedFile) => {
  const opening = openingText(bytes);
  if (opening.startsWith(GDB_SIGNATURE)) return 'gdb';
  if (opening.startsWith('SQLite format 3')) return 'mbtiles';
  if (opening.startsWith('PK')) {
    const names = (await listZip(bytes)).map(entry => entry.name);
    const hasKml = names.some(entry => extensionOf(entry) === 'kml');
    return hasKml && !names.some(formatOfName) ? 'kmz' : 'zip';
  }
  if (opening.startsWith('<')) return 'gpx';
  if (opening.startsWith('{')) return 'geojson';
  return formatOfName(name);
};
