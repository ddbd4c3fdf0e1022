/** Enough to hide a slow round trip, and few enough to hold in memory. */
const AT_ONCE = 4;

/** After a failure it starts no more, and rejects once the others have ended. */
export const fewAtOnce = async <Entry>(
  entries: readonly Entry[],
  work: (entry: Entry) => Promise<unknown>,
) => {
  const failures: unknown[] = [];
  let next = 0;
  const worker = async () => {
    while (next < entries.length && failures.length === 0) {
      await work(entries[next++]).catch(error => failures.push(error));
    }
  };
  await Promise.all(Array.from({length: AT_ONCE}, worker));
  if (failures.length > 0) throw failures[0];
};
