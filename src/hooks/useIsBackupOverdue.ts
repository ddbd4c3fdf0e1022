import {useNow} from '@/hooks/useNow';
import {useAppSelector} from '@/hooks/useStore';
import {selectIsBackupOverdue} from '@/store/warningsSlice';

const CHECK_EVERY_MS = 10 * 60_000;

export const useIsBackupOverdue = () => {
  const now = useNow(CHECK_EVERY_MS);
  return useAppSelector(state => selectIsBackupOverdue(state, now));
};
