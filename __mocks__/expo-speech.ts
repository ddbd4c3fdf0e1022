import {Platform} from 'react-native';

import type {SpeechOptions} from 'expo-speech';

export const heard: {text: string; language?: string}[] = [];
/** The phrases that had to compete with the walker's music. */
export const drowned: string[] = [];

export const speak = (text: string, {language, onDone}: SpeechOptions = {}) => {
  const isAndroid = Platform.OS === 'android';
  // Android reads `ja-JP` as one unknown language, and uses the phone's own.
  const voice = isAndroid && language?.includes('-') ? undefined : language;
  if (isAndroid || require('expo-audio').isAudible()) {
    heard.push({text, language: voice});
    if (!require('expo-audio').isMusicDucked()) drowned.push(text);
  }
  void Promise.resolve().then(() => (onDone as () => void)?.());
};
