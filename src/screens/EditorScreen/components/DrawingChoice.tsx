import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {DRAWINGS, type Drawing} from '@/model/records/draft';
import {colors, radii, spacing, TOUCH_TARGET} from '@/theme';

type Props = {value: Drawing; onChange: (drawing: Drawing) => void};

/** Segments that share one row, since five chips overflow a small phone. */
export const DrawingChoice = ({value, onChange}: Props) => {
  const {t} = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('records.editor.what')}
      style={styles.row}>
      {DRAWINGS.map(drawing => {
        const label = t(`records.kinds.${drawing}`);
        const isChosen = drawing === value;
        return (
          <Pressable
            key={drawing}
            role="radio"
            aria-label={label}
            aria-checked={isChosen}
            onPress={() => isChosen || onChange(drawing)}
            style={({pressed}) => [
              styles.segment,
              pressed && styles.pressed,
              isChosen && styles.chosen,
            ]}>
            <Text
              variant="labelLarge"
              maxFontSizeMultiplier={1.2}
              style={isChosen && styles.chosenLabel}>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    borderRadius: radii.control,
    backgroundColor: colors.ground,
  },
  segment: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  pressed: {backgroundColor: colors.pressed},
  chosen: {backgroundColor: colors.primary},
  chosenLabel: {color: colors.surface},
});
