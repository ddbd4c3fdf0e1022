import {isCancellation} from '@/model/async/cancellation';
import {faultLog} from '@/runtime/faultLog';
import {store} from '@/store';
import {changeStatus} from '@/store/statusSlice';
import {describeError} from '@/translations/describeError';

export const showNotice = (notice: string) =>
  void store.dispatch(changeStatus({notice}));

export const showError = (error: unknown) => {
  if (isCancellation(error)) return;
  faultLog.addError(error);
  showNotice(describeError(error));
};
