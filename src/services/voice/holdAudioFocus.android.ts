import {createAudioPlayer, type AudioPlayer} from 'expo-audio';

import silence from '@/services/voice/silence.wav';

let player: AudioPlayer | undefined;

/** Speech takes no audio focus, and expo-audio takes it only while it plays. */
export const holdAudioFocus = (isHeld: boolean) => {
  if (!isHeld) return player?.pause();
  player ??= createAudioPlayer(silence);
  player.loop = true;
  player.play();
};
