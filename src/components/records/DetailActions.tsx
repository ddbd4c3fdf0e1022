import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useNavigation} from '@react-navigation/native';

import {IconButton} from '@/components/buttons/IconButton';
import {ActionMenu} from '@/components/dialogs/ActionMenu';
import {DeleteDialog} from '@/components/records/DeleteDialog';
import {DescribeDialog} from '@/components/records/DescribeDialog';
import {itemName} from '@/components/records/itemName';
import {ExportDialog} from '@/components/transfer/ExportDialog';
import {useItemNavigation} from '@/hooks/useItemNavigation';
import type {Item} from '@/model/records/types';

/** The app bar of an item's own screen. */
export const DetailActions = ({item}: {item: Item}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showOnMap} = useItemNavigation();
  const [open, setOpen] = useState<'menu' | 'describe' | 'export' | 'delete'>();
  const close = () => setOpen(undefined);
  return (
    <>
      <IconButton
        icon="edit"
        label={t('records.describe')}
        onPress={() => setOpen('describe')}
      />
      <IconButton
        icon="more-vert"
        label={t('records.actions_for', {name: itemName(item)})}
        onPress={() => setOpen('menu')}
      />
      <ActionMenu
        isOpen={open === 'menu'}
        onClose={close}
        title={itemName(item)}
        actions={[
          {
            icon: 'map',
            label: t('records.show_on_map'),
            onPress: () => showOnMap(item.id),
          },
          {
            icon: 'ios-share',
            label: t('records.export'),
            onPress: () => setOpen('export'),
          },
          {
            icon: 'delete-outline',
            label: t('common.delete'),
            isDangerous: true,
            onPress: () => setOpen('delete'),
          },
        ]}
      />
      <DescribeDialog
        item={item}
        isOpen={open === 'describe'}
        onClose={close}
      />
      <ExportDialog
        ids={[item.id]}
        isOpen={open === 'export'}
        onClose={close}
      />
      {open === 'delete' && (
        <DeleteDialog
          items={[item]}
          onClose={close}
          onDeleted={navigation.goBack}
        />
      )}
    </>
  );
};
