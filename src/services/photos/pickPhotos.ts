import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
} from 'expo-image-picker';

import {UserError} from '@/model/errors/UserError';
import {openAsset} from '@/services/photos/openAsset';
import type {PhotoSource, PickedPhoto} from '@/services/photos/types';

const OPTIONS: ImagePickerOptions = {
  mediaTypes: ['images'],
  exif: true,
  quality: 0.8,
  // JPEG rather than HEIC, which a restore on another platform could not show.
  preferredAssetRepresentationMode:
    UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

const launch = async (source: PhotoSource) => {
  if (source === 'library') {
    return launchImageLibraryAsync({...OPTIONS, allowsMultipleSelection: true});
  }
  const {granted} = await requestCameraPermissionsAsync();
  if (!granted) throw new UserError('records.errors.camera_denied');
  return launchCameraAsync(OPTIONS);
};

/** Empty if the user cancels. */
export const pickPhotos = async (source: PhotoSource) => {
  const photos: PickedPhoto[] = [];
  for (const asset of (await launch(source)).assets ?? []) {
    photos.push({
      uri: asset.uri,
      extension: /^image\/([a-z]+)$/.exec(`${asset.mimeType}`)?.[1] ?? 'jpeg',
      ...(await openAsset(asset)),
    });
  }
  return photos;
};
