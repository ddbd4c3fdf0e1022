import {useTranslation} from 'react-i18next';

import {useNavigation} from '@react-navigation/native';

import {Card} from '@/components/layout/Card';
import {ListRow} from '@/components/lists/ListRow';
import {SAMPLE_ISLAND} from '@/model/sample/island';
import {showError} from '@/runtime/notices';
import {installSample} from '@/runtime/sample';
import {FaultLogRow} from '@/screens/SettingsScreen/components/FaultLogRow';

export const AboutCard = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openSample = async () => {
    await installSample().catch(showError);
    // A new object each time, or the map would not move on a second visit.
    const frame = {...SAMPLE_ISLAND.bounds};
    navigation.navigate('TABS', {screen: 'MAP', params: {frame}});
  };
  return (
    <Card title={t('account.settings.about')}>
      <ListRow
        isFlush
        icon="landscape"
        title={t('account.settings.sample')}
        description={t('account.settings.sample_hint')}
        onPress={openSample}
      />
      <ListRow
        isFlush
        icon="info-outline"
        title={t('account.credits.title')}
        onPress={() => navigation.navigate('CREDITS')}
      />
      <FaultLogRow />
    </Card>
  );
};
