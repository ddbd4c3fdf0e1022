import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {Button} from '@/components/buttons/Button';
import {ButtonRow} from '@/components/buttons/ButtonRow';
import {Sheet} from '@/components/dialogs/Sheet';
import {ListRow} from '@/components/lists/ListRow';
import {useFaultLog} from '@/hooks/useFaultLog';
import {colors} from '@/theme';

const Entries = () => {
  const {t} = useTranslation();
  const {lines, share, clear} = useFaultLog();
  if (lines.length === 0) return <Text>{t('safety.log.empty')}</Text>;
  return (
    <>
      <Text>{t('safety.log.privacy')}</Text>
      <ButtonRow>
        <Button
          grows
          icon="share"
          label={t('safety.log.share')}
          onPress={share}
        />
        <Button
          variant="outlined"
          label={t('safety.log.clear')}
          onPress={clear}
        />
      </ButtonRow>
      {lines.map(({when, what}, index) => (
        <View key={index}>
          <Text variant="labelMedium" style={styles.when}>
            {when}
          </Text>
          <Text numberOfLines={3}>{what}</Text>
        </View>
      ))}
    </>
  );
};

export const FaultLogRow = () => {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow
        isFlush
        icon="receipt-long"
        title={t('safety.log.title')}
        description={t('safety.log.hint')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setOpen(false)}
        size="full"
        title={t('safety.log.title')}>
        <Entries />
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({when: {color: colors.textSecondary}});
