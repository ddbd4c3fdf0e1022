import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useNavigation} from '@react-navigation/native';
import {FormikProvider, useFormik} from 'formik';

import {IconButton} from '@/components/buttons/IconButton';
import {ConfirmDialog} from '@/components/dialogs/ConfirmDialog';
import {LeaveGuard} from '@/components/dialogs/LeaveGuard';
import {Choice} from '@/components/inputs/Choice';
import {FormTextField} from '@/components/inputs/FormTextField';
import {Screen} from '@/components/layout/Screen';
import type {View} from '@/model/palette/stops';
import type {Palette} from '@/model/relief/types';
import {showError} from '@/runtime/notices';
import {deletePalette, savePalette} from '@/runtime/palettes';
import {
  fieldsOfStops,
  paletteOfFields,
  paletteSchema,
  type PaletteFields,
} from '@/schemas/palette';
import {
  ErrorPanel,
  FieldPlace,
} from '@/screens/PaletteEditorScreen/components/ErrorPanel';
import {PalettePreview} from '@/screens/PaletteEditorScreen/components/PalettePreview';
import {SpreadButtons} from '@/screens/PaletteEditorScreen/components/SpreadButtons';
import {StopList} from '@/screens/PaletteEditorScreen/components/StopList';

type Props = {palette: Palette; isNew: boolean; firstView: View};

export const PaletteForm = ({palette, isNew, firstView}: Props) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [view, setView] = useState(firstView);
  const [isDeleting, setIsDeleting] = useState(false);
  const [isDone, setIsDone] = useState(false);
  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);

  const finish = (work: Promise<void>) =>
    work.then(() => setIsDone(true), showError);
  const form = useFormik<PaletteFields>({
    initialValues: {...palette, stops: fieldsOfStops(palette.stops)},
    validationSchema: paletteSchema(t),
    onSubmit: fields =>
      finish(savePalette(paletteOfFields(palette.id, fields))),
  });
  const draft = useMemo(
    () => paletteOfFields(palette.id, form.values),
    [palette.id, form.values],
  );

  return (
    <Screen
      hasMap
      title={t('terrain.palette.title')}
      actions={
        <>
          {!isNew && (
            <IconButton
              icon="delete"
              label={t('common.delete')}
              onPress={() => setIsDeleting(true)}
            />
          )}
          <IconButton
            icon="check"
            label={t('common.save')}
            disabled={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }>
      <PalettePreview
        palette={draft}
        error={
          form.submitCount > 0 && !form.isValid
            ? t('terrain.palette.mend')
            : undefined
        }
        onSettle={({lat, lon, zoom}) => setView({...view, lat, lon, zoom})}
      />
      <FormikProvider value={form}>
        <ErrorPanel>
          <SpreadButtons view={view} />
          <Choice
            hidesLabel
            label={t('terrain.palette.blending')}
            options={[
              {value: false, label: t('terrain.palette.smooth')},
              {value: true, label: t('terrain.palette.banded')},
            ]}
            value={form.values.isBanded}
            onChange={value => form.setFieldValue('isBanded', value)}
          />
          <FieldPlace name="name">
            <FormTextField name="name" label={t('common.name')} />
          </FieldPlace>
          <StopList />
        </ErrorPanel>
      </FormikProvider>
      <ConfirmDialog
        isDangerous
        isOpen={isDeleting}
        onClose={() => setIsDeleting(false)}
        title={t('terrain.palette.delete_title')}
        message={t('terrain.palette.delete_message', {name: palette.name})}
        confirmLabel={t('common.delete')}
        onConfirm={() => finish(deletePalette(palette.id))}
      />
      <LeaveGuard isUnsaved={form.dirty && !isDone} />
    </Screen>
  );
};
