import {isAccurate, type Fix} from '@/model/recording/types';
import {showError} from '@/runtime/notices';
import {speak, vibrate} from '@/services/voice/voice';
import {store, type AppState} from '@/store';
import {changePosition} from '@/store/positionSlice';
import {i18n} from '@/translations/i18n';

const SILENCE_MS = 15_000;
/** One poor fix among good ones is no news. */
const POOR_FIXES = 3;
const WARNING_INTERVAL_MS = 300_000;

let silence: ReturnType<typeof setTimeout> | undefined;
let poorFixes = 0;
let warnedAt = -Infinity;

export const isNavigating = ({guidance: {current}}: AppState) =>
  !!current && current.progress?.phase !== 'arrived';

/** Whether anything is lost if fixes stop now. */
export const needsFixes = (state: AppState) =>
  !state.position.simulation &&
  (isNavigating(state) || state.recording.current?.state === 'recording');

/** For a phone in a pocket, where no banner is seen. */
export const warnOfNoPosition = () => {
  const state = store.getState();
  if (!needsFixes(state) || Date.now() - warnedAt < WARNING_INTERVAL_MS) return;
  warnedAt = Date.now();
  vibrate();
  if (isNavigating(state) && state.settings.isVoiceOn) {
    speak(i18n.t('guidance.voice.no_signal'), i18n.language).catch(showError);
  }
};

const report = (signal: AppState['position']['signal']) => {
  const before = store.getState().position.signal;
  if (signal === before) return;
  store.dispatch(changePosition({signal}));
  if (before === 'good' && signal !== 'waiting') warnOfNoPosition();
};

const awaitNextFix = () => {
  clearTimeout(silence);
  if (needsFixes(store.getState())) {
    silence = setTimeout(() => report('lost'), SILENCE_MS);
  }
};

/** Call when `needsFixes` changes. */
export const resetSignal = () => {
  poorFixes = 0;
  report('waiting');
  awaitNextFix();
};

export const judgeSignal = (fixes: readonly Fix[]) => {
  for (const fix of fixes) poorFixes = isAccurate(fix) ? 0 : poorFixes + 1;
  const wasGood = store.getState().position.signal === 'good';
  report(poorFixes < (wasGood ? POOR_FIXES : 1) ? 'good' : 'poor');
  awaitNextFix();
};
