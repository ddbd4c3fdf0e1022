// SEAM(heights)
export const SAMPLE_ISLAND = {
  lat: 30,
  lon: 160,
  zoom: 13,
  bounds: {west: 159.97, south: 29.97, east: 160.03, north: 30.03},
};
export const SAMPLE_PEAKS: {
  lat: number;
  lon: number;
  eleM: number;
  name: {en: string; ja: string};
}[] = [];
