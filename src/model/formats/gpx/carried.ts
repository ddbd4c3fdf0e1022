import type {Item} from '@/model/records/types';

/** The property in which an item carries GPX fields that the app has no use for. */
export const CARRIED_KEY = '_gpx';

/** `icon` and `lineStyle` are Kashmir 3D's. */
export type Carried = {
  links?: string[];
  type?: string;
  icon?: string;
  lineStyle?: string;
};

const asText = (value: unknown) =>
  typeof value === 'string' ? value : undefined;

/** Checked, because the property may have come by way of a GeoJSON file. */
export const carriedBy = ({properties}: Item): Carried => {
  const {links, type, icon, lineStyle} = Object(properties?.[CARRIED_KEY]);
  return {
    links: [links].flat().flatMap(link => asText(link) ?? []),
    type: asText(type),
    icon: asText(icon),
    lineStyle: asText(lineStyle),
  };
};
