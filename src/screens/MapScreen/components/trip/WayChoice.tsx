import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {ToolbarButton} from '@/components/buttons/ToolbarButton';
import {useWayToPoint} from '@/hooks/useTrip';

/** Changes guidance to a point between the straight line and the trails. */
export const WayChoice = ({isByTrail}: {isByTrail: boolean}) => {
  const {t} = useTranslation();
  const {choose, isBusy} = useWayToPoint();
  return (
    <View style={styles.button}>
      <ToolbarButton
        icon={isByTrail ? 'straight' : 'hiking'}
        label={t(isByTrail ? 'planning.by_line' : 'planning.by_trail')}
        disabled={isBusy}
        onPress={() => choose(!isByTrail)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  button: {width: 56, flexDirection: 'row', marginHorizontal: -8},
});
