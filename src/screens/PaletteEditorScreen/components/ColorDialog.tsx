import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useField} from 'formik';
import {object} from 'yup';

import {FormDialog} from '@/components/dialogs/FormDialog';
import {FormTextField} from '@/components/inputs/FormTextField';
import {SPECTRUM} from '@/model/palette/stops';
import {colorSchema} from '@/schemas/palette';
import {Swatch} from '@/screens/PaletteEditorScreen/components/Swatch';
import {spacing} from '@/theme';

const OFFERED = [
  ...['#2c4fa3', ...SPECTRUM, '#a8322d', '#d98cc4'],
  ...['#8a63b8', '#2f8f7d', '#4f9d4a', '#b5d45a', '#ffe14d'],
  ...['#c9a26b', '#8c6239', '#555555', '#b8b8b8', '#ffffff'],
];

const Swatches = () => {
  const [{value}, , {setValue}] = useField<string>('color');
  return (
    <View role="radiogroup" style={styles.swatches}>
      {OFFERED.map(color => (
        <Swatch
          key={color}
          color={color}
          label={color}
          isChosen={color === value.toLowerCase()}
          onPress={() => setValue(color)}
        />
      ))}
    </View>
  );
};

type Props = {
  title: string;
  color: string;
  onChoose: (color: string) => void;
  onClose: () => void;
};

export const ColorDialog = ({title, color, onChoose, onClose}: Props) => {
  const {t} = useTranslation();
  return (
    <FormDialog
      isOpen
      title={title}
      onClose={onClose}
      submitLabel={t('common.done')}
      initialValues={{color}}
      schema={object({color: colorSchema(t)})}
      onSubmit={values => onChoose(values.color.toLowerCase())}>
      <Swatches />
      <FormTextField
        isLiteral
        name="color"
        label={t('terrain.palette.color_code')}
      />
    </FormDialog>
  );
};

const styles = StyleSheet.create({
  swatches: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
});
