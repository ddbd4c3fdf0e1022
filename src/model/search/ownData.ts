import {forEachPaced} from '@/model/async/forEachPaced';
import {centreOf} from '@/model/geo/bounds';
import {distanceM} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';
import type {RecordStore} from '@/model/records/RecordStore';
import {keyOf, tailKeysOf, wordsOf} from '@/model/search/fold';
import type {Spot} from '@/model/search/types';

const MOST_FOUND = 20;
const NAME_LENGTH = 200;

type Listed = {own: Spot; tails: string};

const tailsOf = (name: string) =>
  `|${tailKeysOf(wordsOf(name.slice(0, NAME_LENGTH))).join('|')}|`;

/** Finds the user's own items. Their names are folded once, and kept in memory. */
export const createOwnDataSearch = (
  records: Pick<RecordStore, 'list' | 'revision'>,
) => {
  let tailsByName = new Map<string, string>();
  let listing: {revision: number; all: Promise<Listed[]>} | undefined;

  const list = async () => {
    const [known, kept] = [tailsByName, new Map<string, string>()];
    const all: Listed[] = [];
    await forEachPaced(await records.list(), item => {
      if (!item.bounds) return;
      const tails = known.get(item.name) ?? tailsOf(item.name);
      kept.set(item.name, tails);
      all.push({own: {...centreOf(item.bounds), type: 'own', item}, tails});
    });
    tailsByName = kept;
    return all;
  };

  const current = async () => {
    const revision = await records.revision();
    if (listing?.revision !== revision) {
      listing = {revision, all: list()};
      listing.all.catch(() => (listing = undefined));
    }
    return listing.all;
  };

  /** Whole names first, and then the nearest. */
  return async (typed: string, near: LatLon): Promise<Spot[]> => {
    const words = wordsOf(typed);
    if (words.length === 0) return [];
    const phrase = `|${keyOf(words)}`;
    const parts = typed.split(/\s+/).map(part => `|${keyOf(wordsOf(part))}`);
    const best: {own: Spot; rank: number}[] = [];
    await forEachPaced(await current(), ({own, tails}) => {
      if (!tails.includes(phrase) && !parts.every(p => tails.includes(p))) {
        return;
      }
      const isWhole = tails.startsWith(`${phrase}|`);
      // Whole names rank below zero, and still by distance among themselves.
      const awayM = distanceM(near, own);
      const rank = isWhole ? -1 / (1 + awayM) : awayM;
      if (best.length === MOST_FOUND && rank >= best[MOST_FOUND - 1].rank) {
        return;
      }
      best.push({own, rank});
      best.sort((a, b) => a.rank - b.rank).splice(MOST_FOUND);
    });
    return best.map(({own}) => own);
  };
};
