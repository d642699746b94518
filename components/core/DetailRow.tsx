import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, spacing } from '@/constants/theme';

import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
}

/** A label and its value, which takes its own line when both do not fit on one. */
export function DetailRow({ label, value, valueColor }: DetailRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Text variant="small" color="textSecondary">
        {label}
      </Text>
      <Text variant="smallStrong" color={valueColor} isTabular style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  value: { flexGrow: 1, textAlign: 'right' },
});
