import {createPacer, type Job} from '@/model/async/pacer';
import {collectItems, type Destination} from '@/model/formats/collector';
import {readGpx} from '@/model/formats/gpx/readGpx';
import {checkSize} from '@/model/formats/limits';
import type {NamedFile} from '@/model/formats/types';

/** Reads a whole file into items, folders first, or throws a `UserError`. */
export const importItems = async (
  file: NamedFile,
  destination: Destination,
  job?: Job,
) => {
  checkSize(file.bytes.length);
  const {collector, items} = collectItems(destination);
  await readGpx(file.bytes, collector, createPacer(job));
  return items();
};
