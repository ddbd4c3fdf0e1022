import from0 from '@glyphs/0-255.pbf';
import from256 from '@glyphs/256-511.pbf';
import from512 from '@glyphs/512-767.pbf';
import from768 from '@glyphs/768-1023.pbf';
import from1024 from '@glyphs/1024-1279.pbf';
import from1280 from '@glyphs/1280-1535.pbf';
import from1536 from '@glyphs/1536-1791.pbf';
import from1792 from '@glyphs/1792-2047.pbf';
import from2048 from '@glyphs/2048-2303.pbf';
import from2304 from '@glyphs/2304-2559.pbf';
import from2560 from '@glyphs/2560-2815.pbf';
import from2816 from '@glyphs/2816-3071.pbf';
import from3072 from '@glyphs/3072-3327.pbf';
import from3328 from '@glyphs/3328-3583.pbf';
import from3584 from '@glyphs/3584-3839.pbf';
import from3840 from '@glyphs/3840-4095.pbf';
import from4096 from '@glyphs/4096-4351.pbf';
import from4352 from '@glyphs/4352-4607.pbf';
import from4608 from '@glyphs/4608-4863.pbf';
import from4864 from '@glyphs/4864-5119.pbf';
import from5888 from '@glyphs/5888-6143.pbf';
import from6144 from '@glyphs/6144-6399.pbf';
import from6400 from '@glyphs/6400-6655.pbf';
import from6656 from '@glyphs/6656-6911.pbf';
import from6912 from '@glyphs/6912-7167.pbf';
import from7168 from '@glyphs/7168-7423.pbf';
import from7424 from '@glyphs/7424-7679.pbf';
import from7680 from '@glyphs/7680-7935.pbf';
import from7936 from '@glyphs/7936-8191.pbf';
import from8192 from '@glyphs/8192-8447.pbf';
import from8448 from '@glyphs/8448-8703.pbf';
import from8704 from '@glyphs/8704-8959.pbf';
import from9216 from '@glyphs/9216-9471.pbf';
import from9472 from '@glyphs/9472-9727.pbf';
import from9728 from '@glyphs/9728-9983.pbf';
import from11264 from '@glyphs/11264-11519.pbf';
import from11520 from '@glyphs/11520-11775.pbf';
import from41984 from '@glyphs/41984-42239.pbf';
import from42240 from '@glyphs/42240-42495.pbf';
import from42496 from '@glyphs/42496-42751.pbf';
import from42752 from '@glyphs/42752-43007.pbf';
import from43008 from '@glyphs/43008-43263.pbf';
import from43264 from '@glyphs/43264-43519.pbf';
import from43520 from '@glyphs/43520-43775.pbf';
import from43776 from '@glyphs/43776-44031.pbf';
import from64256 from '@glyphs/64256-64511.pbf';
import from65024 from '@glyphs/65024-65279.pbf';

/** Noto Sans as bundled files, by first code point: most alphabets, and no Japanese. */
export const NOTO_RANGES: Record<number, number | undefined> = {
  0: from0,
  256: from256,
  512: from512,
  768: from768,
  1024: from1024,
  1280: from1280,
  1536: from1536,
  1792: from1792,
  2048: from2048,
  2304: from2304,
  2560: from2560,
  2816: from2816,
  3072: from3072,
  3328: from3328,
  3584: from3584,
  3840: from3840,
  4096: from4096,
  4352: from4352,
  4608: from4608,
  4864: from4864,
  5888: from5888,
  6144: from6144,
  6400: from6400,
  6656: from6656,
  6912: from6912,
  7168: from7168,
  7424: from7424,
  7680: from7680,
  7936: from7936,
  8192: from8192,
  8448: from8448,
  8704: from8704,
  9216: from9216,
  9472: from9472,
  9728: from9728,
  11264: from11264,
  11520: from11520,
  41984: from41984,
  42240: from42240,
  42496: from42496,
  42752: from42752,
  43008: from43008,
  43264: from43264,
  43520: from43520,
  43776: from43776,
  64256: from64256,
  65024: from65024,
};
