import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radii, spacing, type Tone, tones } from '@/constants/theme';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
}

/** A tinted line of status or explanation, with an optional action. */
export function Notice({
  message,
  tone = 'action',
  icon = 'info-outline',
  action,
}: NoticeProps): ReactElement {
  const { color, fill, border } = tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: fill, borderColor: border }]}>
      <View style={styles.message}>
        <Icon name={icon} color={color} />
        <Text variant="small" color={color}>
          {message}
        </Text>
      </View>
      {action && <Button variant="text" isCompact {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radii.input,
    borderWidth: 1,
  },
  // Has no flexShrink: Yoga ignores the flexBasis of a sole child that both grows and shrinks.
  message: {
    flexGrow: 1,
    flexBasis: 220,
    maxWidth: '100%',
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
  },
});
