import {surviveErrors} from '@/app/surviveErrors';
import {faultLog} from '@/runtime/faultLog';
import {store} from '@/store';

test('an uncaught error is shown, and reaches the system as not fatal', () => {
  const system = jest.fn();
  const error = new Error('a bad press');
  ErrorUtils.setGlobalHandler(system);
  surviveErrors();
  ErrorUtils.reportFatalError(error);
  expect(system.mock.calls).toEqual([[error, false]]);
  expect(store.getState().status.notice).toContain('a bad press');
  expect(faultLog.entries()).toMatchObject([
    {failure: expect.stringMatching(/a bad press\nat .*surviveErrors/)},
  ]);
});

test('a release build logs a rejection that nothing handles', () => {
  const enablePromiseRejectionTracker = jest.fn();
  jest.replaceProperty(globalThis as any, '__DEV__', false);
  Object.assign(globalThis, {HermesInternal: {enablePromiseRejectionTracker}});
  surviveErrors();
  const [[tracker]] = enablePromiseRejectionTracker.mock.calls;
  expect(tracker.allRejections).toBe(true);
  tracker.onUnhandled(0, new Error('a lost promise'));
  expect(faultLog.entries()).toContainEqual(
    expect.objectContaining({
      failure: expect.stringContaining('a lost promise'),
    }),
  );
});
