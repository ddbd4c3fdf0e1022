import {useEffect, useImperativeHandle, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {AppMap} from '@/components/map/AppMap';
import type {AppMapProps, MapHandle} from '@/components/map/types';
import {PinHandle} from '@/components/pins/PinHandle';
import {usePinHeights} from '@/hooks/pins/usePinHeights';
import {usePinTaps} from '@/hooks/pins/usePinTaps';
import {useSnap} from '@/hooks/pins/useSnap';
import {useLatest} from '@/hooks/useLatest';
import {useUnits} from '@/hooks/useUnits';
import type {LatLon} from '@/model/geo/types';
import {cameraKeepingPins, isInView, looksAlike} from '@/model/pins/keepInView';
import {markerScene, type Marker} from '@/model/pins/markerScene';
import {SNAP_REACH} from '@/model/pins/snap';
import {letterOfPin, type Pin} from '@/model/pins/types';
import {composeScene} from '@/model/scene/style';
import type {Camera, Viewport} from '@/model/scene/types';
import {formatHeight} from '@/model/units/format';
import {colors} from '@/theme';

export type PinMapProps = Omit<AppMapProps, 'onPress' | 'is3d'> & {
  /** Memoise these two. */
  pins: readonly Pin[];
  mark?: Marker;
  /** Takes a function of the pins, as a state setter does: two taps can land at once. */
  onChange?: (change: (pins: readonly Pin[]) => readonly Pin[]) => void;
  /** At this many pins, a tap moves the last one. */
  mostPins?: number;
};

/** A map of lettered pins that snap, show their heights and can be dragged. */
export const PinMap = (props: PinMapProps) => {
  const {pins, mark, onChange, mostPins = Infinity, ref, ...rest} = props;
  const {t} = useTranslation();
  const units = useUnits();
  const latest = useLatest(props);
  const map = useRef<MapHandle>(null);
  useImperativeHandle(
    ref,
    () => ({
      moveTo: (...to) => map.current?.moveTo(...to),
      frame: (...box) => map.current?.frame(...box),
    }),
    [],
  );
  const [viewport, setViewport] = useState<Viewport>();
  const [dragged, setDragged] = useState<{pin: Pin; to: LatLon}>();
  const heights = usePinHeights(pins);
  const snap = useSnap();

  // A result takes room from the map, and could cover the pins that it is about.
  // Once the user has moved the map, the view is theirs.
  const lastTap = useRef<{view: Viewport; leftAt: Camera}>(undefined);
  useEffect(() => {
    const tap = lastTap.current;
    if (!tap || !viewport) return;
    if (!looksAlike(tap.leftAt, viewport)) {
      lastTap.current = undefined;
      return;
    }
    const camera = cameraKeepingPins(pins, tap.view, viewport);
    if (!camera) return;
    tap.leftAt = camera;
    map.current?.moveTo(camera);
  }, [pins, viewport]);

  const taps = usePinTaps(pin =>
    onChange?.(held => [...held.slice(0, mostPins - 1), pin]),
  );
  const drop = async (pin: Pin, view: Viewport, place?: LatLon) => {
    if (place) {
      const moved = await snap(place, view, SNAP_REACH.drag);
      latest.current.onChange?.(held =>
        held.map(one => (one === pin ? moved : one)),
      );
    }
    setDragged(now => (now?.pin === pin ? undefined : now));
  };

  const captions = useMemo(
    () =>
      pins.map(pin => {
        const eleM = heights?.get(pin);
        const height = eleM !== undefined && formatHeight(eleM, units, 1);
        return [pin.name, height].filter(Boolean).join('\n');
      }),
    [pins, heights, units],
  );
  const scene = useMemo(() => {
    const markers = pins.map((pin, at): Marker => ({
      ...(pin === dragged?.pin ? dragged.to : {...pin, caption: captions[at]}),
      label: letterOfPin(at),
      color: colors.navy,
    }));
    for (const place of taps.waiting) {
      markers.push({...place, label: '', color: colors.navy});
    }
    if (mark) markers.push(mark);
    return composeScene([props.scene, markerScene(markers)]);
  }, [pins, captions, dragged, taps.waiting, mark, props.scene]);

  return (
    <AppMap
      {...rest}
      ref={map}
      scene={scene}
      onPress={({lat, lon}) => {
        if (!onChange || !viewport) return;
        lastTap.current = {view: viewport, leftAt: viewport};
        taps.tap({lat, lon}, viewport);
      }}
      onDoubleTouch={taps.noteDoubleTouch}
      onMove={camera => {
        taps.noteMove(camera);
        props.onMove?.(camera);
      }}
      onSettle={settled => {
        setViewport(settled);
        props.onSettle?.(settled);
      }}>
      {onChange &&
        viewport &&
        pins.map(
          (pin, at) =>
            isInView(viewport, pin) && (
              <PinHandle
                key={at}
                label={t('tools.pins.label', {
                  letter: letterOfPin(at),
                  caption: captions[at].replace('\n', ', '),
                })}
                pin={pin}
                viewport={viewport}
                onDrag={to => setDragged({pin, to})}
                onDrop={place => void drop(pin, viewport, place)}
              />
            ),
        )}
      {props.children}
    </AppMap>
  );
};
