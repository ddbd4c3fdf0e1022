import 'maplibre-gl/dist/maplibre-gl.css';

import {
  useEffect,
  useImperativeHandle,
  useReducer,
  useRef,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Map as Engine,
  setMaxParallelImageRequests,
  setWorkerUrl,
  type StyleSpecification,
} from 'maplibre-gl';

import type {MapViewProps} from '@/components/map/types';
import {applyScene} from '@/components/map/web/applyScene';
import {
  createServedTiles,
  type ServedTiles,
} from '@/components/map/web/servedTiles';
import {watchGestures} from '@/components/map/web/watchGestures';
import {EmptyState} from '@/components/messages/EmptyState';
import {useLatest} from '@/hooks/useLatest';
import {MAX_PITCH, MAX_ZOOM, MIN_ZOOM} from '@/model/scene/camera';
import {BLANK_STYLE} from '@/model/scene/style';
import {EMPTY_SCENE, type Camera, type Scene} from '@/model/scene/types';
import {onTilesMayHaveArrived} from '@/runtime/tiles';
import {mapImages} from '@/services/mapEngine/mapImages';

setWorkerUrl('/vendor/maplibre-gl-worker.js');
// The paint queue orders the work; tiles that wait on the network must not
// use up the engine's own limit.
setMaxParallelImageRequests(1024);

const optionsOf = ({lat, lon, ...angles}: Partial<Camera>) => ({
  ...angles,
  ...(lat !== undefined && lon !== undefined && {center: {lat, lon}}),
});

const openEngine = (container: HTMLElement, camera: Camera) =>
  new Engine({
    container,
    // With no `glyphs`, the engine draws labels from the browser's own fonts.
    style: BLANK_STYLE as StyleSpecification,
    ...optionsOf(camera),
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxPitch: MAX_PITCH,
    attributionControl: false,
    // A screen behind another has no size, and would lose its tiles.
    trackResize: false,
    fadeDuration: 0,
  });

const EngineView = (props: MapViewProps & {onLost: () => void}) => {
  const {ref, scene, size, isShown} = props;
  const {t} = useTranslation();
  const latest = useLatest(props);
  const container = useRef<HTMLDivElement>(null);
  const engine = useRef<Engine>(null);
  const applied = useRef<Scene>(EMPTY_SCENE);
  const [tiles, setTiles] = useState<ServedTiles | 'noWebGl'>();
  const is3d = !!scene.terrain;

  useEffect(() => {
    let map: Engine;
    try {
      map = openEngine(container.current!, latest.current.initialCamera);
    } catch {
      return void queueMicrotask(() => setTiles('noWebGl'));
    }
    engine.current = map;
    applied.current = EMPTY_SCENE;
    // Browser tests find the engine here.
    Object.assign(container.current!, {map});
    const served = createServedTiles(map);
    const stopHealing = onTilesMayHaveArrived(served.heal);
    watchGestures(map, () => latest.current);
    map.once('webglcontextlost', () => {
      if (engine.current !== map) return;
      engine.current = null;
      latest.current.onLost();
    });
    map.once('style.load', () => {
      for (const {name, pixels, scale, isDistanceField} of mapImages()) {
        const {width, height, rgba: data} = pixels;
        const options = {sdf: isDistanceField, pixelRatio: scale};
        map.addImage(name, {width, height, data}, options);
      }
      setTiles(served);
    });
    return () => {
      stopHealing();
      served.close();
      engine.current = null;
      map.remove();
    };
  }, [latest]);

  useEffect(() => {
    if (!engine.current || typeof tiles !== 'object' || !isShown) return;
    applyScene(engine.current, tiles, applied.current, scene);
    applied.current = scene;
  }, [tiles, scene, isShown]);

  useEffect(() => {
    if (isShown) engine.current?.resize();
  }, [size, isShown]);

  useEffect(() => {
    engine.current?.setMaxPitch(is3d ? MAX_PITCH : 0);
  }, [is3d]);

  useImperativeHandle(ref, () => ({
    moveTo: (camera, duration = 0) => {
      if (camera.pitch) engine.current?.setMaxPitch(MAX_PITCH);
      if (duration === 0) engine.current?.jumpTo(optionsOf(camera));
      else engine.current?.easeTo({...optionsOf(camera), duration});
    },
  }));

  if (tiles === 'noWebGl') {
    return <EmptyState icon="error-outline" message={t('map.no_webgl')} />;
  }
  return (
    <div ref={container} data-testid="map" data-ready={!!tiles} style={FILL} />
  );
};

/** An engine that loses its GPU or its workers drops its style, so a new one takes its place. */
export const MapView = (props: MapViewProps) => {
  const [losses, countLoss] = useReducer(count => count + 1, 0);
  return <EngineView key={losses} {...props} onLost={countLoss} />;
};

const FILL = {position: 'absolute', inset: 0} as const;
