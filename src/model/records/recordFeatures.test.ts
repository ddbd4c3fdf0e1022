import {validateStyleMin} from '@maplibre/maplibre-gl-style-spec';

import {boxToLoad, featureOfOutline} from '@/model/records/recordFeatures';
import {RECORD_SOURCE, recordLayers} from '@/model/records/recordLayers';
import {viewportOf} from '@/model/scene/camera';
import {sceneOfFeatures} from '@/model/scene/featureScene';

test('the layers follow the style specification', () => {
  const scene = sceneOfFeatures(
    RECORD_SOURCE,
    [],
    recordLayers(RECORD_SOURCE, {hasTeardrops: true}),
  );
  expect(validateStyleMin({version: 8, ...scene} as any)).toEqual([]);
});

test('a slow pan seldom asks for a new box, and is always inside it', () => {
  const boxes = Array.from({length: 100}, (_, step) => {
    const camera = {lat: 35, lon: 139 + step / 1e4, bearing: 0, pitch: 0};
    const view = viewportOf({...camera, zoom: 13}, {width: 360, height: 640});
    const box = boxToLoad(view);
    expect(box.west).toBeLessThan(view.bounds.west);
    expect(box.east).toBeGreaterThan(view.bounds.east);
    return JSON.stringify(box);
  });
  expect(new Set(boxes).size).toBeLessThan(4);
});

test.each([
  ['a'.repeat(36), 'a'.repeat(36)],
  ['山'.repeat(19), `${'山'.repeat(18)}…`],
  [`a${'𠮷'.repeat(30)}`, `a${'𠮷'.repeat(17)}…`],
])('a label is cut between characters, and shows it: %s', (name, label) => {
  const geometry = {type: 'Point' as const, coordinates: [0, 0]};
  const feature = featureOfOutline({id: 'p', kind: 'point', name, geometry});
  expect(feature.properties?.label).toBe(label);
});
