import {showError} from '@/runtime/notices';
import {records} from '@/runtime/records';

/** Gives the way to change a saved point's icon. */
export const useSetSymbol = (pointId: string) => (symbol?: string) => {
  const save = async () => {
    const point = await records.get(pointId);
    if (point?.kind !== 'point') return;
    await records.apply({items: [{...point, symbol}]});
  };
  save().catch(showError);
};
