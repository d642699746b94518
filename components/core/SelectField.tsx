import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { palette, spacing } from '@/constants/theme';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SelectFieldProps extends FieldProps {
  valueText: string | null;
  placeholder?: string;
  icon?: IconName;
  /** Replaces `label` for screen readers, when the label alone is ambiguous. */
  accessibilityLabel?: string;
  onPress: () => void;
  onClear?: () => void;
}

/** A field whose value is chosen in a picker. */
export function SelectField({
  valueText,
  placeholder = 'Choose',
  icon = 'expand-more',
  accessibilityLabel,
  onPress,
  onClear,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const label = accessibilityLabel ?? fieldProps.label;
  const canClear = onClear !== undefined && valueText !== null;
  return (
    <FieldFrame {...fieldProps}>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={valueText ?? placeholder}
        onPress={() => void onPress()}
        style={({ pressed }) => [
          styles.button,
          canClear && styles.clearable,
          pressed && styles.pressed,
        ]}
      >
        <Text color={valueText === null ? 'textMuted' : 'textPrimary'}>
          {valueText ?? placeholder}
        </Text>
        {!canClear && <Icon name={icon} color="textMuted" />}
      </Pressable>
      {canClear && (
        <IconButton
          isPlain
          icon="close"
          color="textMuted"
          label={`Clear ${label}`}
          onPress={onClear}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  clearable: { paddingRight: 0 },
  pressed: { backgroundColor: palette.pressed },
});
