import type {UsedFile} from '@/model/elevation/types';
import type {Drawing, PaintedTile, Picture} from '@/model/pictures/types';
import {mayHold, storeKey} from '@/model/tiles/address';
import type {TileStore} from '@/model/tiles/TileStore';

/** A file of heights as the index had it; null where it did not. */
type Source = [key: string, size: number | null, digest: number | null];

export type DrawnTile = {
  /** Says everything about the tile but its heights. */
  name: string;
  state: 'complete' | 'standIn';
  sources: Source[];
  jpeg: Uint8Array;
};

export interface DrawnTileStore {
  read(name: string): Promise<DrawnTile | undefined>;
  write(tile: DrawnTile): Promise<void>;
  clear(): Promise<void>;
}

type Ports = {
  store: DrawnTileStore;
  heights: Pick<TileStore, 'stamp'>;
  drawing: Drawing;
  /** Where the screen takes the picture itself, its file can be made afterwards. */
  jpegOnceShown?: (picture: Picture) => Promise<Uint8Array>;
  isOnline: () => boolean;
  /** Asks the service again for a file that is past its date, as reading it would. */
  renew: (key: string) => void;
};

/** Gives the opaque tile of this name, from `paint` if need be. */
export type KeepTile = (
  name: string,
  paint: (onFile?: (file: UsedFile) => void) => Promise<PaintedTile>,
) => Promise<PaintedTile>;

const paintedOf = ({jpeg, state}: Pick<DrawnTile, 'jpeg' | 'state'>) =>
  ({picture: {kind: 'encoded', bytes: jpeg}, state}) as const;

/**
 * Drawing costs battery, so each drawn tile is kept with the list of files that
 * it came from. It is good for as long as the index lists just those files.
 */
export const keepDrawnTiles = (ports: Ports): KeepTile => {
  const {store, heights, drawing, jpegOnceShown, isOnline, renew} = ports;

  const isCurrent = async ({sources}: DrawnTile) => {
    const files = await Promise.all(sources.map(([key]) => heights.stamp(key)));
    return sources.every(([key, size, digest], at) => {
      const file = files[at];
      if (file?.isDue) renew(key);
      return (file?.size ?? null) === size && (file?.digest ?? null) === digest;
    });
  };

  const recall = async (name: string) => {
    const tile = await store.read(name);
    return tile && (await isCurrent(tile)) ? tile : undefined;
  };

  const save = async (
    tile: Pick<DrawnTile, 'name' | 'state'>,
    encoding: Promise<Uint8Array>,
    sizes: Map<string, number | null>,
  ) => {
    // The index is read at once, since the heights may change before the file is made.
    const [jpeg, ...files] = await Promise.all([
      encoding,
      ...[...sizes.keys()].map(key => heights.stamp(key, {awaitsWrites: true})),
    ]);
    const sources: Source[] = [];
    for (const [key, size] of sizes) {
      const file = files[sources.length];
      // These heights are not stored, or were replaced since they were read.
      if ((file?.size ?? null) !== size) return;
      sources.push([key, size, file?.digest ?? null]);
    }
    await store.write({...tile, jpeg, sources});
  };

  // The map goes on without this store, so its failures are let pass.
  return async (name, paint) => {
    const kept = await recall(name).catch(() => undefined);
    if (kept && (kept.state === 'complete' || !isOnline()))
      return paintedOf(kept);

    const sizes = new Map<string, number | null>();
    const painted = await paint(({set, tile, size}) => {
      if (mayHold(set, tile)) sizes.set(storeKey(set, tile), size);
    });
    const {picture, state} = painted;
    if (!picture || state === 'missing') return painted;
    // A stand-in has asked for better heights again, and may have had none.
    const isUnchanged =
      kept?.state === state &&
      kept.sources.length === sizes.size &&
      kept.sources.every(([key, size]) => sizes.get(key) === size);
    if (isUnchanged) return paintedOf(kept);

    const encoding =
      jpegOnceShown?.(picture) ?? drawing.toFile(picture, 'jpeg');
    save({name, state}, encoding, sizes).catch(() => {});
    return jpegOnceShown ? painted : paintedOf({state, jpeg: await encoding});
  };
};
