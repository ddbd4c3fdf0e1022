import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ConfirmDialog} from '@/components/dialogs/ConfirmDialog';
import {itemName} from '@/components/records/itemName';
import {useStored} from '@/hooks/useRecords';
import type {ItemSummary} from '@/model/records/types';
import {showError} from '@/runtime/notices';
import {records} from '@/runtime/records';

type Props = {
  /** None of them inside another. */
  items: Pick<ItemSummary, 'id' | 'name' | 'kind'>[];
  onClose: () => void;
  onDeleted?: () => void;
};

/** Mount it to open it. */
export const DeleteDialog = ({items, onClose, onDeleted}: Props) => {
  const {t} = useTranslation();
  const [chosen] = useState(items);
  const {value: count} = useStored(
    useCallback(async () => {
      let inside = 0;
      for (const {id, kind} of chosen) {
        if (kind === 'folder') inside += await records.countInside(id);
      }
      return inside;
    }, [chosen]),
  );
  const isOne = chosen.length === 1;
  return (
    <ConfirmDialog
      isOpen={count !== undefined}
      onClose={onClose}
      title={
        isOne
          ? t('records.delete.title', {name: itemName(chosen[0])})
          : t('records.delete.several', {count: chosen.length})
      }
      message={
        count
          ? t(
              isOne
                ? 'records.delete.contents'
                : 'records.delete.their_contents',
              {count},
            )
          : t('records.delete.final')
      }
      confirmLabel={t('common.delete')}
      isDangerous
      onConfirm={() =>
        records
          .apply({remove: chosen.map(item => item.id)})
          .then(onDeleted, showError)
      }
    />
  );
};
