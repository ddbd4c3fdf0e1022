import {UserError} from '@/model/errors/UserError';
import type {Collector} from '@/model/formats/collector';
import {
  readFolderExtras,
  readItemExtras,
  type ItemExtras,
} from '@/model/formats/extras';
import {GARMIN_COLOURS} from '@/model/formats/garminColours';
import {CARRIED_KEY, type Carried} from '@/model/formats/gpx/carried';
import {KASHMIR_DASHED, swapRedAndBlue} from '@/model/formats/gpx/kashmir';
import {readingRules} from '@/model/formats/gpx/readingRules';
import {checkPointCount} from '@/model/formats/limits';
import type {LinePoint} from '@/model/formats/types';
import {
  checkLatitude,
  parseMeasure,
  parseNumber,
  parseTime,
  wrapLongitude,
} from '@/model/formats/values';
import type {XmlRule, XmlRules} from '@/model/formats/xml/readXml';
import type {LatLon} from '@/model/geo/types';
import type {ItemStyle, TrackPoint} from '@/model/records/types';

const readPlace = ({lat, lon}: Record<string, string | undefined>): LatLon => {
  if (!lat || !lon) throw new UserError('transfer.errors.no_position');
  return {
    lat: checkLatitude(parseNumber(lat)),
    lon: wrapLongitude(parseNumber(lon)),
  };
};

/** Kashmir 3D's icons are numbers; other programs' share only the name. */
const iconRule = (keep: (icon: string) => void): XmlRule => ({
  text: text => /^\d+$/.test(text) && keep(text),
});

/** Programs often write the same note as both `cmt` and `desc`. */
const addNote = (note: string | undefined, text: string) =>
  note && text && note !== text
    ? `${note}\n${text}`
    : note || text || undefined;

/** Rules that gather what points, routes and tracks have in common. */
const describer = () => {
  let name = '';
  let notes: string | undefined;
  let carried: Carried | undefined;
  let style: ItemStyle | undefined;
  let extras: ItemExtras = {};

  const restyle = (change: ItemStyle) => (style = {...style, ...change});
  const recolour = (text = '') => {
    // OsmAnd puts an alpha first.
    const hex = /^#?(?:[0-9a-f]{2})?([0-9a-f]{6})$/i.exec(text)?.[1];
    if (hex) restyle({color: `#${hex.toLowerCase()}`});
  };
  const note: XmlRule = {text: text => (notes = addNote(notes, text))};
  const carry = (more: Carried) => (carried = {...carried, ...more});
  const addLink = (href = '') =>
    href && carry({links: [...(carried?.links ?? []), href]});
  const garmin: XmlRule = {
    children: {
      DisplayColor: {
        text: text => recolour(GARMIN_COLOURS.find(c => c.name === text)?.hex),
      },
    },
  };
  const extensions: XmlRules = {
    TrackExtension: garmin,
    RouteExtension: garmin,
    color: {text: recolour},
    line: {
      children: {
        color: {text: recolour},
        opacity: {
          text: text => +text > 0 && +text <= 1 && restyle({opacity: +text}),
        },
      },
    },
    line_color: {text: text => recolour(swapRedAndBlue(text.padStart(6, '0')))},
    line_size: {
      text: text => /^[1-9]\d?$/.test(text) && restyle({width: +text}),
    },
    line_style: {
      text: lineStyle => {
        restyle({isDashed: +lineStyle >= KASHMIR_DASHED});
        carry({lineStyle});
      },
    },
    icon: iconRule(icon => carry({icon})),
    terrainMapItem: {text: text => (extras = readItemExtras(text))},
  };

  return {
    rules: {
      name: {text: text => (name = text)},
      cmt: note,
      desc: note,
      link: {open: ({href}) => addLink(href)},
      url: {text: addLink},
      type: {text: type => type && carry({type})},
      extensions: {children: extensions},
    } satisfies XmlRules,
    take: () => {
      const common = {
        name,
        note: notes ?? '',
        style: extras.style ?? style,
        properties: carried && {[CARRIED_KEY]: carried},
      };
      const taken = {common, extras};
      name = '';
      notes = style = carried = undefined;
      extras = {};
      return taken;
    },
  };
};

/** Rules that fill in the point being read, with more for its extensions. */
const pointRules = (
  current: () => LinePoint,
  extensions?: XmlRules,
): XmlRules => {
  const note: XmlRule = {
    text: text => (current().note = addNote(current().note, text)),
  };
  const icon = iconRule(number => (current().icon = number));
  return {
    ele: {text: text => (current().ele = parseMeasure(text))},
    time: {text: text => (current().time = parseTime(text))},
    name: {text: text => (current().name = text || undefined)},
    sym: {text: text => (current().symbol = text || undefined)},
    cmt: note,
    desc: note,
    extensions: {children: {icon, ...extensions}},
  };
};

const waypointRule = (collector: Collector): XmlRule => {
  const {rules, take} = describer();
  let point: LinePoint;
  return {
    open: attributes => (point = readPlace(attributes)),
    children: {...pointRules(() => point), ...rules},
    close: () => {
      const {common, extras} = take();
      collector.add({kind: 'point', ...point, ...common}, extras);
    },
  };
};

const routeRule = (collector: Collector): XmlRule => {
  const {rules, take} = describer();
  let points: LinePoint[];
  let point: LinePoint;
  const rpt: XmlRule = {
    open: attributes =>
      checkPointCount(points.push({...readPlace(attributes), isShape: true})),
  };
  const bend: XmlRule = {
    open: () => (point.isShape = true),
    text: text => (point.branches = text.match(/\d+/g)?.map(Number)),
  };
  return {
    open: () => (points = []),
    children: {
      ...rules,
      rtept: {
        open: attributes =>
          checkPointCount(points.push((point = readPlace(attributes)))),
        children: pointRules(() => point, {
          RoutePointExtension: {children: {rpt}},
          terrainMapBend: bend,
        }),
      },
    },
    close: () => {
      const {common, extras} = take();
      collector.add({kind: 'route', ...common, points}, extras);
    },
  };
};

const trackRule = (collector: Collector): XmlRule => {
  const {rules, take} = describer();
  let points: TrackPoint[];
  let point: TrackPoint;
  let segment: number;
  const {rules: readings, other} = readingRules(() => point, collector);
  const own = pointRules(() => point, readings);
  const trkpt: XmlRule = {
    open: attributes => {
      const {lat, lon} = readPlace(attributes);
      checkPointCount(points.push((point = {lat, lon, segment})));
    },
    children: {...readings, ...own, extensions: {...own.extensions, other}},
    other,
  };
  const startSegment = () =>
    (segment = points.length && points[points.length - 1].segment + 1);
  return {
    open: () => {
      points = [];
      startSegment();
    },
    children: {
      ...rules,
      trkseg: {open: startSegment, children: {trkpt}},
      // The schema allows neither of these here, but programs write them.
      trkpt,
      wpt: waypointRule(collector),
    },
    close: () => {
      const {common, extras} = take();
      const {isSimulated} = extras;
      collector.add(
        {kind: 'track', state: 'done', isSimulated, ...common, points},
        extras,
      );
    },
  };
};

/** Elements are known by their parent, whatever the version or namespace. */
export const gpxRule = (collector: Collector): XmlRule => {
  const terrainMapFolders: XmlRule = {
    text: text => collector.describeFolders(readFolderExtras(text)),
  };
  return {
    children: {
      wpt: waypointRule(collector),
      rte: routeRule(collector),
      trk: trackRule(collector),
      extensions: {children: {terrainMapFolders}},
    },
  };
};
