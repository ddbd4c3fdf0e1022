import {File, Paths} from 'expo-file-system';
import {addEventListener, getInitialURL} from 'expo-linking';

import {documentOf} from '@/services/documents/documentOf';
import type {PickedDocument} from '@/services/documents/types';
import {newId} from '@/services/ids/newId';

/** Android's addresses often end in a number, and not in the file's name. */
const nameIn = (url: string) =>
  /[^/:]+\.\w+$/.exec(decodeURIComponent(url.replace(/\?.*/, '')))?.[0];

/** Another app's file may be read only for now, and only from start to end. */
const copyOf = async (url: string, unnamed: string) => {
  // Copied into a folder, it would take any name that the other app gave it,
  // `../` included.
  const copy = new File(Paths.cache, `opened-${newId()}`);
  await new File(url).copy(copy);
  // iOS has made a copy of its own, which it never removes.
  if (/^file:.*\/Documents\/Inbox\/[^/]+$/.test(url)) new File(url).delete();
  return documentOf(copy, nameIn(url) ?? unnamed);
};

/** Hears of the files that other apps open with this one, the first included. */
export const watchOpenedDocuments = (
  unnamed: () => string,
  listener: (document: Promise<PickedDocument>) => void,
) => {
  const take = (url: string | null) => {
    if (url && /^(content|file):/.test(url)) listener(copyOf(url, unnamed()));
  };
  void getInitialURL().then(take);
  const subscription = addEventListener('url', ({url}) => take(url));
  return () => subscription.remove();
};
