import {isOnEarth} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';

type Target = {platform: string; naviconAppId?: string};

export const placeText = ({lat, lon}: LatLon) =>
  `${lat.toFixed(6)},${lon.toFixed(6)}`;

/** Addresses that open a place in another app, the most wanted first. */
export const placeLinks = (
  place: LatLon,
  name: string,
  {platform, naviconAppId}: Target,
) => {
  const at = placeText(place);
  // A bare parenthesis would end a `geo:` label.
  const label = encodeURIComponent(name)
    .replace(/\(/g, '%28')
    .replace(/\)/g, '%29');
  const ofSystem: Record<string, string | undefined> = {
    android: `geo:${at}?q=${at}(${label})`,
    ios: `https://maps.apple.com/?ll=${at}&q=${label}`,
  };
  const system = ofSystem[platform];
  if (!system) return [];
  if (!naviconAppId) return [system];
  const appName = encodeURIComponent(naviconAppId);
  return [
    `navicon://setPOI?ver=1.4&ll=${at}&appName=${appName}&title=${label}`,
    system,
  ];
};

const DEGREES = String.raw`(-?\d{1,3}(?:\.\d+)?)`;
const PAIR = String.raw`${DEGREES}(?:,|%2C)(?: |\+|%20)?${DEGREES}(?![\d.])`;
/** A link's marker comes before the middle of its view. */
const PLACES_IN_LINKS = [
  `!3d${DEGREES}!4d${DEGREES}`,
  `[?&]m?lat=${DEGREES}&m?lon=${DEGREES}`,
  `[?&](?:q|query|ll|coordinate)=${PAIR}`,
  // `geo:0,0?q=words` names no place.
  String.raw`^geo: ?(?!0,0\?)${PAIR}`,
  `/@${PAIR}`,
  String.raw`#(?:map=)?[\d.]+/${DEGREES}/${DEGREES}`,
].map(form => new RegExp(form, 'i'));

/** The place in a `geo:` link, or in a web map's address. Nothing is fetched. */
export const placeOfLink = (typed: string): LatLon | undefined => {
  const link = typed.trim();
  if (!/^(geo:|[a-z-]+:\/\/)/i.test(link)) return;
  const found = PLACES_IN_LINKS.map(form => form.exec(link)).find(Boolean);
  const place = found && {lat: Number(found[1]), lon: Number(found[2])};
  return place && isOnEarth(place) ? place : undefined;
};
