import {Text} from 'react-native-paper';

import {Button} from '@/components/buttons/Button';
import {CancelButton} from '@/components/dialogs/CancelButton';
import {Dialog, type Closable} from '@/components/dialogs/Dialog';

type Props = Closable & {
  title: string;
  message: string;
  confirmLabel: string;
  isDangerous?: boolean;
  /** Called after `onClose`. */
  onConfirm: () => void;
};

export const ConfirmDialog = ({
  message,
  confirmLabel,
  isDangerous,
  onConfirm,
  ...dialog
}: Props) => {
  const confirm = () => {
    dialog.onClose();
    onConfirm();
  };
  return (
    <Dialog
      {...dialog}
      actions={
        <>
          <CancelButton onPress={dialog.onClose} />
          <Button
            variant={isDangerous ? 'danger' : 'filled'}
            label={confirmLabel}
            onPress={confirm}
          />
        </>
      }>
      <Text variant="bodyLarge">{message}</Text>
    </Dialog>
  );
};
