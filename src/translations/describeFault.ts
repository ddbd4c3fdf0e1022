import {UserError} from '@/model/errors/UserError';
import {OMISSIONS, type LeftOut} from '@/model/formats/collector';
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

/** Each kind of thing that an import left out, with the names of those things. */
export const describeLeftOut = (leftOut: LeftOut) =>
  OMISSIONS.filter(what => leftOut[what].length > 0).map(what => ({
    title: i18n.t(`transfer.left_out.${what}`, {count: leftOut[what].length}),
    names: leftOut[what],
  }));
