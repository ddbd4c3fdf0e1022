import {getLocales} from 'expo-localization';

import {store, watchState} from '@/store';
import {i18n} from '@/translations/i18n';

const applyLanguage = () => {
  const {language} = store.getState().settings;
  const ofSystem = getLocales()[0].languageCode === 'ja' ? 'ja' : 'en';
  void i18n.changeLanguage(language === 'system' ? ofSystem : language);
};

export const startLanguage = () => {
  applyLanguage();
  watchState(state => state.settings.language, applyLanguage);
};
