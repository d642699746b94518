import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

interface RowProps {
  children: ReactNode;
  /** Pushes the first and last child to the edges. */
  isSpread?: boolean;
  canWrap?: boolean;
}

export function Row({ children, isSpread, canWrap }: RowProps): ReactElement {
  return (
    <View style={[styles.row, isSpread && styles.spread, canWrap && styles.wrap]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
