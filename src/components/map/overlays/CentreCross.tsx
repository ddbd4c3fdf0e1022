import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {colors} from '@/theme';

const ARMS = 'M14 2v8M14 18v8M2 14h8M18 14h8';

export const CentreCross = () => (
  <View style={styles.centre}>
    <Svg width={28} height={28}>
      <Path
        d={ARMS}
        stroke={colors.veil}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path d={ARMS} stroke={colors.text} strokeWidth={1.5} />
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  centre: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
