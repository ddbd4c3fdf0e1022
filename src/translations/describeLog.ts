import {format} from 'date-fns/format';

import type {LogEntry} from '@/model/log/faultLog';
import {describeSpan} from '@/translations/describeSpan';
import {i18n} from '@/translations/i18n';

const whatHappened = (entry: LogEntry) => {
  switch (entry.kind) {
    case 'error':
      return entry.failure;
    case 'restart':
      return i18n.t(
        entry.hasScreen ? 'safety.log.reopened' : 'safety.log.restarted',
      );
    case 'gap':
      return i18n.t('safety.log.gap', {
        length: describeSpan(entry.lengthMs),
        cause: i18n.t(`safety.log.causes.${entry.cause}`),
      });
  }
};

export const describeLogEntry = (entry: LogEntry) => ({
  when:
    format(entry.time, 'yyyy-MM-dd HH:mm:ss') +
    (entry.count > 1 ? ` ×${entry.count}` : ''),
  what: whatHappened(entry),
});
