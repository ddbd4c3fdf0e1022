import {createFaultLog, type LogEntry} from '@/model/log/faultLog';
import {loadState, saveState} from '@/persistence/savedState';

export const faultLog = createFaultLog({
  now: () => Date.now(),
  load: () => loadState('faultLog', {entries: [] as LogEntry[]}).entries,
  save: entries => saveState('faultLog', {entries}),
});
