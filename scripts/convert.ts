import {randomUUID} from 'node:crypto';
import {appendFile, copyFile, mkdtemp, open, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {basename, join} from 'node:path';

import {exportItems} from '@/model/formats/exportItems';
import {formatOfName} from '@/model/formats/fileKind';
import {streamItems} from '@/model/formats/importItems';
import {findLosses} from '@/model/formats/losses';
import {extensionOf, withoutExtension} from '@/model/formats/names';
import type {ExportChoice} from '@/model/formats/types';
import {describeFault, describeLeftOut} from '@/translations/describeFault';
import {i18n} from '@/translations/i18n';
import {withDiskFile} from '@scripts/lib/diskFile';
import {fromCaller} from '@scripts/lib/fromCaller';
import {createItemSpool} from '@scripts/lib/itemSpool';

const USAGE = `Usage: npm run -s convert -- IN OUT
IN is GPX, KML, KMZ, Garmin GDB, GeoJSON or a zip of them.
OUT ends in .gpx, .gdb or .geojson; add .zip for a directory per folder.`;

const fail = (message: string) => {
  console.error(message);
  process.exitCode = 1;
};

const convert = async (from: string, to: string, choice: ExportChoice) => {
  const scratch = await mkdtemp(join(tmpdir(), 'convert-'));
  const held = await open(join(scratch, 'items'), 'a+');
  try {
    const spool = createItemSpool(held);
    const destination = {folderId: null, newId: randomUUID, now: Date.now()};
    const leftOut = await withDiskFile(from, file =>
      streamItems(file, destination, spool.keep),
    );
    // An export may yet be refused, and must then leave no file.
    const draft = join(scratch, 'out');
    const items = spool.selection();
    await exportItems(items, choice, bytes => appendFile(draft, bytes));
    await copyFile(draft, to);

    for (const {title, names} of describeLeftOut(leftOut)) {
      console.error(`${title}: ${names.join(', ')}`);
    }
    for (const loss of (await findLosses(items, []))(choice)) {
      console.error(i18n.t(`transfer.losses.${loss}`));
    }
  } finally {
    await held.close();
    await rm(scratch, {recursive: true});
  }
};

const main = async (paths: string[]) => {
  const [from, to] = paths.map(fromCaller);
  if (paths.length !== 2) return fail(USAGE);
  const isZip = extensionOf(to) === 'zip';
  const name = withoutExtension(basename(to));
  const format = isZip ? (formatOfName(name) ?? 'gpx') : formatOfName(to);
  if (!format) return fail(USAGE);
  await convert(from, to, {name: withoutExtension(name), format, isZip});
};

main(process.argv.slice(2)).catch(error => fail(describeFault(error)));
