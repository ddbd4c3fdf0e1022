import type {ComponentProps} from 'react';

import MaterialIcons from '@expo/vector-icons/MaterialIcons';

import {colors} from '@/theme';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

type Props = {name: IconName; size?: number; color?: string};

export const Icon = ({
  name,
  size = 24,
  color = colors.textSecondary,
}: Props) => (
  <MaterialIcons name={name} size={size} color={color} aria-hidden />
);
