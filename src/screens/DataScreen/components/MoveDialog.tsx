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
  items: ItemSummary[];
  onClose: () => void;
  onChoose: (folderId: string | null) => void;
};

export const MoveDialog = ({items, onClose, onChoose}: Props) => {
  const {t} = useTranslation();
  const {value: folders = []} = useItems({kinds: ['folder']});
  const isPresent = (id: string | null) =>
    items.every(item => item.folderId === id);
  const choices = [
    {id: null, title: t('records.tree.top'), depth: 0},
    ...destinationsFor(
      items.map(item => item.id),
      folders,
    ).map(({item: folder, depth}) => ({
      id: folder.id,
      title: itemName(folder),
      depth: depth + 1,
    })),
  ];
  return (
    <Dialog
      isOpen
      onClose={onClose}
      title={
        items.length === 1
          ? t('records.tree.move_title', {name: itemName(items[0])})
          : t('records.tree.move_several', {count: items.length})
      }
      actions={<CancelButton onPress={onClose} />}>
      <View role="radiogroup">
        {choices.map(({id, title, depth}) => (
          <View key={id ?? ''} style={indentAt(depth)}>
            <ListRow
              isFlush
              role="radio"
              isChecked={isPresent(id)}
              title={title}
              icon={id ? 'folder' : 'home'}
              mark={isPresent(id) && <Icon name="check" />}
              onPress={() => {
                onClose();
                if (!isPresent(id)) onChoose(id);
              }}
            />
          </View>
        ))}
      </View>
    </Dialog>
  );
};
