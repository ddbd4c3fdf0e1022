import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from 'react-native-paper';

import {RestoreDialog} from '@/components/account/RestoreDialog';
import {Button} from '@/components/buttons/Button';
import {Dialog} from '@/components/dialogs/Dialog';
import {config} from '@/config';
import {useAppDispatch, useAppSelector} from '@/hooks/useStore';
import {changeWarnings} from '@/store/warningsSlice';

const SHOWN_NAMES = 30;

/** Tells what came of salvaging the records, and offers Restore. */
export const DamageDialog = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const damage = useAppSelector(state => state.warnings.damage);
  const [isRestoring, setIsRestoring] = useState(false);
  if (isRestoring) {
    return <RestoreDialog onClose={() => setIsRestoring(false)} />;
  }
  if (!damage) return null;

  const close = () => dispatch(changeWarnings({damage: null}));
  const restore = () => {
    close();
    setIsRestoring(true);
  };
  const listOf = (names: string[]) => ({
    total: names.length,
    names:
      names
        .slice(0, SHOWN_NAMES)
        .map(name => name || t('account.damage.unnamed'))
        .join(t('account.damage.separator')) +
      (names.length > SHOWN_NAMES ? '…' : ''),
  });
  const {kept, partlyKept, lost, mayHaveLostMore} = damage;
  const lines = [
    t('account.damage.kept', {kept}),
    partlyKept.length > 0 && t('account.damage.partly', listOf(partlyKept)),
    lost.length > 0 && t('account.damage.lost', listOf(lost)),
    mayHaveLostMore && t('account.damage.more'),
    config.backupUrl && t('account.damage.restore_hint'),
  ];

  return (
    <Dialog
      isOpen
      isSticky
      title={t('account.damage.title')}
      onClose={close}
      actions={
        <>
          <Button variant="text" label={t('common.close')} onPress={close} />
          {!!config.backupUrl && (
            <Button label={t('account.backup.restore')} onPress={restore} />
          )}
        </>
      }>
      {lines.map(line => !!line && <Text key={line}>{line}</Text>)}
    </Dialog>
  );
};
