import type {GuidanceEvent} from '@/model/guidance/types';
import type {TripPorts} from '@/model/trip/types';
import {soundAlarm, speak, vibrate} from '@/services/voice/voice';
import {store} from '@/store';
import {describeEvent} from '@/translations/describeGuidance';
import {i18n} from '@/translations/i18n';

const ALARMING: GuidanceEvent['type'][] = [
  'offTrack',
  'movingAway',
  'wrongWay',
];

export const announcer: TripPorts['announcer'] = {
  async announce(events) {
    const {isVoiceOn, units} = store.getState().settings;
    const text = events.map(event => describeEvent(event, units)).join(' ');
    await Promise.all([
      events.some(({type}) => ALARMING.includes(type)) && soundAlarm(),
      isVoiceOn && speak(text, i18n.language),
    ]);
  },

  async warnOfNoSignal(isNavigating) {
    vibrate();
    if (isNavigating && store.getState().settings.isVoiceOn) {
      await speak(i18n.t('guidance.voice.no_signal'), i18n.language);
    }
  },
};
