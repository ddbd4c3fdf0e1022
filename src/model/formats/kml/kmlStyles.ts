import type {XmlRule} from '@/model/formats/xml/readXml';
import type {ItemStyle} from '@/model/records/types';

export type KmlStyle = ItemStyle & {iconColor?: string};

/** KML's colours are AABBGGRR. */
const colourRule = (keep: (hex: string, opacity: number) => void): XmlRule => ({
  text: text => {
    const [, alpha, blue, green, red] =
      /^#?([\da-f]{2})([\da-f]{2})([\da-f]{2})([\da-f]{2})$/.exec(
        text.toLowerCase(),
      ) ?? [];
    if (!alpha) return;
    const opacity = Math.round(parseInt(alpha, 16) / 2.55) / 100;
    keep(`#${red}${green}${blue}`, opacity);
  },
});

/** Reads a `Style` into the object that `start` gives for its id. */
export const styleRule = (start: (id?: string) => KmlStyle): XmlRule => {
  let style: KmlStyle;
  let isFilled: boolean;
  const set = (change: KmlStyle) => Object.assign(style, change);
  return {
    open: ({id}) => ([style, isFilled] = [start(id), true]),
    children: {
      LineStyle: {
        children: {
          color: colourRule((color, opacity) => set({color, opacity})),
          width: {
            text: text => +text > 0 && +text <= 100 && set({width: +text}),
          },
        },
      },
      PolyStyle: {
        children: {
          color: colourRule((fillColor, fillOpacity) =>
            set({fillColor, fillOpacity}),
          ),
          fill: {text: text => (isFilled = !/^(0|false)$/.test(text))},
        },
      },
      IconStyle: {children: {color: colourRule(iconColor => set({iconColor}))}},
    },
    close: () => isFilled || set({fillOpacity: 0}),
  };
};

const idOf = (url: string) => url.slice(url.indexOf('#') + 1);

/** The styles that a document names, and the rules that gather them. */
export const createSharedStyles = () => {
  const styles = new Map<string, KmlStyle>();
  const aliases = new Map<string, string>();
  let [mapId, key, target] = ['', '', ''];
  const Style = styleRule((id = '') => {
    styles.set(id, {});
    return styles.get(id)!;
  });
  const StyleMap: XmlRule = {
    open: ({id = ''}) => (mapId = id),
    children: {
      Pair: {
        open: () => (key = target = ''),
        children: {
          key: {text: text => (key = text)},
          styleUrl: {text: url => (target = idOf(url))},
          Style: styleRule(() => {
            styles.set((target = `${mapId} ${key}`), {});
            return styles.get(target)!;
          }),
        },
        close: () => key === 'normal' && aliases.set(mapId, target),
      },
    },
  };
  // Google Earth for the web wraps each style in one that has its id.
  let wrapperId = '';
  const CascadingStyle: XmlRule = {
    open: ({id, 'kml:id': prefixed}) => (wrapperId = prefixed ?? id),
    children: {Style: {...Style, open: () => Style.open?.({id: wrapperId})}},
  };
  return {
    rules: {Style, StyleMap, CascadingStyle},
    find: (url: string) => styles.get(aliases.get(idOf(url)) ?? idOf(url)),
  };
};
