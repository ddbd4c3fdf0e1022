import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {FlashList} from '@shopify/flash-list';

import {BackupWarning} from '@/components/account/BackupWarning';
import {Button} from '@/components/buttons/Button';
import {IconButton} from '@/components/buttons/IconButton';
import {NameDialog} from '@/components/dialogs/NameDialog';
import {TextField} from '@/components/inputs/TextField';
import {Screen} from '@/components/layout/Screen';
import {Banner} from '@/components/messages/Banner';
import {EmptyState} from '@/components/messages/EmptyState';
import {Loading} from '@/components/messages/Loading';
import {ExportDialog} from '@/components/transfer/ExportDialog';
import {ImportButton} from '@/components/transfer/ImportButton';
import {useItemNavigation} from '@/hooks/useItemNavigation';
import {useSelection} from '@/hooks/useSelection';
import type {TreeRow} from '@/model/records/tree';
import type {ItemSummary} from '@/model/records/types';
import {showError} from '@/runtime/notices';
import {addFolder, withFoldersAround} from '@/runtime/recordEdits';
import {ItemMenu} from '@/screens/DataScreen/components/ItemMenu';
import {ItemRow} from '@/screens/DataScreen/components/ItemRow';
import {SelectionActions} from '@/screens/DataScreen/components/SelectionActions';
import {useTreeRows} from '@/screens/DataScreen/hooks/useTreeRows';
import {spacing} from '@/theme';
import {describeError} from '@/translations/describeError';

const NO_SCROLL_ANCHOR = {disabled: true};

export const DataScreen = () => {
  const {t} = useTranslation();
  const {open, edit} = useItemNavigation();
  const [typed, setTyped] = useState('');
  const [isReordering, setIsReordering] = useState(false);
  const [dialog, setDialog] = useState<'folder' | 'export'>();
  const [menu, setMenu] = useState<{item: ItemSummary; key: number}>();
  const search = typed.trim();
  const {rows, error, expand, readMore} = useTreeRows(search);
  const selection = useSelection(search);
  const {chosen} = selection;
  const isEmpty = rows?.length === 0 && !search;

  const showInTree = useCallback(
    (folderId: string) =>
      withFoldersAround(folderId).then(folders => {
        expand(
          folders.map(folder => folder.id),
          true,
        );
        setTyped('');
      }, showError),
    [expand],
  );
  const press = useCallback(
    ({item, isExpanded}: TreeRow) => {
      if (item.kind !== 'folder') open(item);
      else if (isExpanded) expand([item.id], false);
      else showInTree(item.id);
    },
    [open, expand, showInTree],
  );
  const openMenu = useCallback(
    (item: ItemSummary) => setMenu(old => ({item, key: (old?.key ?? 0) + 1})),
    [],
  );
  const startReordering = (folderId: string | null) => {
    setIsReordering(true);
    setTyped('');
    if (folderId) showInTree(folderId);
  };

  const actions = chosen ? (
    <SelectionActions selection={selection} onMoved={showInTree} />
  ) : (
    <>
      <IconButton
        icon="create-new-folder"
        label={t('records.tree.new_folder')}
        onPress={() => setDialog('folder')}
      />
      <ImportButton folderId={null} variant="icon" />
      <IconButton
        icon="ios-share"
        label={t('records.tree.export_all')}
        disabled={isEmpty}
        onPress={() => setDialog('export')}
      />
    </>
  );

  const tree = (
    <View style={styles.column}>
      <View style={styles.head}>
        <BackupWarning />
        {isReordering ? (
          <Banner
            tone="info"
            message={t('records.tree.reorder_hint')}
            action={{
              label: t('common.done'),
              onPress: () => setIsReordering(false),
            }}
          />
        ) : (
          <TextField
            label={t('records.search')}
            value={typed}
            onChange={setTyped}
            isLiteral
          />
        )}
        {chosen && (
          <View style={styles.selectAll}>
            <Button
              variant="text"
              label={t('records.tree.select_all')}
              onPress={selection.selectAll}
            />
          </View>
        )}
      </View>
      {!!error && (
        <EmptyState icon="error-outline" message={describeError(error)} />
      )}
      {rows?.length === 0 && (
        <EmptyState
          icon="search-off"
          message={t('records.tree.no_match', {search})}>
          <Button
            variant="text"
            label={t('records.tree.clear_search')}
            onPress={() => setTyped('')}
          />
        </EmptyState>
      )}
      {!!rows?.length && (
        <FlashList
          data={rows}
          extraData={chosen ?? isReordering}
          keyExtractor={row => row.item.id}
          renderItem={({item: row}) => (
            <ItemRow
              row={row}
              isReordering={isReordering}
              isSelected={chosen?.has(row.item.id)}
              onSelect={selection.toggle}
              onPress={press}
              onMenu={openMenu}
            />
          )}
          onEndReached={readMore}
          onEndReachedThreshold={1}
          maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
          keyboardShouldPersistTaps="handled"
        />
      )}
    </View>
  );

  return (
    <Screen
      isTab
      title={
        chosen
          ? t('records.tree.selected', {count: chosen.size})
          : t('common.tabs.DATA')
      }
      actions={actions}>
      {!rows && !error && <Loading />}
      {isEmpty && (
        <EmptyState icon="folder-open" message={t('records.tree.empty')}>
          <ImportButton folderId={null} variant="button" />
          <Button
            variant="outlined"
            icon="polyline"
            label={t('records.editor.draw')}
            onPress={edit}
          />
        </EmptyState>
      )}
      {!!(rows ?? error) && !isEmpty && tree}
      {menu && (
        <ItemMenu
          key={menu.key}
          item={menu.item}
          onSelect={() => selection.toggle(menu.item)}
          onReorder={() => startReordering(menu.item.folderId)}
          onMoved={showInTree}
        />
      )}
      <NameDialog
        isOpen={dialog === 'folder'}
        onClose={() => setDialog(undefined)}
        title={t('records.tree.new_folder')}
        onSubmit={addFolder}
      />
      <ExportDialog
        isOpen={dialog === 'export'}
        onClose={() => setDialog(undefined)}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  column: {flex: 1, width: '100%', maxWidth: 720, alignSelf: 'center'},
  selectAll: {alignItems: 'flex-end'},
  head: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
