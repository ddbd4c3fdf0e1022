import {Asset} from 'expo-asset';
import {File} from 'expo-file-system';

/** The bytes of a file that Metro bundled. */
export const readAsset = async (id: number): Promise<Uint8Array> => {
  const {localUri, uri} = await Asset.fromModule(id).downloadAsync();
  return new File(localUri ?? uri).bytes();
};
