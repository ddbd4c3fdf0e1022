import {Platform} from 'react-native';

import Constants from 'expo-constants';

import type {HttpGet} from '@/model/tiles/types';

const USER_AGENT = `OfflineTerrainMap/${Constants.expoConfig?.version} (${Platform.OS}; ${Constants.expoConfig?.android?.package})`;

export const httpGet: HttpGet = (url, {signal, etag, isUncached}) =>
  fetch(url, {
    signal,
    credentials: 'omit',
    headers: {
      'User-Agent': USER_AGENT,
      ...(etag && {'If-None-Match': etag}),
      ...(isUncached && {'Cache-Control': 'no-store'}),
    },
  });
