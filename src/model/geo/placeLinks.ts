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
