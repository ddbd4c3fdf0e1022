import {isAccurate, type Fix} from '@/model/recording/types';
import {showError} from '@/runtime/notices';
import {wait} from '@/services/timer/wait';
import {speak, vibrate} from '@/services/voice/voice';
import {store, type AppState} from '@/store';
import {changePosition} from '@/store/positionSlice';
import {i18n} from '@/translations/i18n';

const SILENCE_MS = 15_000;
/** A receiver that starts with no network takes about a minute. */
const FIRST_FIX_MS = 120_000;
/** One poor fix among good ones is no news. */
const POOR_FIXES = 3;
const WARNING_INTERVAL_MS = 300_000;

// Times are from `performance.now()`, which no change of the clock moves.
let heardAt = 0;
let warnedAt = -Infinity;
let warningDueAt = Infinity;
let poorFixes = 0;
let isListening = false;

export const isNavigating = ({guidance: {current}}: AppState) =>
  !!current && current.progress?.phase !== 'arrived';

/** Whether anything is lost if fixes stop now. */
export const needsFixes = (state: AppState) =>
  !state.position.simulation &&
  (isNavigating(state) || state.recording.current?.state === 'recording');

/** For a phone in a pocket, where no banner is seen. */
const warnIfDue = () => {
  const state = store.getState();
  const now = performance.now();
  const dueAt = Math.max(warningDueAt, warnedAt + WARNING_INTERVAL_MS);
  if (now < dueAt || !needsFixes(state)) return;
  warnedAt = now;
  warningDueAt = Infinity;
  vibrate();
  if (isNavigating(state) && state.settings.isVoiceOn) {
    speak(i18n.t('guidance.voice.no_signal'), i18n.language).catch(showError);
  }
};

/** Soon after another warning, this one waits, and a good fix cancels it. */
export const warnOfNoPosition = () => {
  warningDueAt = performance.now();
  warnIfDue();
};

const report = (signal: AppState['position']['signal']) => {
  const before = store.getState().position.signal;
  if (signal === 'good') warningDueAt = Infinity;
  if (signal === before) return;
  store.dispatch(changePosition({signal}));
  if (before === 'good' && signal !== 'waiting') warnOfNoPosition();
};

const listenForSilence = async () => {
  isListening = true;
  try {
    while (needsFixes(store.getState())) {
      const leftMs = Math.ceil(heardAt + SILENCE_MS - performance.now());
      if (leftMs <= 0) report('lost');
      warnIfDue();
      await wait(leftMs > 0 ? leftMs : SILENCE_MS);
    }
  } finally {
    isListening = false;
  }
};

/** Call when `needsFixes` changes. */
export const resetSignal = () => {
  poorFixes = 0;
  heardAt = performance.now();
  warningDueAt = heardAt + FIRST_FIX_MS;
  report('waiting');
  if (!isListening) listenForSilence().catch(showError);
};

export const judgeSignal = (fixes: readonly Fix[]) => {
  heardAt = performance.now();
  for (const fix of fixes) poorFixes = isAccurate(fix) ? 0 : poorFixes + 1;
  const wasGood = store.getState().position.signal === 'good';
  report(poorFixes < (wasGood ? POOR_FIXES : 1) ? 'good' : 'poor');
};
