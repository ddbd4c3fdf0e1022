import {getDocumentAsync} from 'expo-document-picker';
import {File} from 'expo-file-system';

import type {PickedDocument} from '@/services/documents/types';

/** Any type may be picked, since phones know none for GPX, GDB or MBTiles. */
export const pickDocument = async (): Promise<PickedDocument | undefined> => {
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) return undefined;
  const copy = new File(asset.uri);
  return {
    name: asset.name,
    size: copy.size,
    read: () => copy.bytes(),
    release: () => copy.delete(),
  };
};
