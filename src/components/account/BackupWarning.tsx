import {useTranslation} from 'react-i18next';

import {useNavigation} from '@react-navigation/native';

import {Banner} from '@/components/messages/Banner';
import {useIsBackupOverdue} from '@/hooks/useIsBackupOverdue';

/** Shows once the backup has been failing for a day. */
export const BackupWarning = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openSettings = () => navigation.navigate('TABS', {screen: 'SETTINGS'});
  return (
    useIsBackupOverdue() && (
      <Banner
        tone="warning"
        icon="cloud-off"
        testID="backup-warning"
        message={t('account.backup.overdue')}
        action={{label: t('common.tabs.SETTINGS'), onPress: openSettings}}
      />
    )
  );
};
