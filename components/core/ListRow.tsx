import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { palette, spacing, type Tone } from '@/constants/theme';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface ListRowProps {
  icon: IconName;
  label: string;
  description?: string;
  tone?: Tone;
  /** Replaces the chevron, and stays outside the pressable area. */
  accessory?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  icon,
  label,
  description,
  tone,
  accessory,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <Text variant="bodyStrong" color={tone === 'error' ? 'error' : 'textPrimary'}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="small" color="textMuted">
            {description}
          </Text>
        )}
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable
          role="button"
          aria-label={label}
          accessibilityHint={description}
          onPress={() => void onPress()}
          style={({ pressed }) => [styles.content, pressed && styles.pressed]}
        >
          {content}
          {!accessory && <Icon name="chevron-right" color="textMuted" />}
        </Pressable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  content: {
    flexGrow: 1,
    // An accessory that leaves less than this width moves to its own line.
    flexBasis: 200,
    minWidth: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  accessory: { paddingRight: spacing.lg, paddingVertical: spacing.sm },
  pressed: { backgroundColor: palette.pressed },
});
