import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {Button} from '@/components/buttons/Button';
import {usePace} from '@/hooks/useHikingTime';
import {usePlan, usePlanProfile} from '@/hooks/useTrip';
import {useUnits} from '@/hooks/useUnits';
import {placesAhead} from '@/model/trip/placesAhead';
import type {Guidance} from '@/model/trip/state';
import {formatDistance} from '@/model/units/format';
import {colors, spacing} from '@/theme';
import {describeClock} from '@/translations/describeClock';

const FIRST_SHOWN = 4;
const MORE_SHOWN = 20;

type Props = {guidance: Guidance; now: number};

export const PlacesAhead = ({guidance: {progress, remainingM}, now}: Props) => {
  const {t} = useTranslation();
  const units = useUnits();
  const pace = usePace();
  const plan = usePlan();
  const profile = usePlanProfile();
  const [count, setCount] = useState(FIRST_SHOWN);
  if (!plan) return null;
  const alongM = progress?.alongM ?? plan.course.lengthM - remainingM;
  const places = placesAhead(plan, profile, {alongM, remainingM}, count + 1);
  if (places.length === 0) return null;
  return (
    <View testID="places-ahead" style={styles.list}>
      <Text role="heading" variant="labelMedium" style={styles.quiet}>
        {t('guidance.places_ahead')}
      </Text>
      {places.slice(0, count).map(place => (
        <View accessible key={place.name + place.alongM} style={styles.row}>
          <Text variant="bodyLarge" numberOfLines={2} style={styles.name}>
            {place.name}
          </Text>
          <Text style={[styles.quiet, styles.figure]}>
            {formatDistance(place.distanceM, units)}
          </Text>
          <Text style={styles.figure}>
            {describeClock(now + pace * place.timeMs, now)}
          </Text>
        </View>
      ))}
      {places.length > count && (
        <Button
          variant="text"
          label={t('guidance.more_places')}
          onPress={() => setCount(count + MORE_SHOWN)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  list: {gap: spacing.xs},
  row: {flexDirection: 'row', alignItems: 'baseline', gap: spacing.md},
  name: {flex: 1},
  quiet: {color: colors.textSecondary},
  figure: {fontVariant: ['tabular-nums']},
});
