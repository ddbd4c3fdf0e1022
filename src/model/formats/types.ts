import type {createPacer} from '@/model/async/pacer';
import type {Readings} from '@/model/formats/readings';
import type {RoutePoint, TrackPoint} from '@/model/records/types';

/** A line's point with the words that files put on it, which are kept for export. */
export type LinePoint = RoutePoint &
  Partial<TrackPoint> &
  Readings & {note?: string; symbol?: string; icon?: string};

export type NamedFile = {name: string; bytes: Uint8Array};

/** A file that is read a part at a time, by offsets within it. */
export type SeekableFile = {
  name: string;
  size: number;
  read(start: number, end: number): Promise<Uint8Array>;
};

/** Each `open` starts again, and gives the way to get the next piece, if any. */
export type FileStream = {
  name: string;
  size: number;
  open(): () => Promise<Uint8Array | undefined>;
};

/** Takes the next piece of a file that is being written. */
export type Sink = (bytes: Uint8Array) => Promise<void>;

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
