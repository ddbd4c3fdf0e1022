import type {PhotoLibrary} from '@/services/photos/types';

export const photoLibrary: PhotoLibrary = {read: async () => undefined};
