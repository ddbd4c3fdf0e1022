import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ActionMenu} from '@/components/dialogs/ActionMenu';
import {NameDialog} from '@/components/dialogs/NameDialog';
import {DeleteDialog} from '@/components/records/DeleteDialog';
import {itemName} from '@/components/records/itemName';
import {ExportDialog} from '@/components/transfer/ExportDialog';
import {useItemNavigation} from '@/hooks/useItemNavigation';
import type {ItemSummary} from '@/model/records/types';
import {showError} from '@/runtime/notices';
import {editItem, moveItems} from '@/runtime/recordEdits';
import {MoveDialog} from '@/screens/DataScreen/components/MoveDialog';

type Step = 'menu' | 'rename' | 'move' | 'export' | 'delete';

type Props = {
  item: ItemSummary;
  onSelect: () => void;
  onReorder: () => void;
  onMoved: (folderId: string) => void;
};

/** Opens when it mounts, and leads to the dialog of the chosen action. */
export const ItemMenu = ({item, onSelect, onReorder, onMoved}: Props) => {
  const {t} = useTranslation();
  const {showOnMap, edit} = useItemNavigation();
  const [step, setStep] = useState<Step | undefined>('menu');
  const close = () => setStep(undefined);
  const {id, kind, state = 'done'} = item;

  const move = (folderId: string | null) =>
    moveItems([item], folderId).then(
      () => folderId && onMoved(folderId),
      showError,
    );

  return (
    <>
      <ActionMenu
        isOpen={step === 'menu'}
        onClose={close}
        title={itemName(item)}
        actions={[
          !!item.bounds && {
            icon: 'map',
            label: t('records.show_on_map'),
            onPress: () => showOnMap(id),
          },
          kind !== 'folder' &&
            !!item.bounds &&
            state === 'done' && {
              icon: 'polyline',
              label: t('records.edit_on_map'),
              onPress: () => edit(id),
            },
          {
            icon: 'edit',
            label: t('common.rename'),
            onPress: () => setStep('rename'),
          },
          {
            icon: 'drive-file-move-outline',
            label: t('records.tree.move'),
            onPress: () => setStep('move'),
          },
          {
            icon: 'checklist',
            label: t('records.tree.select_several'),
            onPress: onSelect,
          },
          {
            icon: 'swap-vert',
            label: t('records.tree.reorder'),
            onPress: onReorder,
          },
          {
            icon: 'ios-share',
            label: t('records.export'),
            onPress: () => setStep('export'),
          },
          state === 'done' && {
            icon: 'delete-outline',
            label: t('common.delete'),
            isDangerous: true,
            onPress: () => setStep('delete'),
          },
        ]}
      />
      <NameDialog
        isOpen={step === 'rename'}
        onClose={close}
        title={t('common.rename')}
        initialName={item.name}
        onSubmit={name => editItem({id, name})}
      />
      <ExportDialog ids={[id]} isOpen={step === 'export'} onClose={close} />
      {step === 'move' && (
        <MoveDialog items={[item]} onClose={close} onChoose={move} />
      )}
      {step === 'delete' && <DeleteDialog items={[item]} onClose={close} />}
    </>
  );
};
