import {i18n} from '@/translations/i18n';

/** Skips the falsy ones. Japanese puts no space after a full stop. */
export const joinSentences = (sentences: unknown[]) =>
  sentences.filter(Boolean).join(i18n.language === 'ja' ? '' : ' ');
