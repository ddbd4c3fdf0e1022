import {UserError} from '@/model/errors/UserError';

const QUOTED_CHARACTERS = 40;

/** Adds where a fault lies. `describeFault` puts these values into words. */
export const faultAt = (
  error: unknown,
  where:
    | {line: number; column: number}
    | {offset: number}
    | {feature: number}
    | {record: number; byte: number}
    | {entry: string},
) =>
  error instanceof UserError
    ? new UserError(error.key, {...where, ...error.values})
    : error;

export const badValue = (key: string, value: unknown) =>
  new UserError(key, {value: String(value).slice(0, QUOTED_CHARACTERS)});
