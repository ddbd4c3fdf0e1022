import {GeoJSONVT} from '@maplibre/geojson-vt';
import {fromGeojsonVt} from '@maplibre/vt-pbf';

import {centreOf} from '@/model/geo/bounds';
import {tileAt, tileBounds} from '@/model/geo/mercator';
import {travel} from '@/model/geo/sphere';
import {createBuildingReader} from '@/model/landmarks/buildingReader';
import {PLATEAU_TOKYO} from '@/model/landmarks/sources';
import {traceProfile} from '@/model/sight/profile';
import {flightCeiling} from '@/model/simulation/drone';
import {madeGround} from '@testing/madeGround';

const middleOfTile = place => centreOf(tileBounds(tileAt(place, 16)));
// The Tama river parts Ota ward from Kawasaki here.
const BORDER = middleOfTile({lat: 35.5355, lon: 139.7035});
const AZABUDAI = middleOfTile({lat: 35.6608, lon: 139.7408});

/** Each survey lists its buildings as [metres east of the centre, height]. */
const city = (centre, measured, mapped) => ({
  discard: async () => {},
  get: async (set, {z, x, y}) => {
    const [blocks, layer, height] =
      set === PLATEAU_TOKYO
        ? [measured, 'bldg', 'measuredHeight']
        : [mapped, 'building', 'render_height'];
    if (!blocks) return {status: 'unreachable'};
    const features = blocks.map(([eastM, heightM]) => {
      const corners = [45, 135, 225, 315, 45]
        .map(bearing => travel(travel(centre, 90, eastM), bearing, 20))
        .map(({lat, lon}) => [lon, lat]);
      const geometry = {type: 'Polygon', coordinates: [corners]};
      return {type: 'Feature', properties: {[height]: heightM}, geometry};
    });
    const tile = new GeoJSONVT(
      {type: 'FeatureCollection', features},
      {maxZoom: 16},
    ).getTile(z, x, y);
    return {status: 'found', bytes: fromGeojsonVt({[layer]: tile})};
  },
});

const flightOver = async (centre, measured, mapped) => {
  const ports = madeGround(() => 4, city(centre, measured, mapped));
  const line = [travel(centre, 270, 200), travel(centre, 90, 200)];
  const {neededM, lacks} = flightCeiling(await traceProfile(ports, line), 30);
  return neededM ?? lacks;
};

test('on the border of Tokyo’s wards, the next city’s buildings count too', async () => {
  expect(await flightOver(BORDER, [[100, 9]], [[-100, 40]])).toBe(70);
  expect(await flightOver(BORDER, [[100, 60]], [[100, 5]])).toBe(90);
  expect(await flightOver(BORDER, [[100, 9]], undefined)).toBe('buildings');
});

test('a tower that is newer than Tokyo’s survey counts', async () => {
  expect(await flightOver(AZABUDAI, [[0, 9]], [[0, 325]])).toBe(355);
});

test('well inside the wards, the measured buildings stand once, and suffice offline', async () => {
  const measured = [
    [0, 100],
    [100, 4],
  ];
  const mapped = [
    [0, 105],
    [100, 5],
  ];
  const read = createBuildingReader(city(AZABUDAI, measured, mapped));
  const {buildings, credits} = await read(tileAt(AZABUDAI, 16));
  expect(buildings.map(({heightM}) => heightM)).toEqual([100, 4]);
  expect(credits).toEqual([PLATEAU_TOKYO.attribution]);
  expect(await flightOver(AZABUDAI, measured, undefined)).toBe(130);
});
