import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web';

import {becomeOnlyTab} from '@/app/onlyTab.web';

const startApp = async () => {
  await Promise.all([
    LoadSkiaWeb({locateFile: file => `/vendor/${file}`}),
    becomeOnlyTab(),
  ]);
  // Skia's modules read CanvasKit as they load.
  await import('@/app/main');
};

void startApp();
