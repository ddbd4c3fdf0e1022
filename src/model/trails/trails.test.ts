import {VectorTile} from '@mapbox/vector-tile';
import {
  createExpression,
  validateStyleMin,
} from '@maplibre/maplibre-gl-style-spec';
import {fromGeojsonVt} from '@maplibre/vt-pbf';
import fc from 'fast-check';
import {PbfReader} from 'pbf';

import {tileKey} from '@/model/geo/mercator';
import {CATALOGUE, TRAILS_ID} from '@/model/layers/catalogue';
import {resolveStack, terrainMapAt} from '@/model/layers/stack';
import {styleReader} from '@/model/printing/styleValues';
import {specificationOf} from '@/model/scene/style';
import {kindIn, nameIn} from '@/model/trails/expressions';
import {PLACE_ICON_NAMES} from '@/model/trails/icons';
import {legendSwatches} from '@/model/trails/legend';
import {PLACE_RULES, placeKindOf, placeNameOf} from '@/model/trails/places';
import {iconOfSymbol, symbolOfIcon} from '@/model/trails/symbols';
import {trailScene} from '@/model/trails/trailScene';
import {trailTiles} from '@/model/trails/trailTiles';

const LOOK = {language: 'en', units: 'metric', opacity: 1} as const;
const sceneOf = (look = {}) =>
  trailScene(trailTiles(null!), {...LOOK, ...look});

/** The styles of the layers that draw a feature, by their short ids. */
const drawnBy = (layerName, form, properties, zoom, look = {}) =>
  Object.fromEntries(
    sceneOf(look).layers.flatMap(layer => {
      const style =
        layer['source-layer'] === layerName &&
        zoom >= (layer.minzoom ?? 0) &&
        styleReader(layer, zoom)({form, properties});
      return style ? [[layer.id.replace('trails-', ''), style]] : [];
    }),
  );

describe('the cartography', () => {
  test.each([1, 0.4])('is a valid style at opacity %d', opacity => {
    const {sources, layers} = sceneOf({opacity});
    const trails = specificationOf(sources.trails, 'file:///{z}/{x}/{y}');
    expect(validateStyleMin({version: 8, sources: {trails}, layers})).toEqual(
      [],
    );
  });

  test('tells kinds and names apart exactly as the model does', () => {
    const evaluate = (expression, properties) =>
      (createExpression(expression, 'test').value as any).evaluate(
        {zoom: 14},
        {type: 'Point', properties},
      );
    const values = PLACE_RULES.flatMap(({tags}) => Object.values(tags).flat());
    const word = fc.constantFrom('shop', ...values);
    const name = fc.constantFrom(
      ...[
        'Pfeishütte',
        'Arzler Alm',
        'Palmers',
        'Rifugio Vajolet',
        'Il Rifugio 2',
      ],
      ...['肩の小屋', '小屋前', 'Pizza Hut'],
    );
    const anyTags = fc.record(
      {class: word, subclass: word, name, 'name:en': name, 'name:ja': name},
      {requiredKeys: []},
    );
    const anyLayer = fc.constantFrom('poi', 'poi', 'place', 'mountain_peak');
    fc.assert(
      fc.property(anyLayer, anyTags, (layer, tags) => {
        expect(evaluate(kindIn(layer), tags)).toBe(
          placeKindOf(layer, tags) ?? '',
        );
        for (const language of ['en', 'ja'] as const) {
          expect(evaluate(nameIn(language), tags)).toBe(
            placeNameOf(tags, language) ?? '',
          );
        }
      }),
      {numRuns: 300},
    );
  });

  test.each([
    ['Pfeishütte', 'hut'],
    ['Rifugio Vajolet', 'hut'],
    ['Palmers', 'food'],
    ['Pizza Hut', 'food'],
  ])('the restaurant %s is a %s', (name, kind) => {
    expect(placeKindOf('poi', {subclass: 'restaurant', name})).toBe(kind);
  });

  test("names a peak in the user's language and units", () => {
    const peak = {class: 'peak', name: '高尾山', 'name:en': 'Takao', ele: 599};
    const textOf = (tags, look = {}) =>
      `${drawnBy('mountain_peak', 'Point', tags, 14, look).summits.value('text-field')}`;
    expect(textOf(peak)).toBe('Takao\n599 m');
    expect(textOf(peak, {language: 'ja', units: 'imperial'})).toBe(
      '高尾山\n1965 ft',
    );
    expect(
      textOf({class: 'peak', name: '丸山', 'name:latin': 'wán shān'}),
    ).toBe('丸山');
  });

  test('fades a way that is closed to walkers, and only that', () => {
    const opacityOf = access =>
      drawnBy(
        'transportation',
        'LineString',
        {class: 'path', subclass: 'path', ...access},
        14,
      ).paths.value<number>('line-opacity');
    expect([{foot: 'no'}, {access: 'no'}].map(opacityOf)).toEqual([0.4, 0.4]);
    expect([{}, {access: 'no', foot: 'yes'}].map(opacityOf)).toEqual([1, 1]);
  });

  test.each([
    [{route_1: 'nwn=01'}, true],
    [{route_1_network: 'rcn', route_2_network: 'lwn'}, true],
    [{route_1: 'rcn=4'}, false],
    [{route_1_network: 'US:I'}, false],
  ])('%j is a hiking route: %s', (tags, isMarked) => {
    expect(
      'routes' in drawnBy('transportation_name', 'LineString', tags, 13),
    ).toBe(isMarked);
  });

  test('shows water in the hills sooner than in a town', () => {
    const isShown = (rank, zoom) =>
      'signs' in
      drawnBy('poi', 'Point', {subclass: 'drinking_water', rank}, zoom);
    expect([isShown(2, 13), isShown(80, 14), isShown(80, 16)]).toEqual([
      true,
      false,
      true,
    ]);
  });

  test('has a legend whose entries all look different', () => {
    const looks = legendSwatches().map(({strokes}) => JSON.stringify(strokes));
    expect(new Set([...looks, '[]']).size).toBe(looks.length + 1);
  });
});

test('every icon survives as a symbol, and Garmin’s are understood', () => {
  expect(PLACE_ICON_NAMES.map(symbolOfIcon).map(iconOfSymbol)).toEqual(
    PLACE_ICON_NAMES,
  );
  expect(
    ['water source', 'Flag, Blue', 'constructor'].map(iconOfSymbol),
  ).toEqual(['water', undefined, undefined]);
});

describe('the choice of layers', () => {
  const layers = new Map(CATALOGUE.map(layer => [layer.id, layer]));

  test('never hands the trail map to a painter, and draws it once', () => {
    const overlays = [{id: TRAILS_ID, opacity: 40}];
    const choice = {baseId: 'terrain', terrainMapId: TRAILS_ID, overlays};
    expect(resolveStack(choice, layers)).toMatchObject({
      terrainMap: undefined,
      overlays: [],
      trailOpacity: 100,
      maps: [{id: TRAILS_ID}],
    });
    expect(
      resolveStack({...choice, baseId: 'gsi-std'}, layers).trailOpacity,
    ).toBe(40);
  });

  test("keeps GSI's map in Japan, and terrain alone anywhere", () => {
    const [takao, innsbruck] = [
      {lat: 35.6, lon: 139.2},
      {lat: 47.3, lon: 11.4},
    ];
    expect(terrainMapAt('gsi-std', takao)).toBe('gsi-std');
    expect(terrainMapAt('gsi-std', innsbruck)).toBe(TRAILS_ID);
    expect(terrainMapAt(null, innsbruck)).toBeNull();
  });
});

describe('a tile at the planning zoom', () => {
  const TILE = {z: 13, x: 10, y: 20};
  const KEYS = ['14/20/40', '14/21/40', '14/20/41', '14/21/41'];
  const place = fc.tuple(
    fc.integer({min: -64, max: 4160}),
    fc.integer({min: -64, max: 4160}),
  );
  const anyWay = fc.record({
    type: fc.constant(2 as const),
    geometry: fc.array(fc.array(place, {minLength: 2, maxLength: 4}), {
      minLength: 1,
      maxLength: 3,
    }),
    tags: fc.dictionary(
      fc.constantFrom('class', 'foot', 'name'),
      fc.oneof(fc.string(), fc.nat(300)),
    ),
  });
  const encode = layers =>
    fromGeojsonVt(
      Object.fromEntries(
        Object.entries<any>(layers).map(([name, features]) => [
          name,
          {features},
        ]),
      ),
      {version: 2, extent: 4096},
    );
  const decode = (bytes, name) => {
    const layer = new VectorTile(new PbfReader(bytes)).layers[name];
    return Array.from({length: layer?.length ?? 0}, (_, at) => {
      const feature = layer.feature(at);
      const scaled = ({x, y}) => [x, y].map(n => (n * 8192) / layer.extent + 0);
      return [
        feature.loadGeometry().map(line => line.map(scaled)),
        {...feature.properties},
      ];
    });
  };
  const OWN = [
    {
      type: 2,
      geometry: [
        [
          [1, 1],
          [2, 2],
        ],
      ],
      tags: {class: 'own'},
    },
  ];
  const COARSE = encode({transportation: OWN, waterway: OWN});
  const read = (quarters: any[]) =>
    trailTiles({
      get: async (_, tile) =>
        quarters[KEYS.indexOf(tileKey(tile))] ?? {
          status: 'found',
          bytes: COARSE,
        },
      discard: async () => {},
    }).read(TILE);
  const found = ways => ({
    status: 'found',
    bytes: encode({transportation: ways}),
  });

  test('has every way of its quarters in place, and its own other layers', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.array(anyWay, {maxLength: 4}), {
          minLength: 4,
          maxLength: 4,
        }),
        async quarters => {
          fc.pre(quarters.flat().length > 0);
          const {bytes, isComplete} = await read(
            quarters.map(ways =>
              ways.length ? found(ways) : {status: 'absent'},
            ),
          );
          expect(isComplete).toBe(true);
          expect(decode(bytes, 'waterway')).toEqual(decode(COARSE, 'waterway'));
          expect(decode(bytes, 'transportation')).toEqual(
            quarters.flatMap((ways, n) =>
              ways.map(({geometry, tags}) => [
                geometry.map(line =>
                  line.map(([x, y]) => [
                    x + (n & 1) * 4096,
                    y + (n >> 1) * 4096,
                  ]),
                ),
                {...tags},
              ]),
            ),
          );
        },
      ),
    ));

  test.each([{status: 'unreachable'}, {status: 'absent', isProvisional: true}])(
    'keeps its own ways, and is read again, while a quarter is %j',
    async gap => {
      const quarters = [found(OWN), gap, found(OWN), found(OWN)];
      expect(await read(quarters)).toEqual({bytes: COARSE, isComplete: false});
    },
  );

  describe('and at the zoom before', () => {
    const way = (kind, ...line) => ({
      type: 2,
      geometry: [line],
      tags: {class: kind},
    });
    const ROAD = way('primary', [0, 4000], [2000, -10]);
    const ROUGH_PATH = way('path', [100, 100], [200, 200]);
    const FINE_PATH = way('path', [8, 16], [40, 4]);
    const readDay = async (own, others, is3d = false) => {
      const get = async (_, tile) =>
        ({
          '12/5/10': found(own),
          '14/23/41': found([FINE_PATH, way('minor', [0, 0], [8, 8])]),
        })[tileKey(tile)] ?? others;
      const {bytes, isComplete} = await trailTiles({get} as any, is3d).read({
        z: 12,
        x: 5,
        y: 10,
      });
      const ways = decode(bytes, 'transportation').map(
        ([lines, tags]: any) => `${tags.class} ${lines.flat().join(' ')}`,
      );
      return {ways, isComplete};
    };
    // In 8,192ths of the tile. The fine path is in the fourth column and second row.
    const [road, rough, fine] = [
      'primary 0,8000 4000,-20',
      'path 200,200 400,400',
      'path 6148,2056 6164,2050',
    ];

    test('keeps its roads, and takes the paths of its sixteen', async () =>
      expect(await readDay([ROAD, ROUGH_PATH], {status: 'absent'})).toEqual({
        ways: [road, fine],
        isComplete: true,
      }));

    test('shows the paths of a download that holds a part of it', async () =>
      expect(
        await readDay([ROAD, ROUGH_PATH], {status: 'unreachable'}),
      ).toEqual({
        ways: [road, rough, fine],
        isComplete: false,
      }));

    test('asks for no finer tiles in a city or in 3D', async () => {
      const gap = {status: 'unreachable'};
      const large = {...ROAD, tags: {...ROAD.tags, name: 'x'.repeat(200_000)}};
      const plain = {ways: [road], isComplete: true};
      expect(await readDay([large], gap)).toEqual(plain);
      expect(await readDay([ROAD], gap, true)).toEqual(plain);
    });
  });
});
