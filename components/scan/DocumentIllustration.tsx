import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { palette } from '@/constants/theme';

/** A rate confirmation in a viewfinder, with its broker, stops and rate marked. */
export function DocumentIllustration(): ReactElement {
  return (
    <Svg aria-hidden width={148} height={168} fill="none" strokeLinecap="round">
      <Path
        d="M2 30V16A14 14 0 0 1 16 2H30M118 2H132A14 14 0 0 1 146 16V30M146 138V152A14 14 0 0 1 132 166H118M30 166H16A14 14 0 0 1 2 152V138"
        stroke={palette.action}
        strokeWidth={4}
      />
      <Rect
        x={22}
        y={18}
        width={104}
        height={132}
        rx={10}
        fill={palette.raised}
        stroke={palette.controlBorder}
      />
      <Path d="M39 38H82" stroke={palette.actionTint} strokeWidth={7} />
      <Path
        d="M38 53H110M54 77H110M54 103H98M38 131H60"
        stroke={palette.controlBorder}
        strokeWidth={5}
      />
      <Path d="M41 86V94" stroke={palette.controlBorder} strokeWidth={2} />
      <Circle cx={41} cy={77} r={5} fill={palette.goldTint} />
      <Circle cx={41} cy={103} r={5} fill={palette.success} />
      <Path d="M86 131H109" stroke={palette.gold} strokeWidth={7} />
    </Svg>
  );
}
