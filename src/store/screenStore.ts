import {store} from '@/store';

const isForeground = () => store.getState().status.isForeground;

/**
 * The store as React sees it. Screens hear that the app has gone to the
 * background and then nothing until it returns, so fixes render nothing.
 */
export const screenStore: typeof store = {
  ...store,
  subscribe: listener => {
    let wasForeground = true;
    return store.subscribe(() => {
      const isHeard = wasForeground || isForeground();
      wasForeground = isForeground();
      if (isHeard) listener();
    });
  },
};
