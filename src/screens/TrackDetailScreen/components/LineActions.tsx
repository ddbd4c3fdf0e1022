import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useNavigation} from '@react-navigation/native';

import {ToolbarButton} from '@/components/buttons/ToolbarButton';
import {useStartNavigation} from '@/components/trip/useStartNavigation';
import {useAppSelector} from '@/hooks/useStore';
import type {Route, Track} from '@/model/records/types';
import {colors} from '@/theme';

export const LineActions = ({line: {id, kind}}: {line: Track | Route}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasGps = useAppSelector(state => state.position.hasGps);
  const {navigate, simulate, isStarting, dialog} = useStartNavigation();
  return (
    <View style={styles.bar}>
      {hasGps && (
        <>
          <ToolbarButton
            icon="navigation"
            label={t('guidance.navigate')}
            disabled={isStarting}
            onPress={() => navigate(id)}
          />
          <ToolbarButton
            icon="swap-vert"
            label={t('guidance.navigate_reversed')}
            disabled={isStarting}
            onPress={() => navigate(id, true)}
          />
        </>
      )}
      <ToolbarButton
        icon="science"
        label={t('recording.simulation.start')}
        disabled={isStarting}
        onPress={() => simulate(id)}
      />
      {kind === 'track' && (
        <ToolbarButton
          icon="play-circle-outline"
          label={t('recording.detail.playback')}
          onPress={() => navigation.navigate('PLAYBACK', {id})}
        />
      )}
      <ToolbarButton
        icon="polyline"
        label={t('recording.detail.edit')}
        onPress={() => navigation.navigate('EDITOR', {id})}
      />
      {dialog}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
});
