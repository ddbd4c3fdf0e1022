/** Cuts a list into runs that weigh at most `limit`, or hold a single entry. */
export const batchesOf = <Entry>(
  entries: readonly Entry[],
  limit: number,
  weigh: (entry: Entry) => number = () => 1,
) => {
  const batches: Entry[][] = [];
  let start = 0;
  let weight = 0;
  entries.forEach((entry, at) => {
    const added = weigh(entry);
    if (at > start && weight + added > limit) {
      batches.push(entries.slice(start, at));
      start = at;
      weight = 0;
    }
    weight += added;
  });
  if (start < entries.length) batches.push(entries.slice(start));
  return batches;
};
