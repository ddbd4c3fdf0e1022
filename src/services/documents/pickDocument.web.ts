import {getDocumentAsync} from 'expo-document-picker';

import type {PickedDocument} from '@/services/documents/types';

export const pickDocument = async (): Promise<PickedDocument | undefined> => {
  const asset = (await getDocumentAsync({base64: false})).assets?.[0];
  if (!asset?.file) return undefined;
  const {file, uri} = asset;
  return {
    name: file.name,
    size: file.size,
    read: async () => new Uint8Array(await file.arrayBuffer()),
    release: () => URL.revokeObjectURL(uri),
  };
};
