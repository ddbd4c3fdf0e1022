import {lightFormat} from 'date-fns/lightFormat';

import type {Drawing} from '@/model/records/draft';
import type {ItemSummary} from '@/model/records/types';
import {formatDistance, type Units} from '@/model/units/format';
import {i18n} from '@/translations/i18n';

/** Files often leave an item unnamed. */
export const itemName = ({name, kind}: Pick<ItemSummary, 'name' | 'kind'>) =>
  name.trim() ||
  i18n.t('records.untitled', {kind: i18n.t(`records.kinds.${kind}`)});

export const formatDay = (time: number) => lightFormat(time, 'yyyy-MM-dd');

export const formatMoment = (time: number) =>
  lightFormat(time, 'yyyy-MM-dd HH:mm');

/** What tells an item from others of its name, for a list. */
export const factsOf = (item: ItemSummary, units: Units) => {
  const {state = 'done', isSimulated, distanceM, startedAt} = item;
  return [
    state !== 'done' && i18n.t(`records.tree.${state}`),
    isSimulated && i18n.t('records.tree.simulated'),
    state === 'done' &&
      distanceM !== undefined &&
      formatDistance(distanceM, units),
    startedAt !== undefined && formatDay(startedAt),
  ]
    .filter(Boolean)
    .join(' · ');
};

/** A point's name is drawn on the map, where a date would cover the trail. */
export const nameForNew = (drawing: Drawing) => {
  const now = Date.now();
  const when =
    drawing === 'point' ? lightFormat(now, 'HH:mm') : formatMoment(now);
  return `${i18n.t(`records.kinds.${drawing}`)} ${when}`;
};
