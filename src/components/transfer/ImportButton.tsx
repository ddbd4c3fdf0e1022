import {useTranslation} from 'react-i18next';

import {Button} from '@/components/buttons/Button';
import {IconButton} from '@/components/buttons/IconButton';
import {showError} from '@/runtime/notices';
import {chooseFileToImport} from '@/runtime/transfer';

type Props = {folderId: string | null; variant: 'icon' | 'button'};

/** Picks a file for `ImportDialog` to import. `icon` suits the app bar. */
export const ImportButton = ({folderId, variant}: Props) => {
  const {t} = useTranslation();
  const Control = variant === 'icon' ? IconButton : Button;
  return (
    <Control
      icon="file-open"
      label={t('transfer.import.action')}
      testID="import"
      onPress={() => void chooseFileToImport(folderId).catch(showError)}
    />
  );
};
