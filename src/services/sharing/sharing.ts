import Share from 'react-native-share';

import {handOver} from '@/services/sharing/handOver';

/** Closing the share sheet without choosing is no error. */
export const sharing = {
  shareFile: async (name: string, mimeType: string, bytes: Uint8Array) => {
    const url = handOver(name, bytes);
    await Share.open({url, type: mimeType, failOnCancel: false});
  },
  shareText: async (message: string) => {
    await Share.open({message, failOnCancel: false});
  },
};
