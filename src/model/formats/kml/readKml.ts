import type {Geometry} from 'geojson';

import type {Collector, Draft} from '@/model/formats/collector';
import type {FolderExtras} from '@/model/formats/extras';
import {
  createGeometryRules,
  type KmlPart,
} from '@/model/formats/kml/kmlGeometry';
import {
  createSharedStyles,
  styleRule,
  type KmlStyle,
} from '@/model/formats/kml/kmlStyles';
import {plainText} from '@/model/formats/kml/plainText';
import {parseTime} from '@/model/formats/values';
import {placeOfPosition} from '@/model/formats/withoutShapes';
import type {XmlRule, XmlRules} from '@/model/formats/xml/readXml';
import type {ItemStyle, TrackPoint} from '@/model/records/types';

type Described = {name: string; note?: string; isHidden?: boolean};

const describing = (current: () => Described): XmlRules => ({
  name: {text: text => (current().name = text)},
  description: {text: text => (current().note = plainText(text))},
  visibility: {text: text => (current().isHidden = /^(0|false)$/.test(text))},
});

const trackPoints = (parts: KmlPart[]) => {
  const points: TrackPoint[] = [];
  parts.forEach(({geometry, times}, segment) => {
    if (geometry.type !== 'LineString') return;
    geometry.coordinates.forEach((position, at) => {
      const point: TrackPoint = {lat: position[1], lon: position[0], segment};
      if (position.length > 2) point.ele = position[2];
      if (times?.[at] !== undefined) point.time = times[at];
      points.push(point);
    });
  });
  return points;
};

const joined = (geometries: Geometry[]): Geometry | null =>
  geometries.length > 1
    ? {type: 'GeometryCollection', geometries}
    : (geometries[0] ?? null);

/** Lines become tracks, so that they can be followed; areas become shapes. */
const draftsOf = (parts: KmlPart[], time: number | undefined) => {
  const isLine = (part: KmlPart) => part.geometry.type === 'LineString';
  const isTrack = (part: KmlPart) => !!part.times || parts.every(isLine);
  const lines = parts.filter(isTrack);
  const others = parts.filter(p => !isTrack(p)).map(part => part.geometry);
  const base = () => ({name: '', note: '', style: {} as ItemStyle});
  const drafts: (Draft & {style: ItemStyle})[] = [];
  if (lines.length > 0) {
    const points = trackPoints(lines);
    drafts.push({...base(), kind: 'track', state: 'done', points});
  }
  const geometry = joined(others);
  if (geometry?.type === 'Point') {
    const place = placeOfPosition(geometry.coordinates);
    drafts.push({...base(), kind: 'point', ...place, time});
  } else if (geometry || lines.length === 0) {
    drafts.push({...base(), kind: 'shape', source: 'imported', geometry});
  }
  return drafts;
};

const styleFor = (kind: Draft['kind'], kml: KmlStyle): ItemStyle => {
  const {iconColor, fillColor, fillOpacity, ...line} = kml;
  if (kind === 'point') return iconColor ? {color: iconColor} : {};
  return kind === 'shape' ? {...line, fillColor, fillOpacity} : line;
};

const extendedDataRule = (keep: (key: string, text: string) => void) => {
  let key = '';
  const open: XmlRule['open'] = ({name = ''}) => (key = name);
  const text = (value: string) => key && keep(key, value);
  return {
    children: {
      Data: {open, children: {value: {text}}},
      SchemaData: {children: {SimpleData: {open, text}}},
    },
  };
};

/** Reads placemarks with their folders. No address in the file is fetched. */
export const kmlRule = (collector: Collector): XmlRule => {
  const shared = createSharedStyles();
  const geometry = createGeometryRules(name =>
    collector.leaveOut('values', name),
  );
  /** Styles may be defined after the placemarks that use them. */
  const restyles: (() => void)[] = [];
  /** The open containers. The outermost `Document` is the file, and no folder. */
  const folders: (FolderExtras & {isFile?: boolean})[] = [];
  const innermost = () => folders[folders.length - 1];
  let mark: Described & {
    time?: number;
    styleUrl?: string;
    style: KmlStyle;
    properties?: Record<string, string>;
  };

  const Placemark: XmlRule = {
    open: () => (mark = {name: '', style: {}}),
    children: {
      ...describing(() => mark),
      ...geometry.rules,
      styleUrl: {text: url => (mark.styleUrl = url)},
      Style: styleRule(() => mark.style),
      Model: {open: () => collector.leaveOut('values', 'Model')},
      TimeStamp: {
        children: {
          // A year or a month alone is no moment.
          when: {
            text: text => text.length > 7 && (mark.time = parseTime(text)),
          },
        },
      },
      ExtendedData: extendedDataRule(
        (key, text) => (mark.properties = {...mark.properties, [key]: text}),
      ),
    },
    close: () => {
      const {name, note = '', isHidden, styleUrl, style, properties} = mark;
      for (const draft of draftsOf(geometry.take(), mark.time)) {
        const {kind, style: target} = draft;
        const restyle = () => {
          const named = styleUrl ? shared.find(styleUrl) : undefined;
          Object.assign(target, styleFor(kind, {...named, ...style}));
        };
        restyle();
        if (styleUrl && !shared.find(styleUrl)) restyles.push(restyle);
        collector.add(
          {...draft, name, note, properties},
          {folder: innermost()?.path, isHidden},
        );
      }
    },
  };

  const href = (keep: (address: string) => void): XmlRule => ({
    children: {href: {text: keep}},
  });
  // A link within a KMZ leads to a file that is read anyway.
  const link = href(
    address =>
      !(collector.isInArchive && /^[^:]*\.kml$/i.test(address)) &&
      collector.leaveOut('links', address),
  );
  const children: XmlRules = {
    ...describing(() => innermost() ?? {name: ''}),
    ...shared.rules,
    Placemark,
    NetworkLink: {children: {Link: link, Url: link}},
    GroundOverlay: {
      children: {Icon: href(name => collector.leaveOut('pictures', name))},
    },
  };
  const container = (isDocument: boolean): XmlRule => ({
    open: () => {
      const isFile = isDocument && folders.length === 0;
      const path = isFile ? '' : collector.addFolder(innermost()?.path ?? '');
      folders.push({path, name: '', isFile});
    },
    children,
    close: () => {
      const {isFile, ...folder} = folders.pop()!;
      if (!isFile) collector.describeFolders([folder]);
    },
  });
  children.Document = container(true);
  children.Folder = container(false);
  return {children, close: () => restyles.forEach(restyle => restyle())};
};
