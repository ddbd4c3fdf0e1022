import type {ComponentProps} from 'react';
import Svg, {Path} from 'react-native-svg';

import MaterialIcons from '@expo/vector-icons/MaterialIcons';

import {colors} from '@/theme';

export type IconName =
  ComponentProps<typeof MaterialIcons>['name'] | 'contours';

/** A hill's rings. Material's nearest, `waves`, reads as water. */
const CONTOURS =
  'M14 2.2c4.6 0 7.8 3.3 7.8 8 0 6.3-5.3 11.6-12.6 11.6-4.2 0-7-2.2-7-5.4 0-2.8 2.3-3.6 3.3-6.6C7 5.3 9.6 2.2 14 2.2z' +
  'M14 6c2.4 0 4 1.7 4 4.2 0 4.2-3.9 7.8-8.6 7.8-1.9 0-3.1-.7-3.1-1.8 0-1.4 1.9-2.4 2.8-5.2C10.1 8 11.4 6 14 6z' +
  'M13.7 10l-1.2 2.5';

type Props = {name: IconName; size?: number; color?: string};

export const Icon = ({name, size = 24, color = colors.textSecondary}: Props) =>
  name === 'contours' ? (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={CONTOURS}
        fill="none"
        stroke={color}
        strokeWidth={1.7}
        strokeLinecap="round"
      />
    </Svg>
  ) : (
    <MaterialIcons name={name} size={size} color={color} aria-hidden />
  );
