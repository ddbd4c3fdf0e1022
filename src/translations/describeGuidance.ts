import type {GuidanceEvent} from '@/model/guidance/types';
import {
  METRES_PER_FOOT,
  METRES_PER_MILE,
  type Units,
} from '@/model/units/format';
import {i18n} from '@/translations/i18n';

const COMPASS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export const describeBearing = (degrees: number) =>
  i18n.t(`guidance.compass.${COMPASS[Math.round(degrees / 45) % 8]}`);

/** In round numbers and whole words, as voices misread "m" and "ft". */
const spokenDistance = (metres: number, units: Units) => {
  const [short, long, shortM, longM] =
    units === 'metric'
      ? (['metres', 'kilometres', 1, 1000] as const)
      : (['feet', 'miles', METRES_PER_FOOT, METRES_PER_MILE] as const);
  const tens = Math.max(Math.round(metres / shortM / 10), 1);
  return tens < 100
    ? i18n.t(`guidance.spoken.${short}`, {length: tens * 10})
    : i18n.t(`guidance.spoken.${long}`, {length: (metres / longM).toFixed(1)});
};

/** What the voice says. */
export const describeEvent = (event: GuidanceEvent, units: Units): string => {
  if (!('distanceM' in event)) return i18n.t(`guidance.voice.${event.type}`);
  const distance = spokenDistance(event.distanceM, units);
  switch (event.type) {
    case 'waypoint':
      return i18n.t('guidance.voice.waypoint', {name: event.name, distance});
    case 'turn':
      return i18n.t(`guidance.voice.turn.${event.side}`, {distance});
    default:
      return i18n.t(`guidance.voice.${event.type}`, {
        distance,
        direction: describeBearing(event.bearingDeg),
      });
  }
};
