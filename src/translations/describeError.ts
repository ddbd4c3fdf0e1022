import {UserError} from '@/model/errors/UserError';
import {i18n} from '@/translations/i18n';

export const describeError = (error: unknown): string =>
  error instanceof UserError
    ? i18n.t(error.key, {
        defaultValue: error.key,
        replace: error.values,
        // A plural is chosen by this option alone.
        count: error.values.count as number | undefined,
      })
    : i18n.t('common.errors.unexpected', {
        detail: error instanceof Error ? error.message : String(error),
      });
