import {useEffect, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkRuntimeEffect,
  type SkShader,
} from '@shopify/react-native-skia';

import {FrameView} from '@/components/tools/FrameView';
import type {LivePicture} from '@/model/pictures/livePicture';
import type {Pixels} from '@/model/pictures/types';

/** A browser never collects Skia's objects, and the library's Canvas frees none. */
const useFreed = <Held extends {dispose(): void} | null | undefined>(
  held: Held,
) => {
  useEffect(() => () => held?.dispose(), [held]);
  return held;
};

const tableShader = ({width, height, rgba}: Pixels) => {
  const data = Skia.Data.fromBytes(rgba);
  const image = Skia.Image.MakeImage(
    {
      width,
      height,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Opaque,
    },
    data,
    width * 4,
  )!;
  const shader = image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Nearest,
    MipmapMode.None,
  );
  [image, data].forEach(held => held.dispose());
  return shader;
};

const record = (draw: (canvas: SkCanvas) => void) => {
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording());
  const frame = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return frame;
};

const shade = (
  canvas: SkCanvas,
  effect: SkRuntimeEffect,
  table: SkShader,
  {uniforms}: LivePicture,
) => {
  const values = Array.from(
    {length: effect.getUniformCount()},
    (_, at) => uniforms[effect.getUniformName(at)],
  );
  const shader = effect.makeShaderWithChildren(values.flat(), [table]);
  const paint = Skia.Paint();
  paint.setShader(shader);
  canvas.drawPaint(paint);
  [paint, shader].forEach(held => held.dispose());
};

/** Draws a picture straight to the screen, over its parent, in screen points. */
export const ShaderView = ({picture}: {picture?: LivePicture}) => {
  const [sksl, pixels] = [picture?.sksl, picture?.inputs[0].picture];
  const effect = useFreed(
    useMemo(() => (sksl ? Skia.RuntimeEffect.Make(sksl) : null), [sksl]),
  );
  const table = useFreed(
    useMemo(() => pixels && tableShader(pixels), [pixels]),
  );
  const frame = useFreed(
    useMemo(
      () =>
        picture &&
        effect &&
        table &&
        record(canvas => shade(canvas, effect, table, picture)),
      [effect, table, picture],
    ),
  );
  return (
    <View style={styles.over}>{frame && <FrameView frame={frame} />}</View>
  );
};

const styles = StyleSheet.create({
  over: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});
