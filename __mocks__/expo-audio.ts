import {AppState, Platform} from 'react-native';

import type {AudioMode} from 'expo-audio';

/** The phone is muted, as on most walks. `alarms` counts what was heard. */
export const speaker = {
  mode: {} as Partial<AudioMode>,
  isActive: true,
  alarms: 0,
  /** Android ducks music only while one plays; opening the session does not. */
  playing: new Set<object>(),
  /** As by a call: the alarm starts and never reports its end. */
  cutsAlarmShort: false,
};

export const isAudible = () =>
  speaker.isActive &&
  !!speaker.mode.playsInSilentMode &&
  (AppState.currentState !== 'background' ||
    (!!speaker.mode.shouldPlayInBackground &&
      speaker.mode.interruptionMode !== 'doNotMix'));

export const isMusicDucked = () =>
  speaker.isActive &&
  speaker.mode.interruptionMode === 'duckOthers' &&
  (Platform.OS !== 'android' || speaker.playing.size > 0);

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
    loop: false,
    pause() {
      speaker.playing.delete(this);
    },
    addListener: (_: string, listener: typeof onStatus) =>
      void (onStatus = listener),
    seekTo: async () => void (isAtEnd = false),
    // A player that has finished stays at its end, and plays nothing.
    play() {
      if (isAtEnd || !isAudible()) return;
      speaker.playing.add(this);
      if (this.loop) return;
      speaker.alarms++;
      if (speaker.cutsAlarmShort) return;
      isAtEnd = true;
      void Promise.resolve().then(() => {
        speaker.playing.delete(this);
        if (!keepAudioSessionActive) speaker.isActive = false;
        onStatus({didJustFinish: true});
      });
    },
  };
};
