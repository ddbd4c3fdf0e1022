import {PLACE_ICON_NAMES, type PlaceIcon} from '@/model/trails/icons';

/**
 * A saved point's `symbol` for each icon, then others that are read as it.
 * They are Garmin's names where it has one, since GPX programs share those.
 */
const SYMBOLS: Record<PlaceIcon, string[]> = {
  peak: ['Summit', 'Peak'],
  saddle: ['Saddle', 'Pass'],
  hut: ['Lodge', 'Hut', 'Lodging'],
  shelter: ['Shelter'],
  water: ['Drinking Water', 'Water Source', 'Water'],
  camp: ['Campground', 'Camp'],
  viewpoint: ['Scenic Area', 'Viewpoint'],
  toilets: ['Restroom', 'Toilets'],
  station: ['Railway Station'],
  lift: ['Cable Car'],
  bus: ['Ground Transportation', 'Bus Stop'],
  parking: ['Parking Area', 'Parking'],
  food: ['Restaurant'],
  castle: ['Castle'],
  church: ['Church'],
  shrine: ['Shrine'],
  temple: ['Temple'],
  guidepost: ['Trail Head', 'Guidepost'],
};

const ICONS = new Map(
  PLACE_ICON_NAMES.flatMap(icon =>
    SYMBOLS[icon].map(symbol => [symbol.toLowerCase(), icon] as const),
  ),
);

export const symbolOfIcon = (icon: PlaceIcon) => SYMBOLS[icon][0];

export const iconOfSymbol = (symbol?: string | null) =>
  ICONS.get(symbol?.trim().toLowerCase() ?? '');
