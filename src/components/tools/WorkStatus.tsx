import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {Banner} from '@/components/messages/Banner';
import {Progress} from '@/components/messages/Progress';
import type {ToolWork} from '@/hooks/tools/useToolWork';
import {spacing} from '@/theme';
import {describeError} from '@/translations/describeError';

/** Progress with a way to cancel, or why there is no result. */
export const WorkStatus = ({work}: {work: ToolWork<unknown>}) => {
  const {t} = useTranslation();
  const retry = {label: t('common.retry'), onPress: work.retry};
  if (work.isCancelled) {
    return <Banner tone="info" message={t('tools.cancelled')} action={retry} />;
  }
  if (work.error) {
    const message = describeError(work.error);
    return <Banner tone="warning" message={message} action={retry} />;
  }
  return (
    work.isLoading && (
      <View style={styles.row}>
        <View style={styles.progress}>
          <Progress label={t('tools.working')} share={work.progress} />
        </View>
        <Button
          variant="text"
          label={t('common.cancel')}
          onPress={work.cancel}
        />
      </View>
    )
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  progress: {flex: 1},
});
