import type PQueue from 'p-queue';

/**
 * Gathers the items that come while `queue` is busy, and runs them as one.
 * Each caller gets the result of the batch that its item went in.
 */
export const createBatcher = <Item, Result>(
  queue: PQueue,
  run: (items: Item[]) => Promise<Result>,
) => {
  let open: {items: Item[]; result: Promise<Result>} | undefined;
  return (item: Item) => {
    if (!open) {
      const items: Item[] = [];
      const close = async () => {
        // Lets the caller's own loop add the rest of its items.
        await Promise.resolve();
        open = undefined;
        return run(items);
      };
      open = {items, result: queue.add(close, {throwOnTimeout: true})};
    }
    open.items.push(item);
    return open.result;
  };
};
