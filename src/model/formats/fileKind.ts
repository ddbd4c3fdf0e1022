import {GDB_SIGNATURE} from '@/model/formats/gdb/layout';
import {extensionOf} from '@/model/formats/names';
import {openingOf} from '@/model/formats/text';
import type {FileStream, Format} from '@/model/formats/types';

const FORMATS_BY_EXTENSION = new Map<string, Format>([
  ['gpx', 'gpx'],
  ['gdb', 'gdb'],
  ['geojson', 'geojson'],
  ['json', 'geojson'],
]);

export const formatOfName = (name: string) =>
  FORMATS_BY_EXTENSION.get(extensionOf(name));

export const isKmlName = (name: string) => extensionOf(name) === 'kml';

/** Contents count before the name, since mail and browsers rename files. */
export const kindOfFile = async (file: FileStream) => {
  const {text} = await openingOf(file);
  if (text.startsWith(GDB_SIGNATURE)) return 'gdb';
  if (text.startsWith('SQLite format 3')) return 'mbtiles';
  if (text.startsWith('PK')) return 'zip';
  if (text.startsWith('<')) return 'xml';
  if (text.startsWith('{')) return 'geojson';
  const format = formatOfName(file.name);
  return format === 'gpx' || isKmlName(file.name) ? 'xml' : format;
};
