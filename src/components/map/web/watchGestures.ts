import type {Map as Engine, LngLat} from 'maplibre-gl';

import {pointOf, PRESS_REACH, type MapViewProps} from '@/components/map/types';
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
  let held: {at: LngLat; since: number} | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let wasLongPress = false;
  let doubleTouchAt = -Infinity;
  const letGo = () => {
    clearTimeout(timer);
    held = undefined;
  };
  const longPress = () => {
    if (!held) return;
    wasLongPress = true;
    props().onLongPress?.(placeOf(held.at));
    letGo();
  };
  const hold = (at: LngLat, {timeStamp}: Event) => {
    letGo();
    wasLongPress = false;
    if (!props().onLongPress) return;
    held = {at, since: timeStamp};
    timer = setTimeout(longPress, LONG_PRESS_MS);
  };
  // A busy page handles the release before a timer that is already due.
  const release = ({originalEvent}: {originalEvent: Event}) =>
    held && originalEvent.timeStamp - held.since >= LONG_PRESS_MS
      ? longPress()
      : letGo();

  engine.on('mousedown', ({lngLat, originalEvent}) => {
    if (originalEvent.button === 0) hold(lngLat, originalEvent);
  });
  engine.on('touchstart', ({lngLat, points, originalEvent}) =>
    points.length === 1 ? hold(lngLat, originalEvent) : letGo(),
  );
  engine.on('mouseup', release);
  engine.on('touchend', release);
  for (const end of ['mouseout', 'touchcancel', 'remove'] as const) {
    engine.on(end, letGo);
  }
  engine.on('dragstart', () => {
    letGo();
    props().onPan?.();
  });
  // The engine has no event for a double tap, but cancels the touch that ends one.
  engine.getContainer().addEventListener('touchend', event => {
    if (!event.defaultPrevented) return;
    doubleTouchAt = event.timeStamp;
    props().onDoubleTouch?.();
  });
  engine.on('click', ({lngLat, point: {x, y}, originalEvent}) => {
    // A busy page gets the first touch's click after the second touch.
    if (wasLongPress || originalEvent.timeStamp <= doubleTouchAt) return;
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
      features: found.map(({layer, sourceLayer, properties, geometry}) => ({
        layerId: layer.id,
        sourceLayer,
        properties,
        place: pointOf(geometry),
      })),
    });
  });
  engine.on('move', () => props().onMove(cameraOf(engine)));
  engine.on('moveend', () => props().onRest(cameraOf(engine)));
};
