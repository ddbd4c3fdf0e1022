import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {lightFormat} from 'date-fns/lightFormat';

import {i18n} from '@/translations/i18n';

/** A time of day, with its day unless that is today. */
export const describeClock = (when: number, now: number) => {
  const time = lightFormat(when, 'HH:mm');
  const days = differenceInCalendarDays(when, now);
  if (days <= 0) return time;
  return i18n.t(days === 1 ? 'guidance.tomorrow' : 'guidance.in_days', {
    time,
    days,
  });
};
