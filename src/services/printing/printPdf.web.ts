import {sharing} from '@/services/sharing/sharing';

const TYPE = 'application/pdf';

let shown = '';

/**
 * Opens the browser's PDF viewer, or saves the file if pop-ups are blocked.
 * expo-print would print the page that shows the app, and `print()` on a frame
 * that holds a PDF can crash the app's tab, and a recording with it.
 */
export const printPdf = async (name: string, bytes: Uint8Array) => {
  URL.revokeObjectURL(shown);
  shown = URL.createObjectURL(
    new File([bytes as Uint8Array<ArrayBuffer>], name, {type: TYPE}),
  );
  if (!window.open(shown)) await sharing.shareFile(name, TYPE, bytes);
};
