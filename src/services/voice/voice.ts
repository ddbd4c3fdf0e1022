import {Vibration} from 'react-native';

import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioPlayer,
} from 'expo-audio';
import * as Speech from 'expo-speech';

import alarmSound from '@/services/voice/alarm.wav';

const BUZZES_MS = [0, 400, 200, 400];

let player: AudioPlayer | undefined;
let isAlarmSounding = false;
let phrasesLeft = 0;

/** Without this an iPhone is silent when muted or locked. */
const takeSpeaker = async () => {
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
  await setIsAudioActiveAsync(true);
};

/** Music stays ducked for as long as the speaker is held. */
const releaseSpeaker = () => {
  if (isAlarmSounding || phrasesLeft > 0) return;
  // iOS refuses while the last syllable drains, and the next sound asks again.
  setIsAudioActiveAsync(false).catch(() => {});
};

const openPlayer = () => {
  // The player would otherwise close the session in the middle of a phrase.
  const opened = createAudioPlayer(alarmSound, {keepAudioSessionActive: true});
  opened.addListener('playbackStatusUpdate', ({didJustFinish}) => {
    if (!didJustFinish) return;
    isAlarmSounding = false;
    releaseSpeaker();
  });
  return opened;
};

export const vibrate = () => Vibration.vibrate(BUZZES_MS);

/** Needs no speech engine, which Android ends when the app is swiped away. */
export const soundAlarm = async () => {
  vibrate();
  isAlarmSounding = true;
  await takeSpeaker();
  // A new player is at its start already, and may not answer a seek until it has loaded.
  if (player) await player.seekTo(0);
  player ??= openPlayer();
  player.play();
};

/** Phrases queue. `language` is a bare code: Android finds no voice for `ja-JP`. */
export const speak = async (text: string, language: string) => {
  const ended = () => {
    phrasesLeft--;
    releaseSpeaker();
  };
  phrasesLeft++;
  await takeSpeaker().catch((error: unknown) => {
    ended();
    throw error;
  });
  Speech.speak(text, {
    language,
    onDone: ended,
    onStopped: ended,
    onError: ended,
  });
};
