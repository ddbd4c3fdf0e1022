import {useTranslation} from 'react-i18next';
import {Text} from 'react-native-paper';

import {openURL} from 'expo-linking';

import {Icon} from '@/components/icons/Icon';
import {Card} from '@/components/layout/Card';
import {CardColumn} from '@/components/layout/CardColumn';
import {Screen} from '@/components/layout/Screen';
import {ListRow} from '@/components/lists/ListRow';
import {OPEN_FREE_MAP, PLATEAU_TOKYO} from '@/model/landmarks/sources';
import {showError} from '@/runtime/notices';

const DISCLAIMERS = [
  'map.onboarding.cautions.responsibility',
  'map.onboarding.cautions.battery',
  'map.onboarding.cautions.services',
  'account.credits.disclaimers.location',
  'account.credits.disclaimers.meshes',
  'account.credits.disclaimers.downloads',
] as const;

const SOURCES = [
  {
    key: 'gsi',
    name: '地理院タイル (GSI)',
    url: 'https://maps.gsi.go.jp/development/ichiran.html',
  },
  {
    key: 'mapterhorn',
    name: '© Mapterhorn',
    url: 'https://mapterhorn.com/attribution',
  },
  {
    key: 'osm',
    name: OPEN_FREE_MAP.attribution,
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    key: 'plateau',
    name: PLATEAU_TOKYO.attribution,
    url: 'https://www.mlit.go.jp/plateau/',
  },
  {
    key: 'geoid',
    name: 'EGM96 (NGA, NASA)',
    url: 'https://earth-info.nga.mil/',
  },
  {
    key: 'magnetic',
    name: 'World Magnetic Model (NOAA, BGS)',
    url: 'https://www.ncei.noaa.gov/products/world-magnetic-model',
  },
] as const;

export const CreditsScreen = () => {
  const {t} = useTranslation();
  return (
    <Screen title={t('account.credits.title')}>
      <CardColumn>
        <Card title={t('map.onboarding.before_you_go')}>
          {DISCLAIMERS.map(key => (
            <Text key={key}>{t(key)}</Text>
          ))}
        </Card>
        <Card title={t('account.credits.data')}>
          {SOURCES.map(({key, name, url}) => (
            <ListRow
              key={key}
              isFlush
              role="link"
              title={name}
              description={t(`account.credits.sources.${key}`)}
              mark={<Icon name="open-in-new" size={20} />}
              onPress={() => openURL(url).catch(showError)}
            />
          ))}
          <Text>{t('account.credits.sources.others')}</Text>
        </Card>
        <Card title={t('account.credits.software')}>
          <ListRow
            isFlush
            title="Mapbox Maps, MapLibre GL, Skia"
            description={t('account.credits.sources.engines')}
          />
          <ListRow
            isFlush
            title="Noto Sans, BIZ UDPGothic"
            description={t('account.credits.sources.fonts')}
          />
        </Card>
      </CardColumn>
    </Screen>
  );
};
