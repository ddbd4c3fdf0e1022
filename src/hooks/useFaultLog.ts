import {useState} from 'react';
import {Platform} from 'react-native';

import {faultLog} from '@/runtime/faultLog';
import {showError} from '@/runtime/notices';
import {sharing} from '@/services/sharing/sharing';
import {describeLogEntry} from '@/translations/describeLog';

/** The log as it stood when the screen opened, newest first. */
export const useFaultLog = () => {
  const [entries, setEntries] = useState(faultLog.entries);
  const lines = entries.map(describeLogEntry).reverse();
  return {
    lines,
    share() {
      const text = [
        `${Platform.OS} ${Platform.Version}`,
        ...lines.map(({when, what}) => `${when}\n${what}`),
      ].join('\n\n');
      sharing
        .shareFile(
          'fault-log.txt',
          'text/plain',
          new TextEncoder().encode(text),
        )
        .catch(showError);
    },
    clear() {
      faultLog.clear();
      setEntries([]);
    },
  };
};
