import {StyleSheet} from 'react-native';

import {SkiaPictureView, type SkPicture} from '@shopify/react-native-skia';

/** Shows a recorded frame, in screen points, over the whole of its parent. */
export const FrameView = ({frame}: {frame: SkPicture}) => (
  <SkiaPictureView picture={frame} style={StyleSheet.absoluteFill} />
);
