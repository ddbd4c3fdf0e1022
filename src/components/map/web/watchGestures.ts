import type {Map as Engine, LngLat} from 'maplibre-gl';

import {PRESS_REACH, type MapViewProps} from '@/components/map/types';
import type {Camera} from '@/model/scene/types';

const LONG_PRESS_MS = 500;

const placeOf = (at: LngLat) => ({lat: at.lat, lon: at.wrap().lng});

export const cameraOf = (engine: Engine): Camera => ({
  ...placeOf(engine.getCenter()),
  zoom: engine.getZoom(),
  bearing: engine.getBearing(),
  pitch: engine.getPitch(),
});

export const watchGestures = (engine: Engine, props: () => MapViewProps) => {
  let holding: ReturnType<typeof setTimeout> | undefined;
  let wasLongPress = false;
  const letGo = () => clearTimeout(holding);
  const hold = (at: LngLat) => {
    wasLongPress = false;
    if (!props().onLongPress) return;
    holding = setTimeout(() => {
      wasLongPress = true;
      props().onLongPress?.(placeOf(at));
    }, LONG_PRESS_MS);
  };

  engine.on('mousedown', ({lngLat, originalEvent}) => {
    if (originalEvent.button === 0) hold(lngLat);
  });
  engine.on('touchstart', ({lngLat, points}) =>
    points.length === 1 ? hold(lngLat) : letGo(),
  );
  for (const end of [
    'mouseup',
    'mouseout',
    'touchend',
    'touchcancel',
    'remove',
  ] as const) {
    engine.on(end, letGo);
  }
  engine.on('dragstart', () => {
    letGo();
    props().onPan?.();
  });
  engine.on('click', ({lngLat, point: {x, y}}) => {
    if (wasLongPress) return;
    const layers = props().pressableLayerIds?.filter(id => engine.getLayer(id));
    const found = engine.queryRenderedFeatures(
      [
        [x - PRESS_REACH, y - PRESS_REACH],
        [x + PRESS_REACH, y + PRESS_REACH],
      ],
      {layers: layers ?? []},
    );
    props().onPress?.({
      ...placeOf(lngLat),
      features: found.map(({layer, properties}) => ({
        layerId: layer.id,
        properties,
      })),
    });
  });
  engine.on('move', () => props().onMove(cameraOf(engine)));
  engine.on('moveend', () => props().onRest(cameraOf(engine)));
};
