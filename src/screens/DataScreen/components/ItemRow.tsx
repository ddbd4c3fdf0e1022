import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';

import {IconButton} from '@/components/buttons/IconButton';
import {Icon} from '@/components/icons/Icon';
import {ListRow} from '@/components/lists/ListRow';
import {ITEM_ICONS} from '@/components/records/itemIcons';
import {factsOf, itemName} from '@/components/records/itemName';
import {useUnits} from '@/hooks/useUnits';
import {styleOf} from '@/model/records/itemStyle';
import type {TreeRow} from '@/model/records/tree';
import type {ItemSummary} from '@/model/records/types';
import {showError} from '@/runtime/notices';
import {editItem, reorderItem} from '@/runtime/recordEdits';
import {colors, spacing, TOUCH_TARGET} from '@/theme';

const MAX_INDENTS = 5;

export const indentAt = (depth: number) => ({
  paddingLeft: Math.min(depth, MAX_INDENTS) * spacing.md,
});

type Props = {
  row: TreeRow;
  isReordering: boolean;
  /** Undefined unless rows are being selected. */
  isSelected?: boolean;
  onSelect: (item: ItemSummary) => void;
  onPress: (row: TreeRow) => void;
  onMenu: (item: ItemSummary) => void;
};

export const ItemRow = memo(function ItemRow(props: Props) {
  const {t} = useTranslation();
  const units = useUnits();
  const {item, depth, isExpanded, isInHiddenFolder, folders = []} = props.row;
  const {id, kind, state = 'done', isVisible} = item;
  const name = itemName(item);

  const {isSelected} = props;
  const isSelecting = isSelected !== undefined;
  const place =
    folders.length > 0 &&
    t('records.tree.in_folder', {path: folders.map(itemName).join(' › ')});

  const tick = isSelecting && (
    <Pressable
      role="checkbox"
      aria-label={name}
      aria-checked={isSelected}
      onPress={() => props.onSelect(item)}
      style={styles.tick}>
      <Icon
        name={isSelected ? 'check-box' : 'check-box-outline-blank'}
        color={isSelected ? colors.primary : undefined}
      />
    </Pressable>
  );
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
        description={[place, factsOf(item, units)].filter(Boolean).join('\n')}
        icon={isExpanded ? 'folder-open' : ITEM_ICONS[kind]}
        iconColor={styleOf(item).color}
        onPress={() =>
          isSelecting && (kind !== 'folder' || props.row.folders)
            ? props.onSelect(item)
            : props.onPress(props.row)
        }
        trailing={tick || controls}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  tick: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    marginRight: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  row: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
});
