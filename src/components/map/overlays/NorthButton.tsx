import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {MapButton} from '@/components/buttons/MapButton';
import {wrapDegrees} from '@/model/geo/sphere';
import {colors} from '@/theme';

type Props = {bearing: number; onPress: () => void};

/** Points north, and shows only while the map is turned. */
export const NorthButton = ({bearing, onPress}: Props) => {
  const {t} = useTranslation();
  if (Math.abs(wrapDegrees(bearing)) < 0.5) return null;
  return (
    <View style={{transform: [{rotate: `${-bearing}deg`}]}}>
      <MapButton
        icon="navigation"
        color={colors.error}
        label={t('map.north_up')}
        onPress={onPress}
      />
    </View>
  );
};
