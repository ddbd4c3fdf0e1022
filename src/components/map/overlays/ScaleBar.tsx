import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {useUnits} from '@/hooks/useUnits';
import {cellSizeM} from '@/model/geo/mercator';
import {scaleLength} from '@/model/scene/scaleBar';
import type {Camera} from '@/model/scene/types';
import {colors, spacing} from '@/theme';

const LONGEST = 110;

export const ScaleBar = ({camera}: {camera: Camera}) => {
  const {t} = useTranslation();
  const pointM = cellSizeM(camera.lat, camera.zoom + 1);
  const {metres, label} = scaleLength(LONGEST * pointM, useUnits());
  return (
    <View
      accessible
      role="img"
      aria-label={t('map.scale', {length: label})}
      style={[styles.bar, {width: metres / pointM}]}>
      <Text variant="labelSmall" numberOfLines={1} maxFontSizeMultiplier={1}>
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    margin: spacing.xs,
    alignItems: 'center',
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: colors.text,
    backgroundColor: colors.veil,
    pointerEvents: 'none',
  },
});
