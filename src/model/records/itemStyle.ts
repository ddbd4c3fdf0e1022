import type {ItemKind, ItemStyle, Outline} from '@/model/records/types';

/** Strong hues that no relief or agency map uses for ground. */
export const ITEM_COLORS = {
  rust: '#C05621',
  magenta: '#D6187A',
  violet: '#6A2FD0',
  blue: '#0B5FD0',
  green: '#028843',
  black: '#1A202C',
} as const;

export const KIND_COLORS: Record<ItemKind, string> = {
  folder: ITEM_COLORS.green,
  point: ITEM_COLORS.rust,
  track: ITEM_COLORS.magenta,
  route: ITEM_COLORS.violet,
  shape: ITEM_COLORS.blue,
};

export const DEFAULT_STYLE = {
  opacity: 1,
  width: 3,
  isDashed: false,
  fillOpacity: 0.2,
};

export const styleOf = ({
  kind,
  style = {},
}: Pick<Outline, 'kind' | 'style'>): Required<ItemStyle> => {
  const color = style.color ?? KIND_COLORS[kind];
  return {...DEFAULT_STYLE, fillColor: color, ...style, color};
};
