import type {ImagePickerAsset} from 'expo-image-picker';

import {load} from 'exifreader';

import {exifTime} from '@/model/playback/exifTime';

/** The picker gives no EXIF in a browser. */
export const openAsset = async ({uri}: ImagePickerAsset) => {
  const contents = async () => (await fetch(uri)).arrayBuffer();
  // It throws for a kind of picture that holds no EXIF.
  const tags = await contents()
    .then(buffer => load(buffer))
    .catch(() => undefined);
  return {
    takenAt: exifTime(
      tags?.DateTimeOriginal?.description,
      tags?.OffsetTimeOriginal?.description,
    ),
    read: async (): Promise<Uint8Array> => new Uint8Array(await contents()),
  };
};
