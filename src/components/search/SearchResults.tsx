import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Text} from 'react-native-paper';

import {ListRow} from '@/components/lists/ListRow';
import {Banner} from '@/components/messages/Banner';
import {
  joinFacts,
  spotFacts,
  spotName,
  wayFromCentre,
} from '@/components/search/describeSpot';
import {SpotIcon} from '@/components/search/SpotIcon';
import {WhereLooked} from '@/components/search/WhereLooked';
import {useSpotSearch} from '@/hooks/useSpotSearch';
import {useUnits} from '@/hooks/useUnits';
import type {LatLon} from '@/model/geo/types';
import type {Spot} from '@/model/search/types';
import {colors, radii, spacing} from '@/theme';
import {describeError} from '@/translations/describeError';

type Props = {
  typed: string;
  near: LatLon;
  /** The keyboard's Search key was pressed since the text last changed. */
  isSubmitted: boolean;
  onPick: (spot: Spot) => void;
};

export const SearchResults = ({typed, near, isSubmitted, onPick}: Props) => {
  const {t} = useTranslation();
  const units = useUnits();
  const {spots, isForTyped, isLooking, isViewWhole, error} = useSpotSearch(
    typed,
    near,
  );

  // Among several, the key only puts the keyboard away, to show the list.
  const [first] = spots;
  const isSure =
    isForTyped &&
    (first?.type === 'ground' || (spots.length === 1 && !isLooking));
  useEffect(() => {
    if (isSubmitted && isSure) onPick(first);
  }, [isSubmitted, isSure, first, onPick]);

  const describe = (spot: Spot) =>
    joinFacts([
      spot.type === 'ground' && t('search.coordinates'),
      ...spotFacts(spot, units),
      wayFromCentre(near, spot, units),
    ]);

  return (
    <ScrollView
      aria-label={t('search.results')}
      testID="search-results"
      keyboardShouldPersistTaps="handled"
      style={styles.list}>
      {!!error && <Banner tone="error" message={describeError(error)} />}
      {spots.map((spot, at) => (
        <ListRow
          key={at}
          title={spotName(spot)}
          description={describe(spot)}
          leading={<SpotIcon spot={spot} />}
          onPress={() => onPick(spot)}
        />
      ))}
      {!first && !error && isForTyped && (
        <WhereLooked {...{typed, isLooking, isViewWhole}} />
      )}
      {(first || isLooking) && (
        <Text variant="bodySmall" style={styles.foot}>
          {t(isLooking ? 'search.looking' : 'search.from_centre')}
        </Text>
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  list: {
    flexGrow: 0,
    flexShrink: 1,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 3px ${colors.scrim}`,
  },
  foot: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    color: colors.textSecondary,
  },
});
