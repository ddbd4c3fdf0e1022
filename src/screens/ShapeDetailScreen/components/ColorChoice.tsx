import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {Icon} from '@/components/icons/Icon';
import {ITEM_COLORS} from '@/model/records/itemStyle';
import {colors, radii, TOUCH_TARGET} from '@/theme';

const NAMES = Object.keys(ITEM_COLORS) as (keyof typeof ITEM_COLORS)[];

type Props = {label: string; value: string; onChange: (color: string) => void};

export const ColorChoice = ({label, value, onChange}: Props) => {
  const {t} = useTranslation();
  return (
    <View role="radiogroup" aria-label={label}>
      <Text variant="titleSmall">{label}</Text>
      <View style={styles.swatches}>
        {NAMES.map(name => {
          const color = ITEM_COLORS[name];
          const isChosen = color === value.toUpperCase();
          return (
            <Pressable
              key={name}
              role="radio"
              aria-label={t(`records.colors.${name}`)}
              aria-checked={isChosen}
              onPress={() => onChange(color)}
              style={({pressed}) => [styles.target, pressed && styles.pressed]}>
              <View style={[styles.swatch, {backgroundColor: color}]}>
                {isChosen && <Icon name="check" color={colors.surface} />}
              </View>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  swatches: {flexDirection: 'row', flexWrap: 'wrap'},
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    justifyContent: 'center',
  },
  pressed: {opacity: 0.6},
  swatch: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
