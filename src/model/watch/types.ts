import type {Units} from '@/model/units/format';

/** The side of the watch's map, in cells of its tiles. The position is central. */
export const VIEW_CELLS = 256;
export const WATCH_ZOOMS = {min: 11, first: 15, max: 17};

export type WatchCommand = 'start' | 'pause' | 'resume' | 'stop';

export type WatchStatus = {
  language: string;
  units: Units;
  recording: {
    state: 'recording' | 'paused';
    distanceM: number;
    ascentM: number;
    durationMs: number;
  } | null;
  eleM: number | null;
  /** To the end of the navigation under way. */
  remainingM: number | null;
  warning: string | null;
};

export type WatchLine = {
  /** An SVG path. */
  path: string;
  color: string;
  width: number;
};
export type WatchPin = {x: number; y: number; name: string; color: string};

/** Places are in cells from the view's top left. */
export type WatchMap = {
  tiles: {key: string; x: number; y: number}[];
  lines: WatchLine[];
  pins: WatchPin[];
  position: {accuracyCells: number; isCurrent: boolean} | null;
  credit: string;
};

export type WatchTile = {key: string; jpegBase64: string; isComplete: boolean};

export type ToWatch =
  | {kind: 'status'; status: WatchStatus}
  | {kind: 'map'; map: WatchMap}
  | {kind: 'tile'; tile: WatchTile}
  /** For the complication, in Kotlin. A `validS` of 0 never runs out. */
  | {kind: 'face'; title: string; text: string; validS: number};

export type ToPhone =
  | {kind: 'poll'; zoom: number; heldTiles: string[]}
  | {kind: 'command'; command: WatchCommand};

/** One end of the link. Messages may be lost, and nothing says so. */
export interface WatchLink<Sent, Received> {
  send(message: Sent): void;
  /** Returns the way to stop. */
  listen(listener: (message: Received) => void): () => void;
}
