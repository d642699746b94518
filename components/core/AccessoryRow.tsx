import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/constants/theme';

interface AccessoryRowProps {
  /** A badge or an amount. It moves to its own line when large text would crowd `children`. */
  accessory: ReactNode;
  children: ReactNode;
}

const MIN_CONTENT_WIDTH = 140;

export function AccessoryRow({ accessory, children }: AccessoryRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <View style={[styles.content, { flexBasis: MIN_CONTENT_WIDTH * fontScale }]}>{children}</View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  // Has no flexShrink: Yoga ignores the flexBasis of a sole child that both grows and shrinks.
  content: { flexGrow: 1, maxWidth: '100%' },
});
