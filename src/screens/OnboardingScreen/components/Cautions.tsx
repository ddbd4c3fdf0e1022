import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {Icon} from '@/components/icons/Icon';
import {colors, spacing} from '@/theme';

const CAUTIONS = [
  ['responsibility', 'explore'],
  ['battery', 'battery-alert'],
  ['services', 'cloud-off'],
] as const;

export const Cautions = () => {
  const {t} = useTranslation();
  return (
    <>
      <Text role="heading" variant="titleSmall">
        {t('map.onboarding.before_you_go')}
      </Text>
      {CAUTIONS.map(([caution, icon]) => (
        <View key={caution} style={styles.row}>
          <Icon name={icon} size={20} color={colors.secondary} />
          <Text style={styles.words}>
            {t(`map.onboarding.cautions.${caution}`)}
          </Text>
        </View>
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  words: {flex: 1},
});
