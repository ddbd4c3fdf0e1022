import {File, Paths} from 'expo-file-system';

type Options = {
  url?: string;
  type?: string;
  message?: string;
  failOnCancel?: boolean;
};

/** Set `isClosed` for a user who shuts the sheet without choosing. */
export const fakeShareSheet = {shared: [] as Options[], isClosed: false};

const open = async (options: Options) => {
  const {url, failOnCancel = true} = options;
  // On Android the library's file provider reaches only the cache.
  if (
    url?.startsWith('file:') &&
    !(url.startsWith(Paths.cache.uri) && new File(url).exists)
  ) {
    throw new Error(`Failed to find configured root that contains ${url}`);
  }
  if (fakeShareSheet.isClosed && failOnCancel)
    throw new Error('User did not share');
  if (!fakeShareSheet.isClosed) fakeShareSheet.shared.push(options);
  return {success: !fakeShareSheet.isClosed};
};

export default {open};
