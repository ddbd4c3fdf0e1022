import {useEffect, useImperativeHandle, useMemo, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';

import {Camera as EngineCamera, MapView, type MapState} from '@rnmapbox/maps';
import type {Feature, Point} from 'geojson';
import {createNanoEvents} from 'nanoevents';

import {
  anchoredStyle,
  engineLayerId,
} from '@/components/map/phone/engineLayers';
import {FeatureLayers} from '@/components/map/phone/FeatureLayers';
import {StagedImages} from '@/components/map/phone/StagedImages';
import {StagedLayers, type Staging} from '@/components/map/phone/StagedLayers';
import {pictureScale} from '@/components/map/pictureScale';
import {pointOf, PRESS_REACH, type MapViewProps} from '@/components/map/types';
import {useLatest} from '@/hooks/useLatest';
import {wrapDegrees} from '@/model/geo/sphere';
import {isPan, MAX_PITCH, MAX_ZOOM, MIN_ZOOM} from '@/model/scene/camera';
import {createPaintQueue} from '@/model/scene/paintQueue';
import type {Camera} from '@/model/scene/types';
import {showError} from '@/runtime/notices';
import {drawing} from '@/services/drawing/drawing';
import {stagingFiles} from '@/services/mapEngine/prepareEngine';

/** The engine's own "idle" never comes while a position keeps it drawing. */
const REST_MS = 150;
const RESTAGE_MS = 200;

type Press = Feature<Point, {screenPointX: number; screenPointY: number}>;

const placeOf = ([lon, lat]: number[]) => ({lat, lon: wrapDegrees(lon)});

const stopOf = ({lat, lon, zoom, bearing, pitch}: Partial<Camera>) => ({
  centerCoordinate:
    lat === undefined || lon === undefined ? undefined : [lon, lat],
  zoomLevel: zoom,
  heading: bearing,
  pitch,
});

const createStaging = (): Staging => ({
  events: createNanoEvents(),
  layerPrefixes: new Map(),
  ports: {
    files: stagingFiles,
    drawing,
    queue: createPaintQueue(),
    scale: pictureScale(),
    onError: showError,
  },
});

export const EngineView = (props: MapViewProps & {stagingUri: string}) => {
  const {ref, scene, size, isShown, stagingUri} = props;
  const latest = useLatest(props);
  const map = useRef<MapView>(null);
  const lens = useRef<EngineCamera>(null);
  const motion = useRef({last: props.initialCamera, stagedAt: 0});
  const resting = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [staging] = useState(createStaging);
  const [start] = useState(() => stopOf(props.initialCamera));
  const [camera, setCamera] = useState(props.initialCamera);
  const style = useMemo(() => anchoredStyle(stagingUri), [stagingUri]);
  const view = useMemo(
    () => (isShown ? {...camera, ...size} : null),
    [isShown, camera, size],
  );
  const placed = scene.layers.map((layer, depth) => ({layer, depth}));

  useEffect(() => staging.ports.queue.centreOn(camera), [staging, camera]);
  useEffect(() => () => clearTimeout(resting.current), []);

  useImperativeHandle(ref, () => ({
    moveTo: (to, animationDuration = 0) =>
      lens.current?.setCamera({
        ...stopOf(to),
        animationDuration,
        animationMode: animationDuration > 0 ? 'easeTo' : 'none',
      }),
  }));

  const follow = ({properties, gestures}: MapState) => {
    const {center, zoom, heading, pitch} = properties;
    // Until the first camera applies, the engine reports the whole globe.
    if (zoom < MIN_ZOOM - 0.5) return;
    const now = {...placeOf(center), zoom, bearing: heading, pitch};
    if (gestures.isGestureActive && isPan(motion.current.last, now))
      props.onPan?.();
    motion.current.last = now;
    props.onMove(now);
    if (Date.now() - motion.current.stagedAt > RESTAGE_MS) {
      motion.current.stagedAt = Date.now();
      setCamera(now);
    }
    clearTimeout(resting.current);
    resting.current = setTimeout(() => {
      setCamera(now);
      latest.current.onRest(now);
    }, REST_MS);
  };

  const press = async ({geometry, properties}: Press) => {
    const {screenPointX: x, screenPointY: y} = properties;
    const features = [];
    // A feature does not say which layer it was found in.
    for (const one of [...placed].reverse()) {
      if (!props.pressableLayerIds?.includes(one.layer.id)) continue;
      const {source, 'source-layer': sourceLayer} = one.layer;
      const prefix = sourceLayer ? staging.layerPrefixes.get(source) : '';
      if (prefix === undefined) continue;
      const found = await map.current?.queryRenderedFeaturesInRect(
        [y - PRESS_REACH, x - PRESS_REACH, y + PRESS_REACH, x + PRESS_REACH],
        [],
        [prefix + engineLayerId(one)],
      );
      for (const feature of found?.features ?? []) {
        features.push({
          layerId: one.layer.id,
          sourceLayer,
          properties: feature.properties ?? {},
          place: pointOf(feature.geometry),
        });
      }
    }
    latest.current.onPress?.({...placeOf(geometry.coordinates), features});
  };

  return (
    <MapView
      ref={map}
      testID="map"
      style={StyleSheet.absoluteFill}
      styleJSON={style}
      projection="mercator"
      pitchEnabled={!!scene.terrain}
      maxPitch={MAX_PITCH}
      scaleBarEnabled={false}
      logoPosition={LOGO_POSITION}
      attributionPosition={ATTRIBUTION_POSITION}
      onCameraChanged={follow}
      onMapIdle={() => staging.events.emit('idle')}
      onPress={event => void press(event).catch(showError)}
      onLongPress={({geometry}) =>
        props.onLongPress?.(placeOf(geometry.coordinates))
      }>
      <EngineCamera
        ref={lens}
        defaultSettings={start}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
      />
      <StagedImages />
      {Object.entries(scene.sources).map(([id, source]) => {
        const layers = placed.filter(({layer}) => layer.source === id);
        return source.type === 'geojson' ? (
          <FeatureLayers key={id} id={id} data={source.data} layers={layers} />
        ) : (
          <StagedLayers
            key={id}
            {...{id, staging, stagingUri, source, view, layers}}
            exaggeration={scene.terrain?.exaggeration}
          />
        );
      })}
    </MapView>
  );
};

// Mapbox's terms require both; they sit above the app's own credits.
const LOGO_POSITION = {bottom: 28, right: 36};
const ATTRIBUTION_POSITION = {bottom: 28, right: 4};
