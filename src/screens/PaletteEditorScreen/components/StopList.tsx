import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useFormikContext} from 'formik';

import {Button} from '@/components/buttons/Button';
import {IconButton} from '@/components/buttons/IconButton';
import {FormTextField} from '@/components/inputs/FormTextField';
import {nextStop} from '@/model/palette/stops';
import {MAX_PALETTE_STOPS} from '@/model/relief/ramps';
import {
  FEWEST_STOPS,
  fieldsOfStops,
  stopsOfFields,
  type PaletteFields,
  type StopFields,
} from '@/schemas/palette';
import {ColorDialog} from '@/screens/PaletteEditorScreen/components/ColorDialog';
import {FieldPlace} from '@/screens/PaletteEditorScreen/components/ErrorPanel';
import {Swatch} from '@/screens/PaletteEditorScreen/components/Swatch';
import {spacing} from '@/theme';

export const StopList = () => {
  const {t} = useTranslation();
  const {values, setFieldValue} = useFormikContext<PaletteFields>();
  const [colouring, setColouring] = useState<number>();
  const {stops} = values;
  const replace = (next: StopFields[]) => setFieldValue('stops', next);
  return (
    <>
      {stops.map(({color}, n) => (
        <FieldPlace key={n} name={`stops[${n}]`} style={styles.row}>
          <View style={styles.besideField}>
            <Swatch
              color={color}
              label={t('terrain.palette.color', {number: n + 1})}
              onPress={() => setColouring(n)}
            />
          </View>
          <FormTextField
            grows
            name={`stops[${n}].height`}
            keypad="signed"
            label={t('terrain.palette.height', {number: n + 1})}
            onSubmit={undefined}
          />
          <View style={styles.besideField}>
            <IconButton
              icon="close"
              label={t('terrain.palette.remove_stop', {number: n + 1})}
              disabled={stops.length <= FEWEST_STOPS}
              onPress={() => replace(stops.filter((_, other) => other !== n))}
            />
          </View>
        </FieldPlace>
      ))}
      <Button
        variant="text"
        icon="add"
        label={t('terrain.palette.add_stop')}
        disabled={stops.length >= MAX_PALETTE_STOPS}
        onPress={() =>
          replace([
            ...stops,
            ...fieldsOfStops([nextStop(stopsOfFields(stops))]),
          ])
        }
      />
      {colouring !== undefined && (
        <ColorDialog
          title={t('terrain.palette.color', {number: colouring + 1})}
          color={stops[colouring].color}
          onChoose={color => setFieldValue(`stops[${colouring}].color`, color)}
          onClose={() => setColouring(undefined)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm},
  // A field's label stands this far above its box.
  besideField: {marginTop: 6},
});
