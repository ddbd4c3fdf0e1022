import {pictureSize} from '@/model/customMaps/pictureSize';
import {UserError} from '@/model/errors/UserError';
import {faultAt} from '@/model/formats/faults';
import {checkSize} from '@/model/formats/limits';
import {extensionOf} from '@/model/formats/names';
import type {NamedFile, Pace} from '@/model/formats/types';
import {checkLatitude, parseNumber} from '@/model/formats/values';
import {readXml, type XmlRule} from '@/model/formats/xml';
import type {Bounds} from '@/model/geo/types';

/** A picture on a rectangle of latitude and longitude. */
export type Overlay = NamedFile & {
  width: number;
  height: number;
  box: Bounds;
  /** Degrees anticlockwise about the box's centre. */
  rotation: number;
  drawOrder: number;
};

const SIDES = ['north', 'south', 'east', 'west', 'rotation'] as const;

/** One spelling for the paths that name the same entry. */
const normalPath = (path: string) =>
  path
    .replace(/(%[0-9a-f]{2})+/gi, escapes => {
      try {
        return decodeURIComponent(escapes);
      } catch {
        return escapes;
      }
    })
    .replace(/\\/g, '/')
    .split('/')
    .reduce<string[]>((parts, part) => {
      if (part === '..' && parts.length > 0) return parts.slice(0, -1);
      return part === '.' ? parts : [...parts, part];
    }, [])
    .join('/')
    .normalize()
    .toLowerCase();

const overlayRule = (
  find: (href: string) => NamedFile | undefined,
  overlays: Overlay[],
): XmlRule => {
  let href: string;
  let drawOrder: number;
  let sides: Partial<Record<(typeof SIDES)[number], number>>;
  return {
    open: () => ([href, drawOrder, sides] = ['', 0, {}]),
    children: {
      Icon: {children: {href: {text: text => (href = text)}}},
      drawOrder: {text: text => (drawOrder = parseNumber(text))},
      LatLonBox: {
        children: Object.fromEntries(
          SIDES.map(side => [
            side,
            {text: (text: string) => (sides[side] = parseNumber(text))},
          ]),
        ),
      },
    },
    close: () => {
      const {north = NaN, south = NaN, west = NaN, rotation = 0} = sides;
      let {east = NaN} = sides;
      if (east < west) east += 360;
      if (!(north > south && east > west && east <= west + 360)) {
        throw new UserError('transfer.errors.kmz_box');
      }
      const box = {
        west,
        east,
        south: checkLatitude(south),
        north: checkLatitude(north),
      };
      const file = find(href);
      if (!file) throw new UserError('transfer.errors.kmz_link', {value: href});
      const size = pictureSize(file.bytes);
      if (!size) throw new UserError('transfer.errors.picture', {value: href});
      const {width, height} = size;
      checkSize(width * height * 4);
      overlays.push({...file, width, height, box, rotation, drawOrder});
    },
  };
};

/** A KMZ's ground overlays, lowest first. Links are never followed outside it. */
export const readOverlays = async (entries: NamedFile[], pace: Pace) => {
  const files = new Map(entries.map(file => [normalPath(file.name), file]));
  const overlays: Overlay[] = [];
  for (const {name, bytes} of entries) {
    if (extensionOf(name) !== 'kml') continue;
    const directory = name.replace(/[^/]*$/, '');
    const children: Record<string, XmlRule> = {
      GroundOverlay: overlayRule(
        href => files.get(normalPath(directory + href)),
        overlays,
      ),
    };
    children.kml = children.Document = children.Folder = {children};
    await readXml(bytes, children, pace).catch(error => {
      throw faultAt(error, {entry: name});
    });
  }
  if (overlays.length === 0) throw new UserError('transfer.errors.kmz_empty');
  return overlays.sort((a, b) => a.drawOrder - b.drawOrder);
};
