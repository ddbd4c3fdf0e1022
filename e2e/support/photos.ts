import type {Page} from '@playwright/test';

const words = (...values: number[]) =>
  Buffer.from(new Uint16Array(values).buffer);

/** A little-endian TIFF directory whose entries are [tag, type, count, value]. */
const directory = (...entries: number[][]) =>
  words(
    entries.length,
    ...entries.flatMap(([tag, type, count, value]) => [
      ...[tag, type],
      ...[count, 0, value, 0],
    ]),
    ...[0, 0],
  );

/** A JPEG segment with the time of capture, such as `2026:05:03 09:30:00`. */
const exifSegment = (dateTime: string, offset: string) => {
  const body = Buffer.concat([
    Buffer.from('Exif\0\0II*\0\x08\0\0\0'),
    directory([0x8769, 4, 1, 26]),
    directory([0x9003, 2, 20, 56], [0x9011, 2, 7, 76]),
    Buffer.from(`${dateTime}\0${offset}\0`),
  ]);
  return Buffer.concat([Buffer.from([0xff, 0xe1, 0, body.length + 2]), body]);
};

type Taken = [dateTime: string, offset: string];

/** Picks a JPEG for each time, or with no EXIF, in the chooser that `open` opens. */
export const choosePhotos = async (
  page: Page,
  open: () => Promise<void>,
  times: (Taken | undefined)[],
) => {
  const jpeg = await page.screenshot({type: 'jpeg'});
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    open(),
  ]);
  await chooser.setFiles(
    times.map((taken, at) => ({
      name: `${at}.jpg`,
      mimeType: 'image/jpeg',
      buffer: taken
        ? Buffer.concat([
            jpeg.subarray(0, 2),
            exifSegment(...taken),
            jpeg.subarray(2),
          ])
        : jpeg,
    })),
  );
};
