import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';

import type { IconName } from '@/constants/icons';
import { type ColorName, palette } from '@/constants/theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: screen readers skip it, so its control needs its own label. */
export function Icon({ name, size = 20, color = 'textSecondary' }: IconProps): ReactElement {
  return <MaterialIcons aria-hidden name={name} size={size} color={palette[color]} />;
}
