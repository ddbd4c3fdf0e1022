import type {createPacer} from '@/model/async/pacer';
import type {RoutePoint, TrackPoint} from '@/model/records/types';

/** A line's point with the words that files put on it, which are kept for export. */
export type LinePoint = RoutePoint &
  Partial<TrackPoint> & {note?: string; symbol?: string; icon?: string};

export type NamedFile = {name: string; bytes: Uint8Array};

export type Pace = ReturnType<typeof createPacer>;

export const FORMATS = ['gpx', 'gdb', 'geojson'] as const;
export type Format = (typeof FORMATS)[number];

export type ExportChoice = {
  /** Of the file, without its extension. */
  name: string;
  format: Format;
  /** Folders become the directories of a zip. */
  isZip: boolean;
};
