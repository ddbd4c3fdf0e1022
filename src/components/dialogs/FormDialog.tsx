import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {FormikProvider, useFormik, type FormikValues} from 'formik';
import type {AnyObjectSchema} from 'yup';

import {Button} from '@/components/buttons/Button';
import {CancelButton} from '@/components/dialogs/CancelButton';
import {Dialog, type Closable} from '@/components/dialogs/Dialog';
import {Banner} from '@/components/messages/Banner';
import {describeError} from '@/translations/describeError';

type Props<Values> = Closable & {
  title: string;
  initialValues: Values;
  schema: AnyObjectSchema;
  submitLabel?: string;
  /** The dialog closes once this succeeds, and shows the error otherwise. */
  onSubmit: (values: Values) => unknown;
  /** FormTextFields. */
  children: ReactNode;
};

const OpenForm = <Values extends FormikValues>(props: Props<Values>) => {
  const {t} = useTranslation();
  const form = useFormik({
    initialValues: props.initialValues,
    validationSchema: props.schema,
    onSubmit: async (values, {setStatus}) => {
      try {
        await props.onSubmit(values);
        props.onClose();
      } catch (error) {
        setStatus(describeError(error));
      }
    },
  });
  return (
    <Dialog
      isOpen
      title={props.title}
      onClose={props.onClose}
      isSticky={form.dirty}
      actions={
        <>
          <CancelButton onPress={props.onClose} />
          <Button
            label={props.submitLabel ?? t('common.save')}
            isBusy={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }>
      <FormikProvider value={form}>{props.children}</FormikProvider>
      {!!form.status && <Banner tone="error" message={form.status} />}
    </Dialog>
  );
};

export const FormDialog = <Values extends FormikValues>(props: Props<Values>) =>
  props.isOpen && <OpenForm {...props} />;
