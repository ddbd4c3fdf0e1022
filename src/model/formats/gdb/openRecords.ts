import {UserError} from '@/model/errors/UserError';
import {faultAt} from '@/model/formats/faults';
import {GDB_SIGNATURE, VERSION_2, VERSION_3} from '@/model/formats/gdb/layout';
import {checkItemSize} from '@/model/formats/limits';
import {byteReader} from '@/model/formats/streams';
import type {FileStream} from '@/model/formats/types';

/** Reads a GDB's header, and gives the way to take its records one by one. */
export const openRecords = async (file: FileStream) => {
  const read = byteReader(file);
  const signature = await read(GDB_SIGNATURE.length);
  if (String.fromCharCode(...signature) !== GDB_SIGNATURE) {
    throw new UserError('transfer.errors.gdb_not_garmin');
  }
  let at = signature.length;
  const where = {record: 0, byte: 0};

  const take = (length: number) => {
    if ((at += length) > file.size) {
      throw new UserError('transfer.errors.truncated');
    }
    checkItemSize(length);
    return read(length);
  };
  const next = async () => {
    where.record++;
    where.byte = at;
    const head = await take(5);
    const length =
      head[0] + (head[1] << 8) + (head[2] << 16) + head[3] * 2 ** 24;
    return {type: String.fromCharCode(head[4]), body: await take(length)};
  };

  try {
    const [version] = (await next()).body;
    if (version !== VERSION_2 && version !== VERSION_3) {
      throw new UserError('transfer.errors.gdb_version');
    }
    // The program that wrote the file: a record, and then a bare name.
    await next();
    while ((await take(1))[0]);
    return {isV3: version === VERSION_3, next, where};
  } catch (error) {
    throw faultAt(error, where);
  }
};
