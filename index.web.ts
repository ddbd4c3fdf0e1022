import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web';

import {becomeOnlyTab} from '@/app/onlyTab.web';

const startApp = async () => {
  // Otherwise a browser that is short of room may erase tracks and downloads.
  void navigator.storage.persist();
  await Promise.all([
    LoadSkiaWeb({locateFile: file => `/vendor/${file}`}),
    becomeOnlyTab(),
  ]);
  // Skia's modules read CanvasKit as they load.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  require('@/app/main');
};

// eslint-disable-next-line @typescript-eslint/no-require-imports
if (new URLSearchParams(location.search).has('watch')) require('@watch/index');
else void startApp();
