/** Every outline is drawn in a square of this side, and filled even-odd. */
export const ICON_SIDE = 16;

/** The white rim of a sign on the map, in the same units. */
export const SIGN_HALO = 1.2;

/** With an icon's name, these name its image: on the map, and in a pin's head. */
export const SIGN_PREFIX = 'sign-';
export const BADGE_PREFIX = 'badge-';

const INK = '#22262B';
const RED = '#B3202A';
const BLUE = '#1463AC';
const GREEN = '#1C6B34';
const BROWN = '#6A4420';

const PLATE = 'M3 1H13Q15 1 15 3V13Q15 15 13 15H3Q1 15 1 13V3Q1 1 3 1Z';

const box = (x: number, y: number, width: number, height: number) =>
  `M${x} ${y}H${x + width}V${y + height}H${x}Z`;

const dot = (x: number, y: number, r: number) =>
  `M${x - r} ${y}A${r} ${r} 0 0 1 ${x + r} ${y}A${r} ${r} 0 0 1 ${x - r} ${y}Z`;

/** The map's signs, as SVG outlines. The legend, the printer and pins share them. */
export const PLACE_ICONS = {
  peak: {color: INK, path: 'M8 3L13.2 12H2.8Z'},
  saddle: {
    color: INK,
    path: 'M3 3.5Q8 7.5 13 3.5V5.7Q8 9 3 5.7ZM3 12.5Q8 8.5 13 12.5V10.3Q8 7 3 10.3Z',
  },
  hut: {color: RED, path: 'M8 1L15.5 8H13.5V14.5H9.7V9.5H6.3V14.5H2.5V8H0.5Z'},
  shelter: {
    color: BROWN,
    path: 'M8 2.5L15 8.5H13V14H11V8.5H5V14H3V8.5H1Z',
  },
  water: {
    color: BLUE,
    path: 'M8 1.5C9.5 4.5 12.3 7 12.3 10A4.3 4.3 0 0 1 3.7 10C3.7 7 6.5 4.5 8 1.5Z',
  },
  camp: {
    color: GREEN,
    path: 'M8 1.5L14.3 12.7H15.5V14.3H0.5V12.7H1.7ZM8 7L5.3 12.7H10.7Z',
  },
  viewpoint: {
    color: BROWN,
    path: `${dot(8, 11.5, 2)}M8 8.5L6.2 2.2H9.8ZM5.7 9.6L0.4 6.2L2.9 3.6ZM10.3 9.6L13.1 3.6L15.6 6.2Z`,
  },
  toilets: {
    color: BLUE,
    path: `${dot(4.3, 3, 1.6)}M2 5.3H6.6V10H5.7V14.5H2.9V10H2Z${dot(11.5, 3, 1.6)}M10.1 5.3H12.9L14.8 11.3H12.7V14.5H10.3V11.3H8.2Z`,
  },
  station: {
    color: INK,
    path: `M5.5 1H10.5Q13 1 13 3.5V10.5Q13 12.5 11.3 12.5L13.2 15H11.2L9.5 12.5H6.5L4.8 15H2.8L4.7 12.5Q3 12.5 3 10.5V3.5Q3 1 5.5 1Z${box(4.6, 3.2, 6.8, 3.8)}${dot(5.6, 9.8, 1)}${dot(10.4, 9.8, 1)}`,
  },
  lift: {
    color: INK,
    path: `M1 3.6L15 0.6V2L8.7 3.4V6H11.5Q13 6 13 7.5V13Q13 14.5 11.5 14.5H4.5Q3 14.5 3 13V7.5Q3 6 4.5 6H7.3V3.7L1 5Z${box(4.5, 7.7, 2.8, 3)}${box(8.7, 7.7, 2.8, 3)}`,
  },
  bus: {
    color: BLUE,
    path: `M4.5 2H11.5Q13.3 2 13.3 3.8V14H11V12.5H5V14H2.7V3.8Q2.7 2 4.5 2Z${box(4.1, 4, 7.8, 4)}${dot(5.2, 10.3, 1)}${dot(10.8, 10.3, 1)}`,
  },
  parking: {
    color: BLUE,
    path: `${PLATE}M5 3.5H8.9A3 3 0 0 1 8.9 9.5H7V12.7H5ZM7 5.3V7.7H8.7A1.2 1.2 0 0 0 8.7 5.3Z`,
  },
  food: {
    color: BROWN,
    path: 'M2.8 1.5H4V5.5H4.7V1.5H5.9V5.5H6.6V1.5H7.8V6.3Q7.8 7.8 6.3 8.2V14.5H4.3V8.2Q2.8 7.8 2.8 6.3ZM13 1.5V14.5H11V9.5H9.5V5.5Q9.5 2.2 13 1.5Z',
  },
  castle: {
    color: BROWN,
    path: 'M3 2H5.2V4H6.9V2H9.1V4H10.8V2H13V6L11.8 7V14H9.3V10.7A1.3 1.3 0 0 0 6.7 10.7V14H4.2V7L3 6Z',
  },
  church: {
    color: INK,
    path: 'M7 2H9V5H12V7H9V14H7V7H4V5H7Z',
  },
  shrine: {
    color: INK,
    path: `M1.5 2.5Q8 4 14.5 2.5L14 5H12V6.5H13.5V8.2H12V14H10.2V8.2H5.8V14H4V8.2H2.5V6.5H4V5H2Z${box(5.8, 5, 4.4, 1.5)}`,
  },
  temple: {
    color: INK,
    path: 'M8 1Q9.3 4 13 5L10.5 5.8V7Q12 8.8 15 9.3L12 10.3V14H9.2V11H6.8V14H4V10.3L1 9.3Q4 8.8 5.5 7V5.8L3 5Q6.7 4 8 1Z',
  },
  guidepost: {
    color: BROWN,
    path: 'M7.2 2H8.8V3.2H12L14 5.1L12 7H8.8V14H7.2V10.8H4L2 8.9L4 7H7.2Z',
  },
} satisfies Record<string, {color: string; path: string}>;

export type PlaceIcon = keyof typeof PLACE_ICONS;

export const PLACE_ICON_NAMES = Object.keys(PLACE_ICONS) as PlaceIcon[];

export const isPlaceIcon = (name: string): name is PlaceIcon =>
  PLACE_ICON_NAMES.includes(name as PlaceIcon);
