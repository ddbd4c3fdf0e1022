import {Skia, SkiaPictureView} from '@shopify/react-native-skia';
import {render, screen} from '@testing-library/react-native';

import {ShaderView} from '@/components/tools/ShaderView';
import type {LivePicture} from '@/model/pictures/livePicture';

const {whenSkiaIsReady} = require('@shopify/react-native-skia');

const rgba = Uint8Array.of(200, 100, 0, 255);
const table = {kind: 'pixels', width: 1, height: 1, rgba} as const;

const dimmedTo = (share: number): LivePicture => ({
  kind: 'shaded',
  width: 1,
  height: 1,
  sksl: `uniform shader table; uniform float share;
    half4 main(float2 at) { return half4(table.eval(at).rgb * share, 1); }`,
  uniforms: {share},
  inputs: [{picture: table, filter: 'nearest'}],
});

const shownFrame = () =>
  screen.UNSAFE_getByType(SkiaPictureView as any).props.picture;

const colourOf = (frame: any) => {
  const canvas = Skia.Surface.Make(1, 1)!.getCanvas();
  canvas.drawPicture(frame);
  const layout = {width: 1, height: 1, colorType: 4, alphaType: 3};
  return [...canvas.readPixels(0, 0, layout)!];
};

test('each frame is drawn with its own values, and freed once replaced', async () => {
  await whenSkiaIsReady();
  render(<ShaderView picture={dimmedTo(1)} />);
  const first = shownFrame();
  expect(colourOf(first)).toEqual([200, 100, 0, 255]);

  screen.rerender(<ShaderView picture={dimmedTo(0.5)} />);
  const second = shownFrame();
  expect(colourOf(second)).toEqual([100, 50, 0, 255]);
  expect([first, second].map(({ref}) => ref.isDeleted())).toEqual([
    true,
    false,
  ]);

  screen.unmount();
  expect(second.ref.isDeleted()).toBe(true);
});
