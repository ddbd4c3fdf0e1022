import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';

/** The screen stays on while any reason holds it. */
export const holdAwake = (reason: string, isHeld: boolean) =>
  // Refused with no window in front, when there is no screen to keep on.
  void (isHeld ? activateKeepAwakeAsync : deactivateKeepAwake)(reason).catch(
    () => {},
  );
