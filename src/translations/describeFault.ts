import {UserError} from '@/model/errors/UserError';
import {describeError} from '@/translations/describeError';
import {i18n} from '@/translations/i18n';

/** An import's error, led by where in the file it lies. */
export const describeFault = (error: unknown) => {
  const {entry, line, column, feature, record, byte} =
    error instanceof UserError ? error.values : ({} as UserError['values']);
  const place = [
    entry,
    line && i18n.t('transfer.place.line', {line, column}),
    feature && i18n.t('transfer.place.feature', {feature}),
    record && i18n.t('transfer.place.record', {record, byte}),
  ]
    .filter(Boolean)
    .join(' · ');
  const cause = describeError(error);
  return place ? `${place}: ${cause}` : cause;
};
