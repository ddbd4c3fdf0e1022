import {useTranslation} from 'react-i18next';

import {CacheSettings} from '@/components/downloads/CacheSettings';
import {Card} from '@/components/layout/Card';
import {CardColumn} from '@/components/layout/CardColumn';
import {Screen} from '@/components/layout/Screen';
import {AboutCard} from '@/screens/SettingsScreen/components/AboutCard';
import {BackupCard} from '@/screens/SettingsScreen/components/BackupCard';
import {PreferenceCards} from '@/screens/SettingsScreen/components/PreferenceCards';
import {PurchaseCard} from '@/screens/SettingsScreen/components/PurchaseCard';

export const SettingsScreen = () => {
  const {t} = useTranslation();
  return (
    <Screen isTab title={t('common.tabs.SETTINGS')}>
      <CardColumn>
        <PurchaseCard />
        <BackupCard />
        <PreferenceCards />
        <Card title={t('account.settings.storage')}>
          <CacheSettings />
        </Card>
        <AboutCard />
      </CardColumn>
    </Screen>
  );
};
