import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {useAppSelector} from '@/hooks/useStore';
import {useUnits} from '@/hooks/useUnits';
import {VIEW_REACH_M} from '@/model/search/createIndexer';
import {formatDistance} from '@/model/units/format';
import {colors, spacing} from '@/theme';

const LIKE_COORDINATES = /\d\D+\d|^geo:/i;

type Props = {typed: string; isLooking: boolean; isViewWhole: boolean};

/** For a search that found nothing: where it looked, and what to try. */
export const WhereLooked = ({typed, isLooking, isViewWhole}: Props) => {
  const {t} = useTranslation();
  const distance = formatDistance(VIEW_REACH_M, useUnits()).replace(/\.\d/, '');
  const count = useAppSelector(state => state.downloads.jobs?.length ?? 0);
  const places = [
    t('search.looked.own'),
    count > 0 && t('search.looked.downloads', {count}),
    t(
      `search.looked.${isViewWhole || isLooking ? 'around' : 'around_stored'}`,
      {distance},
    ),
  ];
  return (
    <View role="status" testID="nothing-found" style={styles.box}>
      <Text variant="titleSmall" numberOfLines={2}>
        {t(isLooking ? 'search.nothing_yet' : 'search.nothing', {
          text: typed.trim(),
        })}
      </Text>
      {LIKE_COORDINATES.test(typed) && <Text>{t('search.examples')}</Text>}
      <Text style={styles.quiet}>
        {[t('search.looked.in'), ...places.filter(Boolean)].join('\n• ')}
      </Text>
      <Text style={styles.quiet}>{t('search.looked.advice')}</Text>
    </View>
  );
};

const styles = StyleSheet.create({
  box: {padding: spacing.md, gap: spacing.sm},
  quiet: {color: colors.textSecondary},
});
