import {Platform} from 'react-native';

import {File} from 'expo-file-system';

/** Set `isClosed` for a user who shuts the dialog without printing. */
export const fakePrinter = {printed: [] as Uint8Array[], isClosed: false};

export const printAsync = async ({uri}: {uri: string}) => {
  const bytes = await new File(uri).bytes();
  if (!fakePrinter.isClosed) fakePrinter.printed.push(bytes);
  else if (Platform.OS === 'ios') {
    throw Object.assign(new Error('Printing did not complete'), {
      code: 'ERR_PRINT_INCOMPLETE',
    });
  }
};
