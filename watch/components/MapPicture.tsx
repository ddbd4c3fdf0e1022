import {Fragment, memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Svg, {Circle, Image, Path, Rect, Text} from 'react-native-svg';

import {TILE_CELLS} from '@/model/geo/mercator';
import {VIEW_CELLS, type WatchMap, type WatchTile} from '@/model/watch/types';
import {colors} from '@/theme';

const MIDDLE = VIEW_CELLS / 2;
const LINE = {
  fill: 'none',
  strokeLinejoin: 'round',
  strokeLinecap: 'round',
} as const;
const LABEL = {
  fontSize: 13,
  fontFamily: 'sans-serif',
  textAnchor: 'middle',
} as const;

type Props = {map: WatchMap; tiles: WatchTile[]; isStale: boolean};

export const MapPicture = memo(function MapPicture({
  map,
  tiles,
  isStale,
}: Props) {
  const {t} = useTranslation();
  const {position} = map;
  const dot = position?.isCurrent && !isStale ? colors.info : colors.outline;
  return (
    <Svg
      aria-label={t('common.tabs.MAP')}
      viewBox={`0 0 ${VIEW_CELLS} ${VIEW_CELLS}`}
      style={[StyleSheet.absoluteFill, isStale && styles.stale]}>
      <Rect width={VIEW_CELLS} height={VIEW_CELLS} fill={colors.divider} />
      {map.tiles.map(({key, x, y}) => {
        const tile = tiles.find(held => held.key === key);
        return (
          tile && (
            <Image
              key={key}
              href={{uri: `data:image/jpeg;base64,${tile.jpegBase64}`}}
              x={x}
              y={y}
              // The overlap hides the hairline between two tiles.
              width={TILE_CELLS + 1}
              height={TILE_CELLS + 1}
            />
          )
        );
      })}
      {map.lines.map(({path, color, width}, at) => (
        <Fragment key={at}>
          <Path
            {...LINE}
            d={path}
            stroke={colors.surface}
            strokeWidth={width + 2}
          />
          <Path {...LINE} d={path} stroke={color} strokeWidth={width} />
        </Fragment>
      ))}
      {map.pins.map(({x, y, name, color}, at) => (
        <Fragment key={at}>
          <Circle
            cx={x}
            cy={y}
            r={5}
            fill={color}
            stroke={colors.surface}
            strokeWidth={2}
          />
          <Text
            {...LABEL}
            x={x}
            y={y + 20}
            stroke={colors.surface}
            strokeWidth={3}>
            {name}
          </Text>
          <Text {...LABEL} x={x} y={y + 20} fill={colors.text}>
            {name}
          </Text>
        </Fragment>
      ))}
      {position && (
        <>
          <Circle
            cx={MIDDLE}
            cy={MIDDLE}
            r={position.accuracyCells}
            fill={dot}
            opacity={0.15}
          />
          <Circle
            testID="position"
            cx={MIDDLE}
            cy={MIDDLE}
            r={7}
            fill={dot}
            stroke={colors.surface}
            strokeWidth={3}
          />
        </>
      )}
    </Svg>
  );
});

const styles = StyleSheet.create({stale: {opacity: 0.5}});
