import type {IconName} from '@/components/icons/Icon';
import type {ItemKind} from '@/model/records/types';

export const ITEM_ICONS: Record<ItemKind, IconName> = {
  folder: 'folder',
  point: 'place',
  track: 'timeline',
  route: 'route',
  shape: 'category',
};
