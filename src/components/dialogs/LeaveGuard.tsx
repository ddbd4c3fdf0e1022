import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';

import {ConfirmDialog} from '@/components/dialogs/ConfirmDialog';

/** Asks before a screen with unsaved changes is left. */
export const LeaveGuard = ({isUnsaved}: {isUnsaved: boolean}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(isUnsaved, ({data}) => setLeaving(data.action));
  if (!leaving) return null;
  return (
    <ConfirmDialog
      isOpen
      isDangerous
      onClose={() => setLeaving(undefined)}
      title={t('records.editor.discard_title')}
      message={t('records.editor.discard_message')}
      confirmLabel={t('records.editor.discard')}
      onConfirm={() => navigation.dispatch(leaving)}
    />
  );
};
