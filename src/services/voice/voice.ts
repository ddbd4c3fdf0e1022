import {Vibration} from 'react-native';

import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioPlayer,
} from 'expo-audio';
import * as Speech from 'expo-speech';

import {wait} from '@/services/timer/wait';
import alarmSound from '@/services/voice/alarm.wav';
import {holdAudioFocus} from '@/services/voice/holdAudioFocus';

const BUZZES_MS = [0, 400, 200, 400];
/** An alarm that a call cuts short never reports its end. */
const LONGEST_ALARM_MS = 2000;

let player: AudioPlayer | undefined;
let onAlarmEnd = () => {};
let alarmEnded: Promise<unknown> = Promise.resolve();
let holders = 0;

/** Holds the speaker, and so ducks music, until `sound` settles. */
const withSpeaker = async (sound: () => Promise<void>) => {
  holders++;
  try {
    // Without these an iPhone is silent when muted or locked.
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'duckOthers',
    });
    await setIsAudioActiveAsync(true);
    holdAudioFocus(true);
    await sound();
  } finally {
    // iOS refuses while the last syllable drains, and the next sound asks again.
    if (--holders === 0) {
      holdAudioFocus(false);
      setIsAudioActiveAsync(false).catch(() => {});
    }
  }
};

const openPlayer = () => {
  // The player would otherwise close the session in the middle of a phrase.
  const opened = createAudioPlayer(alarmSound, {keepAudioSessionActive: true});
  opened.addListener('playbackStatusUpdate', ({didJustFinish}) => {
    if (didJustFinish) onAlarmEnd();
  });
  return opened;
};

const playAlarm = async () => {
  // A new player is at its start already, and may not answer a seek until it has loaded.
  if (player) await player.seekTo(0);
  player ??= openPlayer();
  player.play();
};

/** Needs no speech engine, which a phone may lack. */
export const soundAlarm = () => {
  Vibration.vibrate(BUZZES_MS);
  const ended = new Promise<void>(resolve => {
    onAlarmEnd = resolve;
    wait(LONGEST_ALARM_MS).then(resolve, resolve);
  });
  alarmEnded = ended;
  return withSpeaker(() => playAlarm().then(() => ended));
};

/**
 * Phrases queue, behind an alarm too, which would drown their first words.
 * `language` is a bare code: Android finds no voice for `ja-JP`.
 */
export const speak = (text: string, language: string) =>
  withSpeaker(async () => {
    await alarmEnded;
    await new Promise<void>(resolve => {
      const ended = () => resolve();
      Speech.speak(text, {
        language,
        onDone: ended,
        onStopped: ended,
        onError: ended,
      });
    });
  });
