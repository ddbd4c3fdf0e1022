import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import type {Peak} from '@/model/landmarks/peaks';

export const useName = () => {
  const isJapanese = useTranslation().i18n.language === 'ja';
  return useCallback(
    ({name}: Peak) => (isJapanese ? name.ja : name.en),
    [isJapanese],
  );
};
