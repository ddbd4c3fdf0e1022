import {Icon} from '@/components/icons/Icon';
import {PlaceIcon} from '@/components/icons/PlaceIcon';
import {ITEM_ICONS} from '@/components/records/itemIcons';
import {isPlaceKind, type Spot} from '@/model/search/types';
import {colors} from '@/theme';

const UNDRAWN_ICONS = {
  road: 'signpost',
  park: 'forest',
  other: 'place',
} as const;

export const SpotIcon = ({spot}: {spot: Spot}) => {
  if (spot.type === 'ground') return <Icon name="pin-drop" />;
  if (spot.type === 'own') {
    return <Icon name={ITEM_ICONS[spot.item.kind]} color={colors.secondary} />;
  }
  const {kind} = spot.place;
  if (kind === 'cableway') return <PlaceIcon kind="lift" />;
  return isPlaceKind(kind) ? (
    <PlaceIcon kind={kind} />
  ) : (
    <Icon name={UNDRAWN_ICONS[kind]} />
  );
};
