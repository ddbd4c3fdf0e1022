import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CancelButton} from '@/components/dialogs/CancelButton';
import {Dialog} from '@/components/dialogs/Dialog';
import {Icon} from '@/components/icons/Icon';
import {ListRow} from '@/components/lists/ListRow';
import {itemName} from '@/components/records/itemName';
import {useItems} from '@/hooks/useRecords';
import {destinationsFor} from '@/model/records/tree';
import type {ItemSummary} from '@/model/records/types';
import {indentAt} from '@/screens/DataScreen/components/ItemRow';

type Props = {
  item: ItemSummary;
  onClose: () => void;
  onChoose: (folderId: string | null) => void;
};

export const MoveDialog = ({item, onClose, onChoose}: Props) => {
  const {t} = useTranslation();
  const {value: folders = []} = useItems({kinds: ['folder']});
  const choices = [
    {id: null, title: t('records.tree.top'), depth: 0},
    ...destinationsFor(item.id, folders).map(({item: folder, depth}) => ({
      id: folder.id,
      title: itemName(folder),
      depth: depth + 1,
    })),
  ];
  return (
    <Dialog
      isOpen
      onClose={onClose}
      title={t('records.tree.move_title', {name: itemName(item)})}
      actions={<CancelButton onPress={onClose} />}>
      <View role="radiogroup">
        {choices.map(({id, title, depth}) => (
          <View key={id ?? ''} style={indentAt(depth)}>
            <ListRow
              isFlush
              role="radio"
              isChecked={id === item.folderId}
              title={title}
              icon={id ? 'folder' : 'home'}
              mark={id === item.folderId && <Icon name="check" />}
              onPress={() => {
                onClose();
                if (id !== item.folderId) onChoose(id);
              }}
            />
          </View>
        ))}
      </View>
    </Dialog>
  );
};
