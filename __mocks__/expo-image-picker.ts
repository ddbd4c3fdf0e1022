type Asset = {uri: string; mimeType?: string; exif?: Record<string, unknown>};
type Options = {allowsMultipleSelection?: boolean; exif?: boolean};

/** For tests: what the user picks (nothing cancels), and what they allow. */
export const fakePicker = {assets: [] as Asset[], allowsCamera: true};

let hasCameraPermission = false;

export const UIImagePickerPreferredAssetRepresentationMode = {
  Automatic: 'automatic',
  Compatible: 'compatible',
  Current: 'current',
};

/** The system's picker needs no permission. */
export const launchImageLibraryAsync = async (options: Options = {}) => {
  const assets = fakePicker.assets
    .slice(0, options.allowsMultipleSelection ? undefined : 1)
    .map(asset => ({...asset, exif: options.exif ? asset.exif : null}));
  return assets.length
    ? {canceled: false, assets}
    : {canceled: true, assets: null};
};

export const requestCameraPermissionsAsync = async () => {
  hasCameraPermission = fakePicker.allowsCamera;
  return {granted: hasCameraPermission};
};

export const launchCameraAsync = async (options: Options = {}) => {
  if (!hasCameraPermission) throw new Error('Missing camera permission');
  return launchImageLibraryAsync({...options, allowsMultipleSelection: false});
};
