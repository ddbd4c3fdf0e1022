import type {
  ToWatch,
  WatchMap,
  WatchStatus,
  WatchTile,
} from '@/model/watch/types';

export const POLL_MS = 3000;
const STALE_AFTER_MS = 4 * POLL_MS;
const REDRAW_INCOMPLETE_MS = 30_000;
const KEPT_TILES = 16;

type Timed<Value> = Value & {receivedAt: number};

/** What the watch has heard. Times are its own, so the two clocks may differ. */
export type PhoneView = {
  status?: Timed<WatchStatus>;
  map?: Timed<WatchMap>;
  /** Newest first. */
  tiles: Timed<WatchTile>[];
};

export const hear = (
  view: PhoneView,
  message: ToWatch,
  receivedAt: number,
): PhoneView => {
  switch (message.kind) {
    case 'status':
      return {...view, status: {...message.status, receivedAt}};
    case 'map':
      return {...view, map: {...message.map, receivedAt}};
    case 'tile': {
      const others = view.tiles.filter(({key}) => key !== message.tile.key);
      const tiles = [{...message.tile, receivedAt}, ...others];
      return {...view, tiles: tiles.slice(0, KEPT_TILES)};
    }
    default:
      return view;
  }
};

/** The tiles that the phone need not send again. */
export const heldTiles = ({tiles}: PhoneView, now: number) =>
  tiles
    .filter(
      tile => tile.isComplete || now - tile.receivedAt < REDRAW_INCOMPLETE_MS,
    )
    .map(tile => tile.key);

/** How old the data are, once they are too old to trust. */
export const staleForMs = (heard: {receivedAt: number}, now: number) =>
  now - heard.receivedAt > STALE_AFTER_MS ? now - heard.receivedAt : undefined;
