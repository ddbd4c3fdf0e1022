import {useEffect, useMemo, useRef, useState, type RefObject} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppMap} from '@/components/map/AppMap';
import type {AppMapProps, MapHandle} from '@/components/map/types';
import {useBuildings} from '@/hooks/scene/useBuildings';
import {boundsOf} from '@/model/geo/bounds';
import type {Bounds, LatLon} from '@/model/geo/types';
import {composeScene} from '@/model/scene/style';
import type {Scene, Viewport} from '@/model/scene/types';
import {pathScene, type Pin} from '@/model/sight/pathScene';
import {colors} from '@/theme';

/** The panel has finished growing, and the map has taken its new size. */
const RESIZE_MS = 200;

type Props = Pick<AppMapProps, 'onSettle' | 'onPan' | 'cover'> & {
  path: LatLon[];
  /** Memoise these two. */
  mark?: Pin;
  overlay?: Scene;
  /** Brought into view when it changes. */
  area?: Bounds;
  onTap?: (place: LatLon) => void;
};

const letterOf = (at: number) => String.fromCharCode(65 + (at % 26));

const useFraming = (map: RefObject<MapHandle | null>, bounds?: Bounds) =>
  useEffect(() => {
    if (!bounds) return;
    const timer = setTimeout(() => map.current?.frame(bounds), RESIZE_MS);
    return () => clearTimeout(timer);
  }, [map, bounds]);

/** The map on which a tool's points are tapped. */
export const PathMap = (props: Props) => {
  const {path, mark, overlay, area, onTap, ...rest} = props;
  const [viewport, setViewport] = useState<Viewport | null>(null);
  // Buildings count wherever a line can be tapped, so they are shown there.
  const {scene: footprints} = useBuildings(onTap ? viewport : null, 'flat');
  const map = useRef<MapHandle>(null);
  const scene = useMemo((): Scene => {
    const pins = path.map((place, at): Pin => ({
      ...place,
      label: letterOf(at),
      color: colors.navy,
    }));
    // A plain dot must not cover a letter.
    if (mark) pins.splice(mark.label ? pins.length : 0, 0, mark);
    const drawn = pathScene(path, pins, {
      line: colors.navy,
      casing: colors.surface,
    });
    return composeScene([footprints, overlay, drawn]);
  }, [path, mark, overlay, footprints]);

  // A result takes room from the map, and could cover the line that it is about.
  const height = useRef(0);
  const [line, setLine] = useState<Bounds>();
  useFraming(map, line);
  useFraming(map, area);

  return (
    <View
      style={styles.map}
      onLayout={({nativeEvent: {layout}}) => {
        const hasShrunk = layout.height < height.current;
        height.current = layout.height;
        if (hasShrunk && path.length > 1) setLine(boundsOf(path));
      }}>
      <AppMap
        {...rest}
        ref={map}
        scene={scene}
        hasPlainGround={!!overlay}
        onSettle={settled => {
          setViewport(settled);
          props.onSettle?.(settled);
        }}
        onPress={({lat, lon}) => onTap?.({lat, lon})}
      />
    </View>
  );
};

const styles = StyleSheet.create({map: {flex: 1}});
