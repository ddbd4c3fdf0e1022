import {parseCoordinates} from '@/model/geo/coordinates';
import type {LatLon} from '@/model/geo/types';
import {findPlaces} from '@/model/search/findPlaces';
import type {NameIndex} from '@/model/search/NameIndex';
import type {Spot} from '@/model/search/types';

/** Ten years of walks on one mountain must not push the mountain off the screen. */
const OWN_BEFORE_FEATURES = 3;
/** Longer than any name, so a pasted page costs nothing. */
const TEXT_LENGTH = 200;

type Sources = {
  index: NameIndex;
  findOwnData: (typed: string, near: LatLon) => Promise<Spot[]>;
};

/** Everything that a text could mean, best first. */
export const findSpots = async (
  {index, findOwnData}: Sources,
  typed: string,
  near: LatLon,
): Promise<Spot[]> => {
  const at = parseCoordinates(typed);
  const text = typed.trim().slice(0, TEXT_LENGTH);
  const [own, places] = await Promise.all([
    findOwnData(text, near),
    findPlaces(index, text, near),
  ]);
  return [
    ...(at ? [{...at, type: 'ground'} as const] : []),
    ...own.slice(0, OWN_BEFORE_FEATURES),
    ...places.map((place): Spot => ({
      lat: place.lat,
      lon: place.lon,
      type: 'feature',
      place,
    })),
    ...own.slice(OWN_BEFORE_FEATURES),
  ];
};
