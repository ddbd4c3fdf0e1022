import {useTranslation} from 'react-i18next';

import {object} from 'yup';

import type {Closable} from '@/components/dialogs/Dialog';
import {FormDialog} from '@/components/dialogs/FormDialog';
import {FormTextField} from '@/components/inputs/FormTextField';
import type {ItemSummary} from '@/model/records/types';
import {editItem} from '@/runtime/recordEdits';
import {nameSchema} from '@/schemas/name';

type Props = Closable & {item: Pick<ItemSummary, 'id' | 'name' | 'note'>};

/** Edits an item's name and note. */
export const DescribeDialog = ({item, ...dialog}: Props) => {
  const {t} = useTranslation();
  return (
    <FormDialog
      {...dialog}
      title={t('records.describe')}
      initialValues={{name: item.name, note: item.note}}
      schema={object({name: nameSchema(t)})}
      onSubmit={({name, note}) =>
        editItem({id: item.id, name: name.trim(), note})
      }>
      <FormTextField name="name" label={t('common.name')} />
      <FormTextField name="note" label={t('records.note')} multiline />
    </FormDialog>
  );
};
