import {Image} from 'react-native';

/** Asks the decoder that would show the photo, which knows its platform's formats. */
export const canShow = (uri: string) =>
  new Promise<boolean>(resolve =>
    Image.getSize(
      uri,
      () => resolve(true),
      () => resolve(false),
    ),
  );
