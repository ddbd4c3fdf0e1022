/** Kashmir 3D's `line_style`: 1 is solid, and 11 to 15 are dashed. */
export const KASHMIR_SOLID = 1;
export const KASHMIR_DASHED = 11;

/** Turns its BBGGRR into RRGGBB, and back. */
export const swapRedAndBlue = (hex: string) =>
  hex.slice(4, 6) + hex.slice(2, 4) + hex.slice(0, 2);
