import type {LatLon} from '@/model/geo/types';

/** A place that the user chose. It is named after what it snapped to, if anything. */
export type Pin = LatLon & {name?: string};

export const letterOfPin = (index: number) =>
  String.fromCharCode(65 + (index % 26));
