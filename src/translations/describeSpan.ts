import {i18n} from '@/translations/i18n';

/** A length of time in its one or two largest units, as `40 s` or `2 h 5 min`. */
export const describeSpan = (milliseconds: number) => {
  const seconds = Math.round(milliseconds / 1000);
  const minutes = Math.round(seconds / 60);
  if (seconds < 60) return i18n.t('safety.span.seconds', {seconds});
  if (minutes < 60) return i18n.t('safety.span.minutes', {minutes});
  return i18n.t('safety.span.hours', {
    hours: Math.floor(minutes / 60),
    minutes: minutes % 60,
  });
};
