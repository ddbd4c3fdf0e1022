import {randomUUID} from 'node:crypto';
import {readFile, stat, writeFile} from 'node:fs/promises';
import {basename} from 'node:path';

import {exportItems} from '@/model/formats/exportItems';
import {formatOfName} from '@/model/formats/fileKind';
import {importItems} from '@/model/formats/importItems';
import {checkSize} from '@/model/formats/limits';
import {findLosses} from '@/model/formats/losses';
import {extensionOf, withoutExtension} from '@/model/formats/names';
import {describeFault} from '@/translations/describeFault';
import {i18n} from '@/translations/i18n';
import {fromCaller} from '@scripts/lib/fromCaller';

const USAGE = `Usage: npm run -s convert -- IN OUT
IN is GPX, Garmin GDB, GeoJSON or a zip of them.
OUT ends in .gpx, .gdb or .geojson; add .zip for a directory per folder.`;

const fail = (message: string) => {
  console.error(message);
  process.exitCode = 1;
};

const convert = async (paths: string[]) => {
  const [from, to] = paths.map(fromCaller);
  if (paths.length !== 2) return fail(USAGE);
  const isZip = extensionOf(to) === 'zip';
  const name = withoutExtension(basename(to));
  const format = isZip ? (formatOfName(name) ?? 'gpx') : formatOfName(to);
  if (!format) return fail(USAGE);

  checkSize((await stat(from)).size);
  const items = await importItems(
    {name: basename(from), bytes: await readFile(from)},
    {folderId: null, newId: randomUUID, now: Date.now()},
    {
      onSkip: file =>
        console.error(
          `${i18n.t('transfer.import.skipped_file', {count: 1})}: ${file}`,
        ),
    },
  );
  const choice = {name: withoutExtension(name), format, isZip};
  await writeFile(to, (await exportItems(items, choice)).bytes);
  for (const loss of (await findLosses(items, []))(choice)) {
    console.error(i18n.t(`transfer.losses.${loss}`));
  }
};

convert(process.argv.slice(2)).catch(error => fail(describeFault(error)));
