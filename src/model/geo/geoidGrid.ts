/**
 * The layout of `geoidRows.json`: EGM96 in rows from the north pole, each from
 * 180° west, two digits a cell. It is read in place, whereas the library that it
 * is made from decodes 2 MB when imported.
 */
export const GEOID_GRID = {
  cellsPerDegree: 2,
  floorM: -110,
  stepM: 0.2,
  radix: 36,
};
