import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, spacing } from '@/constants/theme';

import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
}

export function DetailRow({ label, value, valueColor }: DetailRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Text variant="small" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text variant="smallStrong" color={valueColor} isTabular style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg },
  label: { flexShrink: 0, maxWidth: '60%' },
  value: { flex: 1, textAlign: 'right' },
});
