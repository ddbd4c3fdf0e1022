import {Platform} from 'react-native';

import {faultLog} from '@/runtime/faultLog';
import {showError} from '@/runtime/notices';

type Hermes = {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
  }): void;
};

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
  // React Native tracks these only in development, and shows them itself there.
  if (__DEV__) return;
  (HermesInternal as Hermes | null)?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_, reason) => faultLog.addError(reason),
  });
};
