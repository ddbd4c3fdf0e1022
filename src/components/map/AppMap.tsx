import {useEffect, useImperativeHandle, useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {useIsFocused} from '@react-navigation/native';

import {MapView} from '@/components/map/MapView';
import {BuildingsLoading} from '@/components/map/overlays/BuildingsLoading';
import {CentreCross} from '@/components/map/overlays/CentreCross';
import {MapCredits} from '@/components/map/overlays/MapCredits';
import {ScaleBar} from '@/components/map/overlays/ScaleBar';
import type {AppMapProps, CameraHandle} from '@/components/map/types';
import {useNoticesAbove} from '@/components/messages/useNoticesAbove';
import {useMapScene} from '@/hooks/scene/useMapScene';
import {useLatest} from '@/hooks/useLatest';
import {useAppSelector} from '@/hooks/useStore';
import {
  cameraFraming,
  FUJI,
  safeMove,
  viewportOf,
  type Size,
} from '@/model/scene/camera';
import {groundPainter, groundScene} from '@/model/scene/groundScene';
import {positionScene} from '@/model/scene/positionScene';
import {composeScene} from '@/model/scene/style';
import type {Camera} from '@/model/scene/types';
import {elevation} from '@/runtime/elevation';
import {store} from '@/store';

const PITCH_3D = 60;

const firstCamera = ({start = {}, is3d}: AppMapProps, size: Size): Camera => ({
  ...(store.getState().map.camera ?? FUJI),
  ...safeMove('bounds' in start ? cameraFraming(start.bounds, size) : start),
  pitch: is3d ? PITCH_3D : 0,
});

const isSameCamera = (a: Camera, b: Camera) =>
  (Object.keys(b) as (keyof Camera)[]).every(
    key => Math.abs(a[key] - b[key]) < 1e-9,
  );

const SizedMap = (props: AppMapProps & {size: Size}) => {
  const {ref, size, is3d = false, exaggeration = 1, hiddenItemId} = props;
  const latest = useLatest(props);
  const view = useRef<CameraHandle>(null);
  const [camera, setCamera] = useState(() => firstCamera(props, size));
  const viewport = useMemo(() => viewportOf(camera, size), [camera, size]);

  const isForeground = useAppSelector(state => state.status.isForeground);
  const isShown = useIsFocused() && isForeground;
  const fix = useAppSelector(state => (isShown ? state.position.fix : null));
  const heading = useAppSelector(state =>
    isShown ? state.position.headingDeg : null,
  );

  const {
    scene: common,
    credits,
    isLoadingBuildings,
  } = useMapScene(viewport, {
    is3d,
    hiddenItemId,
    hasPlainGround: props.hasPlainGround,
  });
  const position = useMemo(
    () => positionScene(fix, heading, camera.zoom),
    [fix, heading, camera.zoom],
  );
  const ground = useMemo(
    () =>
      is3d ? groundScene(groundPainter(elevation), exaggeration) : undefined,
    [is3d, exaggeration],
  );
  const scene = useMemo(
    () => composeScene([ground, common, props.scene, position]),
    [ground, common, props.scene, position],
  );

  const moreCredits = [...new Set(scene.credits)]
    .filter(text => !credits.some(credit => credit.text === text))
    .map(text => ({text}));

  useEffect(() => {
    latest.current.onSettle?.(viewport);
  }, [latest, viewport]);
  useEffect(() => view.current?.moveTo({pitch: is3d ? PITCH_3D : 0}), [is3d]);

  useImperativeHandle(ref, () => {
    const moveTo = (to: Partial<Camera>, durationMs?: number) => {
      // An engine that has yet to load opens at `camera`.
      if (view.current) view.current.moveTo(safeMove(to), durationMs);
      else setCamera(from => ({...from, ...safeMove(to)}));
    };
    return {
      moveTo,
      frame: (bounds, padding) =>
        moveTo({
          ...cameraFraming(bounds, latest.current.size, padding),
          pitch: undefined,
        }),
    };
  }, [latest]);

  return (
    <>
      <MapView
        ref={view}
        scene={scene}
        size={size}
        isShown={isShown}
        initialCamera={camera}
        pressableLayerIds={props.pressableLayerIds}
        onPress={props.onPress}
        onLongPress={props.onLongPress}
        onDoubleTouch={props.onDoubleTouch}
        onPan={props.onPan}
        onMove={to => props.onMove?.(to)}
        onRest={to => setCamera(from => (isSameCamera(from, to) ? from : to))}
      />
      {props.cover}
      {props.hasCentreCross && <CentreCross />}
      {isLoadingBuildings && <BuildingsLoading />}
      <View style={styles.foot}>
        {!is3d && <ScaleBar camera={camera} />}
        <MapCredits credits={[...credits, ...moreCredits]} />
      </View>
      <View style={styles.controls}>{props.children}</View>
    </>
  );
};

/** The map of every screen: the user's layers, data and position, plus `scene`. */
export const AppMap = (props: AppMapProps) => {
  const [size, setSize] = useState<Size>();
  const frame = useRef<View>(null);
  useNoticesAbove(frame, useIsFocused() ? size : undefined);
  return (
    <View
      ref={frame}
      style={styles.map}
      onLayout={({nativeEvent: {layout}}) => {
        const {width, height} = layout;
        const isSame = size?.width === width && size.height === height;
        if (width * height > 0 && !isSame) setSize({width, height});
      }}>
      {size && <SizedMap {...props} size={size} />}
    </View>
  );
};

const styles = StyleSheet.create({
  map: {flex: 1, overflow: 'hidden'},
  controls: {...StyleSheet.absoluteFill, pointerEvents: 'box-none'},
  foot: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
});
