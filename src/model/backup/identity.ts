export const USER_ID = /^[\da-fA-F]{8}(-[\da-fA-F]{4}){3}-[\da-fA-F]{12}$/;

/** One file name, which cannot lead out of its folder. */
export const REMOTE_KEY = /^[\w-][\w.-]{0,99}$/;

/** Forgives case, spaces, any kind of dash, and full-width characters. */
export const parseRecoveryCode = (typed: string) => {
  const userId = typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\u2010-\u2015\u2212\u30fc-]/g, '')
    .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  return USER_ID.test(userId) ? userId : undefined;
};
