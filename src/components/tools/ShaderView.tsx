import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  AlphaType,
  Canvas,
  ColorType,
  Fill,
  FilterMode,
  ImageShader,
  MipmapMode,
  Shader,
  Skia,
} from '@shopify/react-native-skia';

import type {LivePicture} from '@/model/pictures/livePicture';

const Pass = ({sksl, uniforms, inputs: [{picture}]}: LivePicture) => {
  const effect = useMemo(() => Skia.RuntimeEffect.Make(sksl), [sksl]);
  const image = useMemo(() => {
    const {width, height, rgba} = picture;
    return Skia.Image.MakeImage(
      {
        width,
        height,
        colorType: ColorType.RGBA_8888,
        alphaType: AlphaType.Opaque,
      },
      Skia.Data.fromBytes(rgba),
      width * 4,
    );
  }, [picture]);
  return (
    effect && (
      <Fill>
        <Shader source={effect} uniforms={uniforms}>
          <ImageShader
            image={image}
            tx="clamp"
            ty="clamp"
            sampling={{filter: FilterMode.Nearest, mipmap: MipmapMode.None}}
          />
        </Shader>
      </Fill>
    )
  );
};

/** Draws a picture straight to the screen, over its parent, in screen points. */
export const ShaderView = ({picture}: {picture?: LivePicture}) => (
  <View style={styles.over}>
    <Canvas style={styles.canvas}>{picture && <Pass {...picture} />}</Canvas>
  </View>
);

const styles = StyleSheet.create({
  over: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  canvas: {flex: 1},
});
