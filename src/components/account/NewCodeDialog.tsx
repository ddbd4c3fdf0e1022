import {RecoveryCodeDialog} from '@/components/account/RecoveryCodeDialog';
import {useAppDispatch, useAppSelector} from '@/hooks/useStore';
import type {AppState} from '@/store';
import {changeWarnings} from '@/store/warningsSlice';

const selectNewCode = ({warnings, settings, backup}: AppState) =>
  warnings.isRecoveryCodeNew && settings.isBackupOn ? backup.userId : null;

/** Without it, the user would go on trusting a code that gets no new walks. */
export const NewCodeDialog = () => {
  const dispatch = useAppDispatch();
  const code = useAppSelector(selectNewCode);
  const close = () => dispatch(changeWarnings({isRecoveryCodeNew: false}));
  return code ? <RecoveryCodeDialog isNew code={code} onClose={close} /> : null;
};
