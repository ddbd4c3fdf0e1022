import {sourcesIn} from '@/model/elevation/sources';
import {centreOf, contains, overlaps} from '@/model/geo/bounds';
import type {Bounds} from '@/model/geo/types';
import type {Credit, MapLayer} from '@/model/layers/types';
import {SAMPLE_WATERS} from '@/model/sample/island';
import {hostOf} from '@/model/tiles/address';

/** The pages that the height services ask their credit to link to. */
const CREDIT_PAGES: Record<string, string> = {
  'cyberjapandata.gsi.go.jp': 'https://maps.gsi.go.jp/development/ichiran.html',
  'tiles.mapterhorn.com': 'https://mapterhorn.com/attribution',
};

/** A narrower view is past the zooms at which a national map covers the world. */
const OVERVIEW_DEGREES = 0.5;

/** What a view owes, each credit once. */
export const creditsFor = (
  view: Bounds,
  layers: MapLayer[],
  usesHeights: boolean,
): Credit[] => {
  const heights = (usesHeights ? sourcesIn(view) : []).map(({set}) => ({
    text: set.attribution,
    url: CREDIT_PAGES[hostOf(set.tileUrlTemplate)],
  }));
  // The sample island's paths are made up, and are not OpenStreetMap's.
  const isAtSample =
    view.east - view.west < OVERVIEW_DEGREES &&
    contains(SAMPLE_WATERS, centreOf(view));
  const maps = layers
    .filter(({kind}) => !(isAtSample && kind === 'vector'))
    .filter(
      ({bounds, boundedFromZoom}) =>
        !bounds ||
        overlaps(bounds, view) ||
        (boundedFromZoom && view.east - view.west > OVERVIEW_DEGREES),
    )
    .flatMap(layer => layer.credits);
  const all = [...heights, ...maps];
  // "Processed from GSI tiles" already credits GSI's tiles.
  return all.filter(
    ({text}, at) =>
      text && !all.slice(0, at).some(earlier => earlier.text.includes(text)),
  );
};
