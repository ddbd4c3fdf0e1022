import {File} from 'expo-file-system';
import type {ImagePickerAsset} from 'expo-image-picker';

import {exifTime} from '@/model/playback/exifTime';

export const openAsset = async ({uri, exif}: ImagePickerAsset) => ({
  takenAt: exifTime(exif?.DateTimeOriginal, exif?.OffsetTimeOriginal),
  read: (): Promise<Uint8Array> => new File(uri).bytes(),
});
