import {createPacer, type Job} from '@/model/async/pacer';
import {tileKey} from '@/model/geo/mercator';
import type {TileId} from '@/model/geo/types';
import {entryOf} from '@/model/search/entries';
import type {IndexedTile, NameEntry, NameIndex} from '@/model/search/NameIndex';
import type {TilePlace} from '@/model/search/tilePlaces';

const ENTRIES_PER_WRITE = 200;
const ENTRIES_PER_PAUSE = 8;

/** Adds a tile's names in short steps, so that searches and frames pass between. */
export const indexTile = async (
  index: NameIndex,
  {tile, ...version}: {tile: TileId} & Omit<IndexedTile, 'key'>,
  places: TilePlace[],
  job?: Job,
) => {
  const pace = createPacer(job);
  const ids = new Set<number>();
  for (let from = 0; from < places.length; from += ENTRIES_PER_WRITE) {
    const entries: NameEntry[] = [];
    for (const place of places.slice(from, from + ENTRIES_PER_WRITE)) {
      if (entries.length % ENTRIES_PER_PAUSE === 0) await pace();
      entries.push(entryOf(place));
    }
    for (const {id} of entries) ids.add(id);
    await pace();
    await index.add(entries, tile.z);
  }
  const indexed = {key: tileKey(tile), ...version};
  await index.finishTile(indexed, [...ids]);
  return indexed;
};
