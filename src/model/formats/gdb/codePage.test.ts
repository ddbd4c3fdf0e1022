import {read} from '@testing/formats';

const record = (type: string, body: Buffer) =>
  Buffer.concat([Buffer.of(body.length, 0, 0, 0), Buffer.from(type), body]);

/** A version 2 file of empty tracks, with names given as bytes. */
const namesIn = async (...names: string[]) => {
  const tracks = names.map(hex =>
    record('T', Buffer.concat([Buffer.from(hex, 'hex'), Buffer.alloc(11)])),
  );
  const items = await read(
    Buffer.concat([
      Buffer.from('MsRcf\0'),
      record('D', Buffer.of(108, 0)),
      record('A', Buffer.alloc(5)),
      Buffer.from('MapSource\0'),
      ...tracks,
      record('V', Buffer.of(0, 1)),
    ]),
  );
  return items.map(item => item.name);
};

it('reads all of a Japanese file as Shift_JIS, once any name shows it', async () => {
  expect(await namesIn('c3deb0c0', '8d8294f68e52')).toEqual(['ﾃﾞｰﾀ', '高尾山']);
  expect(await namesIn('93bb31')).toEqual(['峠1']);
});

// Each of these is valid Shift_JIS too.
it.each([
  ['4dfc6c6c6572', 'Müller'],
  ['4772f6df65', 'Größe'],
  ['4a6f659273', 'Joe’s'],
  ['4a75e9e965e9e9', 'Juééeéé'],
])('keeps %s as the Western %s', async (hex, name) => {
  expect(await namesIn(hex)).toEqual([name]);
});
