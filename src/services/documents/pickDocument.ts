import {getDocumentAsync} from 'expo-document-picker';
import {File} from 'expo-file-system';

import {documentOf} from '@/services/documents/documentOf';
import type {PickedDocument} from '@/services/documents/types';

/** Any type may be picked, since phones know none for GPX, GDB or MBTiles. */
export const pickDocument = async (): Promise<PickedDocument | undefined> => {
  const asset = (await getDocumentAsync()).assets?.[0];
  return asset && documentOf(new File(asset.uri), asset.name);
};
