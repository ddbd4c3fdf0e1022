import type {WatchLink} from '@/model/watch/types';

/** There is no Apple Watch app, so nothing is ever heard. */
export const openWatchLink = <Sent, Received>(): WatchLink<Sent, Received> => ({
  send: () => {},
  listen: () => () => {},
});
