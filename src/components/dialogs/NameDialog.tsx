import {useTranslation} from 'react-i18next';

import {object} from 'yup';

import type {Closable} from '@/components/dialogs/Dialog';
import {FormDialog} from '@/components/dialogs/FormDialog';
import {FormTextField} from '@/components/inputs/FormTextField';
import {nameSchema} from '@/schemas/name';

type Props = Closable & {
  title: string;
  initialName?: string;
  onSubmit: (name: string) => unknown;
};

export const NameDialog = ({initialName = '', onSubmit, ...dialog}: Props) => {
  const {t} = useTranslation();
  return (
    <FormDialog
      {...dialog}
      initialValues={{name: initialName}}
      schema={object({name: nameSchema(t)})}
      onSubmit={({name}) => onSubmit(name.trim())}>
      <FormTextField name="name" label={t('common.name')} autoFocus />
    </FormDialog>
  );
};
