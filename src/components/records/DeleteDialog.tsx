import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {ConfirmDialog} from '@/components/dialogs/ConfirmDialog';
import {itemName} from '@/components/records/itemName';
import {useStored} from '@/hooks/useRecords';
import type {ItemSummary} from '@/model/records/types';
import {showError} from '@/runtime/notices';
import {records} from '@/runtime/records';

type Props = {
  item: Pick<ItemSummary, 'id' | 'name' | 'kind'>;
  onClose: () => void;
  onDeleted?: () => void;
};

/** Mount it to open it. */
export const DeleteDialog = ({item, onClose, onDeleted}: Props) => {
  const {t} = useTranslation();
  const {value: count} = useStored(
    useCallback(() => records.countInside(item.id), [item.id]),
  );
  return (
    <ConfirmDialog
      isOpen={count !== undefined}
      onClose={onClose}
      title={t('records.delete.title', {name: itemName(item)})}
      message={
        count
          ? t('records.delete.contents', {count})
          : t('records.delete.final')
      }
      confirmLabel={t('common.delete')}
      isDangerous
      onConfirm={() =>
        records.apply({remove: [item.id]}).then(onDeleted, showError)
      }
    />
  );
};
