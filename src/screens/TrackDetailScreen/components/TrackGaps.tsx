import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from 'react-native-paper';

import {Button} from '@/components/buttons/Button';
import {ListRow} from '@/components/lists/ListRow';
import {formatMoment} from '@/components/records/itemName';
import {useUnits} from '@/hooks/useUnits';
import type {TrackGap} from '@/model/trip/gaps';
import {formatDistance} from '@/model/units/format';
import {colors} from '@/theme';
import {describeSpan} from '@/translations/describeSpan';

const FIRST_SHOWN = 3;
const MORE_SHOWN = 20;

/** The longest gaps, in the order that they came. */
export const TrackGaps = ({gaps}: {gaps: TrackGap[]}) => {
  const {t} = useTranslation();
  const units = useUnits();
  const [count, setCount] = useState(FIRST_SHOWN);
  if (gaps.length === 0) return null;
  const shown = [...gaps]
    .sort((a, b) => b.lengthMs - a.lengthMs)
    .slice(0, count)
    .sort((a, b) => a.startTime - b.startTime);
  return (
    <View testID="track-gaps">
      <Text role="heading" variant="titleSmall">
        {t('safety.log.gaps.title', {gaps: gaps.length})}
      </Text>
      {shown.map(({startTime, lengthMs, acrossM, cause}, index) => (
        <ListRow
          isFlush
          key={index}
          icon="radio-button-checked"
          iconColor={colors.warning}
          title={t(`safety.log.causes.${cause ?? 'unknown'}`)}
          description={t('safety.log.gaps.row', {
            when: formatMoment(startTime),
            length: describeSpan(lengthMs),
            distance: formatDistance(acrossM, units),
          })}
        />
      ))}
      {gaps.length > count && (
        <Button
          variant="text"
          label={t('guidance.expand')}
          onPress={() => setCount(count + MORE_SHOWN)}
        />
      )}
    </View>
  );
};
