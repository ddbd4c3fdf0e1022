import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useNavigation} from '@react-navigation/native';

import {ToolbarButton} from '@/components/buttons/ToolbarButton';
import {ToolsSheet} from '@/screens/MapScreen/components/ToolsSheet';
import {TripTools} from '@/screens/MapScreen/components/trip/TripTools';
import {colors} from '@/theme';

export const Toolbar = ({onWhereAmI}: {onWhereAmI: () => void}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [showsTools, setShowsTools] = useState(false);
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
        onPress={() => setShowsTools(true)}
        testID="open-tools"
      />
      <ToolsSheet
        isOpen={showsTools}
        onClose={() => setShowsTools(false)}
        onWhereAmI={onWhereAmI}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', borderTopWidth: 1, borderColor: colors.divider},
});
