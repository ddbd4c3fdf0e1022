import {View} from 'react-native';

import {CancelButton} from '@/components/dialogs/CancelButton';
import {Dialog, type Closable} from '@/components/dialogs/Dialog';
import type {IconName} from '@/components/icons/Icon';
import {ListRow} from '@/components/lists/ListRow';
import {colors} from '@/theme';

export type MenuAction = {
  label: string;
  icon: IconName;
  isDangerous?: boolean;
  /** Called after `onClose`. */
  onPress: () => void;
};

type Props = Closable & {title: string; actions: (MenuAction | false)[]};

export const ActionMenu = ({actions, ...dialog}: Props) => {
  return (
    <Dialog {...dialog} actions={<CancelButton onPress={dialog.onClose} />}>
      <View>
        {actions.map(
          action =>
            action && (
              <ListRow
                key={action.label}
                isFlush
                title={action.label}
                icon={action.icon}
                iconColor={action.isDangerous ? colors.error : undefined}
                onPress={() => {
                  dialog.onClose();
                  action.onPress();
                }}
              />
            ),
        )}
      </View>
    </Dialog>
  );
};
