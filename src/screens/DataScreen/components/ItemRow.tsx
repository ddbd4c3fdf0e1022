import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {IconButton} from '@/components/buttons/IconButton';
import {ListRow} from '@/components/lists/ListRow';
import {ITEM_ICONS} from '@/components/records/itemIcons';
import {factsOf, itemName} from '@/components/records/itemName';
import {useUnits} from '@/hooks/useUnits';
import {styleOf} from '@/model/records/itemStyle';
import type {TreeRow} from '@/model/records/tree';
import type {ItemSummary} from '@/model/records/types';
import {showError} from '@/runtime/notices';
import {editItem, reorderItem} from '@/runtime/recordEdits';
import {colors, spacing} from '@/theme';

const MAX_INDENTS = 5;

export const indentAt = (depth: number) => ({
  paddingLeft: Math.min(depth, MAX_INDENTS) * spacing.md,
});

type Props = {
  row: TreeRow;
  isReordering: boolean;
  onPress: (row: TreeRow) => void;
  onMenu: (item: ItemSummary) => void;
};

export const ItemRow = memo(function ItemRow(props: Props) {
  const {t} = useTranslation();
  const units = useUnits();
  const {item, depth, isExpanded, isInHiddenFolder} = props.row;
  const {id, kind, state = 'done', isVisible} = item;
  const name = itemName(item);

  const controls = props.isReordering ? (
    <>
      <IconButton
        icon="arrow-upward"
        label={t('records.tree.move_up', {name})}
        onPress={() => reorderItem(item, -1).catch(showError)}
      />
      <IconButton
        icon="arrow-downward"
        label={t('records.tree.move_down', {name})}
        onPress={() => reorderItem(item, 1).catch(showError)}
      />
    </>
  ) : (
    <>
      <IconButton
        icon={isVisible ? 'visibility' : 'visibility-off'}
        label={t(isVisible ? 'records.tree.hide' : 'records.tree.show', {name})}
        color={isVisible && !isInHiddenFolder ? undefined : colors.outline}
        disabled={state !== 'done' || isInHiddenFolder}
        onPress={() => editItem({id, isVisible: !isVisible}).catch(showError)}
      />
      <IconButton
        icon="more-vert"
        label={t('records.actions_for', {name})}
        onPress={() => props.onMenu(item)}
      />
    </>
  );

  return (
    <View style={[styles.row, indentAt(depth)]}>
      <ListRow
        testID="data-row"
        title={name}
        description={factsOf(item, units)}
        icon={isExpanded ? 'folder-open' : ITEM_ICONS[kind]}
        iconColor={styleOf(item).color}
        onPress={() => props.onPress(props.row)}
        trailing={controls}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
});
