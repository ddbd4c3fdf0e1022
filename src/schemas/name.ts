import type {TFunction} from 'i18next';
import {string} from 'yup';

export const nameSchema = (t: TFunction) =>
  string().trim().required(t('common.required'));
