import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { palette, sizes, spacing } from '@/constants/theme';

import { Text } from './Text';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  label,
  description,
  value,
  onValueChange,
  isDisabled,
}: SwitchRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text variant="bodyStrong">{label}</Text>
        {description !== undefined && (
          <Text variant="small" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onValueChange}
        disabled={isDisabled}
        hitSlop={spacing.md}
        thumbColor={palette.onAction}
        trackColor={{ false: palette.controlBorder, true: palette.action }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
  },
  text: { flex: 1 },
});
