import {AppState} from 'react-native';

import type {AudioMode} from 'expo-audio';

/** The phone is muted, as on most walks. `alarms` counts what was heard. */
export const speaker = {
  mode: {} as Partial<AudioMode>,
  isActive: true,
  alarms: 0,
  /** As by a call: the alarm starts and never reports its end. */
  cutsAlarmShort: false,
};

export const isAudible = () =>
  speaker.isActive &&
  !!speaker.mode.playsInSilentMode &&
  (AppState.currentState !== 'background' ||
    (!!speaker.mode.shouldPlayInBackground &&
      speaker.mode.interruptionMode !== 'doNotMix'));

export const setAudioModeAsync = async (mode: Partial<AudioMode>) =>
  void (speaker.mode = mode);

export const setIsAudioActiveAsync = async (isActive: boolean) =>
  void (speaker.isActive = isActive);

export const createAudioPlayer = (
  _source: unknown,
  {keepAudioSessionActive = false} = {},
) => {
  let isAtEnd = false;
  let onStatus = (_: {didJustFinish: boolean}) => {};
  return {
    addListener: (_: string, listener: typeof onStatus) =>
      void (onStatus = listener),
    seekTo: async () => void (isAtEnd = false),
    // A player that has finished stays at its end, and plays nothing.
    play() {
      if (isAtEnd || !isAudible()) return;
      speaker.alarms++;
      if (speaker.cutsAlarmShort) return;
      isAtEnd = true;
      void Promise.resolve().then(() => {
        if (!keepAudioSessionActive) speaker.isActive = false;
        onStatus({didJustFinish: true});
      });
    },
  };
};
