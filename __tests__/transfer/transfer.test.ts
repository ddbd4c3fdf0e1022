import {fakeShareSheet} from 'react-native-share';

import {fakePicker} from 'expo-document-picker';
import {fakeDisk, File} from 'expo-file-system';
import {fakePrinter} from 'expo-print';

import {selectItems} from '@/model/formats/selectItems';
import {records} from '@/runtime/records';
import {
  chooseFileToImport,
  importDocument,
  loadForExport,
  onImportRequest,
  shareItems,
  type ImportRequest,
} from '@/runtime/transfer';
import {printPdf} from '@/services/printing/printPdf';
import {sharing} from '@/services/sharing/sharing';

const DAY_MS = 24 * 60 * 60 * 1000;
const BYTES = Uint8Array.of(1, 2, 3);

const pick = async (file?: typeof fakePicker.next) => {
  let request: ImportRequest | undefined;
  const stop = onImportRequest(made => (request = made));
  fakePicker.next = file;
  await chooseFileToImport(null);
  stop();
  return request;
};

beforeEach(() => {
  fakeDisk.reset();
  fakeShareSheet.isClosed = fakePrinter.isClosed = false;
});

it('imports a picked Shift_JIS file, drops its copy and shares it as UTF-8', async () => {
  const text = `<?xml version="1.0" encoding="Shift_JIS"?>
    <gpx><wpt lat="35" lon="139"><name>\x8e\x52</name></wpt></gpx>`;
  const request = await pick({
    name: 'a.gpx',
    bytes: new Uint8Array(Buffer.from(text, 'latin1')),
  });
  expect(await importDocument(request!, {})).toMatchObject({
    counts: {point: 1},
  });
  expect(fakeDisk.files.size).toBe(0);

  await shareItems(
    await selectItems(records),
    {name: '山/道', format: 'gpx', isZip: false},
    {},
  );
  const shared = new File(fakeShareSheet.shared.at(-1).url);
  expect(shared.name).toBe('山_道.gpx');
  expect(await shared.text()).toContain('<name>山</name>');
});

it('offers GeoJSON first for a survey, and GPX once there is a walk too', async () => {
  const formatAfter = async (text: string) => {
    const bytes = new Uint8Array(Buffer.from(text));
    await importDocument((await pick({name: 'a', bytes}))!, {});
    return (await loadForExport(undefined, {})).firstFormat;
  };
  expect(await formatAfter('{"type":"MultiPoint","coordinates":[[1,2]]}')).toBe(
    'geojson',
  );
  expect(await formatAfter('<gpx><trk/></gpx>')).toBe('gpx');
});

it('refuses a file over the limit without reading it', async () => {
  const {document} = (await pick({name: 'a.gpx', bytes: BYTES}))!;
  const read = jest.fn();
  const request = {document: {...document, size: 8001e6, read}, folderId: null};
  await expect(importDocument(request, {})).rejects.toThrow('too_large');
  expect(read).not.toHaveBeenCalled();
});

it('takes a closed picker, share sheet or print dialog as no error', async () => {
  fakeShareSheet.isClosed = fakePrinter.isClosed = true;
  expect(await pick()).toBeUndefined();
  await expect(sharing.shareFile('a.gpx', '', BYTES)).resolves.toBeUndefined();
  await expect(printPdf('a.pdf', BYTES)).resolves.toBeUndefined();
});

it('prints a PDF, and clears files handed over more than a day before', async () => {
  await sharing.shareFile('old.gpx', '', BYTES);
  const clock = jest
    .spyOn(Date, 'now')
    .mockReturnValue(Date.now() + 2 * DAY_MS);
  await printPdf('map.pdf', BYTES);
  clock.mockRestore();
  expect(fakePrinter.printed).toEqual([BYTES]);
  expect([...fakeDisk.files.keys()]).toEqual([
    expect.stringMatching(/map\.pdf$/),
  ]);
});
