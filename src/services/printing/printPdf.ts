import {printAsync} from 'expo-print';

import {handOver} from '@/services/sharing/handOver';

/** What iOS rejects with when the user closes its print dialog. */
const CLOSED = 'ERR_PRINT_INCOMPLETE';

export const printPdf = async (name: string, bytes: Uint8Array) => {
  try {
    await printAsync({uri: handOver(name, bytes)});
  } catch (error) {
    if ((error as {code?: string}).code !== CLOSED) throw error;
  }
};
