import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from 'react-native-paper';

import {object, string} from 'yup';

import {FormDialog} from '@/components/dialogs/FormDialog';
import {FormTextField} from '@/components/inputs/FormTextField';
import {Progress} from '@/components/messages/Progress';
import {parseRecoveryCode} from '@/model/backup/identity';
import type {Restored} from '@/model/backup/restore';
import {getBackup} from '@/runtime/backup';
import {showNotice} from '@/runtime/notices';

const outcomeOf = ({items, photos, missingItems, missingPhotos}: Restored) => {
  if (missingItems > 0) return 'restored_with_losses';
  if (missingPhotos > 0) return 'restored_in_part';
  return items + photos > 0 ? 'restored' : 'restored_nothing';
};

export const RestoreDialog = ({onClose}: {onClose: () => void}) => {
  const {t} = useTranslation();
  const [share, setShare] = useState<number>();
  const [closing] = useState(() => new AbortController());
  useEffect(() => () => closing.abort(), [closing]);

  const restore = async ({code}: {code: string}) => {
    setShare(0);
    const restored = await getBackup()
      .restore(parseRecoveryCode(code), {
        signal: closing.signal,
        onProgress: setShare,
      })
      .finally(() => setShare(undefined));
    showNotice(t(`account.backup.${outcomeOf(restored)}`, {...restored}));
  };

  const code = string().test(
    'code',
    t('account.backup.bad_code'),
    typed => !typed?.trim() || parseRecoveryCode(typed) !== undefined,
  );

  return (
    <FormDialog
      isOpen
      title={t('account.backup.restore')}
      submitLabel={t('account.backup.restore')}
      initialValues={{code: ''}}
      schema={object({code})}
      onSubmit={restore}
      onClose={onClose}>
      <Text>{t('account.backup.restore_help')}</Text>
      <FormTextField name="code" label={t('account.backup.code')} isLiteral />
      {share !== undefined && (
        <Progress label={t('account.backup.restoring')} share={share} />
      )}
    </FormDialog>
  );
};
