import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Path} from 'react-native-svg';

import {colors, spacing} from '@/theme';

export const COLUMN_WIDTH = 560;

const contour = (level: number) => {
  const points = Array.from({length: 120}, (_, step) => {
    const angle = (step / 120) * 2 * Math.PI;
    const spurs =
      0.16 * Math.sin(3 * angle + level / 5) +
      0.07 * Math.sin(7 * angle - level / 3);
    const radius = 15 * level * (1 + spurs);
    return [
      290 + 1.5 * radius * Math.cos(angle),
      55 + radius * Math.sin(angle),
    ];
  });
  return `M${points.join('L')}Z`;
};

/** The app's name on the contours of a hill. */
export const Masthead = () => {
  const {t} = useTranslation();
  const {top} = useSafeAreaInsets();
  return (
    <View style={[styles.masthead, {paddingTop: top}]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 400 160"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}>
        {Array.from({length: 16}, (_, level) => (
          <Path
            key={level}
            d={contour(level + 1)}
            fill="none"
            stroke={colors.primary}
            strokeWidth={level % 5 === 4 ? 2 : 0.8}
          />
        ))}
      </Svg>
      <View style={styles.words}>
        <Text role="heading" variant="displaySmall" style={styles.white}>
          {t('common.app_name')}
        </Text>
        <Text style={styles.white}>{t('map.onboarding.tagline')}</Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  masthead: {
    minHeight: '18%',
    justifyContent: 'flex-end',
    backgroundColor: colors.primaryDark,
  },
  words: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    padding: spacing.md,
  },
  white: {color: colors.surface},
});
