import {tileKey} from '@/model/geo/mercator';
import type {TileId} from '@/model/geo/types';
import type {Drawing, Picture} from '@/model/pictures/types';
import {drawTile} from '@/model/scene/drawTile';
import {BARE_HATCH} from '@/model/scene/hatch';
import type {PaintQueue} from '@/model/scene/paintQueue';
import type {TiledSource} from '@/model/scene/types';
import type {StagedTile} from '@/model/staging/cover';

/** Files kept beyond those that the view wants, for panning back. */
export const SPARE_FILES = 200;

/** The engines tell PNG from JPEG by content, so one template serves both. */
const extensionOf = ({type}: TiledSource) =>
  type === 'vector' ? 'pbf' : 'png';

export const stagedPathOf = (source: TiledSource) =>
  `{z}/{x}/{y}.${extensionOf(source)}`;

export type StagePorts = {
  files: {
    write(path: string, bytes: Uint8Array): Promise<void>;
    remove(path: string): Promise<void>;
  };
  drawing: Drawing;
  queue: PaintQueue;
  scale: 1 | 2;
  onError: (error: unknown) => void;
};

/** Keeps one source's tiles as files in `folder`; `onWrite` follows each. */
export const createStage = (
  {files, drawing, queue, scale, onError}: StagePorts,
  source: TiledSource,
  folder: string,
  onWrite: (isLast: boolean) => void,
) => {
  /** Least recently wanted first. `stale` files are drawn again when wanted. */
  const written = new Map<string, 'complete' | 'partial' | 'stale'>();
  /** What each file that stands in for a missing tile holds. */
  const gaps = new Map<string, string | undefined>();
  const underWay = new Map<string, AbortController>();
  const writes = new Set<Promise<unknown>>();
  let wanted: StagedTile[] = [];
  let arrivals = 0;

  const pathOf = (key: string) => `${folder}/${key}.${extensionOf(source)}`;

  const encode = async (picture: Picture, isOpaque: boolean) =>
    picture.kind === 'encoded'
      ? picture.bytes
      : drawing.toFile(picture, isOpaque ? 'jpeg' : 'png');

  /** Tells whether the file changed. With a weak signal gaps are retried for hours, on battery. */
  const save = async (
    key: string,
    gap: string | undefined,
    bytesOf: () => Promise<Uint8Array>,
  ) => {
    if (gap && gaps.get(key) === gap) return false;
    await files.write(pathOf(key), await bytesOf());
    gaps.set(key, gap);
    return true;
  };

  const make = async (tile: TileId, signal: AbortSignal) => {
    const key = tileKey(tile);
    if (source.type !== 'vector') {
      return drawTile(source, tile, {scale, signal}, (picture, isOpaque) =>
        save(key, picture === BARE_HATCH ? 'hatch' : undefined, () =>
          encode(picture, isOpaque),
        ),
      );
    }
    const {bytes, isComplete} = await source.read(tile, {signal});
    const gap = isComplete ? undefined : `${bytes.length} bytes`;
    return {drawn: await save(key, gap, async () => bytes), isComplete};
  };

  const write = async ({tile}: StagedTile, signal: AbortSignal) => {
    const key = tileKey(tile);
    const arrivalsBefore = arrivals;
    const {drawn: isChanged, isComplete} = await make(tile, signal);
    const unfinished = arrivals === arrivalsBefore ? 'partial' : 'stale';
    written.set(key, isComplete ? 'complete' : unfinished);
    return isChanged;
  };

  const begin = async (staged: StagedTile) => {
    const key = tileKey(staged.tile);
    const job = new AbortController();
    const {signal} = job;
    underWay.set(key, job);
    const writing = queue
      .run({...staged, signal}, () => write(staged, signal))
      .catch(error => void (signal.aborted || onError(error)));
    writes.add(writing);
    const isChanged = await writing;
    writes.delete(writing);
    if (underWay.get(key) === job) underWay.delete(key);
    if (isChanged === undefined) return;
    if (written.get(key) === 'stale') want(wanted);
    if (isChanged) onWrite(underWay.size === 0);
  };

  const want = (tiles: StagedTile[]) => {
    wanted = tiles;
    const keys = new Set(tiles.map(({tile}) => tileKey(tile)));
    for (const [key, job] of underWay) {
      if (keys.has(key)) continue;
      job.abort();
      underWay.delete(key);
    }
    for (const staged of tiles) {
      const key = tileKey(staged.tile);
      const state = written.get(key);
      if (state && written.delete(key)) written.set(key, state);
      if ((!state || state === 'stale') && !underWay.has(key))
        void begin(staged);
    }
    for (const key of written.keys()) {
      if (written.size + underWay.size <= keys.size + SPARE_FILES) break;
      if (keys.has(key)) continue;
      written.delete(key);
      gaps.delete(key);
      files.remove(pathOf(key)).catch(onError);
    }
  };

  return {
    folder,
    source,
    want,
    /** Draws hatched and enlarged tiles again, now that better may be had. */
    heal: () => {
      arrivals++;
      for (const [key, state] of written) {
        if (state === 'partial') written.set(key, 'stale');
      }
      want(wanted);
    },
    discard: async () => {
      want([]);
      await Promise.all(writes);
      await files.remove(folder).catch(onError);
    },
  };
};

export type Stage = ReturnType<typeof createStage>;
