import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useNavigation} from '@react-navigation/native';

import {ToolbarButton} from '@/components/buttons/ToolbarButton';
import {GoToDialog} from '@/components/records/GoToDialog';
import type {LatLon} from '@/model/geo/types';
import {ToolsSheet} from '@/screens/MapScreen/components/ToolsSheet';
import {TripTools} from '@/screens/MapScreen/components/trip/TripTools';
import {colors} from '@/theme';

export const Toolbar = ({onGoTo}: {onGoTo: (place: LatLon) => void}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [open, setOpen] = useState<'tools' | 'goTo'>();
  const close = (which: typeof open) => () =>
    setOpen(current => (current === which ? undefined : current));
  return (
    <View role="toolbar" style={styles.bar}>
      <TripTools />
      <ToolbarButton
        icon="edit"
        label={t('map.tools.draw')}
        onPress={() => navigation.navigate('EDITOR')}
      />
      <ToolbarButton
        icon="apps"
        label={t('map.tools.title')}
        onPress={() => setOpen('tools')}
        testID="open-tools"
      />
      <ToolsSheet
        isOpen={open === 'tools'}
        onClose={close('tools')}
        onGoTo={() => setOpen('goTo')}
      />
      <GoToDialog
        isOpen={open === 'goTo'}
        onClose={close('goTo')}
        onGo={onGoTo}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', borderTopWidth: 1, borderColor: colors.divider},
});
