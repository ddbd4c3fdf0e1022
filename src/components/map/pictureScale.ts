import {PixelRatio} from 'react-native';

export const pictureScale = () => (PixelRatio.get() >= 1.5 ? 2 : 1);
