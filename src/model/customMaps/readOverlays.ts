import {pictureSize} from '@/model/customMaps/pictureSize';
import {UserError} from '@/model/errors/UserError';
import {faultAt} from '@/model/formats/faults';
import {isKmlName} from '@/model/formats/fileKind';
import {checkSizeInMemory, checkUnpackedSize} from '@/model/formats/limits';
import {readWhole} from '@/model/formats/streams';
import type {
  FileStream,
  NamedFile,
  Pace,
  SeekableFile,
} from '@/model/formats/types';
import {checkLatitude, parseNumber} from '@/model/formats/values';
import {readXml, type XmlRule} from '@/model/formats/xml/readXml';
import {listZip} from '@/model/formats/zip/readZip';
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

type Placed = Pick<Overlay, 'box' | 'rotation' | 'drawOrder'> & {
  file: FileStream;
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
  find: (href: string) => FileStream | undefined,
  overlays: Placed[],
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
      overlays.push({file, box, rotation, drawOrder});
    },
  };
};

const sizeOf = (files: FileStream[]) =>
  files.reduce((sum, {size}) => sum + size, 0);

/** A KMZ's ground overlays, lowest first. Links are never followed outside it. */
export const readOverlays = async (kmz: SeekableFile, pace: Pace) => {
  const entries = await listZip(kmz, pace);
  const files = new Map(entries.map(file => [normalPath(file.name), file]));
  const documents = entries.filter(({name}) => isKmlName(name));
  checkUnpackedSize(sizeOf(documents), kmz.size);
  const placed: Placed[] = [];
  for (const document of documents) {
    const directory = document.name.replace(/[^/]*$/, '');
    const children: Record<string, XmlRule> = {
      GroundOverlay: overlayRule(
        href => files.get(normalPath(directory + href)),
        placed,
      ),
    };
    children.kml = children.Document = children.Folder = {children};
    await readXml(document, children, pace).catch(error => {
      throw faultAt(error, {entry: document.name});
    });
  }

  checkSizeInMemory(sizeOf([...new Set(placed.map(({file}) => file))]));
  const pictures = new Map<FileStream, NamedFile>();
  const overlays: Overlay[] = [];
  for (const {file, ...placing} of placed) {
    const picture = pictures.get(file) ?? (await readWhole(file, pace));
    pictures.set(file, picture);
    const size = pictureSize(picture.bytes);
    if (!size)
      throw new UserError('transfer.errors.picture', {value: file.name});
    const {width, height} = size;
    checkSizeInMemory(width * height * 4);
    overlays.push({...picture, width, height, ...placing});
  }
  return overlays.sort((a, b) => a.drawOrder - b.drawOrder);
};
