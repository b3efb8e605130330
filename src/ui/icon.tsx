import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps } from 'react';
import type { Palette } from '../model/palette';
import { usePalette } from './theme';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
  name: IconName;
  color?: keyof Palette;
  size?: number;
}

/** Decorative: the control around it carries the accessible name. */
export function Icon({ name, color = 'inkSoft', size = 24 }: IconProps) {
  const palette = usePalette();
  return <MaterialCommunityIcons aria-hidden name={name} color={palette[color]} size={size} />;
}
