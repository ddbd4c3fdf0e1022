import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/buttons/Button';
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
  const {t} = useTranslation();
  return (
    <Dialog
      {...dialog}
      actions={
        <Button
          variant="text"
          label={t('common.cancel')}
          onPress={dialog.onClose}
        />
      }>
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
