import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Text} from 'react-native-paper';

import {setStringAsync} from 'expo-clipboard';

import {Button} from '@/components/buttons/Button';
import {Dialog} from '@/components/dialogs/Dialog';
import {showError, showNotice} from '@/runtime/notices';
import {colors, radii, spacing} from '@/theme';

type Props = {code: string; isNew?: boolean; onClose: () => void};

export const RecoveryCodeDialog = ({code, isNew, onClose}: Props) => {
  const {t} = useTranslation();
  const copy = async () => {
    if (!(await setStringAsync(code).catch(showError))) return;
    onClose();
    showNotice(t('account.backup.copied'));
  };
  return (
    <Dialog
      isOpen
      isSticky={isNew}
      title={t(isNew ? 'account.backup.new_code' : 'account.backup.code')}
      onClose={onClose}
      actions={
        <>
          <Button variant="text" label={t('common.close')} onPress={onClose} />
          <Button label={t('account.backup.copy')} onPress={copy} />
        </>
      }>
      <Text
        selectable
        variant="titleMedium"
        testID="recovery-code"
        style={styles.code}>
        {code}
      </Text>
      <Text>
        {t(isNew ? 'account.backup.new_code_help' : 'account.backup.code_help')}
      </Text>
    </Dialog>
  );
};

const styles = StyleSheet.create({
  code: {
    padding: spacing.md,
    textAlign: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.ground,
  },
});
