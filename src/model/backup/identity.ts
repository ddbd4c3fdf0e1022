export const USER_ID = /^[\da-fA-F]{8}(-[\da-fA-F]{4}){3}-[\da-fA-F]{12}$/;

/** One file name, which cannot lead out of its folder. */
export const REMOTE_KEY = /^[\w-][\w.-]{0,99}$/;

/** Ends the key of a file of records, which still finds room when photos do not. */
export const PART_SUFFIX = '.part';

const UUID_VERSION_AT = 14;

/** Gives 32 hexadecimal digits the hyphens of a UUID. */
export const asUuid = (digits: string) =>
  digits.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');

/** This tells today's codes and addresses from the first release's, which are of version 4. */
export const asVersion8 = (uuid: string) =>
  `${uuid.slice(0, UUID_VERSION_AT)}8${uuid.slice(UUID_VERSION_AT + 1)}`;

/** The first release kept an unencrypted backup under the code itself. No other code is ever sent. */
export const mayHavePlainBackup = (code: string) =>
  code[UUID_VERSION_AT] === '4';

/** Forgives case, spaces, any kind of dash, and full-width characters. */
export const parseRecoveryCode = (typed: string) => {
  const digits = typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\u2010-\u2015\u2212\u30fc-]/g, '');
  const userId = asUuid(digits);
  return USER_ID.test(userId) ? userId : undefined;
};
