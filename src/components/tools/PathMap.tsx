import {useEffect, useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppMap} from '@/components/map/AppMap';
import type {AppMapProps, MapHandle} from '@/components/map/types';
import {boundsOf} from '@/model/geo/bounds';
import type {Bounds, LatLon} from '@/model/geo/types';
import {EMPTY_SCENE, type Scene} from '@/model/scene/types';
import {pathScene, type Pin} from '@/model/sight/pathScene';
import {colors} from '@/theme';

/** The panel has finished growing, and the map has taken its new size. */
const RESIZE_MS = 200;

type Props = Pick<AppMapProps, 'onSettle' | 'onPan' | 'children'> & {
  path: LatLon[];
  /** Memoise these two. */
  mark?: Pin;
  overlay?: Scene;
  /** Brought into view when it changes. */
  area?: Bounds;
  onTap?: (place: LatLon) => void;
};

const letterOf = (at: number) => String.fromCharCode(65 + (at % 26));

/** The map on which a tool's points are tapped. */
export const PathMap = (props: Props) => {
  const {path, mark, overlay = EMPTY_SCENE, area, onTap, ...rest} = props;
  const map = useRef<MapHandle>(null);
  const scene = useMemo((): Scene => {
    const pins = path.map((place, at) => ({
      ...place,
      label: letterOf(at),
      color: colors.navy,
    }));
    const drawn = pathScene(path, mark ? [...pins, mark] : pins, {
      line: colors.navy,
      casing: colors.surface,
    });
    return {
      sources: {...overlay.sources, ...drawn.sources},
      layers: [...overlay.layers, ...drawn.layers],
    };
  }, [path, mark, overlay]);

  // A result takes room from the map, and could cover the line that it is about.
  const height = useRef(0);
  const [line, setLine] = useState<Bounds>();
  useEffect(() => {
    if (!line) return;
    const timer = setTimeout(() => map.current?.frame(line), RESIZE_MS);
    return () => clearTimeout(timer);
  }, [line]);
  useEffect(() => {
    if (area) map.current?.frame(area);
  }, [area]);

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
        onPress={({lat, lon}) => onTap?.({lat, lon})}
      />
    </View>
  );
};

const styles = StyleSheet.create({map: {flex: 1}});
