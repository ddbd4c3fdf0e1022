import {lightFormat} from 'date-fns/lightFormat';

import type {Drawing} from '@/model/records/draft';
import type {ItemSummary} from '@/model/records/types';
import {i18n} from '@/translations/i18n';

/** Files often leave an item unnamed. */
export const itemName = ({name, kind}: Pick<ItemSummary, 'name' | 'kind'>) =>
  name.trim() ||
  i18n.t('records.untitled', {kind: i18n.t(`records.kinds.${kind}`)});

export const formatDay = (time: number) => lightFormat(time, 'yyyy-MM-dd');

export const formatMoment = (time: number) =>
  lightFormat(time, 'yyyy-MM-dd HH:mm');

export const nameForNew = (drawing: Drawing) =>
  `${i18n.t(`records.kinds.${drawing}`)} ${formatMoment(Date.now())}`;
