import type {
  AlphaType,
  BlendMode,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  SkImage,
  SkRuntimeEffect,
  SkSurface,
  TileMode,
} from '@shopify/react-native-skia';

import type {ShadedStep, Step} from '@/model/pictures/steps';
import type {FileFormat, Pixels} from '@/model/pictures/types';
import {checkedFile, createCrc} from '@/services/drawing/checkedFile';

// Node cannot load the library's entry point, so the compiler checks these.
const CLAMP: TileMode.Clamp = 0;
const NO_MIPMAP: MipmapMode.None = 0;
const REPLACE: BlendMode.Src = 1;
const RGBA: ColorType.RGBA_8888 = 4;
const UNPREMULTIPLIED: AlphaType.Unpremul = 3;
const FILTERS: {nearest: FilterMode.Nearest; linear: FilterMode.Linear} = {
  nearest: 0,
  linear: 1,
};
const FORMATS: {jpeg: ImageFormat.JPEG; png: ImageFormat.PNG} = {
  jpeg: 3,
  png: 4,
};

const JPEG_QUALITY = 92;
const SMALLEST_SURFACE_PX = 512;

export type Renderer = {
  /** The image lasts until `read` returns. */
  draw<Read>(steps: Step[], read: (image: SkImage) => Read | null): Read;
  /** Within `read`, makes the image last until the caller disposes of it. */
  retain(image: SkImage): SkImage;
  fileOf(image: SkImage, format: FileFormat): Uint8Array;
  toPixels(steps: Step[]): Pixels;
  toFile(steps: Step[], format: FileFormat): Uint8Array;
};

type MakeSurface = (sidePx: number) => SkSurface | null;

/** Draws pictures on the thread that created it; on its GPU, unless given a surface. */
export const createRenderer = (
  skia: typeof Skia,
  makeSurface?: MakeSurface,
): Renderer => {
  'worklet';
  const effects = new Map<string, SkRuntimeEffect>();
  const crc = createCrc();
  let scratch: SkSurface | undefined;
  let owned: {dispose(): void}[] = [];

  const need = <T>(value: T | null | undefined, what: string): T => {
    if (value === null || value === undefined) {
      throw new Error(`Cannot draw: ${what}`);
    }
    return value;
  };

  const own = <T extends {dispose(): void}>(value: T) => {
    owned.push(value);
    return value;
  };

  const layout = (width: number, height: number) => ({
    width,
    height,
    colorType: RGBA,
    alphaType: UNPREMULTIPLIED,
  });

  // On phones Skia reads a view's whole buffer, whatever the view's range.
  const dataOf = (bytes: Uint8Array) =>
    own(
      skia.Data.fromBytes(
        bytes.length === bytes.buffer.byteLength
          ? bytes
          : new Uint8Array(bytes),
      ),
    );

  // Every pass shares one surface, since making one is slow.
  const surfaceFor = (steps: Step[]) => {
    let side = SMALLEST_SURFACE_PX;
    for (const step of steps) {
      if (step.kind !== 'shaded') continue;
      while (side < Math.max(step.width, step.height)) side *= 2;
    }
    if (!scratch || scratch.width() < side) {
      scratch?.dispose();
      scratch = undefined;
      scratch = need(
        makeSurface
          ? makeSurface(side)
          : skia.Surface.MakeOffscreen(side, side),
        'no surface',
      );
    }
    return scratch;
  };

  const effectOf = (sksl: string) => {
    const effect =
      effects.get(sksl) ?? need(skia.RuntimeEffect.Make(sksl), 'bad shader');
    effects.set(sksl, effect);
    return effect;
  };

  const shade = (step: ShadedStep, images: SkImage[], surface: SkSurface) => {
    const effect = effectOf(step.sksl);
    const uniforms = Array.from({length: effect.getUniformCount()}, (_, at) => {
      const name = effect.getUniformName(at);
      return need(step.uniforms[name], `no uniform ${name}`);
    }).flat();
    const inputs = step.inputs.map(({step: source, filter, isUnitSquare}) => {
      const image = images[source];
      const matrix = isUnitSquare
        ? own(skia.Matrix()).scale(1 / image.width(), 1 / image.height())
        : undefined;
      const mode = FILTERS[filter];
      return own(
        image.makeShaderOptions(CLAMP, CLAMP, mode, NO_MIPMAP, matrix),
      );
    });
    const paint = own(skia.Paint());
    paint.setAntiAlias(false);
    paint.setBlendMode(REPLACE);
    paint.setShader(own(effect.makeShaderWithChildren(uniforms, inputs)));
    const area = {x: 0, y: 0, width: step.width, height: step.height};
    surface.getCanvas().drawRect(area, paint);
    return surface.makeImageSnapshot(area);
  };

  const imageOf = (step: Step, images: SkImage[], steps: Step[]) => {
    switch (step.kind) {
      case 'pixels':
        return skia.Image.MakeImage(
          layout(step.width, step.height),
          dataOf(step.rgba),
          step.width * 4,
        );
      case 'encoded':
        return skia.Image.MakeImageFromEncoded(
          dataOf(need(checkedFile(step.bytes, crc), 'the file is damaged')),
        );
      case 'shaded':
        return shade(step, images, surfaceFor(steps));
    }
  };

  const draw = <T>(steps: Step[], read: (image: SkImage) => T | null) => {
    try {
      const images: SkImage[] = [];
      for (const step of steps) {
        images.push(own(need(imageOf(step, images, steps), 'not a picture')));
      }
      return need(read(images[images.length - 1]), 'unreadable picture');
    } finally {
      owned.reverse().forEach(value => value.dispose());
      owned = [];
    }
  };

  const fileOf = (image: SkImage, format: FileFormat) => {
    const raster = need(image.makeNonTextureImage(), 'no pixels');
    try {
      return raster.encodeToBytes(FORMATS[format], JPEG_QUALITY);
    } finally {
      raster.dispose();
    }
  };

  return {
    draw,
    retain: image => {
      owned = owned.filter(value => value !== image);
      return image;
    },
    fileOf,
    toPixels: steps =>
      draw(steps, image => {
        const [width, height] = [image.width(), image.height()];
        const rgba = image.readPixels(0, 0, layout(width, height));
        return (
          rgba && {kind: 'pixels', width, height, rgba: rgba as Uint8Array}
        );
      }),
    toFile: (steps, format) => draw(steps, image => fileOf(image, format)),
  };
};
