import {pickPhotos} from '@/services/photos/pickPhotos';
import type {PhotoLibrary} from '@/services/photos/types';

export const photoLibrary: PhotoLibrary = {
  needsPicking: true,
  read: async () => ({access: 'all', photos: await pickPhotos('library')}),
};
