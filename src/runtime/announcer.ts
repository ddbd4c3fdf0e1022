import type {GuidanceEvent} from '@/model/guidance/types';
import type {TripPorts} from '@/model/trip/types';
import {soundAlarm, speak} from '@/services/voice/voice';
import {store} from '@/store';
import {describeEvent} from '@/translations/describeGuidance';
import {i18n} from '@/translations/i18n';

const ALARMING: GuidanceEvent['type'][] = [
  'offTrack',
  'movingAway',
  'wrongWay',
];

const sound = async (text: string, isAlarming: boolean) => {
  await Promise.all([
    isAlarming && soundAlarm(),
    store.getState().settings.isVoiceOn && speak(text, i18n.language),
  ]);
};

export const announcer: TripPorts['announcer'] = {
  announce(events) {
    const {units} = store.getState().settings;
    return sound(
      events.map(event => describeEvent(event, units)).join(' '),
      events.some(({type}) => ALARMING.includes(type)),
    );
  },
  warnOfNoSignal: () => sound(i18n.t('guidance.voice.no_signal'), true),
};
