import type {HttpGet} from '@/model/tiles/types';

// A header of our own would need a preflight, which tile hosts do not answer.
// The browser names itself and revalidates from its own cache.
export const httpGet: HttpGet = (url, {signal, isUncached}) =>
  fetch(url, {
    signal,
    credentials: 'omit',
    cache: isUncached ? 'no-store' : 'default',
  });
