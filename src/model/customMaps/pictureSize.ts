import {imageDimensionsFromData} from 'image-dimensions';

const DRAWABLE = ['png', 'jpeg', 'webp', 'gif'];

/** From the file's header; undefined for what the app cannot draw. */
export const pictureSize = (bytes: Uint8Array) => {
  const size = imageDimensionsFromData(bytes);
  return size && DRAWABLE.includes(size.type) && size.width && size.height
    ? size
    : undefined;
};
