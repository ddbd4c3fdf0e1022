import {Platform} from 'react-native';

import {faultLog} from '@/runtime/faultLog';
import {showError} from '@/runtime/notices';

/**
 * A release build ends the process when a press handler or a timer throws,
 * and the recording with it. No error boundary sees those.
 */
export const surviveErrors = () => {
  if (Platform.OS === 'web') {
    addEventListener('error', ({error, message}) =>
      faultLog.addError(error ?? message),
    );
    addEventListener('unhandledrejection', ({reason}) =>
      faultLog.addError(reason),
    );
    return;
  }
  const report = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(error => {
    report(error, false);
    showError(error);
  });
};
