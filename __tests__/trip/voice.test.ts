import {soundAlarm, speak} from '@/services/voice/voice';

const {isMusicDucked} = require('expo-audio');
const {drowned, heard} = require('expo-speech');

test('music is ducked for each phrase, after an alarm too, and then comes back', async () => {
  await Promise.all([speak('Turn left.', 'en'), speak('Hut.', 'en')]);
  await Promise.all([soundAlarm(), speak('Off track.', 'en')]);
  expect(heard).toHaveLength(3);
  expect(drowned).toEqual([]);
  expect(isMusicDucked()).toBe(false);
});
