import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {useIsFocused} from '@react-navigation/native';

import {Button} from '@/components/buttons/Button';
import {ButtonRow} from '@/components/buttons/ButtonRow';
import {IconButton} from '@/components/buttons/IconButton';
import {nameForNew} from '@/components/records/itemName';
import {
  joinFacts,
  spotFacts,
  spotName,
  wayFromWalker,
} from '@/components/search/describeSpot';
import {SpotIcon} from '@/components/search/SpotIcon';
import {useBackButton} from '@/hooks/useBackButton';
import {useItemNavigation} from '@/hooks/useItemNavigation';
import {useGroundHeight, useSpotActions} from '@/hooks/useSpotActions';
import {useAppSelector} from '@/hooks/useStore';
import {useUnits} from '@/hooks/useUnits';
import {isPlaceKind, type FeatureKind, type Spot} from '@/model/search/types';
import {isPlaceIcon} from '@/model/trails/icons';
import {symbolOfIcon} from '@/model/trails/symbols';
import {formatHeight} from '@/model/units/format';
import {NavigateToSpot} from '@/screens/MapScreen/components/search/NavigateToSpot';
import {colors, SIDE_PANEL_WIDTH, spacing} from '@/theme';

/** What a usual card covers, from the map's bottom left corner. */
export const CARD_ROOM = {width: SIDE_PANEL_WIDTH + spacing.sm, height: 176};

const symbolOfKind = (kind: FeatureKind) =>
  isPlaceKind(kind) && isPlaceIcon(kind) ? symbolOfIcon(kind) : undefined;

const Facts = ({spot}: {spot: Spot}) => {
  const {t} = useTranslation();
  const units = useUnits();
  const fix = useAppSelector(state => state.position.fix);
  const groundM = useGroundHeight(spot);
  // The middle of a track is no place to go to.
  const isPoint = spot.type !== 'own' || spot.item.kind === 'point';
  const hasHeight = spot.type === 'feature' && spot.place.eleM !== undefined;
  const height =
    groundM !== undefined &&
    (Number.isNaN(groundM)
      ? t('search.height_unknown')
      : formatHeight(groundM, units));
  return (
    <>
      <Text numberOfLines={2} testID="spot-facts" style={styles.quiet}>
        {joinFacts([
          ...spotFacts(spot, units),
          isPoint && !hasHeight && height,
        ]) || ' '}
      </Text>
      {isPoint && fix && (
        <Text testID="spot-bearing" style={styles.quiet}>
          {wayFromWalker(fix, spot, units)}
        </Text>
      )}
    </>
  );
};

type Props = {spot: Spot; onChange: (spot: Spot | undefined) => void};

/** What a tap or a search found, with the way to go there or keep it. */
export const SpotCard = ({spot, onChange}: Props) => {
  const {t} = useTranslation();
  const {open} = useItemNavigation();
  const {savePoint, showError} = useSpotActions();
  const [isSaving, setSaving] = useState(false);
  const close = () => onChange(undefined);
  useBackButton(useIsFocused() ? close : undefined);

  const {lat, lon} = spot;
  const place = spot.type === 'feature' ? spot.place : undefined;
  const item = spot.type === 'own' ? spot.item : undefined;
  const point = {lat, lon, name: spotName(spot), ele: place?.eleM};
  const save = () => {
    setSaving(true);
    const name = place ? point.name : nameForNew('point');
    const symbol = place && symbolOfKind(place.kind);
    savePoint({...point, name, symbol})
      .then(saved => onChange({lat, lon, type: 'own', item: saved}), showError)
      .finally(() => setSaving(false));
  };

  return (
    <View
      role="region"
      aria-label={point.name}
      testID="spot-card"
      style={styles.card}>
      <View style={styles.head}>
        <View style={styles.icon}>
          <SpotIcon spot={spot} />
        </View>
        <View accessible aria-live="polite" style={styles.words}>
          <Text variant="titleSmall" numberOfLines={2} style={styles.title}>
            {point.name}
          </Text>
          <Facts spot={spot} />
        </View>
        <IconButton icon="close" label={t('common.close')} onPress={close} />
      </View>
      <View style={styles.actions}>
        <ButtonRow>
          {item?.kind !== 'shape' && (
            <NavigateToSpot place={point} itemId={item?.id} />
          )}
          {item ? (
            <Button
              grows
              variant="outlined"
              label={t('search.details')}
              onPress={() => {
                close();
                open(item);
              }}
            />
          ) : (
            <Button
              grows
              variant="outlined"
              icon="bookmark-border"
              label={t('common.save')}
              isBusy={isSaving}
              onPress={save}
            />
          )}
        </ButtonRow>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    // The scale and the credits stay in view.
    bottom: spacing.xl,
    maxWidth: SIDE_PANEL_WIDTH,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 3px ${colors.scrim}`,
  },
  head: {flexDirection: 'row', alignItems: 'flex-start'},
  icon: {padding: spacing.sm},
  words: {flex: 1, paddingTop: spacing.sm},
  title: {color: colors.primary, fontWeight: '700'},
  quiet: {color: colors.textSecondary},
  actions: {padding: spacing.sm},
});
