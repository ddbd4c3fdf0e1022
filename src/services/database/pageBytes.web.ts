/** A browser pays for each page that it reads or writes, whatever its size. */
export const PAGE_BYTES = 65_536;
