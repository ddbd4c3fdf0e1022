require('react-native-gesture-handler/jestSetup');

process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';

// Seeing Node's Buffer, which phones lack, the decoder library would trust
// Expo's TextDecoder with more than UTF-8.
const {Buffer} = globalThis;
globalThis.Buffer = undefined;
require('../node_modules/@exodus/bytes/fallback/platform');
globalThis.Buffer = Buffer;

// Tests reach no real host.
globalThis.fetch = () =>
  Promise.reject(new TypeError('Network request failed'));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList's own set-up file is broken.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = height => () => ({x: 0, y: 0, width: 360, height});
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: sized(640),
    measureFirstChildLayout: sized(640),
    measureItemLayout: sized(56),
  };
});

// Ends the timers of the fake worklet runtimes.
globalThis.afterAll(() => void (globalThis.hasTestFileEnded = true));
