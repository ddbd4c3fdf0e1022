import {useTranslation} from 'react-i18next';

import {SwitchRow} from '@/components/inputs/SwitchRow';
import {useAppDispatch, useAppSelector} from '@/hooks/useStore';
import {changeSettings} from '@/store/settingsSlice';

export const BackupSwitch = ({description}: {description: string}) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <SwitchRow
      isFlush
      title={t('account.backup.switch')}
      description={description}
      value={useAppSelector(state => state.settings.isBackupOn)}
      onChange={isBackupOn => dispatch(changeSettings({isBackupOn}))}
    />
  );
};
