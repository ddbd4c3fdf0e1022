import type {PickedDocument} from '@/services/documents/types';

/** No other app opens a file with a web page. */
export const watchOpenedDocuments =
  (
    _unnamed: () => string,
    _listener: (document: Promise<PickedDocument>) => void,
  ) =>
  () => {};
