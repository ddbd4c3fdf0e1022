import {
  AssetField,
  MediaType,
  Query,
  requestPermissionsAsync,
} from 'expo-media-library';

import type {PhotoLibrary} from '@/services/photos/types';

export const photoLibrary: PhotoLibrary = {
  read: async ({from, to}) => {
    const permission = await requestPermissionsAsync(false, ['photo']);
    if (!permission.granted) return {access: 'none', photos: []};
    const assets = await new Query()
      .eq(AssetField.MEDIA_TYPE, MediaType.IMAGE)
      .gte(AssetField.CREATION_TIME, Math.floor(from))
      .lte(AssetField.CREATION_TIME, Math.ceil(to))
      .exeForMetadata();
    return {
      access: permission.accessPrivileges === 'limited' ? 'limited' : 'all',
      // An id is a `ph://` or `content://` address, which an image view loads.
      photos: assets.map(({id, creationTime}) => ({
        uri: id,
        takenAt: creationTime ?? undefined,
      })),
    };
  },
};
