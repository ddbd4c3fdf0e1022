import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {shownProperties} from '@/model/formats/shownProperties';
import type {Item} from '@/model/records/types';
import {colors, spacing} from '@/theme';

/** An imported feature's attributes, if it has any. */
export const PropertyList = ({properties}: Pick<Item, 'properties'>) => {
  const {t} = useTranslation();
  const rows = shownProperties(properties);
  return (
    rows.length > 0 && (
      <View>
        <Text role="heading" variant="titleSmall">
          {t('records.properties')}
        </Text>
        {rows.map(({name, text}, at) => (
          <View key={at} style={styles.row}>
            <Text style={styles.name}>{name}</Text>
            <Text selectable style={styles.value}>
              {text}
            </Text>
          </View>
        ))}
      </View>
    )
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  name: {flex: 1, color: colors.textSecondary},
  value: {flex: 2},
});
