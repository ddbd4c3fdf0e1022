import {Skia} from '@shopify/react-native-skia';

import {drawingHere} from '@/services/drawing/drawingHere';

export const drawing = drawingHere(Skia);
