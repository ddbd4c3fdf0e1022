import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text as PaperText} from 'react-native-paper';
import Svg, {Path, Text} from 'react-native-svg';

import {toCompass, type View as Window} from '@/model/panorama/view';
import {formatAngle} from '@/screens/PanoramaScreen/formatAngle';
import {colors, paperTheme, radii} from '@/theme';

export const RULER_HEIGHT = 36;
const READOUT_WIDTH = 64;
const POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

/** True bearings along the foot of the view. */
export const Ruler = ({view}: {view: Window}) => {
  const {t} = useTranslation();
  const {width, bearing, pointsPerDeg} = view;
  const [tickDeg, labelDeg] = pointsPerDeg < 10 ? [5, 15] : [1, 5];
  const first = Math.ceil((bearing - width / 2 / pointsPerDeg) / tickDeg);
  const ticks = Array.from(
    {length: Math.ceil(width / pointsPerDeg / tickDeg)},
    (_, at) => {
      const degrees = (first + at) * tickDeg;
      const x = width / 2 + (degrees - bearing) * pointsPerDeg;
      return {x, degrees: toCompass(degrees), isLong: degrees % labelDeg === 0};
    },
  );
  const labelled = ticks.filter(
    ({x, isLong}) => isLong && Math.abs(x - width / 2) > READOUT_WIDTH / 2 + 12,
  );
  return (
    <View style={styles.ruler}>
      <Svg width={width} height={RULER_HEIGHT} style={styles.scale}>
        <Path
          stroke={colors.surface}
          d={
            ticks.map(({x, isLong}) => `M${x} 0v${isLong ? 9 : 5}`).join('') +
            `M${width / 2} 0v12`
          }
        />
        {labelled.map(({x, degrees}) => (
          <Text
            key={degrees}
            x={x}
            y={26}
            textAnchor="middle"
            fontSize={12}
            fontFamily={paperTheme.fonts.bodySmall.fontFamily}
            fontWeight={degrees % 45 === 0 ? '700' : '400'}
            fill={colors.surface}>
            {degrees % 45 === 0
              ? t(`tools.panorama.compass.${POINTS[degrees / 45]}`)
              : degrees}
          </Text>
        ))}
      </Svg>
      <PaperText
        testID="panorama-bearing"
        allowFontScaling={false}
        style={styles.readout}>
        {formatAngle(toCompass(Number(bearing.toFixed(1))))}
      </PaperText>
    </View>
  );
};

const styles = StyleSheet.create({
  ruler: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: RULER_HEIGHT,
    alignItems: 'center',
    backgroundColor: colors.navy,
    pointerEvents: 'none',
  },
  scale: {position: 'absolute', left: 0},
  readout: {
    width: READOUT_WIDTH,
    marginTop: 11,
    lineHeight: 20,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
    borderRadius: radii.control,
    overflow: 'hidden',
    color: colors.navy,
    backgroundColor: colors.surface,
  },
});
