/** React Native's AbortSignal has no `throwIfAborted`. */
export const throwIfCancelled = (signal?: AbortSignal) => {
  if (signal?.aborted) {
    throw Object.assign(new Error('Cancelled'), {name: 'AbortError'});
  }
};

export const isCancellation = (error: unknown) =>
  (error as Error | undefined)?.name === 'AbortError';
