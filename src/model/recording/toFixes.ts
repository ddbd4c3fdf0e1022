import {geoidHeightM} from '@/model/geo/geoid';
import {isOnEarth} from '@/model/geo/sphere';
import type {Fix} from '@/model/recording/types';

/** What phones and browsers report. */
type ReceiverReport = {
  timestamp: number;
  coords: {
    latitude: number;
    longitude: number;
    accuracy: number | null;
    altitude: number | null;
    altitudeAccuracy: number | null;
    speed: number | null;
  };
};

/** Drops what the receiver marks as invalid, and brings heights to sea level. */
export const toFixes = (
  reports: readonly ReceiverReport[],
  datum: 'ellipsoid' | 'seaLevel',
): Fix[] =>
  reports.flatMap(({timestamp, coords}) => {
    const {accuracy, altitude, altitudeAccuracy, speed} = coords;
    const place = {lat: coords.latitude, lon: coords.longitude};
    if (!isOnEarth(place) || accuracy === null || !(accuracy >= 0)) return [];
    const fix: Fix = {
      ...place,
      time: Math.round(timestamp),
      accuracyM: accuracy,
    };
    // With no height, iOS gives a negative accuracy and Android a height of 0.
    if (altitude && (altitudeAccuracy ?? 0) >= 0) {
      const eleM = altitude - (datum === 'ellipsoid' ? geoidHeightM(place) : 0);
      fix.ele = Math.round(eleM * 10) / 10;
    }
    if (speed !== null && speed >= 0) fix.speedMs = speed;
    return [fix];
  });
