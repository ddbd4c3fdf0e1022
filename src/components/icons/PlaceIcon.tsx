import Svg, {Path} from 'react-native-svg';

import {Icon} from '@/components/icons/Icon';
import {ICON_SIDE, isPlaceIcon, PLACE_ICONS} from '@/model/trails/icons';
import type {PlaceKind} from '@/model/trails/places';

/** For the kinds that the map shows by name alone. */
const STAND_INS = {
  city: 'location-city',
  town: 'location-city',
  village: 'holiday-village',
  locality: 'place',
  island: 'place',
  lake: 'water',
  river: 'water',
  ridge: 'landscape',
  path: 'hiking',
} as const;

type Props = {kind: PlaceKind; size?: number; color?: string};

/** The sign that the map draws for a kind of place. */
export const PlaceIcon = ({kind, size = 24, color}: Props) =>
  isPlaceIcon(kind) ? (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${ICON_SIDE} ${ICON_SIDE}`}
      aria-hidden>
      <Path
        d={PLACE_ICONS[kind].path}
        fill={color ?? PLACE_ICONS[kind].color}
        fillRule="evenodd"
      />
    </Svg>
  ) : (
    <Icon name={STAND_INS[kind]} size={size} color={color} />
  );
