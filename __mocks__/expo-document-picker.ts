import {fakeDisk, File, Paths} from 'expo-file-system';

/** What the user picks next; nothing means that they close the picker. */
export const fakePicker: {next?: {name: string; bytes: Uint8Array}} = {};

export const getDocumentAsync = async () => {
  const {next} = fakePicker;
  fakePicker.next = undefined;
  if (!next) return {canceled: true, assets: null};
  // The library copies the file into the cache, under a name of its own.
  const {uri} = new File(Paths.cache, 'DocumentPicker', 'copy');
  fakeDisk.put(uri, next.bytes);
  return {canceled: false, assets: [{name: next.name, uri}]};
};
