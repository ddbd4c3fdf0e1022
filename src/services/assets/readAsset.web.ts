import {Asset} from 'expo-asset';

export const readAsset = async (id: number): Promise<Uint8Array> => {
  const response = await fetch(Asset.fromModule(id).uri);
  if (!response.ok) throw new Error(`${response.url}: ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
};
