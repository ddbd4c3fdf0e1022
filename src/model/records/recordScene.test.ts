import {validateStyleMin} from '@maplibre/maplibre-gl-style-spec';

import {
  boxToLoad,
  RECORD_SOURCE,
  recordLayers,
  sceneOfFeatures,
} from '@/model/records/recordScene';
import {viewportOf} from '@/model/scene/camera';

test('the layers follow the style specification', () => {
  const scene = sceneOfFeatures(RECORD_SOURCE, [], recordLayers(RECORD_SOURCE));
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
