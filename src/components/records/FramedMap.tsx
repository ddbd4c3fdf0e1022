import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppMap} from '@/components/map/AppMap';
import type {AppMapProps} from '@/components/map/types';
import {EmptyState} from '@/components/messages/EmptyState';
import {Loading} from '@/components/messages/Loading';
import {useItems} from '@/hooks/useRecords';

type Props = Omit<AppMapProps, 'start' | 'hiddenItemId'> & {itemId: string};

/** A map that opens on an item, and leaves its drawing to `scene`. */
export const FramedMap = ({itemId, ...map}: Props) => {
  const {t} = useTranslation();
  const {value, isLoading} = useItems({ids: [itemId]});
  const bounds = value?.at(0)?.bounds;
  return (
    <View style={styles.frame}>
      {isLoading && <Loading />}
      {!isLoading && !bounds && (
        <EmptyState icon="location-off" message={t('records.nowhere')} />
      )}
      {bounds && <AppMap {...map} start={{bounds}} hiddenItemId={itemId} />}
    </View>
  );
};

const styles = StyleSheet.create({frame: {flex: 1}});
