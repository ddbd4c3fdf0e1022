import Share from 'react-native-share';

import type {Sink} from '@/model/formats/types';
import {outboxFile} from '@/services/sharing/handOver';

/** Shares what `write` gives its sink, or nothing if it throws. */
const shareStream = async (
  name: string,
  mimeType: string,
  write: (sink: Sink) => Promise<void>,
) => {
  const file = outboxFile(name);
  try {
    await write(async bytes => file.write(bytes, {append: true}));
  } catch (error) {
    file.delete();
    throw error;
  }
  await Share.open({url: file.uri, type: mimeType, failOnCancel: false});
};

/** Closing the share sheet without choosing is no error. */
export const sharing = {
  shareStream,
  shareFile: (name: string, mimeType: string, bytes: Uint8Array) =>
    shareStream(name, mimeType, sink => sink(bytes)),
  shareText: async (message: string) => {
    await Share.open({message, failOnCancel: false});
  },
};
