import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {useUnits} from '@/hooks/useUnits';
import {DRONE_COLOURS, DRONE_LIMITS_M} from '@/model/simulation/drone';
import {formatHeight} from '@/model/units/format';

/** The height map's colours, with each limit under the border that it marks. */
export const DroneLegend = () => {
  const units = useUnits();
  return (
    <View>
      <View style={styles.row}>
        {DRONE_COLOURS.map(color => (
          <View key={color} style={[styles.band, {backgroundColor: color}]} />
        ))}
      </View>
      <View style={[styles.row, styles.limits]}>
        {DRONE_LIMITS_M[units].map(metres => (
          <Text key={metres} variant="bodySmall" style={styles.limit}>
            {formatHeight(metres, units)}
          </Text>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  band: {flex: 1, height: 10},
  limits: {paddingHorizontal: `${50 / DRONE_COLOURS.length}%`},
  limit: {flex: 1, textAlign: 'center'},
});
