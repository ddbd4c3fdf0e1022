import type {Entry} from '@server/storage/types';

const DAY_MS = 86_400_000;
export const KEPT_NEWEST = 5;
const KEPT_DAYS = 7;

export type Generation = Entry & {number: number};

export const nameOf = (number: number) => String(number).padStart(10, '0');

/** Newest first. */
export const generationsIn = (entries: Entry[]): Generation[] =>
  entries
    .filter(({name}) => /^\d+$/.test(name))
    .map(entry => ({...entry, number: Number(entry.name)}))
    .sort((a, b) => b.number - a.number);

/**
 * A few minutes of editing would push out every older archive, so the last
 * one of each recent day of use is kept as well as the newest.
 */
export const outdated = (newestFirst: Generation[]) => {
  const days = new Set<number>();
  return newestFirst.filter(({storedAt}, age) => {
    const day = Math.floor(storedAt / DAY_MS);
    const closesKeptDay = !days.has(day) && days.size < KEPT_DAYS;
    days.add(day);
    return age >= KEPT_NEWEST && !closesKeptDay;
  });
};
